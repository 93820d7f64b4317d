import { LRUCache } from 'lru-cache';

import { parseGloss } from './parse-gloss';
import type { CandidateSense } from './sense';
import { convertToAmerican } from './spellings';
import { readContentWordEntries } from './word-entries';
import { WordNet, type WordNetSense } from './wordnet';

export interface LemmaSense
  extends CandidateSense, Pick<WordNetSense, 'isInstance' | 'isOffensive'> {
  /** Whether we wrote this sense or WordNet's tagged corpus has it. */
  isAttested: boolean;
}

const MAX_CACHED_LEMMA_COUNT = 20_000;
/** Outranks a WordNet sense that was never tagged, even if the tagger favors its part of speech. */
const WRITTEN_SENSE_PRIOR = 4.3;
const WRITTEN_SENSE_ORDER_PENALTY = 0.6;
const WORDNET_SENSE_NUMBER_PENALTY = 0.5;
const OFFENSIVE_LABEL = '(offensive)';

/** The senses of uninflected words. Ours replace WordNet's of the same part of speech. */
export class LemmaIndex {
  private readonly wordNet = new WordNet();
  private readonly writtenSenses = indexWrittenSenses();
  private readonly cache = new LRUCache<string, LemmaSense[]>({
    max: MAX_CACHED_LEMMA_COUNT,
    memoMethod: (lemma) => this.mergeSenses(lemma),
  });

  /** `lemma` is lowercase. */
  findSenses(lemma: string): LemmaSense[] {
    return this.cache.memo(lemma);
  }

  private mergeSenses(lemma: string): LemmaSense[] {
    const writtenSenses = this.writtenSenses.get(lemma) ?? [];
    const writtenPartsOfSpeech = new Set(writtenSenses.map((sense) => sense.partOfSpeech));
    const otherSenses = this.findWordNetSenses(lemma).filter(
      (sense) => !writtenPartsOfSpeech.has(sense.partOfSpeech),
    );
    return [...writtenSenses, ...otherSenses.map(convertWordNetSense)];
  }

  /** WordNet's corpus is American, so a British spelling takes the frequencies of the other one. */
  private findWordNetSenses(lemma: string): WordNetSense[] {
    const americanLemma = convertToAmerican(lemma);
    const americanSenses = americanLemma === lemma ? [] : this.wordNet.findSenses(americanLemma);
    return this.wordNet.findSenses(lemma).map((sense) => {
      const americanSense = americanSenses.find(({ gloss }) => gloss === sense.gloss);
      return americanSense && americanSense.tagCount >= sense.tagCount
        ? { ...sense, senseNumber: americanSense.senseNumber, tagCount: americanSense.tagCount }
        : sense;
    });
  }
}

function indexWrittenSenses(): Map<string, LemmaSense[]> {
  const sensesByLemma = new Map<string, LemmaSense[]>();
  for (const entry of readContentWordEntries()) {
    const senses = sensesByLemma.get(entry.term) ?? [];
    senses.push({
      prior: WRITTEN_SENSE_PRIOR - senses.length * WRITTEN_SENSE_ORDER_PENALTY,
      relatedText: '',
      isAttested: true,
      isInstance: false,
      isOffensive: false,
      ...entry,
    });
    sensesByLemma.set(entry.term, senses);
  }
  return sensesByLemma;
}

function convertWordNetSense(sense: WordNetSense): LemmaSense {
  const { definition, example } = parseGloss(sense.gloss, sense.term);
  return {
    term: sense.term.replaceAll("'", '’'),
    partOfSpeech: sense.partOfSpeech,
    definition: sense.isOffensive ? `${OFFENSIVE_LABEL} ${definition}` : definition,
    example: sense.isOffensive ? '' : example,
    prior: Math.log1p(sense.tagCount) - WORDNET_SENSE_NUMBER_PENALTY * Math.log(sense.senseNumber),
    relatedText: [sense.gloss, ...sense.relatedWords].join(' '),
    isAttested: sense.tagCount > 0,
    isInstance: sense.isInstance,
    isOffensive: sense.isOffensive,
  };
}
