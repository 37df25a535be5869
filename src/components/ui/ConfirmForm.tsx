import { AppText } from './AppText';
import { DialogActions } from './DialogActions';
import { colors } from '../../constants/theme';

interface ConfirmFormProps {
  readonly message: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

/** Dialog content that asks before an action that cannot be undone. */
export function ConfirmForm({ message, confirmLabel, onConfirm, onClose }: ConfirmFormProps) {
  function handleConfirm() {
    onConfirm();
    onClose();
  }

  return (
    <>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <DialogActions
        isDestructive
        confirmLabel={confirmLabel}
        onConfirm={handleConfirm}
        onCancel={onClose}
      />
    </>
  );
}
