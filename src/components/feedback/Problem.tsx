import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '@/components/layout/Text';

export function Problem({ message }: { message?: string | null }) {
  useEffect(() => {
    // VoiceOver and TalkBack do not announce the alert role.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Text role="alert" variant="small" tone="error">
      {message}
    </Text>
  ) : null;
}
