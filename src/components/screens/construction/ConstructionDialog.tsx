import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConstruction } from './constructionContext';
import { LabelForm } from './options/LabelForm';
import { NumberForm } from './options/NumberForm';
import { getQuantityTitleKey, type Quantity } from './options/useQuantity';
import type { Diagram } from '../../../lib/diagram/diagram';
import { ConfirmForm } from '../../ui/ConfirmForm';
import { Dialog } from '../../ui/Dialog';
import { Menu } from '../../ui/Menu';
import { MenuRow } from '../../ui/MenuRow';
import { RenameForm } from '../common/RenameForm';

export type ConstructionDialogType = 'more' | 'reset' | 'rename' | 'label' | Quantity;

interface ConstructionDialogProps {
  readonly type: ConstructionDialogType;
  readonly diagram: Pick<Diagram, 'id' | 'mode'>;
  /** Receives the dialog to show instead, or null to close. */
  readonly onChange: (type: ConstructionDialogType | null) => void;
}

/** Rendered outside the layout, which a rotation remounts, so that typed text survives one. */
export function ConstructionDialog({
  type,
  diagram: { id, mode },
  onChange,
}: ConstructionDialogProps) {
  const { t } = useTranslation();
  const resetDiagram = useConstruction((state) => state.resetDiagram);
  const handleClose = () => onChange(null);

  function openPlayer(player: 'replay' | 'solution') {
    handleClose();
    router.navigate(`/${player}/${id}`);
  }

  switch (type) {
    case 'more':
      return (
        <Dialog title={t('construction.more')} onClose={handleClose}>
          <Menu onClose={handleClose}>
            <MenuRow
              icon="play-outline"
              label={t('construction.replay')}
              detail={t('construction.replayDetail')}
              onPress={() => openPlayer('replay')}
            />
            {mode === 'question' ? (
              <MenuRow
                icon="school-outline"
                label={t('construction.workedSolution')}
                detail={t('construction.workedSolutionDetail')}
                onPress={() => openPlayer('solution')}
              />
            ) : (
              <MenuRow
                icon="pencil-outline"
                label={t('canvases.rename')}
                onPress={() => onChange('rename')}
              />
            )}
          </Menu>
        </Dialog>
      );
    case 'reset':
      return (
        <Dialog title={t('construction.resetTitle')} onClose={handleClose}>
          <ConfirmForm
            message={t('construction.resetMessage')}
            confirmLabel={t('construction.reset')}
            onConfirm={resetDiagram}
            onClose={handleClose}
          />
        </Dialog>
      );
    case 'radius':
    case 'angle':
      return (
        <Dialog title={t(getQuantityTitleKey(type))} hasTextField onClose={handleClose}>
          <NumberForm quantity={type} onClose={handleClose} />
        </Dialog>
      );
    case 'label':
      return (
        <Dialog title={t('options.nameTitle')} hasTextField onClose={handleClose}>
          <LabelForm onClose={handleClose} />
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog title={t('canvases.renameTitle')} hasTextField onClose={handleClose}>
          <RenameForm canvasId={id} onClose={handleClose} />
        </Dialog>
      );
  }
}
