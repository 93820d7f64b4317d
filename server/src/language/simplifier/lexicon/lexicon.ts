import { z } from 'zod';

import { readContentDirectory, readContentFile } from '../../../content-files';
import { conjugateVerb, pluralizeNoun, type VerbForms } from '../../text/inflection';
import type { Word } from '../words';
import { CONTEXT_NAMES, type ContextName } from './contexts';
import { VERB_CONTEXTS } from './verb-contexts';

const lexiconFileSchema = z.array(
  z.strictObject({
    context: z.enum(CONTEXT_NAMES),
    collocates: z.array(z.string()).optional(),
    example: z.strictObject({ input: z.string(), output: z.string() }),
    counterExample: z.string(),
    replacements: z.record(z.string(), z.string()),
  }),
);

/** One inflected form of a lexicon entry. */
export interface Replacement {
  context: ContextName;
  /** If set, one of these lemmas must follow closely. */
  collocates?: string[];
  /** The match keys of the words to replace. */
  keys: string[];
  text: string;
  /** Set when the matched form is both a past tense and a participle, but `text` is only the past. */
  participleText?: string;
}

export const LEXICON_GROUPS = readContentDirectory('simplifier/lexicon', lexiconFileSchema).flat();

const PROTECTED_PHRASES = readContentFile(
  'simplifier/protected-phrases.yaml',
  z.array(z.string()),
).map((phrase) => phrase.split(' ').map(getMatchKey));

const replacementsByFirstKey = indexReplacements();

/** Returns the replacements whose words start at `index`, longest first. */
export function findReplacements(words: Word[], index: number): Replacement[] {
  const candidates = replacementsByFirstKey.get(getMatchKey(words[index]?.text ?? '')) ?? [];
  return candidates.filter(({ keys }) =>
    keys.every((key, offset) => key === getMatchKey(words[index + offset]?.text ?? '')),
  );
}

/** True if the word at `index` is part of a fixed term, in any inflection. */
export function isProtected(words: Word[], index: number): boolean {
  const matchesKey = (word: Word | undefined, key: string): boolean =>
    word !== undefined && (getMatchKey(word.text) === key || getMatchKey(word.lemma) === key);
  return PROTECTED_PHRASES.some((keys) =>
    keys.some((_, position) =>
      keys.every((key, offset) => matchesKey(words[index - position + offset], key)),
    ),
  );
}

/** Folds case and the British `-ise` spelling, so that one entry serves both dialects. */
function getMatchKey(text: string): string {
  return text.toLowerCase().replace(/([iy])s(e[ds]?|ing|ations?)$/, '$1z$2');
}

function indexReplacements(): Map<string, Replacement[]> {
  const replacements = LEXICON_GROUPS.flatMap(({ context, collocates, replacements: entries }) =>
    Object.entries(entries)
      .flatMap(([hard, plain]) => inflectEntry(context, hard, plain))
      .map((replacement) => ({ ...replacement, collocates })),
  ).sort((first, second) => second.keys.length - first.keys.length);
  const index = new Map<string, Replacement[]>();
  for (const replacement of replacements) {
    const [firstKey = ''] = replacement.keys;
    index.set(firstKey, [...(index.get(firstKey) ?? []), replacement]);
  }
  return index;
}

function inflectEntry(context: ContextName, hard: string, plain: string): Replacement[] {
  const createReplacement = (hardForm: string, text: string): Replacement => ({
    context,
    keys: hardForm.split(' ').map(getMatchKey),
    text,
  });
  if (context === 'countNoun') {
    return [
      createReplacement(hard, plain),
      createReplacement(pluralizePhrase(hard), pluralizePhrase(plain)),
    ];
  }
  if (!(context in VERB_CONTEXTS)) {
    return [createReplacement(hard, plain)];
  }
  const hardForms = conjugatePhrase(hard);
  const plainForms = conjugatePhrase(plain);
  const inflect = (form: keyof VerbForms): Replacement =>
    createReplacement(hardForms[form], plainForms[form]);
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
