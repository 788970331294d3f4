import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/layout/Icon';
import { colors, radius, size, space } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  role: 'checkbox' | 'radio';
  isChosen: boolean;
  onPress(): void;
  children: ReactNode;
}

export function ChoiceRow({ role, isChosen, onPress, children }: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.row}>
      <View
        style={[
          styles.mark,
          role === 'radio' && styles.round,
          isChosen && styles.chosen,
        ]}>
        {isChosen && <Icon name="check" size={16} tone="onAction" />}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: size.control,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.quiet,
    borderRadius: 6,
  },
  round: { borderRadius: radius.round },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
});
