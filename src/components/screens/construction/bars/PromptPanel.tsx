import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../../constants/theme';
import { useSetting } from '../../../../hooks/useStores';
import { useWindowClass } from '../../../../hooks/useWindowClass';
import { IconButton } from '../../../ui/IconButton';
import { MathText } from '../../../ui/MathText';
import { surfaces } from '../../../ui/surfaces';

const TEXT_SIZES = {
  phone: { standard: 'body', projector: 'headline' },
  tablet: { standard: 'headline', projector: 'largeTitle' },
} as const;

export function PromptPanel({ prompt }: { readonly prompt: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(true);
  const { standard, projector } = useWindowClass().isTablet ? TEXT_SIZES.tablet : TEXT_SIZES.phone;
  const textSize = useSetting('isProjectorMode') ? projector : standard;

  return (
    <View style={[surfaces.card, styles.panel]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        <MathText size={textSize} numberOfLines={isExpanded ? undefined : 1}>
          {prompt}
        </MathText>
      </ScrollView>
      <IconButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        iconSize={22}
        label={t(isExpanded ? 'construction.collapsePrompt' : 'construction.expandPrompt')}
        aria-expanded={isExpanded}
        color={colors.textSecondary}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
});
