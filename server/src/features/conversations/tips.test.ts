import { describe, expect, it, vi } from 'vitest';

import type { ConversationClient } from '../../../test/conversation-client';
import {
  beginConversation,
  connectLearner,
  getConversation,
} from '../../../test/conversation-setup';
import { FakeTranscriber } from '../../../test/fake-transcriber';
import { requestCheck } from '../../../test/feedback-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createWordMutation, fetchRecords, sendMutations } from '../../../test/sync-mutations';
import { createNoise, createSilence, createSpeech } from '../../../test/synthetic-audio';
import { concatenateSamples } from '../../speech/pcm';
import { runUserTransaction } from '../accounts/user-transaction';
import { mistakes } from '../mistakes/tables';
import { listPaceHistory } from './history';
import type { Tips } from './schemas';

const transcriber = new FakeTranscriber({ producesSampleText: false });
const server = await setUpTestServer({ providers: { transcriber } });
const sampleServer = await setUpTestServer({ providers: { transcriber: new FakeTranscriber() } });

const SEVEN_WORDS = 'Um, it depends of the next review.';
const CORRECT_SENTENCES =
  'The launch is on Friday, and the team is ready. I will send you the new plan this afternoon.';

async function speakWords(client: ConversationClient, text: string, seconds = 3): Promise<Tips> {
  transcriber.enqueueTranscript(text);
  await client.speakTurn(
    concatenateSamples([createSilence(1), createSpeech(seconds), createSilence(1)]),
  );
  return client.takeEvent('tips');
}

async function typeWords(client: ConversationClient, text: string): Promise<Tips> {
  await client.typeTurn(text);
  return client.takeEvent('tips');
}

describe('spoken turns', () => {
  it('acceptance check 8: six spoken turns give a pace, top issues and 15 coins', async () => {
    const { learner, client } = await beginConversation(server);
    for (let count = 0; count < 6; count += 1) {
      await speakWords(client, `${SEVEN_WORDS} We should know more by next Friday.`, 6);
    }

    const summary = await client.endConversation();

    expect(summary.averageWpm).toBeCloseTo(140, -1);
    expect(summary.topIssues.map(({ kind }) => kind)).toEqual(['wording', 'fillers']);
    expect(await learner.getCoinBalance()).toBe(65);
  });

  it('measures the pace from the first to the last speech', async () => {
    const { client } = await beginConversation(server);

    expect((await speakWords(client, SEVEN_WORDS)).wpm).toBeCloseTo(140, -1);
  });

  it('adds the pace of an ended conversation to the history', async () => {
    const { learner, client } = await beginConversation(server);
    await speakWords(client, SEVEN_WORDS);

    const { averageWpm } = await client.endConversation();

    expect(await listPaceHistory(server.context.database, learner.id, 5)).toMatchObject([
      { averageWpm },
    ]);
  });

  it('sends a partial transcript at a pause, before the turn ends', async () => {
    const { client } = await beginConversation(server);
    transcriber.enqueueTranscript('I think we could drop the export.');

    const { turnId } = await client.sendAudio(
      concatenateSamples([createSpeech(4), createSilence(1.5)]),
    );

    expect(await client.takeEvent('transcript:partial')).toEqual({
      turnId,
      text: 'I think we could drop the export.',
      isSample: false,
    });
  });

  it.each([
    { sound: 'silence', samples: createSilence(2) },
    { sound: 'steady noise', samples: createNoise(2) },
  ])('makes no request and no turn for $sound', async ({ samples }) => {
    const { learner, client } = await beginConversation(server);
    const { requestCount } = transcriber;

    await expect(client.speakTurn(samples)).rejects.toThrow('We didn’t hear anything');

    expect(transcriber.requestCount).toBe(requestCount);
    expect((await getConversation(learner, client.conversationId)).turns).toHaveLength(1);
  });

  it('keeps the audio when the Transcriber fails, so that turn:end can be repeated', async () => {
    const { client } = await beginConversation(server);
    const turnEnd = await client.sendAudio(createSpeech(1));
    transcriber.enqueueFailure();
    transcriber.enqueueTranscript('Here I am.');

    await expect(client.request('turn:end', turnEnd)).rejects.toMatchObject({
      code: 'providerFailed',
    });

    expect(await client.request('turn:end', turnEnd)).toMatchObject({
      turn: { text: 'Here I am.' },
    });
  });

  it('stores no part of a turn whose connection drops during transcription', async () => {
    const { learner, client } = await beginConversation(server);
    const turnEnd = await client.sendAudio(createSpeech(1));
    let sendTranscript: (text: string) => void = () => undefined;
    const transcript = new Promise<string>((resolve) => (sendTranscript = resolve));
    const transcribeAudio = vi
      .spyOn(transcriber, 'transcribeAudio')
      .mockReturnValueOnce(transcript);
    client.socket.emit('turn:end', turnEnd);
    await expect.poll(() => transcribeAudio.mock.calls).toHaveLength(1);

    client.socket.disconnect();
    await expect
      .poll(async () => (await getConversation(learner, client.conversationId)).status)
      .toBe('interrupted');
    sendTranscript('The first half');
    await server.context.backgroundTasks.waitUntilIdle();

    expect((await getConversation(learner, client.conversationId)).turns).toHaveLength(1);
  });

  it('labels a sample transcript and gives it no stress hint', async () => {
    const { client } = await beginConversation(sampleServer);

    await client.speakTurn(createSpeech(3));

    expect(await client.takeEvent('tips')).toMatchObject({
      isSample: true,
      stress: null,
      pronNotes: [],
    });
  });
});

