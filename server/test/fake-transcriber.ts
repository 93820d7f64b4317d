import { countWords } from '@offcuff/domain';

import { ProviderError, type ProviderFailureReason } from '../src/providers/provider-error';
import type { Transcriber } from '../src/providers/transcriber';
import { ANALYSIS_SAMPLE_RATE } from '../src/speech/pcm';

const SAMPLE_WORDS_PER_SECOND = 1.9;
const SAMPLE_SENTENCES = [
  'Um, I have to push back on that.',
  'It depends of what we develop.',
  'My colleague and I still have to finish the export.',
  'I work as a backend engineer.',
  'Last year I led a project to, uh, move our payments to a new system.',
  'It was, like, harder than we expected.',
  'For example, we cut the error rate by half.',
  'We discussed about the schedule, you know.',
  'I am responsible for the analysis.',
  'That sounds good.',
  'Yes, exactly.',
];

/** Returns queued results in order, and otherwise sample sentences that fit the audio's length. */
export class FakeTranscriber implements Transcriber {
  readonly producesSampleText: boolean;
  requestCount = 0;
  transcribedSeconds = 0;
  private readonly queuedResults: (string | ProviderError)[] = [];
  private unusedSentences: string[] = [];

  constructor({ producesSampleText = true } = {}) {
    this.producesSampleText = producesSampleText;
  }

  enqueueTranscript(text: string): void {
    this.queuedResults.push(text);
  }

  enqueueFailure(reason: ProviderFailureReason = 'unavailable'): void {
    this.queuedResults.push(new ProviderError('transcriber', reason));
  }

  async transcribeAudio(samples: Int16Array): Promise<string> {
    const seconds = samples.length / ANALYSIS_SAMPLE_RATE;
    this.requestCount += 1;
    this.transcribedSeconds += seconds;

    const result = this.queuedResults.shift() ?? this.composeSampleText(seconds);
    if (result instanceof ProviderError) {
      throw result;
    }
    return result;
  }

  private composeSampleText(seconds: number): string {
    const sentences: string[] = [];
    let remainingWordCount = seconds * SAMPLE_WORDS_PER_SECOND;
    do {
      const sentence = this.takeClosestSentence(remainingWordCount);
      sentences.push(sentence);
      remainingWordCount -= countWords(sentence);
    } while (remainingWordCount > SAMPLE_WORDS_PER_SECOND);
    return sentences.join(' ');
  }

  private takeClosestSentence(wordCount: number): string {
    if (this.unusedSentences.length < SAMPLE_SENTENCES.length / 2) {
      this.unusedSentences = SAMPLE_SENTENCES;
    }
    const getDistance = (sentence: string): number => Math.abs(countWords(sentence) - wordCount);
    const closestSentence = this.unusedSentences.reduce((closest, sentence) =>
      getDistance(sentence) < getDistance(closest) ? sentence : closest,
    );
    this.unusedSentences = this.unusedSentences.filter((sentence) => sentence !== closestSentence);
    return closestSentence;
  }
}
