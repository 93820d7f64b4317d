import { countWords, getTermKey, TARGET_WPM } from '@offcuff/domain';

import { groupItems } from '../../collections/group-items';
import { formatFrequency } from '../../language/text/format-frequency';
import { capitalizeText } from '../../language/text/letter-case';
import { splitSentences } from '../../language/text/split-sentences';
import { findFillers } from '../../speech/fillers';
import { calculateWpm } from '../../speech/pace';
import { createOccurrenceKey } from './natural-wording';
import type { Issue } from './schemas';
import type { Turn } from './store';

const MAX_ISSUE_COUNT = 3;
const MIN_FILLER_COUNT = 2;
const MIN_FILLERS_PER_WORD = 0.01;
const MIN_TURN_COUNT_FOR_LENGTH = 3;
const MIN_WORDS_PER_TURN = 8;

export type UserTurn = Pick<Turn, 'text' | 'speakingSeconds' | 'tips'>;
/** By occurrence key of a spoken mistake, how often the user's drafts had the same pattern. */
type WrittenCounts = ReadonlyMap<string, number>;

export interface RankedIssues {
  topIssues: Issue[];
  otherCorrections: Issue[];
}

/** Returns total words over total seconds of the spoken turns, or null if all were typed. */
export function calculateAverageWpm(turns: UserTurn[]): number | null {
  const spokenTurns = turns.filter(({ speakingSeconds }) => speakingSeconds !== null);
  const seconds = spokenTurns.reduce((total, turn) => total + (turn.speakingSeconds ?? 0), 0);
  return seconds > 0 ? calculateWpm(countTurnWords(spokenTurns), seconds) : null;
}

/** Returns only issues that occurred, one of each kind before a second wording. */
export function rankIssues(
  turns: UserTurn[],
  writtenCounts: WrittenCounts = new Map(),
): RankedIssues {
  const wordingIssues = findWordingIssues(turns, writtenCounts);
  const topIssues = [
    ...wordingIssues.slice(0, 1),
    ...findFillerIssue(turns),
    ...findStressIssue(turns),
    ...findPaceIssue(turns),
    ...wordingIssues.slice(1),
    ...findShortAnswerIssue(turns),
  ].slice(0, MAX_ISSUE_COUNT);
  return {
    topIssues,
    otherCorrections: wordingIssues.filter((issue) => !topIssues.includes(issue)),
  };
}

function findWordingIssues(turns: UserTurn[], writtenCounts: WrittenCounts): Issue[] {
  const wordings = turns.flatMap(({ tips }) =>
    tips?.naturalWording
      ? [tips.naturalWording, ...(tips.otherWordings ?? [])].map((wording, rank) => ({
          ...wording,
          writtenCount: writtenCounts.get(createOccurrenceKey(tips.turnId, rank)),
        }))
      : [],
  );
  // Of mistakes said equally often, one that the learner also writes is more likely a habit.
  wordings.sort((first, second) => (second.writtenCount ?? 0) - (first.writtenCount ?? 0));
  return rankByFrequency(wordings, ({ original }) => getTermKey(original)).map(
    ({ item: { original, suggestion, sentence, message, phrase, writtenCount }, count }) => ({
      kind: 'wording',
      title: suggestion ? `${original} → ${suggestion}` : `Leave out “${original}”`,
      detail: `${describeFrequency(count, writtenCount)} ${message}`.trimStart(),
      phrase:
        phrase ??
        (suggestion ? { term: suggestion, definition: message, example: sentence } : null),
    }),
  );
}

function describeFrequency(spokenCount: number, writtenCount = 0): string {
  const times = formatFrequency(spokenCount);
  if (writtenCount === 0) {
    return spokenCount > 1 ? `It came up ${times}.` : '';
  }
  const similarCount = writtenCount === 1 ? 'one' : writtenCount;
  return `${capitalizeText(times)} here, and ${similarCount} like it in your writing.`;
}

function findFillerIssue(turns: UserTurn[]): Issue[] {
  const fillers = turns.flatMap(({ text }) => findFillers(text));
  const [mostFrequent] = rankByFrequency(fillers, ({ kind }) => kind);
  const minFillerCount = Math.max(MIN_FILLER_COUNT, countTurnWords(turns) * MIN_FILLERS_PER_WORD);
  if (!mostFrequent || fillers.length < minFillerCount) {
    return [];
  }

  const { kind } = mostFrequent.item;
  const openingCount = fillers.filter(
    (filler) => filler.kind === kind && filler.start === 0,
  ).length;
  const quotedFiller = `“${capitalizeText(kind)}”`;
  const title =
    openingCount >= MIN_FILLER_COUNT
      ? `${quotedFiller} opens your answers`
      : `${fillers.length} fillers, including “${kind}”`;
  return [{ kind: 'fillers', title, detail: 'Try a silent pause instead.', phrase: null }];
}

/** The phrase has no definition yet: that needs the dictionary. */
function findStressIssue(turns: UserTurn[]): Issue[] {
  const hints = turns.flatMap(({ text, tips }) =>
    tips?.stress?.isFromAudio ? [{ ...tips.stress, text }] : [],
  );
  const [mostFrequent] = rankByFrequency(hints, ({ word }) => getTermKey(word));
  if (!mostFrequent) {
    return [];
  }

  const { word, display, text } = mostFrequent.item;
  const sentence = splitSentences(text).find((candidate) =>
    getTermKey(candidate.text).includes(getTermKey(word)),
  );
  const phrase = { term: word, definition: '', example: sentence?.text ?? word };
  const title = `Check the stress in ${display}`;
  return [{ kind: 'stress', title, detail: 'Listen, then say it again.', phrase }];
}

function findPaceIssue(turns: UserTurn[]): Issue[] {
  const wpm = calculateAverageWpm(turns);
  if (wpm === null || (wpm >= TARGET_WPM.min && wpm <= TARGET_WPM.max)) {
    return [];
  }

  const target = `Aim for ${TARGET_WPM.min}–${TARGET_WPM.max}.`;
  const advice =
    wpm < TARGET_WPM.min
      ? {
          title: `On the slow side, at ${wpm} wpm`,
          detail: `${target} Pause between phrases, not words.`,
        }
      : {
          title: `On the fast side, at ${wpm} wpm`,
          detail: `${target} Take a breath after each point.`,
        };
  return [{ kind: 'pace', ...advice, phrase: null }];
}

function findShortAnswerIssue(turns: UserTurn[]): Issue[] {
  const isBrief = countTurnWords(turns) < turns.length * MIN_WORDS_PER_TURN;
  if (turns.length < MIN_TURN_COUNT_FOR_LENGTH || !isBrief) {
    return [];
  }
  const detail = 'Add a reason or an example to each one.';
  return [{ kind: 'shortAnswers', title: 'Your answers were brief', detail, phrase: null }];
}

/** Returns the first item for each key with the key's count, most frequent first. */
function rankByFrequency<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): { item: Item; count: number }[] {
  return groupItems(items, getKey)
    .flatMap(([, group]) => group.slice(0, 1).map((item) => ({ item, count: group.length })))
    .sort((first, second) => second.count - first.count);
}

function countTurnWords(turns: UserTurn[]): number {
  return turns.reduce((total, { text }) => total + countWords(text), 0);
}
