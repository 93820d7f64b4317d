import type { Annotations } from '../features/articles/schemas';
import { Dictionary } from '../language/dictionary/dictionary';
import { createTextAnnotations } from '../language/dictionary/glossary';
import { loadPhraseLexicon } from '../language/phrases/phrase-lexicon';
import { listInflections } from '../language/text/list-inflections';

// Tasks over a whole article. One can take a second, which must not delay the dictionary's lookups.

export { analyzeText } from '../features/articles/analyze-text';

const dictionary = new Dictionary(loadPhraseLexicon());

export function annotateArticle(text: string): Annotations {
  return { ...createTextAnnotations(dictionary, text), inflections: listInflections(text) };
}
