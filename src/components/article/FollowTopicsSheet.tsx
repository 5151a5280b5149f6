import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { storyStrings as strings } from '@/i18n/en/story';
import { useOfferedTopics } from '@/store/useOfferedTopics';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FollowChips } from '../story/FollowChips';

interface FollowTopicsSheetProps {
  topicIds: readonly string[];
  onClosed: () => void;
}

export function FollowTopicsSheet({ topicIds, onClosed }: FollowTopicsSheetProps): ReactNode {
  const navigation = useNavigation();
  const topics = useOfferedTopics(topicIds);
  return (
    <Sheet label={strings.followTopics} onClosed={onClosed}>
      {(close) => (
        <View style={styles.content}>
          <AppText role="heading" variant="heading">
            {strings.followTopics}
          </AppText>
          {topics.length > 0 ? (
            <FollowChips topics={topics} />
          ) : (
            <AppText ink="muted">{strings.noTopics}</AppText>
          )}
          <Button
            compact
            variant="outlined"
            label={strings.allTopics}
            onPress={() => close(() => navigation.navigate('Topics'))}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.lg } });
