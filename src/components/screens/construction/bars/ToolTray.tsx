import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../../constants/theme';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { TOOL_NAMES } from '../../../../lib/tools/toolState';
import { ToolIcon } from '../../../drawing/ToolIcon';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';
import { useSendToolEvent, useToolState } from '../constructionContext';
import { useLayoutMode } from '../useLayoutMode';

export function ToolTray() {
  const { t } = useTranslation();
  const layoutMode = useLayoutMode();
  const { isTablet, isNarrow } = useWindowClass();
  const activeTool = useToolState((state) => state.tool);
  const sendToolEvent = useSendToolEvent();

  return (
    <View role="toolbar" aria-label={t('tools.tray')} style={trayStyles[layoutMode]}>
      {TOOL_NAMES.map((tool) => {
        const isActive = tool === activeTool;
        const color = isActive ? colors.textInverse : colors.text;
        return (
          <Touchable
            key={tool}
            aria-label={t(tool === 'select' ? 'tools.selectLabel' : `tools.${tool}`)}
            aria-selected={isActive}
            style={[
              buttonStyles.base,
              buttonStyles[layoutMode],
              isNarrow && buttonStyles.sizedToLabel,
              isActive && buttonStyles.active,
            ]}
            onPress={() => sendToolEvent({ type: 'selectTool', tool })}
          >
            <ToolIcon tool={tool} color={color} />
            <AppText
              size={isTablet ? 'caption' : 'tab'}
              weight="medium"
              color={color}
              allowFontScaling={false}
            >
              {t(`tools.${tool}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const RAIL = { justifyContent: 'center', backgroundColor: colors.card } as const;

const trayStyles = StyleSheet.create({
  portrait: { flexDirection: 'row' },
  tabletLandscape: { ...RAIL, width: 92, gap: spacing.xs, padding: spacing.sm },
  phoneLandscape: { ...RAIL, width: 72, paddingHorizontal: spacing.xs, paddingVertical: 1 },
});

const buttonStyles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  active: { backgroundColor: colors.primary },
  sizedToLabel: { flexBasis: 'auto' },
  portrait: { flexGrow: 1, flexBasis: 0, height: 56, gap: spacing.xs },
  tabletLandscape: { height: 68, gap: spacing.xs },
  phoneLandscape: { flex: 1, maxHeight: 54 },
});
