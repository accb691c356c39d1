import { FIXED_COLORS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Card } from './Card';
import { Circle, CircleDot } from './icons';
import { Row } from './Row';

/** One choice of a radio group. */
export function OptionCard({ isSelected, ...rowProps }) {
  const colors = useColors();
  return (
    <Card style={isSelected && { borderColor: FIXED_COLORS.brand }}>
      <Row
        {...rowProps}
        role="radio"
        aria-checked={isSelected}
        tone={isSelected ? 'error' : 'neutral'}
        trailing={
          isSelected ? (
            <CircleDot size={24} color={colors.error} />
          ) : (
            <Circle size={24} color={colors.outline} />
          )
        }
      />
    </Card>
  );
}
