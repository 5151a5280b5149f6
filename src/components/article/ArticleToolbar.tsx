import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Cluster } from '@domain/news/cluster';
import { storyStrings as strings } from '@/i18n/en/story';
import { spacing } from '@/theme';
import { useHorizontalWheelScroll } from '@/utils/useHorizontalWheelScroll';
import { Chip } from '../Chip';
import { TagPills } from '../tags/TagPills';
import { FollowTopicsSheet } from './FollowTopicsSheet';

interface ArticleToolbarProps {
  cluster: Cluster;
}

export function ArticleToolbar({ cluster }: ArticleToolbarProps): ReactNode {
  const navigation = useNavigation();
  const [following, setFollowing] = useState(false);
  const pillRowRef = useRef<ScrollView>(null);
  useHorizontalWheelScroll(pillRowRef);
  return (
    <View style={styles.toolbar}>
      <ScrollView
        ref={pillRowRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pills}
      >
        <Chip
          tone="brand"
          icon="add"
          label={strings.followTopics}
          onPress={() => setFollowing(true)}
        />
        <TagPills cluster={cluster} />
      </ScrollView>
      <Chip
        tone="solid"
        icon="chatbubble"
        label={String(cluster.commentCount)}
        aria-label={strings.comments(cluster.commentCount)}
        onPress={() => navigation.navigate('Comments', { clusterId: cluster.id })}
      />
      {following && (
        <FollowTopicsSheet topicIds={cluster.topicIds} onClosed={() => setFollowing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
  pills: { gap: spacing.sm, paddingLeft: spacing.md },
});
