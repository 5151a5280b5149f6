import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { User } from '@domain/accounts/user';
import { accountStrings } from '@/i18n/en/accounts';
import { commonStrings } from '@/i18n/en/common';
import { changeName } from '@/store/accountActions';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/theme';
import { Button } from '../Button';
import { NameField } from './NameField';
import { useFieldAttempt } from './useAttempt';

interface RenameFormProps {
  user: User;
  onClose: () => void;
}

export function RenameForm({ user, onClose }: RenameFormProps): ReactNode {
  const { field, busy, run } = useFieldAttempt(user.displayName);

  const submit = async (): Promise<void> => {
    if (!(await run(() => changeName(user.id, field.value)))) return;
    showToast(accountStrings.renamed);
    onClose();
  };

  return (
    <>
      <NameField hint={accountStrings.renameHint} {...field} onSubmitEditing={submit} />
      <View style={styles.buttons}>
        <Button variant="plain" compact label={commonStrings.cancel} onPress={onClose} />
        <Button
          compact
          label={accountStrings.save}
          busy={busy}
          onPress={submit}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
  save: { minWidth: 96 },
});
