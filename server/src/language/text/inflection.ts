import compromise from 'compromise';

export interface VerbForms {
  base: string;
  thirdPerson: string;
  past: string;
  participle: string;
  gerund: string;
}

interface Conjugation {
  PresentTense?: string;
  PastTense?: string;
  Participle?: string;
  Gerund?: string;
}

/** Returns the inflected forms of the single-word verb `lemma`. */
export function conjugateVerb(lemma: string): VerbForms {
  const document = compromise(lemma);
  document.tag('Infinitive');
  const [forms] = document.verbs().conjugate() as Conjugation[];
  const past = forms?.PastTense ?? lemma;
  return {
    base: lemma,
    thirdPerson: forms?.PresentTense ?? lemma,
    past,
    participle: forms?.Participle ?? past,
    gerund: forms?.Gerund ?? lemma,
  };
}

export function pluralizeNoun(lemma: string): string {
  const document = compromise(lemma);
  document.tag('Singular');
  return document.nouns().toPlural().text() || lemma;
}
