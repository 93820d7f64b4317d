import { LRUCache } from 'lru-cache';

import { checkFault } from './check-fault';
import { checkFaultyWords } from './check-faulty-words';
import { checkTone } from './check-tone';
import type { Comparison, RewriteCheck } from './comparison';
import { checkAgreement } from './grammar/check-agreement';
import { checkHomophones } from './grammar/check-homophones';
import { checkLookalikes } from './grammar/check-lookalikes';
import { checkMissingVerb } from './grammar/check-missing-verb';
import { checkNounForms } from './grammar/check-noun-forms';
import { checkSmallWords } from './grammar/check-small-words';
import { checkVerbForms } from './grammar/check-verb-forms';
import { checkWordForms } from './grammar/check-word-forms';
import { findNewMistake, type TextChecker } from './grammar/find-new-mistake';
import { matchAnswer } from './match-answer';
import { checkCoverage } from './meaning/check-coverage';
import { checkExchange } from './meaning/check-exchange';
import { checkFacts } from './meaning/check-facts';
import { checkLinks } from './meaning/check-links';
import { checkNewSubject } from './meaning/check-new-subject';
import { checkOmission } from './meaning/check-omission';
import { checkOpposites } from './meaning/check-opposites';
import { checkPolarity } from './meaning/check-polarity';
import { checkPronouns } from './meaning/check-pronouns';
import { checkReplacement } from './meaning/check-replacement';
import { checkRoles } from './meaning/check-roles';
import { checkTense } from './meaning/check-tense';
import { CORRECT_VERDICT, createRefusal, type RewriteTask, type Verdict } from './rewrite-task';
import { type ParsedSentence, parseSentence } from './sentence/parse-sentence';
import { Thesaurus } from './sentence/thesaurus';

const MAX_CACHED_SENTENCE_COUNT = 1000;

/** The first check that fails gives the reason, so the surer and more specific ones come first. */
const TASK_CHECKS: RewriteCheck[] = [checkFault, checkTone, checkFaultyWords];
const WORDING_CHECKS: RewriteCheck[] = [
  checkOpposites,
  checkHomophones,
  checkLookalikes,
  checkReplacement,
  checkOmission,
  checkCoverage,
  checkPolarity,
  checkFacts,
  checkPronouns,
  checkNewSubject,
  checkRoles,
  checkLinks,
  checkExchange,
  checkVerbForms,
  checkNounForms,
  checkAgreement,
  checkMissingVerb,
  checkTense,
  checkWordForms,
  checkSmallWords,
];

type RewriteGrader = (input: { task: RewriteTask; answer: string }) => Promise<Verdict>;

/** Returns a grader that needs no language model. Grading blocks the calling thread. */
export function createRewriteGrader(checker: TextChecker): RewriteGrader {
  const thesaurus = new Thesaurus();
  const referenceCache = new LRUCache<string, ParsedSentence>({
    max: MAX_CACHED_SENTENCE_COUNT,
    memoMethod: (text) => parseSentence(thesaurus, text),
  });

  function createComparison(task: RewriteTask, answerText: string): Comparison {
    const prompt = referenceCache.memo(task.prompt);
    const acceptedAnswers = task.acceptedAnswers.map((text) => referenceCache.memo(text));
    const answer = parseSentence(thesaurus, answerText);
    const references = [prompt, ...acceptedAnswers];
    return { task, answerText, answer, prompt, acceptedAnswers, references };
  }

  return async ({ task, answer }) => {
    const verdict = matchAnswer(task, answer);
    if (verdict) {
      return verdict;
    }
    const comparison = createComparison(task, answer);
    const reason =
      runChecks(TASK_CHECKS, comparison) ??
      (await findNewMistake(checker, task, answer))?.message ??
      runChecks(WORDING_CHECKS, comparison);
    return reason ? createRefusal(reason) : CORRECT_VERDICT;
  };
}

function runChecks(checks: RewriteCheck[], comparison: Comparison): string | null {
  return checks.reduce<string | null>((reason, check) => reason ?? check(comparison), null);
}
