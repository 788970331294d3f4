import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useDoubleClickGuard } from '@/hooks/useDoubleClickGuard';
import { useSinglePress } from '@/hooks/useSinglePress';

export interface TouchableProps extends AccessibilityProps {
  onPress(): unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be pressed: it shows the press, and a double tap acts once. */
export function Touchable({
  onPress,
  children,
  role = 'button',
  ...rest
}: TouchableProps) {
  const handlePress = useDoubleClickGuard(useSinglePress(onPress));
  return (
    <TouchableRipple borderless role={role} onPress={handlePress} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
