import { conjugateVerb, pluralizeNoun, type VerbForms } from '../../text/inflection';
import type { ContextName } from './contexts';
import { getMatchKey } from './match-key';
import { COUNT_NOUN_CONTEXTS } from './noun-contexts';
import { VERB_CONTEXTS } from './verb-contexts';

export interface EntryForm {
  /** The match keys of the words to replace. */
  keys: string[];
  text: string;
  /** Set when the matched form is both a past tense and a participle, but `text` is only the past. */
  participleText?: string;
}

/** Returns every form in which an entry of `context` can occur. */
export function inflectEntry(
  context: ContextName,
  hardTerm: string,
  plainTerm: string,
): EntryForm[] {
  if (context in VERB_CONTEXTS) {
    return conjugateEntry(hardTerm, plainTerm);
  }
  const baseForm = createForm(hardTerm, plainTerm);
  return context in COUNT_NOUN_CONTEXTS
    ? [baseForm, createForm(pluralizePhrase(hardTerm), pluralizePhrase(plainTerm))]
    : [baseForm];
}

function createForm(hardText: string, text: string): EntryForm {
  return { keys: hardText.split(' ').map(getMatchKey), text };
}

function conjugateEntry(hardTerm: string, plainTerm: string): EntryForm[] {
  const hardForms = conjugatePhrase(hardTerm);
  const plainForms = conjugatePhrase(plainTerm);
  const inflect = (form: keyof VerbForms): EntryForm =>
    createForm(hardForms[form], plainForms[form]);
  const presentForms = [inflect('base'), inflect('thirdPerson'), inflect('gerund')];
  return hardForms.past === hardForms.participle && plainForms.past !== plainForms.participle
    ? [...presentForms, { ...inflect('past'), participleText: plainForms.participle }]
    : [...presentForms, inflect('past'), inflect('participle')];
}

function pluralizePhrase(phrase: string): string {
  return phrase.replace(/\S+$/, pluralizeNoun);
}

function conjugatePhrase(phrase: string): VerbForms {
  const [verb = '', ...rest] = phrase.split(' ');
  const forms = conjugateVerb(verb);
  const append = (form: string): string => [form, ...rest].join(' ');
  return {
    base: phrase,
    thirdPerson: append(forms.thirdPerson),
    past: append(forms.past),
    participle: append(forms.participle),
    gerund: append(forms.gerund),
  };
}
