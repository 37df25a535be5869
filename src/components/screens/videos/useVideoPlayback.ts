import { useEvent, useEventListener } from 'expo';
import {
  useVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoSource,
} from 'expo-video';
import { useEffect, useState } from 'react';

import type { PlaybackStatus } from '../../../stores/playbackStore';

const TIME_UPDATE_INTERVAL_SEC = 0.2;

function configurePlayer(player: VideoPlayer) {
  // The videos are silent, and an unmuted player would stop the user's own audio.
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function seekPlayer(player: VideoPlayer, timeSec: number) {
  player.currentTime = timeSec;
}

/** Also reads the status after subscribing, because a load error can precede the listener. */
function usePlayerStatus(player: VideoPlayer): VideoPlayerStatus {
  const [status, setStatus] = useState(player.status);
  useEffect(() => {
    const updateStatus = (source: { status: VideoPlayerStatus }) => setStatus(source.status);
    const subscription = player.addListener('statusChange', updateStatus);
    updateStatus(player);
    return () => subscription.remove();
  }, [player]);
  return status;
}

/** Plays `source` once it is ready. The library releases the player; cleanup must not touch it. */
export function useVideoPlayback(source: VideoSource, durationSec: number) {
  const player = useVideoPlayer(source, configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const loadStatus = usePlayerStatus(player);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [timeSec, setTimeSec] = useState(0);

  // The status returns to 'loading' on every seek, which must not restart playback.
  if (loadStatus === 'readyToPlay' && !hasLoaded) setHasLoaded(true);
  useEffect(() => {
    if (hasLoaded) player.play();
  }, [hasLoaded, player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying) setTimeSec(currentTime);
  });
  useEventListener(player, 'playToEnd', () => setTimeSec(durationSec));

  function getStatus(): PlaybackStatus {
    if (timeSec >= durationSec) return 'ended';
    return isPlaying ? 'playing' : 'paused';
  }

  function seekTo(targetSec: number) {
    seekPlayer(player, targetSec);
    setTimeSec(targetSec);
  }

  function restartPlayback() {
    player.replay();
    player.play();
    setTimeSec(0);
  }

  function togglePlayback() {
    if (getStatus() === 'ended') restartPlayback();
    else if (isPlaying) player.pause();
    else player.play();
  }

  return {
    player,
    hasLoaded,
    hasFailed: loadStatus === 'error',
    status: getStatus(),
    timeSec,
    seekTo,
    restartPlayback,
    togglePlayback,
  };
}
