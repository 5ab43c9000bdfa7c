import { useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const REACH = 64;

/** The row that holds a bubble. On a phone, a swipe to the right replies. */
export default function BubbleGestures({ onReply, style, children }) {
  const [translateX] = useState(() => new Animated.Value(0));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .enabled(Boolean(onReply))
        .runOnJS(true)
        // The screen's edge is left to the system's Back gesture.
        .hitSlop({ left: -32 })
        .activeOffsetX(16)
        .failOffsetY([-10, 10])
        .onUpdate(({ translationX }) =>
          translateX.setValue(Math.min(Math.max(translationX, 0), REACH)),
        )
        .onEnd(({ translationX }, isComplete) => {
          if (isComplete && translationX >= REACH) onReply();
          Animated.spring(translateX, { toValue: 0, useNativeDriver: true }).start();
        }),
    [onReply, translateX],
  );

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={[style, { transform: [{ translateX }] }]}>{children}</Animated.View>
    </GestureDetector>
  );
}
