const BRITISH_TO_AMERICAN: [pattern: RegExp, replacement: string][] = [
  [/(?<=\w{3}[iy])s(?=e[sdr]?\b|ers\b|ing\b|ation)/g, 'z'],
  [/(?<=\w{2})our(?=s?\b|ed\b|ing\b|al|able|ite)/g, 'or'],
  [/(?<=[bt])re(?=s?\b)/g, 'er'],
];

/** Returns the term `key`, then other ways in which a dictionary may spell it. */
export function listSpellings(key: string): string[] {
  const plainKey = key
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/^(?:to|an?|the) /, '')
    .replace(/'s$/, '');
  const americanKey = BRITISH_TO_AMERICAN.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    plainKey,
  );
  const spellings = [key, plainKey, americanKey].flatMap((spelling) => [
    spelling,
    spelling.replaceAll('-', ' '),
    spelling.replaceAll('-', ''),
    spelling.replaceAll(' ', '-'),
    `${spelling}.`,
  ]);
  return [...new Set(spellings)];
}
