import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Call after a save and before navigating away, while `isDirty` is still true. */
  allowLeaving: () => void;
}

/** Holds back navigation away from the screen while `isDirty`. Render it with `DiscardSheet`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  // A save that finishes while the question is open leaves nothing to discard.
  useEffect(() => {
    if (blockedAction && !isDirty && !isLeavingAllowed.current) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, isDirty, navigation]);

  return {
    isAsking: blockedAction !== null && isDirty,
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    keepEditing: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
