import { Dictionary } from '../language/dictionary/dictionary';
import { createTextAnnotations, type TextAnnotations } from '../language/dictionary/glossary';
import type { TermDefinition, TermLookup, TermQuery } from '../language/dictionary/term-definition';
import { loadPhraseLexicon, type TermMatch } from '../language/phrases/phrase-lexicon';

const dictionary = new Dictionary(loadPhraseLexicon());

export function defineTerm(query: TermQuery): TermDefinition {
  return dictionary.defineTerm(query);
}

export function lookUpTerm(query: TermQuery): TermLookup {
  return dictionary.lookUpTerm(query);
}

export function annotateSentence(sentence: string): TextAnnotations {
  return createTextAnnotations(dictionary, sentence);
}

export function findTermUsages({ text, terms }: { text: string; terms: string[] }): TermMatch[] {
  return dictionary.lexicon.findTermUsages(text, terms);
}
