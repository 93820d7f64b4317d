import { doSpansOverlap, findWords, type TextSpan } from '@offcuff/domain';

import type { CheckerItem } from '../checker-item';
import { type DraftOutline, type DraftText, outlineDraft } from './draft-outline';
import { inspectEmail } from './email-findings';
import { inspectEssay } from './essay-findings';
import { inspectParagraph } from './paragraph-findings';
import { STRUCTURE_ADVICE } from './structure-content';
import type { StructureFinding } from './structure-finding';

type Highlight = Pick<CheckerItem, 'start' | 'end' | 'suggestion'>;

/** A single word, such as `I`, is too small to notice or to tap. */
const OPENING_WORD_COUNT = 3;

/**
 * Returns the structure items of `draft` in text order. Each highlights a few words, and
 * overlaps neither another structure item nor any of `occupiedSpans`.
 */
export function findStructureItems(
  draft: DraftText,
  occupiedSpans: TextSpan[] = [],
): CheckerItem[] {
  const items: CheckerItem[] = [];
  for (const finding of inspectDraft(outlineDraft(draft))) {
    const unavailableSpans = [...occupiedSpans, ...items];
    const highlight = listHighlights(finding).find(
      (candidate) => !unavailableSpans.some((span) => doSpansOverlap(span, candidate)),
    );
    if (highlight) {
      items.push({
        ...highlight,
        ...STRUCTURE_ADVICE[finding.adviceId],
        category: 'structure',
        ruleId: finding.adviceId,
        phrase: null,
      });
    }
  }
  return items.sort((first, second) => first.start - second.start);
}

function inspectDraft(outline: DraftOutline): StructureFinding[] {
  return [
    ...(outline.type === 'email' ? inspectEmail(outline) : []),
    ...(outline.type === 'essay' ? inspectEssay(outline) : []),
    ...outline.paragraphs.flatMap((paragraph) => inspectParagraph(paragraph, outline.type)),
  ];
}

/** Returns the possible highlights, best first. Only a word at the edge can carry an insertion. */
function listHighlights({ sentence, insertion }: StructureFinding): Highlight[] {
  const wordHighlights = findWords(sentence.text).map((word) => ({
    start: sentence.start + word.start,
    end: sentence.start + word.end,
    suggestion: null,
  }));
  const [firstWord] = wordHighlights;
  const lastWord = wordHighlights.at(-1);
  if (!firstWord || !lastWord) {
    return [];
  }
  if (!insertion) {
    const { end } = wordHighlights[OPENING_WORD_COUNT - 1] ?? lastWord;
    return [{ ...firstWord, end }, ...wordHighlights];
  }
  if (insertion.position === 'before') {
    const suggestion = insertion.text + sentence.text.slice(0, firstWord.end - sentence.start);
    return [{ start: sentence.start, end: firstWord.end, suggestion }, ...wordHighlights];
  }
  const suggestion = sentence.text.slice(lastWord.start - sentence.start) + insertion.text;
  return [{ start: lastWord.start, end: sentence.end, suggestion }, ...wordHighlights.toReversed()];
}
