import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Absence } from '@domain/scores/weeks';
import { scoresStrings as strings } from '@/i18n/en/scores';
import { useCatalogueStore } from '@/store/catalogueStore';
import { radius, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { TeamDisc } from './TeamDisc';

interface AbsenceCardProps {
  absence: Absence;
}

/** Holds our game's place in a week without one. */
export function AbsenceCard({ absence }: AbsenceCardProps): ReactNode {
  const styles = useStyles();
  const team = useCatalogueStore((state) => state.catalogue?.team);
  if (!team) return null;
  const { title, hint } = strings.absence[absence];
  return (
    <View style={styles.card}>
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
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg + spacing.xs,
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.masthead[0],
    boxShadow: colors.raisedEdge,
  },
  words: { flex: 1 },
}));
