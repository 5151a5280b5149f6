import { useEffect, useState, type ReactNode } from 'react';
import type { ClusterArticle } from '@domain/news/cluster';
import type { Story } from '@domain/news/story';
import { storyStrings as strings } from '@/i18n/en/story';
import { markRead } from '@/store/visitStore';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { StoryActionsSheet } from '../story/StoryActionsSheet';
import { useArticleActions } from '../story/useArticleActions';
import { ArticleToolbar } from './ArticleToolbar';
import { PublisherPage } from './PublisherPage';

interface OpenArticleProps {
  story: Story;
  article: ClusterArticle;
  /** The fan chose another source's version. */
  onChoose: (article: ClusterArticle) => void;
}

export function OpenArticle({ story, article, onChoose }: OpenArticleProps): ReactNode {
  const { sourceName, saved, toggleSaved, share } = useArticleActions(story, article);
  const [acting, setActing] = useState(false);
  useEffect(() => markRead(story.cluster.id), [story.cluster.id]);

  const actions = (
    <>
      <IconButton
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        ink={saved ? 'brand' : 'text'}
        label={saved ? strings.unsave : strings.save}
        onPress={toggleSaved}
      />
      <IconButton icon="share-outline" label={strings.share} onPress={share} />
      <IconButton
        icon="ellipsis-horizontal"
        label={strings.actions}
        onPress={() => setActing(true)}
      />
    </>
  );
  return (
    <Screen
      title={sourceName}
      actions={actions}
      toolbar={<ArticleToolbar cluster={story.cluster} />}
    >
      <PublisherPage key={article.id} article={article} />
      {acting && (
        <StoryActionsSheet
          story={story}
          article={article}
          onOpen={onChoose}
          onClosed={() => setActing(false)}
        />
      )}
    </Screen>
  );
}
