import type { AnnotatedText } from './detach-notes';
import { isAffiliation } from './splits/affiliations';
import { countFiniteVerbs, findLeadingVerb } from './verbs';
import { containsAny, hasTag, isOneOf, joinWords, parseWords } from './words';

const NAME = String.raw`(?<name>\p{Lu}[\p{L}.'’-]*(?: \p{Lu}[\p{L}.'’-]*)+)`;
const DESCRIPTION = String.raw`(?<description>[^"“”,;:]+(?:(?<= in \p{Lu}\p{L}+), \p{Lu}\p{L}+)?)`;
const SPEECH_VERB = '(?:said|says|told|tells|added|adds|wrote|writes)';

/** Each matches the description of a speaker, with the commas around it. */
const SPEAKER_PATTERNS = [
  new RegExp(String.raw`(?<=^${NAME}), ${DESCRIPTION},(?= ${SPEECH_VERB}\b)`, 'u'),
  new RegExp(String.raw`(?<=,["”]?,? ${SPEECH_VERB} ${NAME}), ${DESCRIPTION}(?=\.$)`, 'u'),
  new RegExp(
    String.raw`(?<=,["”],? ${SPEECH_VERB} ${NAME}), (?<description>who [^"“”;:]+)(?=\.$)`,
    'u',
  ),
];

/** `“No,” said Ada Ray, a chemist.` becomes `“No,” said Ada Ray.` and `Ada Ray is a chemist.` */
export function detachSpeakerDescription(text: string): AnnotatedText {
  for (const pattern of SPEAKER_PATTERNS) {
    const { name, description } = pattern.exec(text)?.groups ?? {};
    // The pattern also takes `But Ada Ray` for a name.
    const isName = name !== undefined && hasTag(parseWords(name)[0], 'PROPN', 'NOUN', 'VERB');
    const predicate = isName && description !== undefined ? describeSpeaker(description) : null;
    if (predicate !== null) {
      return { mainText: text.replace(pattern, ''), notes: [`${name} ${predicate}.`] };
    }
  }
  return { mainText: text, notes: [] };
}

function describeSpeaker(description: string): string | null {
  const words = parseWords(description);
  const [first, ...rest] = words;
  if (isOneOf(first, ['who'])) {
    return findLeadingVerb(rest) === undefined ? null : joinWords(rest);
  }
  if (isAffiliation(words)) {
    return `is from ${joinWords(rest)}`;
  }
  const isRole =
    isOneOf(first, ['a', 'an', 'the']) ||
    (hasTag(first, 'NOUN', 'PROPN', 'ADJ') && containsAny(rest, ['of', 'for', 'at', 'to', 'with']));
  const isClause = countFiniteVerbs(words) > 0 && !containsAny(words, ['who', 'that']);
  return isRole && !isClause ? `is ${description}` : null;
}
