import { findWords } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../content-files';
import { replaceInvalidCharacters } from '../language/text/invalid-characters';

/** Whisper leaves out fillers unless its prompt contains some. */
export const TRANSCRIPTION_PROMPT = 'Umm, so, uh, the weather was, like, you know, um, fine.';

const INVENTED_OPENINGS = readContentFile('speech/invented-transcripts.yaml', z.array(z.string()));
/** A learner can say a shorter part of the prompt by chance. */
const MIN_ECHO_WORD_COUNT = 6;
/** Descriptions of sounds, such as `[BLANK_AUDIO]`, `(coughs)` and `*music*`. */
const ANNOTATION_PATTERN = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|[♪♫]/g;

/** Returns `transcript` without what the model added to the speech; '' if nothing else is left. */
export function cleanTranscript(transcript: string): string {
  const text = replaceInvalidCharacters(transcript)
    .replaceAll(TRANSCRIPTION_PROMPT, ' ')
    .replace(ANNOTATION_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const words = listLowercaseWords(text);
  const phrase = words.join(' ');
  const isEcho =
    words.length >= MIN_ECHO_WORD_COUNT &&
    listLowercaseWords(TRANSCRIPTION_PROMPT).join(' ').includes(phrase);
  const isInvented = INVENTED_OPENINGS.some((opening) => phrase.startsWith(opening));
  return words.length === 0 || isEcho || isInvented ? '' : text;
}

function listLowercaseWords(text: string): string[] {
  return findWords(text.toLowerCase()).map((word) => word.text);
}
