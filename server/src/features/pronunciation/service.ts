import { PRONUNCIATION_LIMITS } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import type { PronunciationReport } from '../../speech/analyze-pronunciation';
import { decodeWav, InvalidWavError, type MonoAudio } from '../../speech/wav';

/** Analyzes `wavFile` as a reading of `text`. The audio is not stored. */
export async function checkPronunciation(
  context: ServerContext,
  wavFile: Buffer,
  text: string,
): Promise<PronunciationReport> {
  const audio = parseRecording(wavFile);
  const result = await context.workers.speech.runTask('analyzePronunciation', { audio, text });
  if (result === 'noSpeech') {
    throw new ApiError(422, result, 'We didn’t hear anything. Move closer and try again.');
  }
  if (result === 'textMismatch') {
    throw new ApiError(422, result, 'That didn’t sound like this text. Read it all, then release.');
  }
  return result;
}

function parseRecording(wavFile: Buffer): MonoAudio {
  const audio = decodeRecording(wavFile);
  const { maxRecordingSeconds } = PRONUNCIATION_LIMITS;
  if (audio.samples.length > maxRecordingSeconds * audio.sampleRate) {
    throw new ApiError(
      400,
      'audioTooLong',
      `Keep a recording under ${maxRecordingSeconds} seconds.`,
    );
  }
  return audio;
}

function decodeRecording(wavFile: Buffer): MonoAudio {
  try {
    return decodeWav(wavFile);
  } catch (error) {
    if (error instanceof InvalidWavError) {
      throw new ApiError(400, 'invalidInput', `body: ${error.message}`);
    }
    throw error;
  }
}
