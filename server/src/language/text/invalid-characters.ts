/** Replaces what PostgreSQL cannot store, U+0000 and lone surrogates, and keeps every offset. */
export function replaceInvalidCharacters(text: string): string {
  return text.toWellFormed().replaceAll('\0', '\uFFFD');
}
