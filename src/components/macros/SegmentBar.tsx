import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '@/theme';

interface Props {
  segments: { size: number; tone: Tone }[];
  /** The full width. What the segments leave of it shows as track. */
  whole?: number;
  thick?: boolean;
}

export function SegmentBar({ segments, whole = 0, thick }: Props) {
  const total = Math.max(
    whole,
    sumBy(segments, segment => segment.size),
  );
  return (
    <View style={[styles.track, thick && styles.thick]}>
      {segments.map(
        ({ size, tone }, index) =>
          size > 0 && (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  width: `${(100 * size) / total}%`,
                  backgroundColor: colors[tone],
                },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 5,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  thick: { height: 8 },
  segment: { flexShrink: 1 },
});
