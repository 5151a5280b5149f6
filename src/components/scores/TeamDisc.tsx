import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UNDECIDED_TEAM } from '@domain/scores/game';
import { radius, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { isLight } from './isLight';
import type { Side } from './useSides';

interface TeamDiscProps {
  team: Pick<Side, 'abbreviation' | 'color'>;
  size: number;
  /** A white rim, for a dark ground. */
  ringed?: boolean;
  /** For screen readers, where no text beside the disc names the team. */
  label?: string;
}

export function TeamDisc({ team, size, ringed = false, label }: TeamDiscProps): ReactNode {
  const styles = useStyles();
  const { abbreviation, color } = team;
  const ink = isLight(color) ? 'stage' : 'onMasthead';
  const fontSize = (size * (ringed ? 0.84 : 0.96)) / Math.max(3, abbreviation.length);
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[
        styles.disc,
        ringed && styles.ringed,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      {abbreviation === UNDECIDED_TEAM ? (
        <Icon name="help" size={size / 2} ink="onMasthead" />
      ) : (
        <AppText ink={ink} allowFontScaling={false} style={[styles.letters, { fontSize }]}>
          {abbreviation}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.mastheadGlass,
  },
  ringed: {
    borderWidth: 2,
    borderColor: colors.onMasthead,
    boxShadow: `0 0 0 5px ${colors.mastheadGlass}`,
  },
  letters: { fontWeight: '800' },
}));
