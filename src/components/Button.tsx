import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStrings } from '@/i18n/en/common';
import { radius, sizes, spacing, themedStyles, useColors, type Ink } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  filled: 'onBrand',
  tinted: 'brand',
  outlined: 'brand',
  plain: 'brand',
  danger: 'onDanger',
} as const satisfies Record<string, Ink>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For buttons that share a row. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  busy = false,
  compact = false,
  disabled,
  style,
  ...touchable
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const ink = disabled ? 'muted' : INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...touchable}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-label={commonStrings.loading} />}
      {!busy && icon && <Icon name={icon} size={18} ink={ink} />}
      <AppText variant={compact ? 'control' : 'strong'} ink={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.brand },
  tinted: { backgroundColor: colors.brandTint },
  outlined: { borderWidth: 1.5, borderColor: colors.brand },
  plain: {},
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.sunken },
}));
