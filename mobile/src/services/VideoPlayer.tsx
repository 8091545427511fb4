import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent and starts playing, with the system's controls. */
export function VideoPlayer({ uri, label, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} aria-label={label} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({ video: { flex: 1 } });
