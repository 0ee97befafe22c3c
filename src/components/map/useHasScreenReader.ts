import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For phones only: a browser always says yes. */
export function useHasScreenReader() {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}
