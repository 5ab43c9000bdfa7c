import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom } from 'react-native-zoom-toolkit';

const STEPS = { left: 1, right: -1 };

/** Pinch or double-tap to zoom `children`, which start at `size`. A swipe calls `onStep(±1)`. */
export default function Zoomable({ size, readingZoom, onStep, children }) {
  // A modal lies outside the app's own gesture root on Android.
  return (
    <GestureHandlerRootView>
      <ResumableZoom
        extendGestures
        maxScale={Math.max(6, 2 * readingZoom)}
        onSwipe={(side) => onStep(STEPS[side] ?? 0)}
      >
        <View style={size}>{children}</View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
