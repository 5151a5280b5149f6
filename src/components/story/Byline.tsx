import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.byline}>
      <AppText variant="detailStrong" ink="muted" numberOfLines={1} style={styles.source}>
        {sourceName}
      </AppText>
      <AppText variant="detail" ink="muted" style={styles.age}>
        {' · '}
        <TimeAgo time={article.publishedAt} />
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row' },
  source: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
