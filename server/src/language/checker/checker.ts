import type { FeedbackCategory } from '@offcuff/domain';
import { LRUCache } from 'lru-cache';

import { normalizeTypography } from '../text/tokenize';
import type { CheckerDraft, CheckerItem } from './checker-item';
import { isEnglishText } from './detect-english';
import { extractProse } from './extract-prose';
import { createParagraphChecker } from './paragraph-checker';
import type { DraftContext } from './rules/find-rule-items';
import { calculateScores, type DraftScores } from './scores/calculate-scores';
import { selectDisjointItems } from './select-items';
import { findStructureItems } from './structure/find-structure-items';

export interface DraftCheck extends DraftScores {
  /** When false, `items` is empty and the scores mean nothing. */
  isEnglish: boolean;
  items: CheckerItem[];
}

export interface TextCheckRequest {
  text: string;
  mode: 'writing' | 'speech';
}

/** Items are sorted by offset and never overlap. */
export interface Checker {
  checkDraft(draft: CheckerDraft): Promise<DraftCheck>;
  /** Checks grammar and word choice only. */
  checkText(request: TextCheckRequest): Promise<CheckerItem[]>;
}

const MAX_CACHED_CHARACTERS = 4_000_000;
/** The approximate size of a cached item, in characters. */
const CACHED_ITEM_SIZE = 200;
/** Makes Harper build its lazy tables at start-up and not during a learner's first check. */
const WARM_UP_TEXT = 'The team has recieved a questionaire, so we discussed about it.';
const TEXT_CATEGORIES: FeedbackCategory[] = ['grammar', 'wordChoice'];
/** In a transcript, these are the transcriber's choices and not the speaker's. */
const WRITTEN_ONLY_PATTERNS = new Set([
  'spelling',
  'soundAlikeWord',
  'wordBoundary',
  'apostrophe',
  'capitalLetter',
  'spacing',
  'missingComma',
  'extraComma',
  'commaSplice',
  'questionMark',
  'repeatedWord',
]);

/** Loads the rules and starts Harper, which takes seconds. Checks block the calling thread. */
export async function createChecker(): Promise<Checker> {
  const checkParagraph = await createParagraphChecker();
  await checkParagraph(WARM_UP_TEXT, null);
  const paragraphCache = new LRUCache<string, CheckerItem[]>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (items, key) => key.length + items.length * CACHED_ITEM_SIZE,
  });

  async function findCandidateItems(text: string, context: DraftContext): Promise<CheckerItem[]> {
    const items: CheckerItem[] = [];
    for (const { 0: paragraph, index } of normalizeTypography(text).matchAll(/\S[^\r\n]*/g)) {
      const cacheKey = `${context?.type}:${context?.audience}:${paragraph}`;
      const paragraphItems =
        paragraphCache.get(cacheKey) ?? (await checkParagraph(paragraph, context));
      paragraphCache.set(cacheKey, paragraphItems);
      for (const item of paragraphItems) {
        items.push({ ...item, start: index + item.start, end: index + item.end });
      }
    }
    return matchApostrophes(items, text);
  }

  async function findDraftItems(draft: CheckerDraft): Promise<CheckerItem[]> {
    const wordingItems = selectDisjointItems(await findCandidateItems(draft.body, draft));
    return selectDisjointItems([...wordingItems, ...findStructureItems(draft, wordingItems)]);
  }

  return {
    async checkDraft(draft) {
      const proseDraft = { ...draft, body: extractProse(draft.body) };
      const isEnglish = isEnglishText(proseDraft.body.trim() || draft.body);
      const items = isEnglish ? await findDraftItems(proseDraft) : [];
      return { isEnglish, items, ...calculateScores(proseDraft, items) };
    },

    async checkText({ text, mode }) {
      const candidates = (await findCandidateItems(extractProse(text), null)).filter(
        ({ category, patternId }) =>
          TEXT_CATEGORIES.includes(category) &&
          (mode === 'writing' || !WRITTEN_ONLY_PATTERNS.has(patternId)),
      );
      return selectDisjointItems(candidates);
    },
  };
}

/** Writes the suggestions with the apostrophe that `text` uses. */
function matchApostrophes(items: CheckerItem[], text: string): CheckerItem[] {
  const apostrophe = text.includes('’') ? '’' : "'";
  return items.map((item) => ({
    ...item,
    suggestion: item.suggestion?.replace(/['’]/g, apostrophe) ?? null,
  }));
}
