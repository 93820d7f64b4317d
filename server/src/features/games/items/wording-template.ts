import { conjugateVerb, type VerbForms } from '../../../language/text/inflection';
import { matchLetterCase } from '../../../language/text/letter-case';
import type { SentenceParts } from './game-item';

type VerbForm = keyof VerbForms;

const VERB_FORMS: VerbForm[] = ['base', 'thirdPerson', 'gerund', 'past', 'participle'];
const INFLECTED_VERB = /(\p{L}+)~/u;
const ENDS_WITH_AUXILIARY =
  /(?:\b(?:have|has|had|is|are|was|were|be|been)(?:n’t)?|’ve) (?:\w+ly |already |just |never )?$/i;

/** Words such as `make~ a decision`, in which `~` marks a verb that may be inflected. */
interface WordingTemplate {
  pattern: RegExp;
  wordings: { verbForm: VerbForm; text: string }[];
}

export interface TemplateMatch extends SentenceParts {
  verbForm: VerbForm;
}

/** `template` holds only letters, spaces and `~`. */
export function compileTemplate(template: string): WordingTemplate {
  const wordings = VERB_FORMS.map((verbForm) => ({
    verbForm,
    text: inflectTemplate(template, verbForm),
  }));
  const alternatives = [...new Set(wordings.map(({ text }) => text))].join('|');
  return { wordings, pattern: new RegExp(`(?<![\\w’'-])(?:${alternatives})(?![\\w’'-])`, 'i') };
}

export function matchTemplate(template: WordingTemplate, sentence: string): TemplateMatch | null {
  const match = template.pattern.exec(sentence);
  if (!match) {
    return null;
  }
  const [target] = match;
  const before = sentence.slice(0, match.index);
  const verbForms = template.wordings
    .filter(({ text }) => text === target.toLowerCase())
    .map(({ verbForm }) => verbForm);
  const isParticiple = verbForms.includes('participle') && ENDS_WITH_AUXILIARY.test(before);
  return {
    before,
    target,
    after: sentence.slice(match.index + target.length),
    verbForm: isParticiple ? 'participle' : (verbForms[0] ?? 'base'),
  };
}

/** Returns `template` in the verb form and letter case of `match`. */
export function fillTemplate(template: string, match: TemplateMatch): string {
  return matchLetterCase(inflectTemplate(template, match.verbForm), match.target);
}

export function getBaseWording(template: string): string {
  return inflectTemplate(template, 'base');
}

function inflectTemplate(template: string, verbForm: VerbForm): string {
  return template.replace(INFLECTED_VERB, (_, verb: string) => conjugateVerb(verb)[verbForm]);
}
