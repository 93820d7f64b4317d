import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import type { CheckerItem } from '../../language/checker/checker-item';
import { calculateScores } from '../../language/checker/scores/calculate-scores';
import { reviewDraft, type ReviewedDraft } from '../../language/model-review/review-draft';
import type { LanguageModel } from '../../providers/language-model';
import { runUserTransaction, type UserTransaction } from '../accounts/user-transaction';
import { createFeedbackItems } from './feedback-items';
import { type Feedback, findFeedback, renewLease, saveFeedback } from './feedback-store';
import { rewardReviewedDraft } from './rewards';
import type { CheckRequest } from './schemas';

export const LEASE_MILLISECONDS = 15_000;
const LEASE_RENEWAL_MILLISECONDS = 5000;

interface FullReview {
  userId: string;
  request: CheckRequest & ReviewedDraft;
  /** The version of the feedback that this review completes. */
  version: number;
  /** Includes ignored advice, so that the model does not repeat it and the scores count it. */
  builtInItems: CheckerItem[];
}

export function calculateLeaseExpiry(now: Date): Date {
  return new Date(now.getTime() + LEASE_MILLISECONDS);
}

/** Adds the model's items in the background, and ends the check as `reviewed` or `failed`. */
export function startFullReview(
  context: ServerContext,
  languageModel: LanguageModel,
  review: FullReview,
): void {
  const { backgroundTasks } = context;
  const renewalId = setInterval(
    () => backgroundTasks.startTask('renewLease', () => extendLease(context, review)),
    LEASE_RENEWAL_MILLISECONDS,
  );

  backgroundTasks.startTask('fullReview', async () => {
    try {
      const modelItems = await reviewDraft(languageModel, review.request, review.builtInItems);
      await completeReview(context, review, modelItems);
    } catch (error) {
      await updateIfCurrent(context, review, failCheck);
      throw error;
    } finally {
      clearInterval(renewalId);
    }
  });
}

/** Returns the draft's feedback. A check whose process has stopped becomes `failed`. */
export function getFeedback(
  context: ServerContext,
  userId: string,
  draftId: string,
): Promise<Feedback> {
  return runUserTransaction(context, userId, async (transaction) => {
    const feedback = await findFeedback(transaction, draftId);
    if (!feedback) {
      throw new ApiError(404, 'notFound', 'This draft hasn’t been checked yet.');
    }
    const isAbandoned = feedback.status === 'checking' && feedback.leaseExpiresAt < transaction.now;
    return isAbandoned ? failCheck(transaction, feedback) : feedback;
  });
}

function completeReview(
  context: ServerContext,
  review: FullReview,
  modelItems: CheckerItem[],
): Promise<void> {
  const { request, builtInItems } = review;
  const draftScores = calculateScores(request, [...builtInItems, ...modelItems]);

  return updateIfCurrent(context, review, async (transaction, feedback) =>
    saveFeedback(transaction, {
      ...feedback,
      ...draftScores,
      items: [...feedback.items, ...(await createFeedbackItems(transaction, request, modelItems))],
      status: 'reviewed',
      isFullReview: true,
      coinsEarned: await rewardReviewedDraft(transaction, request),
    }),
  );
}

function extendLease(context: ServerContext, review: FullReview): Promise<void> {
  return updateIfCurrent(context, review, (transaction, { draftId }) =>
    renewLease(transaction, draftId, calculateLeaseExpiry(transaction.now)),
  );
}

function failCheck(transaction: UserTransaction, feedback: Feedback): Promise<Feedback> {
  return saveFeedback(transaction, { ...feedback, status: 'failed' });
}

/** Does nothing once the check has ended, been replaced by a newer one, or been deleted. */
function updateIfCurrent(
  context: ServerContext,
  { userId, request, version }: FullReview,
  updateFeedback: (transaction: UserTransaction, feedback: Feedback) => Promise<unknown>,
): Promise<void> {
  return runUserTransaction(context, userId, async (transaction) => {
    const feedback = await findFeedback(transaction, request.draftId);
    if (feedback?.version === version) {
      await updateFeedback(transaction, feedback);
    }
  });
}
