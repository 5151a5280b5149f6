import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { DecisionSchema } from '@domain/community/moderation';
import { parseRequest, requireModerator } from '../shared/callers';
import { database } from '../shared/db';
import { reconcileComment, reconcileTag } from './counts';
import { applyDecision } from './moderate';
import { reconcileReports } from './reports';

export function communityFunctions(): object {
  return {
    onCommentWritten: onDocumentWritten({ document: 'comments/{id}', retry: true }, ({ params }) =>
      reconcileComment(database(), params.id, new Date()),
    ),

    onTagWritten: onDocumentWritten({ document: 'tags/{id}', retry: true }, ({ params }) =>
      reconcileTag(database(), params.id),
    ),

    onReportWritten: onDocumentWritten({ document: 'reports/{id}', retry: true }, ({ data }) => {
      const commentId = (data?.after.get('commentId') ?? data?.before.get('commentId')) as string;
      return reconcileReports(database(), commentId, new Date());
    }),

    moderateComment: onCall(async (request) => {
      const moderatorId = await requireModerator(database(), request);
      await applyDecision(
        database(),
        moderatorId,
        parseRequest(DecisionSchema, request),
        new Date(),
      );
    }),
  };
}
