import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Finding } from '../../types/plan';
import { RADIUS, useColors } from '../ui/theme';

const MARKER_SIZE = 14;
const BAND_END_PERCENT = 200 / 3;

/** The ideal band is the middle third of the bar, or starts at the left end if its minimum is 0. */
export function RangeBar({ finding: { value, range } }: { finding: Finding }): ReactNode {
  const colors = useColors();
  const bandStart = range.min > 0 ? 100 / 3 : 0;
  const bandWidth = BAND_END_PERCENT - bandStart;
  const position = bandStart + (bandWidth * (value - range.min)) / (range.max - range.min);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.line }]}>
      <View
        style={[
          styles.band,
          { left: `${bandStart}%`, width: `${bandWidth}%`, backgroundColor: colors.idealBand },
        ]}
      />
      <View
        style={[
          styles.marker,
          // `position` is NaN when the value equals a zero-width range.
          { left: `${Number.isNaN(position) ? 50 : Math.min(98, Math.max(2, position))}%` },
          { backgroundColor: colors.text, borderColor: colors.card },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 4, borderRadius: RADIUS.pill, justifyContent: 'center' },
  band: { position: 'absolute', height: 6, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
