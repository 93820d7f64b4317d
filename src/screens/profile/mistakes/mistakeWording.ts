import type { MistakeGroup } from '@/api/progress';
import { formatCount } from '@/wording/formatCount';

const FREQUENCY_NAMES: Record<number, string> = { 1: 'Once', 2: 'Twice' };

/** Returns, for example, `5 times in writing and speech`. */
export function describeFrequency({ writingCount, speakingCount }: MistakeGroup): string {
  const count = writingCount + speakingCount;
  const sources = [writingCount > 0 && 'writing', speakingCount > 0 && 'speech'].filter(Boolean);
  return `${FREQUENCY_NAMES[count] ?? `${count} times`} in ${sources.join(' and ')}`;
}

/** Returns, for example, `Not seen in your last 4 drafts`. */
export function describeAbsence({ cleanDraftCount, cleanConversationCount }: MistakeGroup): string {
  const singleNoun = cleanDraftCount > 0 ? 'draft' : 'conversation';
  const noun = cleanDraftCount > 0 && cleanConversationCount > 0 ? 'session' : singleNoun;
  return `Not seen in your last ${formatCount(cleanDraftCount + cleanConversationCount, noun)}`;
}
