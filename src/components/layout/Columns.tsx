import { Children, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { Column, type StackProps } from './Stacks';

interface Props extends StackProps {
  /** The narrowest that a column may be at the normal text size. */
  least?: number;
}

/** Equal columns that stack when the screen is narrow or the text is large. */
export function Columns({ children, least = 120, style, ...rest }: Props) {
  const { fontScale } = useLayout();
  return (
    <Column {...rest} style={[styles.columns, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={[styles.column, { flexBasis: least * fontScale }]}>
            {child}
          </View>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
