import type { ClusterArticle } from '@domain/news/cluster';
import type { Story } from '@domain/news/story';
import { useSourceName } from '@/store/catalogueStore';
import { removeSaved, saveStory, useIsSaved } from '@/store/savedStore';
import { shareArticle } from '@/store/shareArticle';

interface ArticleActions {
  sourceName: string;
  saved: boolean;
  save(): void;
  toggleSaved(): void;
  share(): void;
}

/** Saving and sharing one source's version of a story. */
export function useArticleActions(
  story: Story,
  article: ClusterArticle = story.lead,
): ArticleActions {
  const clusterId = story.cluster.id;
  const sourceName = useSourceName(article);
  const saved = useIsSaved(clusterId);
  const save = (): void => {
    const imageUrl = article.imageUrl ?? story.imageUrl;
    void saveStory({ clusterId, article: { ...article, imageUrl }, sourceName });
  };
  return {
    sourceName,
    saved,
    save,
    toggleSaved: saved ? () => void removeSaved(clusterId) : save,
    share: () => void shareArticle(article),
  };
}
