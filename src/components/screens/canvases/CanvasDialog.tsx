import { useTranslation } from 'react-i18next';

import { MAX_CANVAS_COUNT } from '../../../constants/limits';
import { colors } from '../../../constants/theme';
import { useCanvasStore, useToastStore } from '../../../hooks/useStores';
import type { CanvasEntry } from '../../../lib/storage/canvasIndex';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmForm } from '../../ui/ConfirmForm';
import { Dialog } from '../../ui/Dialog';
import { Menu } from '../../ui/Menu';
import { MenuRow } from '../../ui/MenuRow';
import { RenameForm } from '../common/RenameForm';

export type CanvasDialogRequest =
  | { readonly type: 'limit' }
  | { readonly type: 'menu' | 'rename' | 'delete'; readonly canvas: CanvasEntry };

interface CanvasDialogProps {
  readonly request: CanvasDialogRequest;
  /** Receives the dialog to show instead, or null to close. */
  readonly onChange: (request: CanvasDialogRequest | null) => void;
}

export function CanvasDialog({ request, onChange }: CanvasDialogProps) {
  const { t } = useTranslation();
  const duplicateCanvas = useCanvasStore((state) => state.duplicateCanvas);
  const deleteCanvas = useCanvasStore((state) => state.deleteCanvas);
  const showToast = useToastStore((state) => state.showToast);
  const handleClose = () => onChange(null);

  async function handleDuplicate(canvasId: string) {
    try {
      const copyId = await duplicateCanvas(canvasId);
      onChange(copyId ? null : { type: 'limit' });
    } catch {
      showToast('readFailed');
      handleClose();
    }
  }

  if (request.type === 'limit') {
    return (
      <Dialog title={t('canvases.limitTitle')} onClose={handleClose}>
        <AppText color={colors.textSecondary}>
          {t('canvases.limitMessage', { max: MAX_CANVAS_COUNT })}
        </AppText>
        <Button label={t('canvases.limitDismiss')} onPress={handleClose} />
      </Dialog>
    );
  }

  const { canvas } = request;
  switch (request.type) {
    case 'menu':
      return (
        <Dialog title={canvas.name} onClose={handleClose}>
          <Menu onClose={handleClose}>
            <MenuRow
              icon="pencil-outline"
              label={t('canvases.rename')}
              onPress={() => onChange({ type: 'rename', canvas })}
            />
            <MenuRow
              icon="copy-outline"
              label={t('canvases.duplicate')}
              onPress={() => handleDuplicate(canvas.id)}
            />
            <MenuRow
              icon="trash-outline"
              label={t('common.delete')}
              isDestructive
              onPress={() => onChange({ type: 'delete', canvas })}
            />
          </Menu>
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog title={t('canvases.renameTitle')} hasTextField onClose={handleClose}>
          <RenameForm canvasId={canvas.id} onClose={handleClose} />
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog title={t('canvases.deleteTitle')} onClose={handleClose}>
          <ConfirmForm
            message={t('canvases.deleteMessage', { name: canvas.name })}
            confirmLabel={t('common.delete')}
            onConfirm={() => deleteCanvas(canvas.id)}
            onClose={handleClose}
          />
        </Dialog>
      );
  }
}
