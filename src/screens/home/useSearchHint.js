import { useWindowDimensions } from 'react-native';

import { NARROW_SCREEN_WIDTH } from '../../constants/theme';

export function useSearchHint() {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH
    ? 'Serial, plate or customer'
    : 'Serial, registration or customer';
}
