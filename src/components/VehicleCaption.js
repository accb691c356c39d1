import { FIXED_COLORS } from '../constants/theme';
import { AppText } from './AppText';
import { Inline } from './Inline';
import { Plate } from './Plate';

/** Names, in a screen's header, the vehicle that the screen is about. */
export function VehicleCaption({ registration, text, badge }) {
  return (
    <Inline>
      <Plate registration={registration} />
      <AppText variant="caption" color={FIXED_COLORS.white}>
        {text}
      </AppText>
      {badge}
    </Inline>
  );
}
