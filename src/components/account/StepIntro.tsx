import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';

/** On a shorter screen the mark would push the field under the keyboard. */
const MIN_HEIGHT_FOR_MARK = 740;

interface StepIntroProps {
  title: string;
  sentence: string;
}

export function StepIntro({ title, sentence }: StepIntroProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height / fontScale >= MIN_HEIGHT_FOR_MARK && (
        <View style={styles.disc}>
          <BrandMark size={52} />
        </View>
      )}
      <AppText role="heading" aria-level={2} variant="title" centered>
        {title}
      </AppText>
      <AppText ink="muted" centered>
        {sentence}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  intro: { gap: spacing.sm, paddingVertical: spacing.sm },
  disc: {
    width: 104,
    height: 104,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
}));
