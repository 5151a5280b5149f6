import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClusterArticle } from '@domain/news/cluster';
import { useSourceName } from '@/store/catalogueStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InitialsDisc } from '../InitialsDisc';
import { Touchable } from '../Touchable';
import { Byline } from './Byline';

interface SourceRowProps {
  article: ClusterArticle;
  onPress: () => void;
}

/** One source's version of a story, with its own headline and time. */
export function SourceRow({ article, onPress }: SourceRowProps): ReactNode {
  const sourceName = useSourceName(article);
  return (
    <View role="listitem">
      <Touchable onPress={onPress} style={styles.row}>
        <InitialsDisc name={sourceName} />
        <View style={styles.words}>
          <Byline article={article} />
          <AppText numberOfLines={3}>{article.title}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} ink="muted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  words: { flex: 1 },
});
