import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pinTeamGame } from '@domain/scores/weeks';
import { CardGrid } from '@/components/CardGrid';
import { IconButton } from '@/components/IconButton';
import { Masthead } from '@/components/Masthead';
import { MastheadScreen } from '@/components/MastheadScreen';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { AbsenceCard } from '@/components/scores/AbsenceCard';
import { GameCard } from '@/components/scores/GameCard';
import { formatUpdatedLabel } from '@/components/scores/gameTimes';
import { NoScores } from '@/components/scores/NoScores';
import { TeamGameCard } from '@/components/scores/TeamGameCard';
import { WeekPills } from '@/components/scores/WeekPills';
import { SectionHeading } from '@/components/SectionHeading';
import { screenTitles } from '@/i18n/en/navigation';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { chooseWeek, useIsStale } from '@/store/scoresStore';
import { spacing } from '@/theme';
import { useNow } from '@/utils/useNow';
import { useScoreboard } from './useScoreboard';

const MIN_COLUMN_WIDTH = 320;

export function ScoresScreen(): ReactNode {
  const { status, heading, week, updatedAt } = useScoreboard();
  const stale = useIsStale(status);
  const now = useNow();
  const currentKey = status?.currentWeek?.key;
  const { pinned, others = [] } = week ? pinTeamGame(week) : {};

  const actions = (
    <View style={styles.actions}>
      {stale && updatedAt ? (
        <Pill tone="warning" icon="time" label={formatUpdatedLabel(updatedAt, now)} />
      ) : null}
      {heading?.key !== currentKey && (
        <IconButton
          variant="glass"
          icon="today-outline"
          label={strings.backToThisWeek}
          onPress={() => chooseWeek(undefined)}
        />
      )}
    </View>
  );

  const header = (
    <>
      <Masthead
        title={screenTitles.Scores}
        subtitle={heading && strings.season[heading.phase](heading.season)}
        actions={actions}
      >
        {status && heading && (
          <WeekPills
            weeks={status.weeks}
            selectedKey={heading.key}
            currentKey={currentKey}
            onSelect={chooseWeek}
          />
        )}
      </Masthead>
      {week ? (
        <View style={styles.lead}>
          {status?.fault && <Notice tone="warning" message={strings.delayed} />}
          {status?.offSeason && <Notice tone="brand" icon="sunny" message={strings.offSeason} />}
          {pinned ? (
            <TeamGameCard key={pinned.id} game={pinned} stale={stale} />
          ) : (
            <AbsenceCard week={week} />
          )}
          {others.length > 0 && (
            <View style={styles.section}>
              <SectionHeading title={strings.otherGames} />
            </View>
          )}
        </View>
      ) : (
        <NoScores loading={week === undefined} fault={status?.fault} />
      )}
    </>
  );

  return (
    <MastheadScreen>
      <CardGrid
        data={others}
        minColumnWidth={MIN_COLUMN_WIDTH}
        renderCard={(game) => <GameCard game={game} stale={stale} />}
        ListHeaderComponent={header}
      />
    </MastheadScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lead: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  section: { marginTop: spacing.sm },
});
