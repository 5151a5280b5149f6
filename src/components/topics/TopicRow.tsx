import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Topic } from '@domain/news/catalogue';
import { AppText } from '@/components/AppText';
import { InitialsDisc } from '@/components/InitialsDisc';
import { Toggle } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { topicStrings } from '@/i18n/en/library';
import { setTopicNotify, toggleFollow, useFollowStore } from '@/store/followStore';
import {
  ensureNotificationsOn,
  useNotificationsAvailable,
  useNotificationsOn,
} from '@/store/notificationStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';

/** The width of each switch's column, which the heading above labels. */
export const SWITCH_COLUMN = 52;

/** On a narrower screen, or with larger text, the name needs the disc's room. */
const MIN_WIDTH_FOR_DISC = 340;

interface TopicRowProps {
  topic: Topic;
  first: boolean;
  last: boolean;
}

export const TopicRow = memo(function TopicRow({ topic, first, last }: TopicRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const follow = useFollowStore(({ follows }) => follows.get(topic.id));
  const canNotify = useNotificationsAvailable();
  const notificationsOn = useNotificationsOn();

  const setNotify = async (notify: boolean): Promise<void> => {
    if (!notify || (await ensureNotificationsOn())) setTopicNotify(topic.id, notify);
  };

  return (
    <View style={[styles.row, first && styles.first, last && styles.last]}>
      <Touchable
        accessibilityHint={topicStrings.opensStories}
        onPress={() => navigation.navigate('TopicStories', { topicId: topic.id })}
        style={styles.topic}
      >
        {width / fontScale >= MIN_WIDTH_FOR_DISC && <InitialsDisc name={topic.name} />}
        <View style={styles.words}>
          <AppText variant="strong">{topic.name}</AppText>
          {topic.retired && (
            <AppText variant="detail" ink="muted">
              {topicStrings.retired}
            </AppText>
          )}
        </View>
      </Touchable>
      {/* Keyed, or a recycled row's switches would slide from the last topic's state. */}
      <View key={topic.id} style={styles.switches}>
        <Toggle
          label={topicStrings.followTopic(topic.name)}
          value={follow !== undefined}
          onChange={() => toggleFollow(topic.id)}
        />
        {canNotify && (
          <Toggle
            label={topicStrings.notifyTopic(topic.name)}
            value={notificationsOn && follow?.notify === true}
            onChange={(notify) => void setNotify(notify)}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  topic: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: { flex: 1 },
  switches: { flexDirection: 'row', gap: spacing.xs },
}));
