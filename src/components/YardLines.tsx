import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/theme';

const YARD_LINES = [0, 1, 2, 3, 4, 5];
const HASH_MARKS = [0, 1, 2, 3];

/** Faint field markings that fill a dark ground. */
export const YardLines = memo(function YardLines(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.field]}>
      {YARD_LINES.map((line) => (
        <View key={line} style={styles.fiveYards}>
          {HASH_MARKS.map((mark) => (
            <View key={mark} style={styles.hashMark} />
          ))}
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    marginHorizontal: -24,
    opacity: 0.6,
    pointerEvents: 'none',
    transform: [{ skewX: '-12deg' }],
  },
  fiveYards: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRightWidth: 2,
    borderColor: colors.mastheadGlass,
  },
  hashMark: {
    width: 2,
    borderTopWidth: 8,
    borderBottomWidth: 8,
    borderColor: colors.mastheadGlass,
  },
}));
