import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasStarted, isLive, type Game } from '@domain/scores/game';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { radius, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { BIG_SCORE_HEIGHT } from './BigScore';
import { statusLines } from './gameWords';

/** The scores on either side leave it little room to grow. */
const MAX_TEXT_SCALE = 1.2;

interface BetweenSidesProps {
  game: Game;
}

/** The middle of our game's card: "at" before it, the clock during it and a dash after it. */
export function BetweenSides({ game }: BetweenSidesProps): ReactNode {
  const styles = useStyles();
  if (hasStarted(game) && !isLive(game)) {
    return (
      <View style={styles.between}>
        <View style={styles.dash} />
      </View>
    );
  }
  const [main, clock] = isLive(game) ? statusLines(game) : [strings.at, null];
  return (
    <View style={styles.between}>
      <AppText
        variant="control"
        ink="onMastheadMuted"
        centered
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {main}
      </AppText>
      {clock ? (
        <AppText
          variant="headline"
          ink="onMasthead"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.clock}
        >
          {clock}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  between: {
    minWidth: 56,
    maxWidth: 80,
    minHeight: BIG_SCORE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dash: {
    width: 18,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.onMastheadMuted,
  },
  clock: { fontVariant: ['tabular-nums'] },
}));
