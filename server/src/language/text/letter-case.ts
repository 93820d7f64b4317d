export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}

/** Returns `replacement` in capitals or with an initial capital if `original` is written so. */
export function matchLetterCase(replacement: string, original: string): string {
  if (/^\p{Lu}{2}\P{Ll}*$/u.test(original)) {
    return replacement.toUpperCase();
  }
  return isCapitalized(original) ? capitalizeText(replacement) : replacement;
}