describe('tips', () => {
  it('counts the fillers of a typed turn, which has no pace', async () => {
    const { client } = await beginConversation(server);

    const tips = await typeWords(client, 'Um, I like Go, and it was, like, fast, you know.');

    expect(tips).toMatchObject({ wpm: null, fillerCount: 3 });
  });

  it('offers a more natural wording, without the fillers', async () => {
    const { client } = await beginConversation(server);

    const { naturalWording } = await typeWords(client, SEVEN_WORDS);

    expect(naturalWording?.sentence).toBe('It depends on the next review.');
  });

  it('corrects the whole of the sentence that it shows', async () => {
    const { client } = await beginConversation(server);

    const tips = await typeWords(client, 'It depends of the review, but I am agree with you.');

    expect(tips.naturalWording?.sentence).toBe('It depends on the review, but I agree with you.');
  });

  it('records the mistakes of every sentence', async () => {
    const { client } = await beginConversation(server);

    await typeWords(client, 'It depends of the review. I am agree with you.');

    const rows = await server.context.database.select().from(mistakes);
    expect(rows.filter(({ sourceId }) => sourceId === client.conversationId)).toMatchObject([
      { sourceType: 'speaking' },
      { sourceType: 'speaking' },
    ]);
  });

  it('lists in the summary the corrections that are not top issues', async () => {
    const { client } = await beginConversation(server);
    await typeWords(
      client,
      'It depends of the review. I am agree with you. We did a mistake. I need more informations.',
    );

    const { topIssues, otherCorrections } = await client.endConversation();

    expect(topIssues).toHaveLength(3);
    expect(otherCorrections).toMatchObject([{ title: 'informations → information' }]);
  });

  it('says in the summary that the same kind of mistake occurred in writing', async () => {
    const { learner, client } = await beginConversation(server);
    await requestCheck(learner, { body: `${CORRECT_SENTENCES} It depends of the budget.` });
    await typeWords(client, 'It depends of the review.');
    await typeWords(client, 'It depends of the date.');

    const { topIssues } = await client.endConversation();

    expect(topIssues[0]?.detail).toMatch(/^Twice here, and one like it in your writing\./);
  });

  it('says nothing about punctuation, capitals or spelling', async () => {
    const { client } = await beginConversation(server);

    const { naturalWording } = await typeWords(
      client,
      'i recieve the report on monday , then i read it',
    );

    expect(naturalWording).toBeNull();
  });

  it('marks a general stress tip as not coming from the audio', async () => {
    const { client } = await beginConversation(server);

    const tips = await typeWords(client, 'We develop software.');

    expect(tips).toMatchObject({
      stress: { display: 'de·VEL·op', isFromAudio: false },
      pronNotes: [],
    });
  });

  it('does not hold up the reply', async () => {
    const { learner, client } = await beginConversation(server);

    // Tips cannot be stored while this transaction holds the user's row.
    const hadTipsAtReply = await runUserTransaction(server.context, learner.id, async () => {
      await client.typeTurn('I build payment systems.');
      return client.hasEvent('tips');
    });

    expect(hadTipsAtReply).toBe(false);
    expect(await client.takeEvent('tips')).toMatchObject({ fillerCount: 0 });
  });
});

describe('wordbook goals', () => {
  async function connectWithWords(terms: string[]) {
    const { learner, client } = await connectLearner(server);
    await sendMutations(
      learner,
      terms.map((term) => createWordMutation(learner.id, { term })),
    );
    return { learner, client };
  }

  it('offers at most three saved phrases', async () => {
    const { client } = await connectWithWords(['push back', 'trade-off', 'ballpark', 'rule out']);

    expect((await client.requestStart()).goals).toHaveLength(3);
  });

  it('ticks a goal that is used in another inflection', async () => {
    const { learner, client } = await connectWithWords(['push back']);
    await client.startConversation();

    const tips = await typeWords(client, 'I pushed back on the date.');

    expect(tips.usedGoalTerms).toEqual(['push back']);
    expect((await getConversation(learner, client.conversationId)).goals).toMatchObject([
      { isUsed: true },
    ]);
  });

  it('records the learner’s sentence on the entry and leaves its schedule alone', async () => {
    const { learner, client } = await connectWithWords(['push back']);
    await client.startConversation();

    await typeWords(client, 'It was hard. I pushed back on the date.');

    expect(await fetchRecords(learner, 'wordUsage')).toMatchObject([
      { data: { sentence: 'I pushed back on the date.' } },
    ]);
    expect(await fetchRecords(learner, 'reviewSchedule')).toEqual([]);
  });
});
