import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { TREND_SPAN_MS, type Series } from '../../services/trends';
import { READING_NAMES } from '../../services/wording/names';
import { formatRange, formatValue } from '../../services/wording/numbers';
import { formatShortDate } from '../../services/wording/time';
import { describeSeries } from '../../services/wording/trends';
import { Card, Row } from '../ui/layout';
import { Heading, Text } from '../ui/text';
import { FONTS, useColors } from '../ui/theme';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 42;
const PLOT_PADDING = 10;
const LABEL_SIZE = 12;

interface Props {
  series: Series;
  now: Date;
}

function Plot({
  series: { reading, range, points },
  now,
  width,
}: Props & { width: number }): ReactNode {
  const colors = useColors();
  const values = points.map(({ finding }) => finding.value);
  const margin = (range.max - range.min) / 2;
  const minValue = Math.max(0, Math.min(range.min - margin, ...values));
  const maxValue = Math.max(range.max + margin, ...values);

  const scaleY = (value: number): number =>
    PLOT_PADDING + ((maxValue - value) / (maxValue - minValue)) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
  const scaleX = (atMs: number): number =>
    width -
    PLOT_PADDING -
    (Math.max(0, now.getTime() - atMs) / TREND_SPAN_MS) * (width - AXIS_WIDTH - 2 * PLOT_PADDING);
  const coordinates = points.map(
    ({ atMs, finding }) => `${scaleX(atMs).toFixed(1)} ${scaleY(finding.value).toFixed(1)}`,
  );
  const bandHeight = scaleY(range.min) - scaleY(range.max);
  const axisValues = bandHeight > LABEL_SIZE ? [range.min, range.max] : [range.max];

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect
        x={AXIS_WIDTH}
        y={scaleY(range.max)}
        width={width - AXIS_WIDTH}
        height={bandHeight}
        rx={4}
        fill={colors.idealBand}
        opacity={0.55}
      />
      {axisValues.map((value) => (
        <SvgText
          key={value}
          x={AXIS_WIDTH - 6}
          y={scaleY(value) + LABEL_SIZE / 3}
          textAnchor="end"
          fontFamily={FONTS.regular}
          fontSize={LABEL_SIZE}
          fill={colors.muted}
        >
          {formatValue(reading, value)}
        </SvgText>
      ))}
      <Path
        d={`M${coordinates.join('L')}`}
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
        fill="none"
      />
      {/* Round caps on near-zero segments draw all the dots with a single native view. */}
      <Path
        d={coordinates.map((point) => `M${point}h0.1`).join('')}
        stroke={colors.brand}
        strokeWidth={points.length > 30 ? 4 : 7}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function TrendChart({ series, now }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const name = READING_NAMES[series.reading];
  return (
    <Card gap="sm">
      <Row spread>
        <Heading>{name}</Heading>
        <Text variant="caption" color="muted">
          Shaded: ideal {formatRange(series.reading, series.range)}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={`${name} chart, described below`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > AXIS_WIDTH && <Plot series={series} now={now} width={width} />}
      </View>
      <Row spread aria-hidden style={styles.dateAxis}>
        {[now.getTime() - TREND_SPAN_MS, now.getTime()].map((timeMs, index) => (
          <Text key={index} variant="caption" color="muted">
            {formatShortDate(timeMs)}
          </Text>
        ))}
      </Row>
      <Text color="muted">{describeSeries(series)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  dateAxis: { paddingLeft: AXIS_WIDTH },
});
