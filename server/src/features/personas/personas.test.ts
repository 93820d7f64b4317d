import { describe, expect, it } from 'vitest';

import { beginConversation, type ConnectedLearner } from '../../../test/conversation-setup';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { runUserTransaction } from '../accounts/user-transaction';
import { unlockItem } from '../unlocks/service';

const server = await setUpTestServer();

async function tellDaniel(text: string): Promise<ConnectedLearner> {
  const { learner, client } = await beginConversation(server);
  await client.typeTurn(text);
  await client.endConversation();
  return { learner, client };
}

describe('GET /personas', () => {
  it('lists each persona with a portrait and its lock', async () => {
    const { api } = await server.createLearner();

    const { personas } = (await api.get('/personas').expect(200)).body;

    expect(personas).toContainEqual(
      expect.objectContaining({
        id: 'arun',
        coinCost: 100,
        isUnlocked: false,
        portraitSvg: expect.stringMatching(/^<svg/),
      }),
    );
  });

  it('previews the newest memory note', async () => {
    const { learner } = await tellDaniel('I lead the payments migration.');

    const { personas } = (await learner.api.get('/personas')).body;

    expect(personas[0]).toMatchObject({
      id: 'daniel',
      memoryPreview: 'You lead the payments migration.',
    });
  });

  it('lets the learner talk to a persona once it is unlocked', async () => {
    const { learner, client } = await beginConversation(server);
    await runUserTransaction(server.context, learner.id, (transaction) =>
      unlockItem(transaction, { itemType: 'persona', itemId: 'arun', coinCost: 0 }),
    );

    const opening = await client.startConversation({ personaId: 'arun' });

    expect(opening.text).toContain('Professor Nair');
  });
});

describe('persona memory', () => {
  it('is recalled in the next conversation', async () => {
    const { client } = await tellDaniel('I lead the payments migration.');

    expect((await client.startConversation()).text).toContain('you lead the payments migration');
  });

  it('belongs to one persona', async () => {
    const { learner } = await tellDaniel('I live in Porto.');

    await learner.api.get('/personas/daniel/memory').expect(200, { notes: ['You live in Porto.'] });
    await learner.api.get('/personas/thea/memory').expect(200, { notes: [] });
  });

  it('is not recalled after it is cleared', async () => {
    const { learner, client } = await tellDaniel('I live in Porto.');

    await learner.api.delete('/personas/daniel/memory').expect(204);

    expect((await client.startConversation()).text).not.toContain('Porto');
  });

  it('refuses an unknown persona', async () => {
    const { api } = await server.createLearner();

    await api.get('/personas/nobody/memory').expect(404);
  });
});
