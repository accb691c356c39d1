import { useWindowDimensions, View } from 'react-native';
import { Circle, G, Line, Path, Rect, Svg, Text } from 'react-native-svg';

import { Notice } from '../../components/Notice';
import { FONTS, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { formatClock } from '../../utils/time';
import { layOutChart } from './chartGeometry';

export const CHART_HEIGHT = 140;
const AXIS_WIDTH = 38;
const MIN_LABELLED_BAND_WIDTH = 76;
const LABEL_FONT = { fontFamily: FONTS.regular, fontSize: 12 };

export function SignalChart({ history, signal }) {
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const series = history.series.find(({ key }) => key === signal.key);
  if (!series?.points.length) {
    return <Notice tone="neutral" title="No readings in the last 15 minutes" />;
  }

  const box = { left: AXIS_WIDTH, right: width - 6, top: 4, bottom: CHART_HEIGHT - 24 };
  const chart = layOutChart(history, series, box);
  const lineColor = { pass: colors.success, fail: colors.error, pending: colors.text }[
    signal.status
  ];
  const isArrivals = signal.kind === 'connection';
  const formatLevel = (value) =>
    series.binary ? ['Off', 'On'][value] : `${value}${signal.unit === 'V' ? ' V' : ''}`;
  const levels = series.binary ? [0, 1] : [0, ...chart.limits];

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${signal.label} since ${formatClock(chart.startTime)}`}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {signal.kind !== 'ignition' &&
          chart.ignitionBands.map((band, index) => (
            <IgnitionBand key={index} band={band} box={box} />
          ))}
        {(isArrivals ? [0] : levels).map((value) => (
          <G key={value}>
            <Line
              x1={box.left}
              x2={box.right}
              y1={chart.getY(value)}
              y2={chart.getY(value)}
              stroke={colors.outline}
              strokeDasharray={value === 0 ? undefined : '4 4'}
            />
            <Text {...LABEL_FONT} x={0} y={chart.getY(value) + 4} fill={colors.secondaryText}>
              {isArrivals ? '' : formatLevel(value)}
            </Text>
          </G>
        ))}
        <Path
          d={
            isArrivals
              ? chart.vertices.map(({ x, y }) => `M${x} ${box.bottom}V${y}`).join('')
              : chart.path
          }
          fill="none"
          stroke={lineColor}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={chart.vertices.at(-1).x} cy={chart.vertices.at(-1).y} r={4} fill={lineColor} />
        <Text {...LABEL_FONT} x={box.left} y={CHART_HEIGHT - 4} fill={colors.secondaryText}>
          {formatClock(chart.startTime)}
        </Text>
        <Text
          {...LABEL_FONT}
          x={width}
          y={CHART_HEIGHT - 4}
          textAnchor="end"
          fill={colors.secondaryText}
        >
          Now
        </Text>
      </Svg>
    </View>
  );
}

function IgnitionBand({ band, box }) {
  const colors = useColors();
  return (
    <G>
      <Rect
        x={band.x}
        y={box.top}
        width={band.width}
        height={box.bottom - box.top}
        rx={4}
        fill={colors.infoTint}
      />
      {band.width >= MIN_LABELLED_BAND_WIDTH && (
        <Text
          {...LABEL_FONT}
          fontFamily={FONTS.semiBold}
          x={band.x + band.width / 2}
          y={box.bottom - 24}
          textAnchor="middle"
          fill={colors.info}
        >
          Ignition on
        </Text>
      )}
    </G>
  );
}
