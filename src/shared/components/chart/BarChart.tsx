import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const HEIGHT = 168;
const TOP_MARGIN = 20;
const BASELINE = HEIGHT - 24;
const MAX_FULLY_LABELLED_BARS = 7;
const AXIS_LABEL_STEP = 5;
/** Half the width of the longest value label, which must stay inside the chart. */
const VALUE_LABEL_MARGIN = 18;
const LABEL_FONT = {
  fontSize: 11,
  fontWeight: '600',
  fontFamily: 'sans-serif',
  textAnchor: 'middle',
} as const;

export interface Bar {
  label: string;
  value: number;
  valueLabel: string;
  isHighlighted: boolean;
}

interface BarChartProps {
  title: string;
  bars: Bar[];
}

/** With more than seven bars, every fifth is named and only the tallest shows its value. */
export function BarChart({ title, bars }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const slotWidth = width / bars.length;
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const tallestIndex = bars.findIndex(({ value }) => value === maxValue);
  const isDense = bars.length > MAX_FULLY_LABELLED_BARS;
  const description = bars
    .filter(({ value }) => value > 0)
    .map(({ label, valueLabel }) => `${label} ${valueLabel}`);

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...description].join(', ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {bars.map(({ label, value, valueLabel, isHighlighted }, index) => {
          const center = slotWidth * (index + 0.5);
          const height = (value / maxValue) * (BASELINE - TOP_MARGIN);
          const valueLabelX = Math.min(Math.max(center, VALUE_LABEL_MARGIN), width - VALUE_LABEL_MARGIN);
          return (
            <G key={index}>
              <Rect
                x={center - slotWidth * 0.34}
                y={BASELINE - height}
                width={slotWidth * 0.68}
                height={height}
                rx={isDense ? 2 : 5}
                fill={isHighlighted ? colors.accent : colors.chartBar}
              />
              {(isDense ? index === tallestIndex : value > 0) && (
                <Text {...LABEL_FONT} x={valueLabelX} y={BASELINE - height - 6} fill={colors.text}>
                  {valueLabel}
                </Text>
              )}
              {(!isDense || index === 0 || (index + 1) % AXIS_LABEL_STEP === 0) && (
                <Text {...LABEL_FONT} x={Math.min(center, width - 7)} y={HEIGHT - 6} fill={colors.secondary}>
                  {label}
                </Text>
              )}
            </G>
          );
        })}
        <Line x1={0} x2={width} y1={BASELINE} y2={BASELINE} stroke={colors.outline} />
      </Svg>
    </View>
  );
}
