import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { check } from '@domain/schemas/fields';
import { CODE_DIGITS, codeField, emailField } from '@domain/schemas/signIn';
import { messageOf } from '@/services/errors';
import { useSession } from './useServices';

const emailRule = emailField('Enter an e-mail address, like you@example.com');
const codeRule = codeField(`Enter the ${CODE_DIGITS} digits from the e-mail`);

export function useSignIn(knownEmail = '') {
  const session = useSession();
  const [email, setEmail] = useState(knownEmail);
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<{ to: string; again: boolean } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);

  function changeEmail() {
    setSent(null);
    setProblem(null);
  }

  useEffect(() => {
    if (!sent || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        changeEmail();
        return true;
      },
    );
    return () => subscription.remove();
  }, [sent]);

  async function submit(
    rule: typeof emailRule,
    typed: string,
    send: (value: string) => Promise<void>,
  ) {
    if (isBusy) return;
    const checked = check(rule, typed);
    if ('problem' in checked) return setProblem(checked.problem);
    setProblem(null);
    setBusy(true);
    await send(checked.value).catch((error: unknown) =>
      setProblem(messageOf(error)),
    );
    setBusy(false);
  }

  return {
    email,
    setEmail,
    code,
    setCode,
    sent,
    problem,
    isBusy,
    sendCode: () =>
      submit(emailRule, email, async to => {
        await session.requestCode(to);
        setCode('');
        setSent({ to, again: sent !== null });
      }),
    verify: () =>
      submit(codeRule, code, digits =>
        session.signIn(sent?.to ?? email, digits),
      ),
    changeEmail,
  };
}
