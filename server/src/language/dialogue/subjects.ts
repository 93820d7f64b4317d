import type { Scenario } from '@offcuff/domain';

import type { Token } from '../text/tokenize';
import { type CueMatch, findAffirmedCues } from './cues';
import type { DialogueContent, Subject } from './dialogue-content';
import { formatForListener, isDeterminer, isNoun, isPossessive, readName } from './noun-phrases';

/** Returns one list of alternative questions for each subject that the answer mentions. */
export function findSubjectQuestions(
  content: DialogueContent,
  scenario: Scenario,
  tokens: Token[],
): string[][] {
  return content.subjects
    .filter(({ scenarios }) => scenarios.includes(scenario))
    .flatMap((subject) => {
      const mention = findAffirmedCues(tokens, subject.cues)
        .map((cueMatch) => readMention(subject, tokens, cueMatch))
        .find((text) => text !== '');
      return mention
        ? [subject.questions.map((question) => question.split('{mention}').join(mention))]
        : [];
    });
}

function readMention(subject: Subject, tokens: Token[], cueMatch: CueMatch): string {
  switch (subject.match) {
    case 'name':
      return formatForListener(readName(tokens, cueMatch.endIndex));
    case 'nounPhrase':
      return readDefinitePhrase(tokens, cueMatch.startIndex);
    case 'cue':
      return formatForListener(tokens.slice(cueMatch.startIndex, cueMatch.endIndex));
  }
}

/** Returns `the payments migration` for the head of `a big payments migration`, or ''. */
function readDefinitePhrase(tokens: Token[], headIndex: number): string {
  if (isNoun(tokens[headIndex + 1])) {
    return '';
  }

  let nounIndex = headIndex;
  while (isNoun(tokens[nounIndex - 1])) {
    nounIndex -= 1;
  }
  let determinerIndex = nounIndex - 1;
  while (tokens[determinerIndex]?.partOfSpeech === 'ADJ') {
    determinerIndex -= 1;
  }

  // Without a determiner the learner means the kind of thing, not a particular one.
  const determiner = tokens[determinerIndex];
  if (!isDeterminer(determiner)) {
    return '';
  }
  const nouns = formatForListener(tokens.slice(nounIndex, headIndex + 1));
  return `${isPossessive(determiner) ? 'your' : 'the'} ${nouns}`;
}
