const APOSTROPHE_VARIANTS = /[‘’‛ʼ´`′]/g;
const HYPHEN_VARIANTS = /[‐‑‒–—―−]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF]/g;
const EDGE_PUNCTUATION = /^[\s,;:!?…¡¿"'‘’“”„«»]+|[\s.,;:!?…"'‘’“”„«»]+$/g;

/** Returns `term` as the wordbook shows it: single spaces, no surrounding sentence punctuation. */
export function trimTerm(term: string): string {
  return term.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').replace(EDGE_PUNCTUATION, '');
}

/** Returns the key under which two spellings of `term` are the same wordbook entry. */
export function getTermKey(term: string): string {
  // Apostrophes are folded first, because NFKC decomposes U+00B4 into a space and an accent.
  const foldedTerm = term
    .replace(APOSTROPHE_VARIANTS, "'")
    .normalize('NFKC')
    .replace(HYPHEN_VARIANTS, '-')
    .toLowerCase();
  return trimTerm(foldedTerm);
}
