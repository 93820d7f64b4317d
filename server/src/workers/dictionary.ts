import { Dictionary } from '../language/dictionary/dictionary';
import { createTextAnnotations, type TextAnnotations } from '../language/dictionary/glossary';
import type { TermDefinition, TermLookup, TermQuery } from '../language/dictionary/term-definition';
import { loadPhraseLexicon, type TermMatch } from '../language/phrases/phrase-lexicon';

export { analyzeText } from '../features/articles/analyze-text';
export { listInflections } from '../language/text/list-inflections';

const dictionary = new Dictionary(loadPhraseLexicon());

export function defineTerm(query: TermQuery): TermDefinition {
  return dictionary.defineTerm(query);
}

export function lookUpTerm(query: TermQuery): TermLookup {
  return dictionary.lookUpTerm(query);
}

export function annotateText({ text }: { text: string }): TextAnnotations {
  return createTextAnnotations(dictionary, text);
}

export function findTermUsages({ text, terms }: { text: string; terms: string[] }): TermMatch[] {
  return dictionary.lexicon.findTermUsages(text, terms);
}
