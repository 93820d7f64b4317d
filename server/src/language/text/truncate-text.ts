/** Shortens `text` to at most `maxLength`, at a word boundary if possible, with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength).replace(/ \S*$|.$/u, '')}…`;
}
