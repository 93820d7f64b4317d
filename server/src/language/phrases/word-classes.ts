function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

export const ARTICLES = createWordSet('a an the');
export const POSSESSIVES = createWordSet('my your his her its our their');
export const REFLEXIVES = createWordSet(
  'myself yourself himself herself itself ourselves yourselves themselves oneself',
);
export const OBJECT_PRONOUNS = createWordSet('me you him her it us them this that these those');
export const SUBJECT_PRONOUNS = createWordSet('i he she we they who which');

/** Words that stand for any object in a dictionary form: `keep someone posted`. */
export const OBJECT_PLACEHOLDERS = createWordSet('someone somebody something sb sth');

/** Particles that are prepositions when a noun phrase follows: `put it on the table`. */
export const PREPOSITIONAL_PARTICLES = createWordSet(
  'in on off up down over through across around round about by along',
);
export const ADVERBIAL_PARTICLES = createWordSet('out back away forward aside together apart');

/** Words that begin an adverbial, which is no object: `set it up next week`. */
export const ADVERBIAL_OPENERS = createWordSet(
  'today tomorrow yesterday tonight next last this every each first online',
);
