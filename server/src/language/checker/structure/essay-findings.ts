import { collectWords, type DraftOutline } from './draft-outline';
import { containsPhrase } from './phrase-list';
import { STRUCTURE_MARKERS } from './structure-content';
import type { StructureFinding } from './structure-finding';

const MIN_SENTENCES_FOR_CONNECTORS = 6;
const MIN_WORDS_FOR_CONCLUSION = 150;
const CONCLUSION_SENTENCE_COUNT = 4;

export function inspectEssay(outline: DraftOutline): StructureFinding[] {
  return [...inspectConnectors(outline), ...inspectConclusion(outline)];
}

function inspectConnectors({ paragraphs, words }: DraftOutline): StructureFinding[] {
  const sentences = paragraphs.flat();
  const secondSentence = sentences[1];
  if (
    !secondSentence ||
    sentences.length < MIN_SENTENCES_FOR_CONNECTORS ||
    containsPhrase(words, STRUCTURE_MARKERS.connectors)
  ) {
    return [];
  }
  return [{ adviceId: 'missing-connectors', sentence: secondSentence }];
}

function inspectConclusion({ paragraphs, words }: DraftOutline): StructureFinding[] {
  const ending = paragraphs.flat().slice(-CONCLUSION_SENTENCE_COUNT);
  const lastSentence = ending.at(-1);
  if (
    !lastSentence ||
    words.length < MIN_WORDS_FOR_CONCLUSION ||
    containsPhrase(collectWords(ending), STRUCTURE_MARKERS.conclusions)
  ) {
    return [];
  }
  return [{ adviceId: 'missing-conclusion', sentence: lastSentence }];
}
