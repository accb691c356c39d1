import { TouchableRipple } from 'react-native-paper';

import { useAsyncHandler } from '../hooks/useAsyncHandler';

/** A pressable area with feedback. `children` can be a function of whether `onPress` is running. */
export function Touchable({ onPress, children, role = 'button', ...props }) {
  const [handlePress, isBusy] = useAsyncHandler(onPress);
  return (
    <TouchableRipple
      {...props}
      borderless
      role={role}
      aria-busy={isBusy}
      onPress={() => handlePress()}
    >
      <>{typeof children === 'function' ? children(isBusy) : children}</>
    </TouchableRipple>
  );
}
