import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConstructionDialogType } from '../ConstructionDialog';
import { CompassOptions } from './CompassOptions';
import { Instruction } from './Instruction';
import { ProtractorOptions } from './ProtractorOptions';
import { RulerOptions } from './RulerOptions';
import { SelectOptions } from './SelectOptions';
import { ShortcutTip } from './ShortcutTip';
import { sizes, spacing } from '../../../../constants/theme';
import { useToolState } from '../constructionContext';
import { useLayoutMode } from '../useLayoutMode';

interface OptionsBarProps {
  readonly onOpenDialog: (type: ConstructionDialogType) => void;
}

export function OptionsBar({ onOpenDialog }: OptionsBarProps) {
  const { t } = useTranslation();
  const tool = useToolState((state) => state.tool);
  const isInPanel = useLayoutMode() === 'phoneLandscape';
  return (
    <View>
      <ShortcutTip />
      <View
        testID="options-bar"
        style={[styles.bar, isInPanel ? styles.wrapped : styles.fixedHeight]}
      >
        {tool === 'select' && <SelectOptions onEditLabel={() => onOpenDialog('label')} />}
        {tool === 'ruler' && <RulerOptions />}
        {tool === 'compass' && <CompassOptions onEditRadius={() => onOpenDialog('radius')} />}
        {tool === 'protractor' && <ProtractorOptions onEditAngle={() => onOpenDialog('angle')} />}
        {tool === 'point' && <Instruction>{t('options.pointInstruction')}</Instruction>}
        {tool === 'eraser' && <Instruction>{t('options.eraserInstruction')}</Instruction>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fixedHeight: { height: sizes.touchTarget },
  wrapped: { flexWrap: 'wrap' },
});
