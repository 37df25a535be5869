import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { surfaces } from './surfaces';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';

interface RowCardProps {
  readonly title: string;
  /** What a screen reader says after the title. */
  readonly description: string;
  readonly tile: ReactNode;
  readonly tileColor?: string;
  /** The line under the title. */
  readonly children: ReactNode;
  /** A decoration at the end of the row. */
  readonly accessory?: ReactNode;
  /** A separate control at the end of the row. */
  readonly action?: ReactNode;
  /** Puts the tile above the text at the card's full width. */
  readonly isStacked?: boolean;
  readonly onPress: () => void;
}

export function RowCard({
  title,
  description,
  tile,
  tileColor = colors.background,
  children,
  accessory,
  action,
  isStacked = false,
  onPress,
}: RowCardProps) {
  return (
    <View style={[surfaces.card, styles.card]}>
      <Touchable
        aria-label={`${title}, ${description}`}
        style={[styles.content, isStacked && styles.stackedContent]}
        onPress={onPress}
      >
        <View
          style={[styles.tile, isStacked && styles.stackedTile, { backgroundColor: tileColor }]}
        >
          {tile}
        </View>
        <View style={[styles.text, isStacked && styles.stackedText]}>
          <AppText size={isStacked ? 'headline' : 'body'} weight="medium">
            {title}
          </AppText>
          {children}
        </View>
        {accessory}
      </Touchable>
      <View style={isStacked && styles.stackedAction}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
  },
  tile: { borderRadius: radii.md, overflow: 'hidden' },
  text: { flex: 1, gap: spacing.xs },
  stackedContent: { flexWrap: 'wrap', alignSelf: 'flex-start' },
  stackedTile: { width: '100%', alignItems: 'center', paddingVertical: spacing.md },
  stackedText: { paddingLeft: spacing.xs, paddingRight: sizes.touchTarget },
  stackedAction: { position: 'absolute', right: 0, bottom: spacing.md },
});
