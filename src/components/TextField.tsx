import { useState, type ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { radius, spacing, themedStyles, typography } from '@/theme';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Shown under the field, in place of the hint. */
  error?: string | null;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  useVoiceOverAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="control">{label}</AppText>
      <AppTextInput
        aria-label={label}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
      />
      {error ? (
        <AppText role="alert" aria-live="polite" variant="detailStrong" ink="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" ink="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 150, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
