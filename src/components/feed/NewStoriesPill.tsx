import type { ReactNode } from 'react';
import { View } from 'react-native';
import { feedStrings } from '@/i18n/en/feed';
import { spacing, themedStyles } from '@/theme';
import { Button } from '../Button';

interface NewStoriesPillProps {
  count: number;
  onPress: () => void;
}

/** Floats over the list, within reach of a thumb, so that news never moves what is being read. */
export function NewStoriesPill({ count, onPress }: NewStoriesPillProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.float}>
      <Button
        compact
        icon="arrow-up"
        label={feedStrings.newStories(count)}
        onPress={onPress}
        style={styles.pill}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  float: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
  pill: { boxShadow: colors.raisedEdge },
}));
