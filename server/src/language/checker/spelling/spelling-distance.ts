const FULL_COST = 1;
const DOUBLED_LETTER_COST = 0.35;
const TRANSPOSITION_COST = 0.55;
const OMITTED_VOWEL_COST = 0.6;
const OMITTED_CONSONANT_COST = 0.75;
const EXTRA_VOWEL_COST = 0.75;
const SIMILAR_SOUND_COST = 0.65;
const FIRST_LETTER_PENALTY = 0.4;

const VOWELS = 'aeiouy';
const SIMILAR_SOUNDS = [
  VOWELS,
  'csz',
  'ckq',
  'cst',
  'sx',
  'dt',
  'bp',
  'fv',
  'vw',
  'gj',
  'mn',
  'lr',
];

/** An edit distance in which the slips that learners make most often cost least. */
export function measureSpellingDistance(typed: string, intended: string): number {
  const width = intended.length + 1;
  const costs = new Float64Array((typed.length + 1) * width);
  const getCost = (row: number, column: number): number =>
    row < 0 || column < 0 ? Infinity : (costs[row * width + column] ?? Infinity);

  for (let row = 0; row <= typed.length; row += 1) {
    for (let column = row === 0 ? 1 : 0; column < width; column += 1) {
      const typedLetter = typed.charAt(row - 1);
      const intendedLetter = intended.charAt(column - 1);
      const isTransposed =
        typedLetter === intended.charAt(column - 2) && intendedLetter === typed.charAt(row - 2);
      costs[row * width + column] = Math.min(
        getCost(row - 1, column) + getExtraLetterCost(typed, row - 1),
        getCost(row, column - 1) + getOmissionCost(intended, column - 1),
        getCost(row - 1, column - 1) + getSubstitutionCost(typedLetter, intendedLetter),
        isTransposed ? getCost(row - 2, column - 2) + TRANSPOSITION_COST : Infinity,
      );
    }
  }
  const penalty = typed[0] === intended[0] ? 0 : FIRST_LETTER_PENALTY;
  return getCost(typed.length, intended.length) + penalty;
}

export function listSimilarLetters(letter: string): string[] {
  return SIMILAR_SOUNDS.filter((letters) => letters.includes(letter)).flatMap((letters) => [
    ...letters,
  ]);
}

function getExtraLetterCost(typed: string, index: number): number {
  if (typed[index] === typed[index - 1]) {
    return DOUBLED_LETTER_COST;
  }
  return VOWELS.includes(typed.charAt(index)) ? EXTRA_VOWEL_COST : FULL_COST;
}

function getOmissionCost(intended: string, index: number): number {
  if (intended[index] === intended[index - 1]) {
    return DOUBLED_LETTER_COST;
  }
  return VOWELS.includes(intended.charAt(index)) ? OMITTED_VOWEL_COST : OMITTED_CONSONANT_COST;
}

function getSubstitutionCost(typedLetter: string, intendedLetter: string): number {
  if (typedLetter === intendedLetter) {
    return 0;
  }
  const soundsSimilar = SIMILAR_SOUNDS.some(
    (letters) => letters.includes(typedLetter) && letters.includes(intendedLetter),
  );
  return soundsSimilar ? SIMILAR_SOUND_COST : FULL_COST;
}
