import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/layout/Icon';
import { colors, radius, size, type Tone } from '@/theme';
import { memoizeControl } from './memoizeControl';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  tinted?: boolean;
}

function IconButtonView({
  icon,
  label,
  tinted,
  tone = tinted ? 'action' : 'text',
  style,
  ...rest
}: Props) {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.round, styles.target, style]}>
      <View style={tinted && [styles.round, styles.tinted]}>
        <Icon name={icon} size={tinted ? 20 : 22} tone={tone} />
      </View>
    </Touchable>
  );
}

export const IconButton = memoizeControl(IconButtonView, 'onPress');

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  target: { width: size.target, height: size.target },
  tinted: { width: 36, height: 36, backgroundColor: colors.tint },
});
