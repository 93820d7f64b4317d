import type { Comparison } from '../comparison';
import { LINKS } from '../grading-words';
import type { ParsedSentence } from '../sentence/parse-sentence';
import { hasSynonym, joinWords, type Word } from '../sentence/word';

/** Without punctuation, this many content words count as the part that an opening link introduces. */
const OPENING_PART_LENGTH = 2;
const AFTER_DEGREE_WORD = /ADJ|ADV|SCONJ/;

/** The two parts that a linking word orders, such as cause and effect. */
interface Link {
  kind: string;
  marker: string;
  mainPart: Word[];
  introducedPart: Word[];
  introducesFirstPart: boolean;
}

/** Refuses an answer whose parts trade sides around a word such as `because`, `before` or `than`. */
export function checkLinks({ answer, references }: Comparison): string | null {
  const referenceLinks = references.flatMap(listLinks);
  const reversedLink = listLinks(answer).find((link) => {
    const counterparts = referenceLinks.filter((other) => isSameRelation(link, other));
    return (
      counterparts.some((other) => hasMovedHead(link, other) && hasMovedHead(other, link)) &&
      !counterparts.some((other) => locateHead(link, other) === 'sameSide')
    );
  });
  return reversedLink
    ? `The parts around “${reversedLink.marker}” seem to be the wrong way round.`
    : null;
}

/** `cheaper than` and `more expensive than` order the same two things in opposite ways. */
function isSameRelation(link: Link, other: Link): boolean {
  const hasSameQuality = link.mainPart.slice(-1).some((word) => hasSynonym(other.mainPart, word));
  return link.kind === other.kind && (link.marker !== 'than' || hasSameQuality);
}

function hasMovedHead(link: Link, other: Link): boolean {
  return locateHead(link, other) === 'otherSide';
}

/** Finds in `other` the first word that `link` introduces and that only one side of `other` has. */
function locateHead(link: Link, other: Link): 'sameSide' | 'otherSide' | null {
  const { mainPart, introducedPart } = other;
  const head = link.introducedPart.find(
    (word) => hasSynonym(mainPart, word) !== hasSynonym(introducedPart, word),
  );
  if (!head) {
    return null;
  }
  const sameSide =
    link.introducesFirstPart === other.introducesFirstPart ? introducedPart : mainPart;
  return hasSynonym(sameSide, head) ? 'sameSide' : 'otherSide';
}

function listLinks({ words }: ParsedSentence): Link[] {
  return LINKS.flatMap(({ kind, beforeFirst, beforeSecond }) =>
    [...beforeFirst, ...beforeSecond].flatMap((marker) => {
      const parts = splitAtMarker(words, marker);
      return parts
        ? { kind, marker, ...parts, introducesFirstPart: beforeFirst.includes(marker) }
        : [];
    }),
  );
}

function splitAtMarker(
  words: Word[],
  marker: string,
): Pick<Link, 'mainPart' | 'introducedPart'> | null {
  const markerLength = marker.split(' ').length;
  const index = words.findIndex(
    (_, start) => joinWords(words.slice(start, start + markerLength)) === marker,
  );
  const nextWords = words.slice(index + markerLength);
  if (index < 0 || isOtherUse(marker, nextWords)) {
    return null;
  }
  const mainPart = words.slice(0, index).filter(({ isContent }) => isContent);
  const contentWords = nextWords.filter(({ isContent }) => isContent);
  if (mainPart.length > 0) {
    return { mainPart, introducedPart: contentWords };
  }
  const openingLength = Math.min(OPENING_PART_LENGTH, Math.floor(contentWords.length / 2));
  return {
    mainPart: contentWords.slice(openingLength),
    introducedPart: contentWords.slice(0, openingLength),
  };
}

/** `so tired` and `more than a million` link nothing. */
function isOtherUse(marker: string, nextWords: Word[]): boolean {
  const tag = nextWords.find(({ normal }) => normal !== 'a')?.partOfSpeech ?? '';
  return marker === 'so' ? AFTER_DEGREE_WORD.test(tag) : marker === 'than' && tag === 'NUM';
}
