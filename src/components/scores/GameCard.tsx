import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLive, type Game } from '@domain/scores/game';
import { spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { cardStyle } from '../Surface';
import { spokenGame, statusLines } from './gameWords';
import { LiveDot } from './LiveDot';
import { TeamDisc } from './TeamDisc';
import { useSides } from './useSides';

interface GameCardProps {
  game: Game;
  /** Scores that may be behind are not marked as live. */
  stale: boolean;
}

/** One of the league's other games: visitors above hosts, and the status on the right. */
export function GameCard({ game, stale }: GameCardProps): ReactNode {
  const styles = useStyles();
  const sides = useSides(game);
  const [main, detail] = statusLines(game);
  const live = isLive(game) && !stale;
  const ended = game.status === 'final';

  return (
    <View accessible role="group" aria-label={spokenGame(game, sides)} style={styles.card}>
      <View style={styles.teams}>
        {sides.map((side, index) => {
          const ink = ended && side.margin < 0 ? 'muted' : 'text';
          const weight = ended && (side.margin > 0 ? styles.winner : styles.notWinner);
          return (
            <View key={index} style={styles.team}>
              <TeamDisc team={side} size={30} />
              <AppText variant="strong" ink={ink} numberOfLines={1} style={[styles.name, weight]}>
                {side.name}
              </AppText>
              <AppText variant="heading" ink={ink} style={[styles.score, weight]}>
                {side.score}
              </AppText>
            </View>
          );
        })}
      </View>
      <View style={styles.status}>
        <View style={styles.period}>
          {live && <LiveDot />}
          <AppText
            variant="control"
            ink={live ? 'danger' : 'text'}
            centered
            maxFontSizeMultiplier={1.25}
          >
            {main}
          </AppText>
        </View>
        {detail ? (
          <AppText variant="detail" ink="muted" centered style={styles.digits}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardStyle(colors), flexGrow: 1, flexDirection: 'row', paddingVertical: spacing.md },
  teams: { flex: 1, justifyContent: 'center', gap: 6, paddingHorizontal: spacing.md },
  team: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  score: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  winner: { fontWeight: '800' },
  notWinner: { fontWeight: '400' },
  status: {
    width: '31%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  period: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  digits: { fontVariant: ['tabular-nums'] },
}));
