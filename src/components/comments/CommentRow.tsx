import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Comment, ThreadRow } from '@domain/community/comments';
import { commentStrings } from '@/i18n/en/community';
import { useConnectionStore } from '@/store/connectionStore';
import { sizes, spacing } from '@/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { InitialsDisc } from '../InitialsDisc';
import { Pill } from '../Pill';
import { Byline } from './Byline';

interface CommentRowProps extends ThreadRow {
  onMenu: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  unsent,
  onMenu,
}: CommentRowProps): ReactNode {
  const { authorName, body, createdAt, status } = comment;
  const hidden = status === 'hidden';
  return (
    <View role="article" style={styles.row}>
      <InitialsDisc name={authorName} />
      <View style={styles.words}>
        <View style={styles.besideMenu}>
          <Byline name={authorName} postedAt={unsent ? null : createdAt} />
        </View>
        <AppText selectable ink={unsent || hidden ? 'muted' : 'text'} style={styles.body}>
          {body}
        </AppText>
        {(unsent || hidden) && (
          <View style={styles.note}>
            {unsent ? (
              <UnsentNote />
            ) : (
              <Pill icon="eye-off-outline" label={commentStrings.hidden} />
            )}
          </View>
        )}
      </View>
      {!unsent && (
        <IconButton
          icon="ellipsis-horizontal"
          ink="muted"
          label={commentStrings.menu(authorName)}
          onPress={() => onMenu(comment)}
          style={styles.menu}
        />
      )}
    </View>
  );
});

function UnsentNote(): ReactNode {
  const online = useConnectionStore((connection) => connection.online);
  return online ? (
    <Pill icon="time-outline" label={commentStrings.sending} />
  ) : (
    <Pill icon="time-outline" tone="warning" label={commentStrings.waiting} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1, gap: spacing.xxs },
  besideMenu: { paddingRight: sizes.target - spacing.md },
  // Stacked accents would otherwise spill over the neighbouring comments.
  body: { overflow: 'hidden' },
  note: { flexDirection: 'row', marginTop: spacing.xs },
  menu: { position: 'absolute', top: 0, right: spacing.xs },
});
