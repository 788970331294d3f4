import type { ComponentProps } from 'react';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & { level?: 1 | 2 };

export function Heading({
  level = 2,
  variant = level === 1 ? 'title' : 'strong',
  ...rest
}: Props) {
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />;
}
