import {
  type Context,
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
} from 'react';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useReduceMotion } from '@/hooks/use-reduce-motion';

// Only React Native's strict TypeScript API declares this static member.
declare module 'react-native' {
  namespace ScrollView {
    const Context: Context<null>;
  }
}

const IsInsideModalContext = createContext(false);

/** Like a `Modal`, it closes the keyboard and lets a list scroll independently of its ancestors. */
function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <ScrollView.Context value={null}>{children}</ScrollView.Context>
    </FullWindowOverlay>
  );
}

interface ModalLayerProps {
  /** Receives Android's back action. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window while it is mounted. On iOS only the outermost layer is a `Modal`: when nested
 * modals unmount together, the outer one stays presented and blocks every touch.
 */
export function ModalLayer({ onRequestClose, children }: ModalLayerProps): ReactElement {
  const isInsideModal = useContext(IsInsideModalContext);
  const isMotionReduced = useReduceMotion();
  if (isInsideModal && Platform.OS === 'ios') {
    return <WindowOverlay>{children}</WindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
