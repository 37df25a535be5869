import { useTranslation } from 'react-i18next';

import { closeScreen } from './navigation';
import { IconButton } from '../../ui/IconButton';

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={closeScreen} />;
}
