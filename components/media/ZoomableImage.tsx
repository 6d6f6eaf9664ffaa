import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  scale: Animated.Value;
  offset: Animated.ValueXY;
  setFrameSize(size: { width: number; height: number }): void;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

function createZoom(): Zoom {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  let frame = { width: 0, height: 0 };
  let current = { scale: 1, x: 0, y: 0 };

  /** Keeps the image's edges outside the frame. */
  function applyTransform(nextScale: number, x: number, y: number): void {
    const boundedScale = clampValue(nextScale, 1, MAX_SCALE);
    const maxX = (frame.width * (boundedScale - 1)) / 2;
    const maxY = (frame.height * (boundedScale - 1)) / 2;
    current = { scale: boundedScale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
    scale.setValue(current.scale);
    offset.setValue({ x: current.x, y: current.y });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => applyTransform(current.scale * event.scaleChange, current.x, current.y));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange((event) =>
      applyTransform(current.scale, current.x + event.changeX, current.y + event.changeY),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(() => applyTransform(current.scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    scale,
    offset,
    setFrameSize: (size) => (frame = size),
  };
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const [{ gesture, scale, offset, setFrameSize }] = useState(createZoom);
  const transform = [{ translateX: offset.x }, { translateY: offset.y }, { scale }];
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={(event) => setFrameSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.image, { transform }]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            allowDownscaling={false}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
