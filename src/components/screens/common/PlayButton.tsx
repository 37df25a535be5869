import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../constants/theme';
import type { PlaybackStatus } from '../../../stores/playbackStore';
import { IconButton } from '../../ui/IconButton';

const DIAMETER = 56;

const APPEARANCES = {
  playing: { icon: 'pause', labelKey: 'playback.pause' },
  paused: { icon: 'play', labelKey: 'playback.play' },
  ended: { icon: 'refresh', labelKey: 'playback.replay' },
} as const;

interface PlayButtonProps {
  readonly status: PlaybackStatus;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export function PlayButton({ status, ...buttonProps }: PlayButtonProps) {
  const { t } = useTranslation();
  const { icon, labelKey } = APPEARANCES[status];
  return (
    <IconButton
      icon={icon}
      iconSize={28}
      label={t(labelKey)}
      color={colors.textInverse}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
