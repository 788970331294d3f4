import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Column, type StackProps } from './Stacks';

interface Props extends StackProps {
  tinted?: boolean;
  /** For rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ tinted, flush, style, ...rest }: Props) {
  return (
    <Column
      gap={flush ? 'none' : 'sm'}
      {...rest}
      style={[
        styles.card,
        tinted && styles.tinted,
        flush ? styles.flush : styles.padded,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.page,
    borderColor: colors.line,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
  },
  tinted: { backgroundColor: colors.wash, borderColor: colors.tintLine },
  padded: { padding: space.md },
  flush: { overflow: 'hidden' },
});
