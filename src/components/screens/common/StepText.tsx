import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useWindowClass } from '../../../hooks/useWindowClass';
import type { ScriptStep } from '../../../lib/playback/script';
import { stripEmphasis } from '../../../lib/text/emphasis';
import { AppText } from '../../ui/AppText';
import { MathText } from '../../ui/MathText';

const TEXT_SIZES = {
  compact: { captionSize: 'headline', reasonSize: 'caption' },
  phone: { captionSize: 'title', reasonSize: 'body' },
  tablet: { captionSize: 'largeTitle', reasonSize: 'title' },
} as const;

function useTextSizes() {
  const { isTablet, isNarrow, isShort } = useWindowClass();
  if (isTablet) return TEXT_SIZES.tablet;
  return isNarrow || isShort ? TEXT_SIZES.compact : TEXT_SIZES.phone;
}

interface StepTextProps {
  readonly steps: readonly ScriptStep[];
  readonly stepIndex: number;
}

export function StepText({ steps, stepIndex }: StepTextProps) {
  const { t } = useTranslation();
  const { captionSize, reasonSize } = useTextSizes();
  const { caption = '', reason } = steps[stepIndex] ?? {};
  useAnnouncement(stripEmphasis(caption));
  return (
    <ScrollView key={stepIndex} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <AppText size="caption" color={colors.textSecondary}>
        {t('playback.step', { number: stepIndex + 1, total: steps.length })}
      </AppText>
      <MathText size={captionSize} weight="medium">
        {caption}
      </MathText>
      {reason !== undefined && (
        <MathText size={reasonSize} color={colors.textSecondary}>
          {reason}
        </MathText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
