import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState, IconIllustration } from '../../ui/EmptyState';
import { StackScreen } from '../common/StackScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <EmptyState
        illustration={<IconIllustration name="search-outline" />}
        title={t('fallback.notFoundTitle')}
        message={t('fallback.notFoundMessage')}
      >
        <Button label={t('fallback.home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
