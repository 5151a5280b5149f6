import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { useConfirmStore } from '@/store/confirmStore';
import { spacing, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Surface } from './Surface';

/** Shows the question asked through `askToConfirm`. */
export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const question = useConfirmStore((state) => state.open);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={question.title}
      onRequestClose={decline}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <Surface style={styles.dialog}>
          <AppText role="heading" variant="heading" centered>
            {question.title}
          </AppText>
          <AppText ink="muted" centered>
            {question.message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              compact
              variant="outlined"
              label={commonStrings.cancel}
              onPress={decline}
              style={styles.button}
            />
            <Button
              compact
              variant={question.destructive ? 'danger' : 'filled'}
              label={question.confirmLabel}
              onPress={() => question.answer(true)}
              style={styles.button}
            />
          </View>
        </Surface>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { width: '100%', maxWidth: 400, padding: spacing.xl, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: 120 },
}));
