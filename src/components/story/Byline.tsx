import type { ReactNode } from 'react';
import type { ClusterArticle } from '@domain/news/cluster';
import { useSourceName } from '@/store/catalogueStore';
import { AppText } from '../AppText';
import { TimeAgo } from '../TimeAgo';

interface BylineProps {
  article: ClusterArticle;
}

/** Source and age. */
export function Byline({ article }: BylineProps): ReactNode {
  const sourceName = useSourceName(article);
  return (
    <AppText variant="detail" ink="muted" numberOfLines={2}>
      <AppText variant="detailStrong" ink="muted">
        {sourceName}
      </AppText>
      {' · '}
      <TimeAgo time={article.publishedAt} />
    </AppText>
  );
}
