import { Text } from '@/components/layout/Text';

export function Problem({ message }: { message?: string | null }) {
  return message ? (
    <Text role="alert" aria-live="polite" variant="small" tone="error">
      {message}
    </Text>
  ) : null;
}
