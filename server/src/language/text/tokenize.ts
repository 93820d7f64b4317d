import type { TextSpan } from '@offcuff/domain';
import englishModel from 'wink-eng-lite-web-model';
import createWinkNlp, { type ItsFunction, type PartOfSpeech } from 'wink-nlp';

export type { PartOfSpeech };

export interface Token extends TextSpan {
  text: string;
  /** Lowercase form with contractions expanded: `n’t` is `not`. */
  normal: string;
  lemma: string;
  /** Universal Dependencies tag. */
  partOfSpeech: PartOfSpeech;
}

const tagger = createWinkNlp(englishModel, ['pos']);

/** Returns the tagged tokens of `text`, without whitespace. Contractions and hyphens are split. */
export function tokenizeText(text: string): Token[] {
  const winkTokens = tagger.readDoc(text).tokens();
  const normals = winkTokens.out(tagger.its.normal);
  const lemmas = winkTokens.out(tagger.its.lemma as ItsFunction<string>);
  const tags = winkTokens.out(tagger.its.pos) as PartOfSpeech[];

  let searchOffset = 0;
  const tokens = winkTokens.out().map((tokenText, index): Token => {
    const start = text.indexOf(tokenText, searchOffset);
    searchOffset = start + tokenText.length;
    const normal = normals[index] ?? tokenText.toLowerCase();
    return {
      text: tokenText,
      start,
      end: searchOffset,
      normal,
      lemma: lemmas[index] ?? normal,
      partOfSpeech: tags[index] ?? 'X',
    };
  });
  return tokens.filter((token) => token.partOfSpeech !== 'SPACE');
}
