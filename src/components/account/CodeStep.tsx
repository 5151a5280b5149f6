import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { CodeSchema } from '@domain/accounts/signIn';
import { SECOND } from '@domain/time';
import { signInStrings } from '@/i18n/en/accounts';
import { sendCode, submitCode } from '@/store/accountActions';
import { spacing, typography } from '@/theme';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { StepIntro } from './StepIntro';
import { useAttempt } from './useAttempt';

/** Time for a mail to arrive, since asking again cancels the code that is on its way. */
const RESEND_SECONDS = 30;

/** Goes by the clock, because timers stop while the fan is away in their mail app. */
function useResendWait(resends: number): number {
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  useEffect(() => {
    const end = Date.now() + RESEND_SECONDS * SECOND;
    const tick = (): void => setSeconds(Math.max(0, Math.round((end - Date.now()) / SECOND)));
    tick();
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, [resends]);
  return seconds;
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const [accepted, setAccepted] = useState(false);
  const [resends, setResends] = useState(0);
  const wait = useResendWait(resends);
  const verifying = useAttempt();
  const resending = useAttempt();

  const submit = async (typed: string): Promise<void> => {
    if (!accepted && (await verifying.run(() => submitCode(email, typed)))) setAccepted(true);
  };
  const edit = (typed: string): void => {
    setCode(typed);
    verifying.clearError();
    resending.clearError();
    // A space added to a wrong code must not spend another try on it.
    if (v.is(CodeSchema, typed) && typed.trim() !== code.trim()) void submit(typed);
  };
  const resend = async (): Promise<void> => {
    verifying.clearError();
    if (!(await resending.run(() => sendCode(email)))) return;
    setCode('');
    setResends(resends + 1);
  };

  return (
    <>
      <StepIntro title={signInStrings.codeTitle} sentence={signInStrings.codeSentTo(email)} />
      <TextField
        label={signInStrings.codeLabel}
        hint={resends > 0 ? signInStrings.resent : signInStrings.codeHint}
        error={verifying.error ?? resending.error}
        value={code}
        onChangeText={edit}
        onSubmitEditing={() => submit(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={signInStrings.verify}
        busy={verifying.busy || accepted}
        onPress={() => submit(code)}
      />
      <View>
        <Button
          variant="plain"
          compact
          label={wait > 0 ? signInStrings.resendIn(wait) : signInStrings.resend}
          disabled={wait > 0}
          busy={resending.busy}
          onPress={resend}
        />
        <Button variant="plain" compact label={signInStrings.changeEmail} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.title.fontSize,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
