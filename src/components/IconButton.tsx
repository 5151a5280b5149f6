import type { ReactNode } from 'react';
import { radius, sizes, themedStyles, type Ink } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = { plain: 'text', glass: 'onMasthead', raised: 'brand', filled: 'onBrand' } as const;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** `glass` sits on the masthead, and `raised` across its edge. */
  variant?: keyof typeof INKS;
  ink?: Ink;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  ink = INKS[variant],
  style,
  ...touchable
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} ink={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  glass: { backgroundColor: colors.mastheadGlass },
  raised: { backgroundColor: colors.surface, boxShadow: colors.raisedEdge },
  filled: { backgroundColor: colors.brand },
}));
