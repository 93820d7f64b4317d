/** Folds case and the British `-ise` spelling, so that one entry serves both dialects. */
export function getMatchKey(text: string): string {
  return text.toLowerCase().replace(/([iy])s(e[ds]?|ing|ations?)$/, '$1z$2');
}
