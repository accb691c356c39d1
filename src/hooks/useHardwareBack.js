import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Sends Android's back button to `onBack` instead of the navigator, while `isEnabled`. */
export function useHardwareBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
