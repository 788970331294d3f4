import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Problem } from '@/components/feedback/Problem';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { colors, radius, size, space } from '@/theme';

export interface FieldProps {
  label: string;
  /** The label is read out but not drawn. */
  labelHidden?: boolean;
  problem?: string | null;
  /** Marks the box where the problem is spelled out elsewhere. */
  isWrong?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A field's label, its box and its problem. */
export function FieldShell({
  label,
  labelHidden,
  problem,
  isWrong,
  boxStyle,
  isFocused,
  children,
}: FieldProps & { isFocused: boolean; children: ReactNode }) {
  return (
    <Column gap="xs">
      {!labelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          (isWrong || !!problem) && styles.wrong,
        ]}>
        {children}
      </Row>
      <Problem message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  wrong: { borderColor: colors.error },
});

export const fieldBox = styles.box;
