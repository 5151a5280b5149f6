import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { accountStrings, signInStrings } from '@/i18n/en/accounts';
import { chooseName } from '@/store/accountActions';
import { sizes, spacing } from '@/theme';
import { openSitePage } from '@/utils/links';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { NameField } from './NameField';
import { StepIntro } from './StepIntro';
import { useFieldAttempt } from './useAttempt';

export function NameStep(): ReactNode {
  const [accepts, setAccepts] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saved, setSaved] = useState(false);
  const { field, busy, run } = useFieldAttempt('');

  const termsError = hasSubmitted && !accepts ? signInStrings.termsRequired : null;
  useVoiceOverAnnouncement(termsError);

  const submitName = async (): Promise<void> => {
    setHasSubmitted(true);
    if (accepts && (await run(() => chooseName(field.value)))) setSaved(true);
  };

  return (
    <>
      <StepIntro title={signInStrings.nameTitle} sentence={signInStrings.nameReason} />
      <NameField hint={accountStrings.nameHint} {...field} onSubmitEditing={submitName} />
      <View style={styles.termsRow}>
        <Touchable
          role="checkbox"
          aria-checked={accepts}
          onPress={() => setAccepts(!accepts)}
          style={styles.terms}
        >
          <Icon name={accepts ? 'checkbox' : 'square-outline'} size={26} ink="brand" />
          <AppText style={styles.termsLabel}>{signInStrings.acceptTerms}</AppText>
        </Touchable>
        <Button
          role="link"
          variant="plain"
          compact
          label={signInStrings.read}
          aria-label={signInStrings.readTerms}
          onPress={() => openSitePage('terms')}
        />
      </View>
      {termsError && (
        <AppText role="alert" aria-live="polite" variant="detailStrong" ink="danger">
          {termsError}
        </AppText>
      )}
      <Button label={signInStrings.finish} busy={busy || saved} onPress={submitName} />
    </>
  );
}

const styles = StyleSheet.create({
  termsRow: { flexDirection: 'row', alignItems: 'center' },
  terms: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  termsLabel: { flex: 1 },
});
