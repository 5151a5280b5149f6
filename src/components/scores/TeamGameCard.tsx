import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasStarted, isLive, type Game } from '@domain/scores/game';
import { quartersPlayed } from '@domain/scores/progress';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { radius, sizes, spacing, themedStyles, useColors } from '@/theme';
import { useNow } from '@/utils/useNow';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { kickoffDay } from './gameTimes';
import { spokenGame, statusLines, verdict } from './gameWords';
import { QuarterTrack } from './QuarterTrack';
import { TeamGameSide } from './TeamGameSide';
import { useSides } from './useSides';

interface TeamGameCardProps {
  game: Game;
  stale: boolean;
}

/** Our game, lit from each side in that team's colour. */
export function TeamGameCard({ game, stale }: TeamGameCardProps): ReactNode {
  const styles = useStyles();
  const [night] = useColors().masthead;
  const sides = useSides(game);
  const [away, home] = sides;
  const [main, detail] = statusLines(game);
  const words = verdict(game, sides, useNow());
  const live = isLive(game);
  const scheduled = game.status === 'scheduled';
  const ended = game.status === 'final';

  return (
    <View accessible role="group" aria-label={spokenGame(game, sides)} style={styles.card}>
      <LinearGradient
        colors={[away.color, night, night, home.color]}
        locations={[0, 0.46, 0.54, 1]}
        start={{ x: 0, y: 0.35 }}
        end={{ x: 1, y: 0.65 }}
        style={[StyleSheet.absoluteFill, styles.lights]}
      />
      <View style={styles.content}>
        <View style={styles.top}>
          {live && !stale && <Pill tone="alarm" icon="radio" label={strings.live} />}
          {live && stale && <Pill tone="glass" label={strings.lastScore} />}
          {!live && <Pill tone="glass" label={scheduled ? strings.upcoming : main} />}
          <AppText variant="detailStrong" ink="onMastheadMuted">
            {live || game.status === 'postponed' ? game.weekLabel : kickoffDay(game)}
          </AppText>
        </View>

        <View style={styles.matchup}>
          <TeamGameSide side={away} ended={ended} />
          <View style={styles.between}>
            {live && (
              <>
                <AppText
                  variant="control"
                  ink="onMastheadMuted"
                  centered
                  maxFontSizeMultiplier={1.2}
                >
                  {main}
                </AppText>
                <AppText
                  variant="heading"
                  ink="onMasthead"
                  maxFontSizeMultiplier={1.2}
                  style={styles.digits}
                >
                  {detail}
                </AppText>
              </>
            )}
            {!live && hasStarted(game) && <View style={styles.dash} />}
            {!hasStarted(game) && (
              <AppText variant="control" ink="onMastheadMuted">
                {strings.at}
              </AppText>
            )}
          </View>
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
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.masthead[0],
    boxShadow: colors.raisedEdge,
  },
  lights: { borderRadius: radius.sheet, opacity: 0.5 },
  content: {
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  matchup: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.sm },
  between: {
    minWidth: 60,
    maxWidth: 80,
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dash: {
    width: 18,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.onMastheadMuted,
  },
  digits: { fontVariant: ['tabular-nums'] },
  kickoff: { fontSize: 44, lineHeight: 48, fontWeight: '900', letterSpacing: -1 },
}));
