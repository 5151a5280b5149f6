import type { ReactNode } from 'react';
import type { Feedback } from '@domain/feedback';
import { feedbackStrings as strings } from '@/i18n/en/feedback';
import { AppText } from '../AppText';
import { ChipRow } from '../ChipRow';
import { Pill } from '../Pill';
import { Surface } from '../Surface';
import { TimeAgo } from '../TimeAgo';
import { Screenshot } from './Screenshot';

interface FeedbackCardProps {
  feedback: Feedback;
}

export function FeedbackCard({ feedback }: FeedbackCardProps): ReactNode {
  const { text, contact, appVersion, createdAt, mailedAt, screenshotId } = feedback;
  return (
    <Surface role="article">
      <AppText selectable variant="strong" ink={contact ? 'text' : 'muted'}>
        {contact || strings.anonymous}
      </AppText>
      <AppText selectable>{text}</AppText>
      {screenshotId ? <Screenshot id={screenshotId} /> : null}
      <AppText variant="detail" ink="muted">
        <TimeAgo time={createdAt} /> · {strings.version(appVersion)}
      </AppText>
      {mailedAt === null && (
        <ChipRow>
          <Pill tone="warning" icon="time" label={strings.notMailed} />
        </ChipRow>
      )}
    </Surface>
  );
}
