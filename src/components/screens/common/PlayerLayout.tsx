import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { closeScreen } from './navigation';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { HeaderBar, HeaderTitle } from '../../ui/HeaderBar';
import { IconButton } from '../../ui/IconButton';
import { surfaces } from '../../ui/surfaces';

/** The panel has a fixed size, so the picture does not move when the caption's length changes. */
const BOTTOM_PANEL_HEIGHTS = { narrow: 236, standard: 280 };

interface PlayerLayoutProps {
  readonly caption: string;
  readonly title: string;
  readonly headerAction?: ReactNode;
  readonly stage: ReactNode;
  /** The step text and the controls. Without them the stage fills the screen. */
  readonly children?: ReactNode;
}

/** The full-screen frame of the video player and the step player. */
export function PlayerLayout({ caption, title, headerAction, stage, children }: PlayerLayoutProps) {
  const { t } = useTranslation();
  const { isLandscape, isNarrow } = useWindowClass();
  const height = BOTTOM_PANEL_HEIGHTS[isNarrow ? 'narrow' : 'standard'];
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={surfaces.screen}>
      <HeaderBar
        leading={<IconButton icon="close" label={t('common.close')} onPress={closeScreen} />}
        trailing={headerAction}
      >
        <HeaderTitle caption={caption} title={title} />
      </HeaderBar>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={styles.stage}>{stage}</View>
        {children && (
          <SafeAreaView edges={['bottom']} style={[styles.panel, isLandscape && styles.sidePanel]}>
            <View style={[styles.panelContent, isLandscape ? styles.body : { height }]}>
              {children}
            </View>
          </SafeAreaView>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.recessed },
  panel: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  sidePanel: { width: '30%', minWidth: 316, borderLeftWidth: 1 },
  panelContent: {
    width: '100%',
    maxWidth: sizes.maxListWidth,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
