import {
  describeBirthDate,
  describeFormerName,
  describeLifeDates,
  describeNativeName,
  describeScientificName,
  describeWorkYear,
} from './notes/name-notes';
import {
  describeAbbreviation,
  describeCitation,
  describeConversion,
  describeDefinition,
  describeExamples,
} from './notes/term-notes';

export interface AnnotatedText {
  mainText: string;
  /** Complete sentences that follow `mainText`. */
  notes: string[];
}

/** Returns the sentence that says what `content` said in brackets between `before` and `after`. */
type NoteRule = (before: string, content: string, after: string) => string | null;

const PARENTHESIS = / \(([^()]+)\)/g;

const NOTE_RULES: NoteRule[] = [
  describeLifeDates,
  describeBirthDate,
  describeNativeName,
  describeScientificName,
  describeFormerName,
  describeWorkYear,
  describeAbbreviation,
  describeConversion,
  describeCitation,
  describeExamples,
  describeDefinition,
];

/** Takes the bracketed notes that interrupt `text` out of it, and words each as a sentence. */
export function detachBracketedNotes(text: string): AnnotatedText {
  const notes: string[] = [];
  const mainText = text.replace(PARENTHESIS, (parenthesis, content: string, offset: number) => {
    const before = text.slice(0, offset);
    const after = text.slice(offset + parenthesis.length);
    const note = NOTE_RULES.map((rule) => rule(before, content, after)).find(Boolean);
    if (!note) {
      return parenthesis;
    }
    notes.push(note);
    return '';
  });
  return { mainText, notes };
}
