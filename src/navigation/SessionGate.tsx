import { lazy, Suspense, useState } from 'react';
import { CrashGuard } from '@/components/feedback/CrashGuard';
import { FailurePage } from '@/components/feedback/FailurePage';
import { BrandPage } from '@/components/layout/BrandPage';
import { useServices, useSession, useSessionState } from '@/hooks/useServices';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { reportError } from '@/services/errors';

// Loaded apart, so that a first visit downloads little more than Sign in.
const SignedInApp = lazy(() => import('./SignedInApp'));

export function SessionGate() {
  const session = useSession();
  const state = useSessionState();
  const { crashReporter } = useServices();
  const reportCrash = (error: unknown) =>
    reportError(crashReporter, error, 'screen');
  // A launch opens the address it was given. A sign-in or a crash leads to Today.
  const [startsAtToday, setStartsAtToday] = useState(false);
  if (state.status === 'signedOut' && !startsAtToday) setStartsAtToday(true);

  function stage() {
    switch (state.status) {
      case 'starting':
        return <BrandPage />;
      case 'failed':
        return (
          <FailurePage
            title="Gramsmith couldn’t open"
            message={state.message}
            action="Try again"
            onAction={session.retry}
          />
        );
      case 'signedOut':
        return <SignInScreen email={state.email} left={state.left} />;
      case 'open':
        return (
          <Suspense fallback={<BrandPage />}>
            <SignedInApp
              key={state.account.userId}
              account={state.account}
              startsAtToday={startsAtToday}
            />
          </Suspense>
        );
    }
  }

  return (
    <CrashGuard onCrash={reportCrash} onRestart={() => setStartsAtToday(true)}>
      {stage()}
    </CrashGuard>
  );
}
