import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OpenArticle } from '@/components/article/OpenArticle';
import { ScrollingEmptyState } from '@/components/EmptyState';
import { MarkLoader } from '@/components/MarkLoader';
import { Screen } from '@/components/Screen';
import { screenTitles } from '@/i18n/en/navigation';
import { storyStrings as strings } from '@/i18n/en/story';
import type { ScreenProps } from '@/navigation/routes';
import { useConnectionStore } from '@/store/connectionStore';
import { useOpenStory } from '@/store/useOpenStory';

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>): ReactNode {
  const { clusterId, articleId } = route.params;
  const story = useOpenStory(clusterId, useIsFocused());
  const online = useConnectionStore((state) => state.online);

  if (typeof story === 'object') {
    return (
      <OpenArticle
        story={story}
        article={story.cluster.articles.find(({ id }) => id === articleId) ?? story.lead}
        onChoose={({ id }) => navigation.setParams({ articleId: id })}
      />
    );
  }

  const waiting = online ? (
    <MarkLoader />
  ) : (
    <ScrollingEmptyState
      icon="cloud-offline-outline"
      title={strings.pageOffline}
      hint={strings.pageOfflineHint}
    />
  );
  return (
    <Screen title={screenTitles.Article}>
      {story === 'missing' ? (
        <ScrollingEmptyState
          icon="unlink-outline"
          title={strings.missing}
          hint={strings.missingHint}
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
