import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainAbsence, type Week } from '@domain/scores/weeks';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { useCatalogueStore } from '@/store/catalogueStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { FloodlitCard } from './FloodlitCard';
import { TeamDisc } from './TeamDisc';

interface AbsenceCardProps {
  week: Week;
}

/** Holds our game's place in a week without one. */
export function AbsenceCard({ week }: AbsenceCardProps): ReactNode {
  const team = useCatalogueStore((state) => state.catalogue?.team);
  const absence = explainAbsence(week);
  if (!team || !absence) return null;
  const { title, hint } = strings.absence[absence];
  return (
    <FloodlitCard left={team.color}>
      <View style={styles.row}>
        <TeamDisc team={team} size={48} ringed />
        <View style={styles.words}>
          <AppText variant="heading" ink="onMasthead">
            {title}
          </AppText>
          <AppText variant="detailStrong" ink="onMastheadMuted">
            {hint(team.nickname)}
          </AppText>
        </View>
      </View>
    </FloodlitCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.xs },
  words: { flex: 1 },
});
