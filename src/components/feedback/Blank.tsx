import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Heading } from '@/components/layout/Heading';
import { Icon, type IconName } from '@/components/layout/Icon';
import { Column } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { space } from '@/theme';

interface Props {
  icon?: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Where there is nothing yet: says so, and what to do next. */
export function Blank({ icon, title, message, children }: Props) {
  return (
    <Column gap="ms" style={[styles.blank, icon && styles.roomy]}>
      {icon && <Icon name={icon} size={32} tone="action" />}
      <Column gap="xs" style={styles.words}>
        <Heading centred>{title}</Heading>
        <Text variant="small" tone="quiet" centred>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', paddingVertical: space.sm },
  roomy: { paddingVertical: space.xl },
  words: { width: '100%', maxWidth: 360 },
});
