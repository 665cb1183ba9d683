import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { FileSource } from '@/hooks/files/useFileContent';
import { DownloadedImage } from './DownloadedImage';
import { ViewerFrame } from './ViewerFrame';
import { clampZoom, MIN_ZOOM } from './zoom';

/** Returns the midpoint of the first two touches and the distance between them. */
function measureTouches({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(
      first.pageX - second.pageX,
      first.pageY - second.pageY,
    ),
  };
}

function clampOffset(offset: number, size: number, zoom: number): number {
  const maxOffset = (size * (zoom - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

export function PhotoViewer({ source }: { source: FileSource }) {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const lastTouches = useRef({ x: 0, y: 0, distance: 0 });

  function resetGesture(event: GestureResponderEvent) {
    lastTouches.current = measureTouches(event);
  }

  function updateGesture(event: GestureResponderEvent) {
    const previous = lastTouches.current;
    const current = (lastTouches.current = measureTouches(event));
    if (previous.distance && current.distance)
      setZoom((value) =>
        clampZoom((value * current.distance) / previous.distance),
      );
    setOffset(({ x, y }) => ({
      x: clampOffset(x + current.x - previous.x, width, zoom),
      y: clampOffset(y + current.y - previous.y, height, zoom),
    }));
  }

  const transform = [
    { translateX: clampOffset(offset.x, width, zoom) },
    { translateY: clampOffset(offset.y, height, zoom) },
    { scale: zoom },
  ];
  return (
    <ViewerFrame
      source={source}
      statusText="Photo"
      zoom={zoom}
      onZoomChange={setZoom}
    >
      {(base64) => (
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          onStartShouldSetResponder={() => true}
          onResponderStart={resetGesture}
          onResponderEnd={resetGesture}
          onResponderMove={updateGesture}
        >
          <View style={[styles.content, { transform }]}>
            <DownloadedImage
              base64={base64}
              contentType={source.contentType}
              alt={source.title}
              contentFit="contain"
            />
          </View>
        </View>
      )}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', touchAction: 'none' },
  content: { flex: 1, pointerEvents: 'none' },
});
