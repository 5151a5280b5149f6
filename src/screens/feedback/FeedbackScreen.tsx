import { useState, type ReactNode } from 'react';
import { MAX_CONTACT_LENGTH } from '@domain/feedback';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screenshot } from '@/components/feedback/Screenshot';
import { FormScroll } from '@/components/FormScroll';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { screenTitles } from '@/i18n/en/navigation';
import type { ScreenProps } from '@/navigation/routes';
import {
  attachScreenshot,
  canAttachScreenshot,
  detachScreenshot,
  editFeedback,
  sendFeedback,
  useFeedbackStore,
  type FeedbackResult,
} from '@/store/feedbackStore';
import { showToast } from '@/store/toastStore';
import { appVersion } from '@/utils/appVersion';

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactNode {
  const { text, contact, screenshotId } = useFeedbackStore();
  const [result, setResult] = useState<FeedbackResult | 'sending'>();
  const sending = result === 'sending';

  const send = async (): Promise<void> => {
    setResult('sending');
    const outcome = await sendFeedback();
    setResult(outcome);
    if (outcome !== 'sent') return;
    showToast(strings.sent);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen title={screenTitles.Feedback}>
      <FormScroll>
        <AppText ink="muted">
          {route.params?.about === 'ad' ? strings.adIntro : strings.intro}
        </AppText>
        <TextField
          multiline
          label={strings.text}
          hint={strings.length(text.trim().length)}
          error={result === 'badText' ? strings.badText : null}
          value={text}
          readOnly={sending}
          onChangeText={(next) => {
            setResult(undefined);
            editFeedback({ text: next });
          }}
        />
        <TextField
          label={strings.contact}
          hint={strings.contactHint}
          value={contact}
          readOnly={sending}
          maxLength={MAX_CONTACT_LENGTH}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(next) => editFeedback({ contact: next })}
        />
        {screenshotId !== null && <Screenshot id={screenshotId} />}
        {canAttachScreenshot() && (
          <Button
            compact
            variant="tinted"
            icon={screenshotId ? 'close' : 'image-outline'}
            label={screenshotId ? strings.detach : strings.attach}
            onPress={screenshotId ? detachScreenshot : attachScreenshot}
          />
        )}
        {(result === 'failed' || result === 'tooMany') && (
          <Notice tone="danger" message={strings[result]} />
        )}
        <Button label={strings.send} busy={sending} onPress={send} />
        <AppText variant="detail" ink="muted" centered>
          {strings.version(appVersion)}
        </AppText>
      </FormScroll>
    </Screen>
  );
}
