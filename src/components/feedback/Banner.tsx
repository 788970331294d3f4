import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { Icon, type IconName } from '@/components/layout/Icon';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { colors, radius, size, space } from '@/theme';

interface Props {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress(): unknown };
}

export function Banner({
  message,
  isError,
  icon = isError ? 'alert-circle' : 'info',
  action,
}: Props) {
  const tone = isError ? 'error' : 'text';
  return (
    <Row
      gap="ms"
      role={isError ? 'alert' : 'status'}
      style={[styles.banner, isError && styles.error]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="small" tone={tone} fills style={styles.message}>
        {message}
      </Text>
      {action && <ActionButton kind="link" danger={isError} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.target,
    paddingHorizontal: space.ms,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  error: { backgroundColor: colors.errorTint },
  message: { paddingVertical: space.sm },
});
