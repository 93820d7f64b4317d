import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { checkDraft } from './check-draft';
import { getFeedback } from './full-review';
import { checkRequestSchema, draftIdSchema, feedbackSchema } from './schemas';

const checkDraftRoute = defineRoute(
  {
    operationId: 'checkDraft',
    summary: 'Check a draft. With a language model, poll getFeedback while status is checking',
    method: 'post',
    path: '/ai/feedback',
    access: 'profile',
    rateLimit: 'ai',
    body: checkRequestSchema,
    maxBodyBytes: 256 * 1024,
    response: feedbackSchema,
    errors: { 409: 'The user has too many checked drafts', 422: 'The text is not English' },
  },
  ({ context, profile, body }) => checkDraft(context, profile, body),
);

const getFeedbackRoute = defineRoute(
  {
    operationId: 'getFeedback',
    summary: 'Get the latest feedback of a draft',
    method: 'get',
    path: '/ai/feedback/{draftId}',
    access: 'user',
    params: z.object({ draftId: draftIdSchema }),
    response: feedbackSchema,
    errors: { 404: 'This user has no feedback for the draft' },
  },
  ({ context, user, params }) => getFeedback(context, user.id, params.draftId),
);

export const writingRoutes = [checkDraftRoute, getFeedbackRoute];
