import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The setting is read asynchronously, but a sheet needs it in its first render. */
let wasEnabled = false;

export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(wasEnabled);

  useEffect(() => {
    function updateSetting(isNowEnabled: boolean): void {
      wasEnabled = isNowEnabled;
      setIsEnabled(isNowEnabled);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then((isInitiallyEnabled) => {
      if (isInitiallyEnabled) {
        updateSetting(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
