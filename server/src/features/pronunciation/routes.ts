import { countWords, PRONUNCIATION_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { checkPronunciation } from './service';

/** Enough for the longest recording in 48 kHz stereo. */
const MAX_RECORDING_BYTES = 6 * 1024 * 1024;
const { maxTextLength, maxWordCount } = PRONUNCIATION_LIMITS;

const referenceTextSchema = z
  .string()
  .transform(decodePercentEncoding)
  .pipe(
    z
      .string({ error: 'expected percent-encoded UTF-8' })
      .max(maxTextLength)
      .regex(/[a-z\d]/i, 'expected English text')
      .refine((text) => countWords(text) <= maxWordCount, `expected at most ${maxWordCount} words`),
  )
  .describe('The text that was read, percent-encoded');

const pronunciationReportSchema = z
  .object({
    wpm: z.int(),
    pauseCount: z.int().describe('Silences of 250 ms or more between the first and the last word'),
    stressHints: z.array(
      z.object({
        word: z.string(),
        wordIndex: z.int(),
        display: z.string().describe('The expected stress, such as de·VEL·op'),
      }),
    ),
  })
  .meta({ id: 'PronunciationReport' });

const checkPronunciationRoute = defineRoute(
  {
    operationId: 'checkPronunciation',
    summary: 'Measure pace, pauses and word stress in a recording of a known text',
    method: 'post',
    path: '/ai/pronunciation',
    access: 'user',
    rateLimit: 'ai',
    headers: z.object({ 'x-reference-text': referenceTextSchema }),
    binaryBodyType: 'audio/wav',
    maxBodyBytes: MAX_RECORDING_BYTES,
    response: pronunciationReportSchema,
    errors: { 422: 'The audio holds no speech (noSpeech) or another text (textMismatch)' },
  },
  ({ context, headers, body }) => checkPronunciation(context, body, headers['x-reference-text']),
);

function decodePercentEncoding(encodedText: string): string | null {
  try {
    return decodeURIComponent(encodedText);
  } catch {
    return null;
  }
}

export const pronunciationRoutes = [checkPronunciationRoute];
