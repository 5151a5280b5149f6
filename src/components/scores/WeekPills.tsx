import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import type { WeekHeading } from '@domain/scores/weeks';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { useHorizontalWheelScroll } from '@/utils/useHorizontalWheelScroll';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface WeekPillsProps {
  weeks: WeekHeading[];
  selectedKey: string;
  currentKey: string | undefined;
  onSelect: (key: string) => void;
}

/** The season's weeks in a row that keeps the selected one in the middle. */
export function WeekPills({ weeks, selectedKey, currentKey, onSelect }: WeekPillsProps): ReactNode {
  const styles = useStyles();
  const row = useRef<ScrollView>(null);
  useHorizontalWheelScroll(row);
  const hasScrolled = useRef(false);
  const [rowWidth, setRowWidth] = useState(0);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const centre = centres[selectedKey];

  useEffect(() => {
    if (!centre || !rowWidth) return;
    row.current?.scrollTo({ x: Math.max(0, centre - rowWidth / 2), animated: hasScrolled.current });
    hasScrolled.current = true;
  }, [centre, rowWidth]);

  const recordCentre = (key: string, { nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setCentres((known) => ({ ...known, [key]: layout.x + layout.width / 2 }));

  return (
    <View style={styles.track}>
      <ScrollView
        ref={row}
        horizontal
        role="radiogroup"
        aria-label={strings.weeks}
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
        style={styles.row}
        contentContainerStyle={styles.pills}
      >
        {weeks.map(({ key, label }, index) => {
          const selected = key === selectedKey;
          const restingInk = key === currentKey ? 'brand' : 'muted';
          return (
            <Touchable
              // On the web, `onLayout` does not fire for a move, so an index change remounts the pill.
              key={`${index} ${key}`}
              role="radio"
              aria-checked={selected}
              onPress={() => onSelect(key)}
              onLayout={(event) => recordCentre(key, event)}
              style={styles.target}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <AppText variant="control" ink={selected ? 'onBrand' : restingInk}>
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedEdge,
  },
  row: { borderRadius: radius.pill },
  pills: { flexGrow: 1, justifyContent: 'center' },
  target: { minHeight: sizes.target, padding: spacing.xs, borderRadius: radius.pill },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.brand },
}));
