import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState, IconIllustration } from '../../ui/EmptyState';

export function ReadFailure({ onRetry }: { readonly onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration name="document-lock-outline" />}
      title={t('fallback.readFailedTitle')}
      message={t('fallback.readFailedMessage')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
