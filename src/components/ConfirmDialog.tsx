import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/i18n/en/common';
import { useConfirmStore } from '@/store/confirmStore';
import { spacing, themedStyles } from '@/theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { Surface } from './Surface';

/** Shows the question asked through `askToConfirm`. */
export function ConfirmDialog(): ReactNode {
  const styles = useStyles();
  const question = useConfirmStore((state) => state.open);
  const { top, bottom } = useSafeAreaInsets();
  if (!question) return null;
  const handleCancel = (): void => question.answer(false);
  return (
    <AppModal label={question.title} onRequestClose={handleCancel}>
      <ScrollView
        style={styles.scrim}
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingVertical: Math.max(top, bottom) + spacing.xl },
        ]}
      >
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
              onPress={handleCancel}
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
    </AppModal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: { width: '100%', maxWidth: 400, padding: spacing.xl, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: 120 },
}));
