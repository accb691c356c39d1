import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Sends Android's back button to `onBack`, while `isEnabled` and the screen has focus. */
export function useHardwareBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
