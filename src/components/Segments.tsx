import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A floating pill that chooses one of a few views. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <AppText variant="control" ink={chosen ? 'onBrand' : 'muted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  control: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedEdge,
  },
  target: { flex: 1, minHeight: sizes.target, padding: spacing.xs, borderRadius: radius.pill },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.brand },
}));
