import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { Story } from '@domain/news/story';
import { useVisitStore } from '@/store/visitStore';
import { useIsCramped, type TextVariant } from '@/theme';
import { AppText } from '../AppText';

interface HeadlineProps {
  story: Story;
  variant?: TextVariant;
  style?: StyleProp<TextStyle>;
}

/** A story's headline, grey once it has been read. */
export function Headline({ story, variant = 'headline', style }: HeadlineProps): ReactNode {
  const read = useVisitStore(({ readIds }) => readIds.has(story.cluster.id));
  return (
    <AppText
      testID="headline"
      variant={variant}
      ink={read ? 'muted' : 'text'}
      numberOfLines={useIsCramped() ? 5 : 3}
      style={style}
    >
      {story.lead.title}
    </AppText>
  );
}
