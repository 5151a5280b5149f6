import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  REPORT_REASONS,
  type ModerationAction,
  type QueueEntry,
} from '@domain/community/moderation';
import { moderationStrings } from '@/i18n/en/community';
import { useClusterStore, useLiveCluster } from '@/store/clusterStore';
import { decide } from '@/store/moderationStore';
import { radius, sizes, spacing, themedStyles } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Byline } from '../comments/Byline';
import { Icon } from '../Icon';
import { InitialsDisc } from '../InitialsDisc';
import { Pill } from '../Pill';
import { Surface } from '../Surface';
import { Touchable } from '../Touchable';

const STATUS_LOOKS = {
  visible: { icon: 'eye-outline', tone: 'brand' },
  hidden: { icon: 'eye-off-outline', tone: 'warning' },
  deleted: { icon: 'trash-outline', tone: 'neutral' },
} as const;

const ACTIONS = [
  { action: 'dismiss', variant: 'outlined' },
  { action: 'hide', variant: 'filled' },
  { action: 'suspend', variant: 'danger' },
] as const;

interface QueueCardProps {
  entry: QueueEntry;
}

export function QueueCard({ entry }: QueueCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface
      role="article"
      aria-label={moderationStrings.card(entry.authorName)}
      style={styles.card}
    >
      <View style={styles.author}>
        <InitialsDisc name={entry.authorName} />
        <Byline name={entry.authorName} postedAt={entry.postedAt} />
      </View>
      <AppText selectable>{entry.body}</AppText>
      <Charges entry={entry} />
      <ThreadLink entry={entry} />
      <Actions entry={entry} />
    </Surface>
  );
}

function Charges({ entry: { status, heldFor, reportCount, reasons } }: QueueCardProps): ReactNode {
  return (
    <View style={useStyles().wrapping}>
      <Pill {...STATUS_LOOKS[status]} label={moderationStrings.status[status]} />
      {heldFor && <Pill tone="danger" icon="hand-left" label={moderationStrings.held[heldFor]} />}
      {reportCount > 0 && (
        <Pill tone="danger" icon="flag" label={moderationStrings.reports(reportCount)} />
      )}
      {REPORT_REASONS.map((reason) => {
        const count = reasons[reason];
        return count ? <Pill key={reason} label={moderationStrings.reason(reason, count)} /> : null;
      })}
    </View>
  );
}

function ThreadLink({ entry: { clusterId } }: QueueCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  // Only the headline is needed, so it is not worth a read each time a count changes.
  const isKnown = useClusterStore(({ clusters }) => clusters.has(clusterId));
  const { cluster } = useLiveCluster(clusterId, !isKnown);
  return (
    <Touchable onPress={() => navigation.navigate('Comments', { clusterId })} style={styles.thread}>
      <Icon name="chatbubbles-outline" size={18} ink="muted" />
      <AppText variant="detailStrong" ink="muted" numberOfLines={2} style={styles.headline}>
        {cluster?.articles[0]?.title ?? moderationStrings.openThread}
      </AppText>
      <Icon name="chevron-forward" size={16} ink="muted" />
    </Touchable>
  );
}

function Actions({ entry }: QueueCardProps): ReactNode {
  const styles = useStyles();
  const [underWay, setUnderWay] = useState<ModerationAction | null>(null);
  const act = async (action: ModerationAction): Promise<void> => {
    setUnderWay(action);
    await decide(entry, action);
    setUnderWay(null);
  };
  return (
    <View style={styles.wrapping}>
      {ACTIONS.map(({ action, variant }) => (
        <Button
          key={action}
          compact
          variant={variant}
          label={moderationStrings.actions[action]}
          busy={underWay === action}
          disabled={underWay !== null && underWay !== action}
          onPress={() => void act(action)}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thread: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.sunken,
  },
  headline: { flex: 1 },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
