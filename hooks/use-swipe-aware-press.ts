import { useRef } from 'react';

interface SwipeAwarePress {
  onPointerStart: () => void;
  onSwipeStart: () => void;
  /** Wraps a press handler so that it does not run for the release that ends a swipe. */
  guardPress: (onPress: () => void) => () => void;
}

export function useSwipeAwarePress(): SwipeAwarePress {
  const hasSwiped = useRef(false);
  return {
    onPointerStart: () => {
      hasSwiped.current = false;
    },
    onSwipeStart: () => {
      hasSwiped.current = true;
    },
    guardPress: (onPress) => () => {
      if (!hasSwiped.current) {
        onPress();
      }
      hasSwiped.current = false;
    },
  };
}
