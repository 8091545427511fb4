import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaUri, type MediaSource } from '@/hooks/use-media';

/** Fills its parent with an image from the file cache, once it is downloaded. */
export function MediaImage({
  source,
  contentFit,
}: { source: MediaSource } & Pick<ImageProps, 'contentFit'>): ReactNode {
  const uri = useMediaUri(source).data;
  if (!uri) return null;
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
