import type { ServerContext } from '../../context';
import { findLatestWpm } from '../../language/coach/learner-summary';
import { rankSuggestions } from '../../language/coach/planner';
import { countMistakeItems } from '../games/history';
import type { Profile } from '../profiles/service';
import { loadLearnerSummary } from './load-summary';
import type { Dashboard } from './schemas';

export async function getDashboard(context: ServerContext, profile: Profile): Promise<Dashboard> {
  const [summary, mistakeItemCount] = await Promise.all([
    loadLearnerSummary(context, profile),
    countMistakeItems(context, { userId: profile.authUserId }),
  ]);
  const lastPartner = summary.personas.find(({ id }) => id === summary.conversations[0]?.personaId);

  return {
    suggestion: rankSuggestions(summary)[0],
    latestWpm: findLatestWpm(summary),
    lastPartnerName: lastPartner?.shortName ?? null,
    newestArticleIds: summary.articles.map(({ id }) => id),
    mistakeItemCount,
  };
}
