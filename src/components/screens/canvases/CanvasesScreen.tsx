import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CanvasDialog, type CanvasDialogRequest } from './CanvasDialog';
import { CanvasRow } from './CanvasRow';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useCanvasStore } from '../../../hooks/useStores';
import { CompassIllustration } from '../../drawing/CompassIllustration';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Spinner } from '../../ui/Spinner';
import { TabScreen } from '../common/TabScreen';
import { ReadFailure } from '../fallback/ReadFailure';

/** In screen heights. Every rendered row reads its diagram, so few are rendered ahead. */
const RENDER_WINDOW_SIZE = 2;

export function CanvasesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useCanvasStore((state) => state.entries);
  const createCanvas = useCanvasStore((state) => state.createCanvas);
  const indexLoad = useAsyncResult(useCanvasStore((state) => state.loadCanvases));
  const [dialogRequest, setDialogRequest] = useState<CanvasDialogRequest | null>(null);

  function handleCreate() {
    // The second tap of a double tap arrives while the first canvas is opening.
    if (!navigation.isFocused()) return;
    const canvasId = createCanvas();
    if (canvasId) router.navigate(`/canvas/${canvasId}`);
    else setDialogRequest({ type: 'limit' });
  }

  if (!entries) {
    return (
      <TabScreen title={t('tabs.canvas')}>
        {indexLoad.status === 'rejected' ? <ReadFailure onRetry={indexLoad.retry} /> : <Spinner />}
      </TabScreen>
    );
  }

  const isEmpty = entries.length === 0;
  const createButton = (
    <Button label={t('canvases.new')} icon="add" isCompact={!isEmpty} onPress={handleCreate} />
  );
  return (
    <TabScreen title={t('tabs.canvas')} action={!isEmpty && createButton}>
      {isEmpty ? (
        <EmptyState
          illustration={<CompassIllustration />}
          title={t('canvases.emptyTitle')}
          message={t('canvases.emptyMessage')}
        >
          {createButton}
        </EmptyState>
      ) : (
        <CardList
          data={entries}
          windowSize={RENDER_WINDOW_SIZE}
          renderCard={(canvas) => <CanvasRow canvas={canvas} onRequestDialog={setDialogRequest} />}
        />
      )}
      {dialogRequest && <CanvasDialog request={dialogRequest} onChange={setDialogRequest} />}
    </TabScreen>
  );
}
