import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useId } from 'react';
import { create } from 'zustand';

import { showToast } from '@/components/ui/ToastHost';
import { useServices } from '@/providers/services-context';
import type { PlaybackStatus, Player } from '@/services/audio';

interface Playback extends PlaybackStatus {
  ownerId: string;
  player: Player;
}

/** One voice note plays at a time. */
const usePlaybackStore = create<{ playback?: Playback }>(() => ({}));

export function stopPlayback(): void {
  usePlaybackStore.getState().playback?.player.release();
  usePlaybackStore.setState({ playback: undefined });
}

/** Returns the calling component's playback, if any. It stops when the screen loses the focus. */
export function usePlayback(): { playback?: Playback; startPlayback: (uri: string) => void } {
  const { createPlayer } = useServices().audio;
  const ownerId = useId();
  const playback = usePlaybackStore((state) =>
    state.playback?.ownerId === ownerId ? state.playback : undefined,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (usePlaybackStore.getState().playback?.ownerId === ownerId) stopPlayback();
      },
      [ownerId],
    ),
  );

  function startPlayback(uri: string): void {
    stopPlayback();
    const player = createPlayer(uri, {
      onStatus: (status) => usePlaybackStore.setState({ playback: { ...status, ownerId, player } }),
      onEnd(hasFailed) {
        stopPlayback();
        if (hasFailed) showToast(t('media.playbackError'), 'error');
      },
    });
    usePlaybackStore.setState({ playback: { isPlaying: true, positionMs: 0, ownerId, player } });
    player.play();
  }

  return { playback, startPlayback };
}
