import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/layout/Icon';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';

export function Hint({
  icon = 'info',
  children,
}: {
  icon?: IconName;
  children: ReactNode;
}) {
  return (
    <Row>
      <Icon name={icon} size={15} tone="quiet" />
      <Text variant="small" tone="quiet" fills>
        {children}
      </Text>
    </Row>
  );
}
