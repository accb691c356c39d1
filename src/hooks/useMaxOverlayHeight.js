import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/theme';

/**
 * Returns the height limit of a sheet or a dialog, in dp. A percentage would clip the content on
 * iOS, where Paper applies it inside a wrapper that has the content's own height.
 */
export function useMaxOverlayHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom - SPACING.xxl;
}
