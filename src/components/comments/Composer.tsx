import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { commentBody, commentFault, MAX_COMMENT_LENGTH } from '@domain/community/comments';
import { commentStrings } from '@/i18n/en/community';
import { postDraft } from '@/store/commentStore';
import { setDraft, useDraft } from '@/store/draftStore';
import { useSessionStore } from '@/store/sessionStore';
import { sizes, spacing, themedStyles, typography } from '@/theme';
import { useVoiceOverAnnouncement } from '@/utils/useVoiceOverAnnouncement';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';

const SHOW_LENGTH_FROM = MAX_COMMENT_LENGTH * 0.8;

// A phone's field grows with its text by itself. A browser's has to be told to.
const GROWS_WITH_TEXT = Platform.select({ web: { fieldSizing: 'content' } });

interface ComposerProps {
  clusterId: string;
}

export function Composer({ clusterId }: ComposerProps): ReactNode {
  const styles = useStyles();
  const draft = useDraft(clusterId);
  const signedIn = useSessionStore(({ status }) => status === 'signedIn');
  // A slur is pointed out only on posting, since innocent words pass through one as they are typed.
  const [refusedBody, setRefusedBody] = useState<string>();

  const body = commentBody(draft);
  const fault = commentFault(body);
  const isShown = fault === 'tooLong' || (fault === 'slur' && body === refusedBody);
  const errorMessage = isShown ? commentStrings.faults[fault] : null;
  useVoiceOverAnnouncement(errorMessage);
  const postComment = (): void =>
    fault === 'slur' ? setRefusedBody(body) : void postDraft(clusterId);

  return (
    <View style={styles.composer}>
      {(isShown || body.length >= SHOW_LENGTH_FROM) && (
        <View style={styles.row}>
          <AppText
            role="alert"
            aria-live="polite"
            variant="detailStrong"
            ink="danger"
            style={styles.fault}
          >
            {errorMessage}
          </AppText>
          {body.length >= SHOW_LENGTH_FROM && (
            <AppText variant="detailStrong" ink={fault === 'tooLong' ? 'danger' : 'muted'}>
              {commentStrings.length(body.length)}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.row}>
        <AppTextInput
          multiline
          aria-label={commentStrings.field}
          placeholder={commentStrings.placeholder}
          value={draft}
          onChangeText={(text) => void setDraft(clusterId, text)}
          style={styles.input}
        />
        <Button
          compact
          label={commentStrings.post}
          disabled={fault === 'tooLong' || (fault === 'empty' && signedIn)}
          onPress={postComment}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fault: { flex: 1 },
  input: {
    ...typography.body,
    ...GROWS_WITH_TEXT,
    flex: 1,
    minHeight: sizes.target,
    maxHeight: sizes.target * 2.75,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.target - typography.body.lineHeight) / 2,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.sunken,
    color: colors.text,
    outlineColor: colors.brand,
  },
}));
