import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Story } from '@domain/news/story';
import { StoryActionsSheet } from './StoryActionsSheet';

interface Handlers {
  open(story: Story): void;
  openComments(story: Story): void;
  showActions(story: Story): void;
}

const HandlersContext = createContext<Handlers | null>(null);

export function useStoryHandlers(): Handlers {
  const handlers = useContext(HandlersContext);
  if (!handlers) throw new Error('A story must be drawn inside StoryHandlers.');
  return handlers;
}

/** What makes any drawing of a story pressable: a tap opens it, a long press shows its actions. */
export function useStoryPresses(story: Story): { onPress(): void; onLongPress(): void } {
  const { open, showActions } = useStoryHandlers();
  return {
    onPress: () => open(story),
    onLongPress: () => {
      impactAsync().catch(() => undefined);
      showActions(story);
    },
  };
}

interface StoryHandlersProps {
  children: ReactNode;
}

/** Gives the stories of one list their navigation and one Story Actions sheet to share. */
export function StoryHandlers({ children }: StoryHandlersProps): ReactNode {
  const navigation = useNavigation();
  const [acting, setActing] = useState<Story>();
  const handlers = useMemo<Handlers>(
    () => ({
      open: ({ cluster }) => {
        // On a tablet the search input stays on screen, and would keep the keyboard open.
        Keyboard.dismiss();
        navigation.navigate('Article', { clusterId: cluster.id });
      },
      openComments: ({ cluster }) => navigation.navigate('Comments', { clusterId: cluster.id }),
      showActions: setActing,
    }),
    [navigation],
  );
  return (
    <HandlersContext value={handlers}>
      {children}
      {acting && (
        <StoryActionsSheet
          story={acting}
          onOpen={({ id }) =>
            navigation.navigate('Article', { clusterId: acting.cluster.id, articleId: id })
          }
          onClosed={() => setActing(undefined)}
        />
      )}
    </HandlersContext>
  );
}
