import { mapValues } from 'es-toolkit';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes an equal share of its parent. */
  fills?: boolean;
}

export function Column({ gap = 'sm', fills, style, ...rest }: StackProps) {
  return <View {...rest} style={[gaps[gap], fills && styles.fills, style]} />;
}

interface RowProps extends StackProps {
  wraps?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  top?: boolean;
}

export function Row({ wraps, spread, top, style, ...rest }: RowProps) {
  return (
    <Column
      {...rest}
      style={[
        styles.row,
        wraps && styles.wraps,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  mapValues({ none: 0, ...space }, gap => ({ gap })),
);
const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap', rowGap: 0 },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
