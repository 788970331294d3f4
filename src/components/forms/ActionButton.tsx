import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/layout/Icon';
import { Text } from '@/components/layout/Text';
import { useLayout } from '@/hooks/useLayout';
import { colors, radius, size, space } from '@/theme';
import { memoizeControl } from './memoizeControl';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof kinds;
  icon?: IconName;
  danger?: boolean;
  isBusy?: boolean;
}

function ActionButtonView({
  label,
  kind = 'solid',
  icon,
  danger,
  isBusy,
  style,
  ...rest
}: Props) {
  const accent = danger ? 'error' : 'action';
  const tone = kind === 'solid' ? 'onAction' : accent;
  const { isNarrow } = useLayout();
  const isSmall = isNarrow || kind === 'link' || kind === 'chip';
  return (
    <Touchable
      {...rest}
      aria-busy={isBusy}
      style={[
        styles.button,
        kinds[kind],
        danger && styles.danger,
        rest.disabled && styles.disabled,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 16 : 18} tone={tone} />
      )}
      <Text
        variant={isSmall ? 'smallStrong' : 'strong'}
        tone={tone}
        centred={kind !== 'link'}>
        {label}
      </Text>
    </Touchable>
  );
}

export const ActionButton = memoizeControl(ActionButtonView, 'onPress');

const boxed = {
  minHeight: size.control,
  paddingHorizontal: space.ms,
  paddingVertical: space.xs,
};
const kinds = StyleSheet.create({
  solid: { ...boxed, backgroundColor: colors.action },
  outline: {
    ...boxed,
    borderWidth: 1,
    borderColor: colors.action,
    backgroundColor: colors.page,
  },
  plain: boxed,
  chip: {
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  link: { paddingHorizontal: space.sm, marginHorizontal: -space.sm },
});
const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.target,
    maxWidth: '100%',
    borderRadius: radius.control,
  },
  danger: { borderColor: colors.error },
  disabled: { opacity: 0.5 },
});
