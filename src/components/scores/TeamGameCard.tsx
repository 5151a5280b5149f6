import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLive, type Game } from '@domain/scores/game';
import { quartersPlayed } from '@domain/scores/progress';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { sizes, spacing } from '@/theme';
import { useNow } from '@/utils/useNow';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { BetweenSides } from './BetweenSides';
import { FloodlitCard } from './FloodlitCard';
import { formatKickoffDay } from './gameTimes';
import { spokenGame, statusLines, verdict } from './gameWords';
import { QuarterTrack } from './QuarterTrack';
import { TeamGameSide } from './TeamGameSide';
import { useSides } from './useSides';

interface TeamGameCardProps {
  game: Game;
  stale: boolean;
}

/** Our game, pinned above the rest. */
export function TeamGameCard({ game, stale }: TeamGameCardProps): ReactNode {
  const sides = useSides(game);
  const [away, home] = sides;
  const [main] = statusLines(game);
  const words = verdict(game, sides, useNow());
  const live = isLive(game);
  const scheduled = game.status === 'scheduled';
  const ended = game.status === 'final';

  return (
    <FloodlitCard left={away.color} right={home.color}>
      <View accessible role="group" aria-label={spokenGame(game, sides)}>
        <View style={styles.top}>
          {live && !stale && <Pill tone="alarm" icon="radio" label={strings.live} />}
          {live && stale && <Pill tone="glass" label={strings.lastScore} />}
          {!live && <Pill tone="glass" label={scheduled ? strings.upcoming : main} />}
          <AppText variant="detailStrong" ink="onMasthead">
            {live || game.status === 'postponed' ? game.weekLabel : formatKickoffDay(game)}
          </AppText>
        </View>
        <View style={styles.board}>
          <View style={styles.matchup}>
            <TeamGameSide side={away} ended={ended} />
            <BetweenSides game={game} />
            <TeamGameSide side={home} ended={ended} />
          </View>
          {scheduled && (
            <AppText ink="onMasthead" centered allowFontScaling={false} style={styles.kickoff}>
              {main}
            </AppText>
          )}
          {live && <QuarterTrack quartersPlayed={quartersPlayed(game)} />}
          {words ? (
            <AppText variant="detailStrong" ink="onMastheadMuted" centered>
              {words}
            </AppText>
          ) : null}
        </View>
      </View>
    </FloodlitCard>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  board: {
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
  },
  matchup: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.sm },
  kickoff: { fontSize: 44, lineHeight: 48, fontWeight: '900', letterSpacing: -1 },
});
