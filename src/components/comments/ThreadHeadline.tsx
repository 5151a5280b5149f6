import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cluster } from '@domain/news/cluster';
import { NO_FILTER, storyOf } from '@domain/news/story';
import { commentStrings } from '@/i18n/en/community';
import { useBlockStore } from '@/store/blockStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Hairline } from '../Hairline';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ThreadHeadlineProps {
  cluster: Cluster;
}

/** The story under discussion, which opens it. */
export function ThreadHeadline({ cluster }: ThreadHeadlineProps): ReactNode {
  const navigation = useNavigation();
  const blockedSourceIds = useBlockStore(({ sourceIds }) => sourceIds);
  const story = storyOf(cluster, { ...NO_FILTER, blockedSourceIds });
  if (!story) return null;
  return (
    <View>
      <Touchable
        aria-label={commentStrings.openStory(story.lead.title)}
        onPress={() =>
          navigation.navigate('Article', { clusterId: cluster.id }, { pop: true, merge: true })
        }
        style={styles.row}
      >
        <AppText variant="headline" style={styles.headline}>
          {story.lead.title}
        </AppText>
        <Icon name="chevron-forward" size={18} ink="muted" />
      </Touchable>
      <Hairline />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  headline: { flex: 1 },
});
