import type { ReactNode } from 'react';
import * as v from 'valibot';
import { EmailSchema } from '@domain/accounts/signIn';
import { signInStrings } from '@/i18n/en/accounts';
import { sendCode } from '@/store/accountActions';
import { useSessionStore } from '@/store/sessionStore';
import { openSitePage } from '@/utils/links';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { StepIntro } from './StepIntro';
import { useFieldAttempt } from './useAttempt';

interface EmailStepProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactNode {
  const reason = useSessionStore(({ waiting }) => waiting?.reason ?? signInStrings.defaultReason);
  const { field, busy, run } = useFieldAttempt(initialEmail);

  const submit = async (): Promise<void> => {
    if (await run(() => sendCode(field.value))) onSent(v.parse(EmailSchema, field.value));
  };

  return (
    <>
      <StepIntro title={signInStrings.emailTitle} sentence={reason} />
      <TextField
        label={signInStrings.emailLabel}
        placeholder={signInStrings.emailPlaceholder}
        hint={signInStrings.emailHint}
        {...field}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <Button label={signInStrings.sendCode} busy={busy} onPress={submit} />
      <Button
        role="link"
        variant="plain"
        compact
        label={signInStrings.privacy}
        onPress={() => openSitePage('privacy')}
      />
    </>
  );
}
