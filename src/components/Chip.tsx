import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { Pill } from './Pill';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Makes it a checkbox, tinted when on. */
  selected?: boolean;
  tone?: Tone;
}

/** A pill that can be pressed, inside a full-size target. */
export function Chip({ label, icon, selected, tone, style, ...touchable }: ChipProps): ReactNode {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...touchable}
      style={[styles.target, style]}
    >
      <Pill large label={label} icon={icon} tone={tone ?? (selected ? 'brand' : 'neutral')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
});
