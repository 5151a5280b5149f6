import type { ReactNode } from 'react';
import { accountStrings } from '@/i18n/en/accounts';
import { TextField } from '../TextField';

interface NameFieldProps {
  value: string;
  hint: string;
  error: string | null;
  onChangeText: (name: string) => void;
  onSubmitEditing: () => void;
}

export function NameField(field: NameFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      label={accountStrings.nameLabel}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      autoFocus
    />
  );
}
