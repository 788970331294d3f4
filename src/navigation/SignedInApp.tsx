import { Provider, useAtomValue } from 'jotai';
import { WindowRoot } from '@/components/layout/WindowRoot';
import { QuestionSheet } from '@/components/modals/QuestionSheet';
import { useAccountAtoms } from '@/hooks/useAccountAtoms';
import { AccountContext } from '@/hooks/useServices';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { GoalSetupScreen } from '@/screens/auth/GoalSetupScreen';
import type { OpenAccount } from '@/services/openAccount';
import { hasCaughtUpAtom } from '@/store/atoms/account';
import { hasDailyGoalAtom } from '@/store/atoms/plan';
import { RootNavigator } from './RootNavigator';

interface Props {
  account: OpenAccount;
  startsAtToday: boolean;
}

function Stage({ startsAtToday }: Pick<Props, 'startsAtToday'>) {
  const hasCaughtUp = useAtomValue(hasCaughtUpAtom);
  const hasGoal = useAtomValue(hasDailyGoalAtom);
  // Until everything has come down, a missing goal or entry may just be on its way.
  if (!hasCaughtUp) return <FirstSyncScreen />;
  return hasGoal ? (
    <RootNavigator startsAtToday={startsAtToday} />
  ) : (
    <GoalSetupScreen />
  );
}

export default function SignedInApp({ account, startsAtToday }: Props) {
  const atoms = useAccountAtoms(account);
  return (
    <AccountContext value={account}>
      <Provider store={atoms}>
        <WindowRoot>
          <Stage startsAtToday={startsAtToday} />
          <QuestionSheet />
        </WindowRoot>
      </Provider>
    </AccountContext>
  );
}
