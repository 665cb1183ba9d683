import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

interface DownloadedImageProps {
  base64: string;
  contentType: string;
  alt: string;
  /** `contain` keeps the full resolution, for zooming. */
  contentFit: 'contain' | 'cover';
}

/** Fills its parent. It is never cached on disk. */
export const DownloadedImage = memo(function DownloadedImage({
  base64,
  contentType,
  alt,
  contentFit,
}: DownloadedImageProps) {
  return (
    <Image
      source={`data:${contentType};base64,${base64}`}
      accessibilityLabel={alt}
      contentFit={contentFit}
      allowDownscaling={contentFit === 'cover'}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
});
