import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../../constants/theme';
import { useDiagramStore } from '../../../../hooks/useStores';
import { HeaderTitle } from '../../../ui/HeaderBar';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';

interface CanvasTitleProps {
  readonly canvasId: string;
  readonly isCentered: boolean;
  readonly onRename: () => void;
}

export function CanvasTitle({ canvasId, isCentered, onRename }: CanvasTitleProps) {
  const { t } = useTranslation();
  const name = useDiagramStore((state) => state.diagrams[canvasId]?.name ?? '');
  return (
    <Touchable
      aria-label={t('construction.renameTitle', { name })}
      style={[styles.title, isCentered && styles.centered]}
      onPress={onRename}
    >
      <HeaderTitle title={name} isCentered={false} />
      <Icon name="pencil" size={14} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  centered: { justifyContent: 'center' },
});
