import type { ReactNode } from 'react';
import type { Story } from '@domain/news/story';
import { storyStrings } from '@/i18n/en/story';
import { IconButton } from '../IconButton';
import { useStoryHandlers } from './StoryHandlers';

interface ActionsButtonProps {
  story: Story;
}

/** The visible way to all that a long press or a swipe does. */
export function ActionsButton({ story }: ActionsButtonProps): ReactNode {
  const { showActions } = useStoryHandlers();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      ink="muted"
      label={storyStrings.actions}
      onPress={() => showActions(story)}
    />
  );
}
