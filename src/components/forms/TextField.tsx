import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '@/components/layout/Icon';
import { Text } from '@/components/layout/Text';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors, size, type } from '@/theme';
import { FieldShell, type FieldProps } from './FieldShell';
import { selectText } from './selectText';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  icon?: IconName;
  suffix?: string;
  large?: boolean;
  /** Enter, or the keyboard's own key. */
  onSubmit?(): unknown;
  /** Focuses the field with its text selected: at first, and whenever this number changes. */
  focusKey?: number;
  ref?: Ref<TextFieldHandle>;
}

export interface TextFieldHandle {
  focus(): void;
  focusAndSelect(): void;
}

export function TextField({
  label,
  labelHidden,
  problem,
  isWrong,
  boxStyle,
  icon,
  suffix,
  large,
  onSubmit,
  focusKey,
  ref,
  ...input
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const appliedFocusKey = useRef<number>(undefined);

  const focusAndSelect = useStableCallback(() => {
    if (!inputRef.current) return;
    inputRef.current.focus();
    selectText(inputRef.current, input.value.length);
  });

  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current?.focus(), focusAndSelect }),
    [focusAndSelect],
  );

  useEffect(() => {
    if (focusKey === appliedFocusKey.current) return;
    appliedFocusKey.current = focusKey;
    focusAndSelect();
  });

  return (
    <FieldShell
      {...{ label, labelHidden, problem, isWrong, boxStyle, isFocused }}>
      {icon && <Icon name={icon} size={18} tone="quiet" />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={isWrong || !!problem}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.action}
        autoComplete="off"
        // Inside a Modal, focus() fails until the field is attached to a window; autoFocus waits for that.
        autoFocus={focusKey !== undefined}
        blurOnSubmit={!onSubmit}
        onSubmitEditing={() => onSubmit?.()}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, large && styles.large]}
      />
      {suffix !== undefined && (
        <Text
          aria-hidden
          variant="small"
          tone="quiet"
          numberOfLines={1}
          style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.body,
    flex: 1,
    width: 0,
    minHeight: size.target,
    padding: 0,
    color: colors.text,
  },
  large: type.title,
  suffix: { maxWidth: '45%' },
});
