import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';

interface MenuProps {
  readonly children: ReactNode;
  readonly onClose: () => void;
}

/** Dialog content that lists MenuRow choices above Cancel. */
export function Menu({ children, onClose }: MenuProps) {
  const { t } = useTranslation();
  return (
    <>
      <View>{children}</View>
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}
