import type { TextSpan } from '@offcuff/domain';
import englishModel from 'wink-eng-lite-web-model';
import createWinkNlp, { type ItsFunction, type PartOfSpeech } from 'wink-nlp';

export type { PartOfSpeech };

export interface Token extends TextSpan {
  text: string;
  /** Lowercase form in American spelling, with contractions expanded: `n’t` is `not`. */
  normal: string;
  /** Lowercase base form in American spelling. */
  lemma: string;
  /** Universal Dependencies tag. */
  partOfSpeech: PartOfSpeech;
}

/** wink-nlp stores every unknown word that it reads, so a tagger is replaced after this much text. */
const MAX_CHARACTERS_PER_TAGGER = 5_000_000;

const APOSTROPHE_VARIANT = /[’ʼ]|(?<=\p{L})[´‘](?=\p{L})/gu;
const SPACE_VARIANT = /[^\S\r\n]/g;
/** The tokenizer's time is quadratic in the length of a run without whitespace. */
const LONG_RUN = /\S{256}/g;
/** The model reads `I'm` and many possessives as one proper noun unless a space splits them. */
const UNSPLIT_CLITIC =
  /(?<=\bi)'m\b|(?<=\p{L})(?<!\b(?:it|s?he|that|t?here|who|what|where|how|let))'s\b/giu;

// The model's `metaCER` loader re-encodes its data on each call, which doubles the data's size.
const entityModel: unknown = (englishModel.metaCER as () => unknown)();
const reusableModel = { ...englishModel, metaCER: () => entityModel };

let tagger = createWinkNlp(reusableModel, ['pos']);
let taggedCharacterCount = 0;

function acquireTagger(characterCount: number): typeof tagger {
  if (taggedCharacterCount > MAX_CHARACTERS_PER_TAGGER) {
    tagger = createWinkNlp(reusableModel, ['pos']);
    taggedCharacterCount = 0;
  }
  taggedCharacterCount += characterCount;
  return tagger;
}

/** Replaces typographic apostrophes and spaces with ASCII ones. Offsets do not change. */
export function normalizeTypography(text: string): string {
  return text.replace(APOSTROPHE_VARIANT, "'").replace(SPACE_VARIANT, ' ');
}

/** Returns the tagged tokens of `text`, without whitespace. Contractions and hyphens are split. */
export function tokenizeText(text: string): Token[] {
  const normalizedText = normalizeTypography(text);
  const { readDoc, its } = acquireTagger(text.length);
  const taggerInput = normalizedText.replace(LONG_RUN, '$& ').replace(UNSPLIT_CLITIC, ' $&');
  const winkTokens = readDoc(taggerInput).tokens();
  const normals = winkTokens.out(its.normal);
  const lemmas = winkTokens.out(its.lemma as ItsFunction<string>);
  const tags = winkTokens.out(its.pos) as PartOfSpeech[];

  let searchOffset = 0;
  return winkTokens.out().flatMap((tokenText, index): Token[] => {
    const start = normalizedText.indexOf(tokenText, searchOffset);
    if (start < 0 || tokenText.trim() === '') {
      return [];
    }
    const end = start + tokenText.length;
    searchOffset = end;
    const normal = normals[index] ?? tokenText.toLowerCase();
    return [
      {
        text: text.slice(start, end),
        start,
        end,
        normal: normal === "'m" ? 'am' : normal,
        lemma: lemmas[index] ?? normal,
        partOfSpeech: tags[index] ?? 'X',
      },
    ];
  });
}
