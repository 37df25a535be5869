import { router } from 'expo-router';
import { memo, use, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { CanvasDialogRequest } from './CanvasDialog';
import { SwipeActions } from './SwipeActions';
import { colors, radii, spacing } from '../../../constants/theme';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useDiagramStore } from '../../../hooks/useStores';
import { useWindowClass } from '../../../hooks/useWindowClass';
import type { CanvasEntry } from '../../../lib/storage/canvasIndex';
import { countDaysAgo, formatDay, formatTime } from '../../../lib/text/format';
import { i18n } from '../../../platform/i18n';
import { ServicesContext } from '../../../platform/services';
import { Thumbnail } from '../../drawing/Thumbnail';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { RowCard } from '../../ui/RowCard';

function describeEditTime(editedAt: Date, now: Date): string {
  const recentDays = [i18n.t('canvases.today'), i18n.t('canvases.yesterday')];
  const day = recentDays[countDaysAgo(editedAt, now)] ?? formatDay(editedAt, now);
  return i18n.t('canvases.edited', { day, time: formatTime(editedAt) });
}

/** Reads the diagram only once its row is rendered. The tile stays blank if that read fails. */
function useCanvasElements(canvasId: string) {
  const loadPreviews = useDiagramStore((state) => state.loadPreviews);
  useAsyncResult(useCallback(() => loadPreviews([canvasId]), [loadPreviews, canvasId]));
  return useDiagramStore((state) => state.previews[canvasId]?.elements);
}

interface CanvasRowProps {
  readonly canvas: CanvasEntry;
  readonly onRequestDialog: (request: CanvasDialogRequest) => void;
}

export const CanvasRow = memo(function CanvasRow({ canvas, onRequestDialog }: CanvasRowProps) {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const elements = useCanvasElements(canvas.id);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const editTime = describeEditTime(new Date(canvas.updatedAt), use(ServicesContext).getNow());

  function openDialog(type: 'menu' | 'rename' | 'delete') {
    swipeable.current?.close();
    onRequestDialog({ type, canvas });
  }

  function handlePress() {
    if (!isSwiped) router.navigate(`/canvas/${canvas.id}`);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={() => <SwipeActions isRevealed={isSwiped} onSelect={openDialog} />}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <RowCard
        title={canvas.name}
        description={editTime}
        tile={<Thumbnail elements={elements} isLarge={isTablet} />}
        isStacked={isTablet}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('canvases.menu', { name: canvas.name })}
            color={colors.textSecondary}
            style={styles.menuButton}
            onPress={() => openDialog('menu')}
          />
        }
        onPress={handlePress}
      >
        <AppText size="caption" color={colors.textSecondary}>
          {editTime}
        </AppText>
      </RowCard>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { borderRadius: radii.lg },
  menuButton: { marginRight: spacing.sm },
});
