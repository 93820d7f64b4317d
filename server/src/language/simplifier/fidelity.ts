const NUMBER = /\d+(?:[.,]\d+)*/g;
const NEGATION =
  /\b(?:not|no|never|none|nobody|nothing|nowhere|neither|nor|cannot|without)\b|n['’]t\b/i;

/** True if both texts hold the same numbers, and a negated `original` is still negated. */
export function keepsNumbersAndNegation(original: string, simplified: string): boolean {
  // `not only A but also B` affirms both.
  const keepsNegation =
    !NEGATION.test(original.replace('not only', '')) || NEGATION.test(simplified);
  return keepsNegation && listNumbers(original) === listNumbers(simplified);
}

function listNumbers(text: string): string {
  return [...new Set(text.match(NUMBER))].sort().join(' ');
}
