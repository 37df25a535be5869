import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button';
import { EmptyState, IconIllustration } from '../../ui/EmptyState';
import { surfaces } from '../../ui/surfaces';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={surfaces.screen}>
      <EmptyState
        illustration={<IconIllustration name="construct-outline" />}
        title={t('fallback.errorTitle')}
        message={t('fallback.errorMessage')}
      >
        <Button label={t('fallback.tryAgain')} icon="refresh" onPress={retry} />
      </EmptyState>
    </SafeAreaView>
  );
}
