import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '@domain/community/comments';
import { REPORT_REASONS, type ReportReason } from '@domain/community/moderation';
import { commentStrings } from '@/i18n/en/community';
import { blockAuthor, deleteComment, reportComment } from '@/store/commentStore';
import { useSessionStore } from '@/store/sessionStore';
import { spacing } from '@/theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet, type CloseSheet } from '../Sheet';

const REASON_ICONS: Record<ReportReason, IconName> = {
  spam: 'pricetags-outline',
  abuse: 'warning-outline',
  offtopic: 'shuffle-outline',
  other: 'help-circle-outline',
};

interface CommentMenuProps {
  comment: Comment;
  onClosed: () => void;
}

export function CommentMenu({ comment, onClosed }: CommentMenuProps): ReactNode {
  return (
    <Sheet label={commentStrings.menu(comment.authorName)} onClosed={onClosed}>
      {(close) => <Choices comment={comment} close={close} />}
    </Sheet>
  );
}

interface ChoicesProps {
  comment: Comment;
  close: CloseSheet;
}

function Choices({ comment, close }: ChoicesProps): ReactNode {
  const [reporting, setReporting] = useState(false);
  const isOwn = useSessionStore(({ user }) => user?.id === comment.authorId);

  if (reporting) {
    return (
      <>
        <Heading title={commentStrings.reportTitle} detail={commentStrings.reportHint} />
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            {...commentStrings.reportReasons[reason]}
            icon={REASON_ICONS[reason]}
            onPress={() => close(() => void reportComment(comment, reason))}
          />
        ))}
      </>
    );
  }
  return (
    <>
      <Heading title={comment.authorName} detail={comment.body} />
      {isOwn ? (
        <ListRow
          icon="trash-outline"
          tone="danger"
          label={commentStrings.delete}
          onPress={() => close(() => void deleteComment(comment))}
        />
      ) : (
        <>
          <ListRow
            icon="flag-outline"
            label={commentStrings.report}
            detail={commentStrings.reportDetail}
            leadsTo="screen"
            onPress={() => setReporting(true)}
          />
          <ListRow
            icon="ban-outline"
            tone="danger"
            label={commentStrings.block}
            detail={commentStrings.blockDetail(comment.authorName)}
            onPress={() => close(() => void blockAuthor(comment))}
          />
        </>
      )}
    </>
  );
}

interface HeadingProps {
  title: string;
  detail: string;
}

function Heading({ title, detail }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText ink="muted" numberOfLines={2}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
