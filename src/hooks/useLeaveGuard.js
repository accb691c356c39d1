import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../context/confirmation';

/**
 * Asks before a screen with unsaved input closes.
 *
 * @param {() => void} [onDiscard]
 * @returns {() => void} Lets the screen close without asking, once its input is saved.
 */
export function useLeaveGuard(hasUnsavedInput, onDiscard) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isSavedRef.current) {
      const isConfirmed = await confirm({
        title: 'Discard your changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
