import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '@/services/VideoPlayer';

export function BlankVideoPlayer({ label }: VideoPlayerProps): ReactNode {
  return <View testID="video-player" aria-label={label} />;
}
