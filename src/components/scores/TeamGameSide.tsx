import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { BigScore } from './BigScore';
import { TeamDisc } from './TeamDisc';
import type { Side } from './useSides';

interface TeamGameSideProps {
  side: Side;
  ended: boolean;
}

export function TeamGameSide({ side, ended }: TeamGameSideProps): ReactNode {
  return (
    <View style={styles.side}>
      <TeamDisc team={side} size={56} ringed />
      <AppText
        variant="control"
        ink="onMasthead"
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {side.name}
      </AppText>
      {side.score !== null && <BigScore score={side.score} lost={ended && side.margin < 0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center' },
  name: { marginTop: spacing.md, fontSize: 15 },
});
