import { CODE_DIGITS } from '@domain/schemas/signIn';
import { Banner } from '@/components/feedback/Banner';
import { ActionButton } from '@/components/forms/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { BrandPage } from '@/components/layout/BrandPage';
import { Heading } from '@/components/layout/Heading';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useSignIn } from '@/hooks/useSignIn';
import type { Leaving } from '@/services/session';

const WHY_SIGNED_OUT: Partial<Record<Leaving, string>> = {
  expired:
    'Your sign-in has ended. Everything on this device is kept, and syncs when you sign in again.',
  deleted: 'Your account has been deleted.',
};

export function SignInScreen({
  email,
  left,
}: {
  email?: string;
  left?: Leaving;
}) {
  const signIn = useSignIn(email);
  const { sent, problem, isBusy } = signIn;
  const why = left && WHY_SIGNED_OUT[left];

  return sent ? (
    <BrandPage key="code">
      <Column gap="xs">
        <Heading level={1} variant="headline">
          Check your e-mail
        </Heading>
        <Text tone="quiet">
          We sent {sent.again ? 'a new code' : 'a code'} to {sent.to}.
        </Text>
      </Column>
      <TextField
        label="Code"
        icon="key"
        placeholder={`${CODE_DIGITS} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={signIn.code}
        problem={problem}
        onChangeText={signIn.setCode}
        onSubmit={signIn.verify}
      />
      <ActionButton label="Sign in" isBusy={isBusy} onPress={signIn.verify} />
      <Row gap="md" spread wraps>
        <ActionButton
          kind="link"
          label="Send a new code"
          onPress={signIn.sendCode}
        />
        <ActionButton
          kind="link"
          label="Change e-mail"
          onPress={signIn.changeEmail}
        />
      </Row>
    </BrandPage>
  ) : (
    <BrandPage key="email">
      <Column gap="xs">
        <Heading level={1} variant="headline">
          Sign in
        </Heading>
        <Text tone="quiet">Name the macros. Get the serving.</Text>
      </Column>
      {why !== undefined && <Banner message={why} />}
      <TextField
        label="E-mail"
        icon="mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={signIn.email}
        problem={problem}
        onChangeText={signIn.setEmail}
        onSubmit={signIn.sendCode}
      />
      <ActionButton
        label="Send me a code"
        isBusy={isBusy}
        onPress={signIn.sendCode}
      />
      <Text variant="caption" tone="quiet" centred>
        New here? The same code creates your account.
      </Text>
    </BrandPage>
  );
}
