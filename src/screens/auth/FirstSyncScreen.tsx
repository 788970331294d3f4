import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Banner } from '@/components/feedback/Banner';
import { ActionButton } from '@/components/forms/ActionButton';
import { BrandPage } from '@/components/layout/BrandPage';
import { Heading } from '@/components/layout/Heading';
import { Text } from '@/components/layout/Text';
import { useProfile } from '@/hooks/useProfile';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function FirstSyncScreen() {
  const { progress, problem, retryNow } = useSyncStatus();
  const { signOut } = useProfile();
  return (
    <BrandPage>
      <Heading level={1}>Getting your account ready</Heading>
      <View>
        <ProgressBar aria-label="Downloaded" animatedValue={progress} />
      </View>
      <Text variant="small" tone="quiet">
        {Math.floor(progress * 100)}% done. This happens once on each device.
      </Text>
      {problem !== null && (
        <>
          <Banner
            isError
            message={problem}
            action={{ label: 'Retry', onPress: retryNow }}
          />
          <ActionButton kind="plain" label="Sign out" onPress={signOut} />
        </>
      )}
    </BrandPage>
  );
}
