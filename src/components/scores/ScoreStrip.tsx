import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasStarted, isLive, type Game } from '@domain/scores/game';
import { weekKey } from '@domain/scores/weeks';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { chooseWeek, followTeamGame, useIsStale, useScoresStore } from '@/store/scoresStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { useNow } from '@/utils/useNow';
import { useWhileVisible } from '@/navigation/useWhileVisible';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { formatUpdatedLabel } from './gameTimes';
import { statusLines } from './gameWords';
import { LiveDot } from './LiveDot';
import { TeamDisc } from './TeamDisc';
import { useSides } from './useSides';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** Our next, live or just-finished game in one line. It opens Scores. */
export function ScoreStrip(): ReactNode {
  useWhileVisible(followTeamGame);
  const teamGame = useScoresStore((state) => state.teamGame);
  const stale = useIsStale(teamGame);
  const now = useNow();
  if (!teamGame?.game) return null;
  const { game, updatedAt } = teamGame;
  const updated = stale && isLive(game) && updatedAt ? formatUpdatedLabel(updatedAt, now) : null;
  return <GameLine game={game} updated={updated} />;
}

interface GameLineProps {
  game: Game;
  /** Takes the clock's place when a live score may be behind. */
  updated: string | null;
}

function GameLine({ game, updated }: GameLineProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [away, home] = useSides(game);
  const [main, detail] = statusLines(game);

  const openScores = (): void => {
    chooseWeek(weekKey(game));
    navigation.navigate('ScoresTab');
  };

  return (
    <Touchable accessibilityHint={strings.opensScores} onPress={openScores} style={styles.strip}>
      <TeamDisc team={away} size={30} label={away.name} />
      {hasStarted(game) ? (
        <AppText variant="headline" {...ONE_LINE} style={styles.score}>
          {strings.score(away.score ?? 0, home.score ?? 0)}
        </AppText>
      ) : (
        <AppText variant="detailStrong" ink="muted" {...ONE_LINE}>
          {strings.at}
        </AppText>
      )}
      <TeamDisc team={home} size={30} label={home.name} />

      <View style={styles.status}>
        {updated ? (
          <AppText
            variant="pill"
            ink="warning"
            {...ONE_LINE}
            numberOfLines={2}
            style={styles.updated}
          >
            {updated}
          </AppText>
        ) : (
          <>
            {isLive(game) && <LiveDot />}
            <AppText variant="control" ink={isLive(game) ? 'danger' : 'text'} {...ONE_LINE}>
              {main}
            </AppText>
            {detail && game.status !== 'final' ? (
              <AppText variant="detail" ink="muted" {...ONE_LINE}>
                {detail}
              </AppText>
            ) : null}
          </>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 7,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: colors.raisedEdge,
  },
  score: { flexShrink: 0, fontWeight: '800', fontVariant: ['tabular-nums'] },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  updated: { flex: 1, textAlign: 'right' },
}));
