import { ActionButton } from '@/components/forms/ActionButton';
import { Screen } from '@/components/layout/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { Blank } from './Blank';

/** For an address whose record is not on this device. */
export function GoneScreen({ title, thing }: { title: string; thing: string }) {
  const goBack = useGoBack();
  return (
    <Screen title={title}>
      <Blank
        icon="help-circle"
        title={`This ${thing} isn’t here`}
        message="It may have been deleted, or it hasn’t reached this device.">
        <ActionButton kind="outline" label="Go back" onPress={goBack} />
      </Blank>
    </Screen>
  );
}
