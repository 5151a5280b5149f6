import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UNDECIDED_TEAM } from '@domain/scores/game';
import { radius, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { Side } from './useSides';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** Where black and white letters have the same contrast, of just over 4.5. */
const EVEN_LUMINANCE = 0.179;

function isLight(hex: string): boolean {
  const luminance = LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * ((channel + 0.055) / 1.055) ** 2.4;
  }, 0);
  return luminance > EVEN_LUMINANCE;
}

interface TeamDiscProps {
  team: Pick<Side, 'abbreviation' | 'color'>;
  size: number;
  /** A white rim, for a dark ground. */
  ringed?: boolean;
}

export function TeamDisc({ team, size, ringed = false }: TeamDiscProps): ReactNode {
  const styles = useStyles();
  const { abbreviation, color } = team;
  const ink = isLight(color) ? 'stage' : 'onMasthead';
  const fontSize = (size * (ringed ? 0.84 : 0.96)) / Math.max(3, abbreviation.length);
  return (
    <View
      aria-hidden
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
