import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/forms/Touchable';
import { colors, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';

export interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  danger?: boolean;
  /** Leads to another screen. */
  leads?: boolean;
  onPress?(): unknown;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  danger,
  leads,
  onPress,
}: MenuRowProps) {
  const content = (
    <>
      <View style={[styles.badge, danger && styles.dangerBadge]}>
        <Icon name={icon} tone={danger ? 'error' : 'action'} />
      </View>
      <Column gap="none" fills>
        <Text variant="item" tone={danger ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="quiet">
            {subtitle}
          </Text>
        )}
      </Column>
      {leads && <Icon name="chevron-right" tone="quiet" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  dangerBadge: { backgroundColor: colors.errorTint },
});
