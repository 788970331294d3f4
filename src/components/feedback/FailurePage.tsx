import { ActionButton } from '@/components/forms/ActionButton';
import { BrandPage } from '@/components/layout/BrandPage';
import { Heading } from '@/components/layout/Heading';
import { Text } from '@/components/layout/Text';

interface Props {
  title: string;
  message: string;
  action: string;
  onAction(): unknown;
}

export function FailurePage({ title, message, action, onAction }: Props) {
  return (
    <BrandPage>
      <Heading level={1}>{title}</Heading>
      <Text tone="quiet">{message}</Text>
      <ActionButton label={action} onPress={onAction} />
    </BrandPage>
  );
}
