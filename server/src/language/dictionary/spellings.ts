const BRITISH_TO_AMERICAN: [pattern: RegExp, replacement: string][] = [
  [/(?<=\w{3}[iy])s(?=e[sdr]?\b|ers\b|ing\b|ation)/g, 'z'],
  [/(?<=\w{2})our(?=s?\b|ed\b|ing\b|al|able|ite)/g, 'or'],
  [/(?<=[bt])re(?=s?\b)/g, 'er'],
  [/(?<=f|lic|pret)ence(?=s?\b)/g, 'ense'],
  [/(?<=gram)me(?=s?\b)/g, ''],
  [/\bscep(?=tic)/g, 'skep'],
];

/** Returns the term `key`, then other ways in which a dictionary may spell it. */
export function listSpellings(key: string): string[] {
  const plainKey = key
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/^(?:to|an?|the) /, '')
    .replace(/'s$/, '');
  const spellings = [key, plainKey, convertToAmerican(plainKey)].flatMap((spelling) => [
    spelling,
    spelling.replaceAll('-', ' '),
    spelling.replaceAll('-', ''),
    spelling.replaceAll(' ', '-'),
    `${spelling}.`,
  ]);
  return [...new Set(spellings)];
}

/** It can return a non-word, such as `surprize`, so look the result up before using it. */
export function convertToAmerican(key: string): string {
  return BRITISH_TO_AMERICAN.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    key,
  );
}
