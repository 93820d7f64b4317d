import { GOALS, LEVELS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import { PHRASE_KINDS, type Phrase } from '../../language/phrases/phrase-entries';

const server = await setUpTestServer();
const { api } = await server.createLearner({ level: 'C1', goals: ['work'] });

async function fetchAllTerms(query: object): Promise<string[]> {
  const terms: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await api.get('/phrases').query({ ...query, cursor });
    terms.push(...body.phrases.map((phrase: Phrase) => phrase.term));
    cursor = body.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return terms;
}

function listCatalogTerms(goal: string, level: string): string[] {
  return server.context.content.phraseCatalog
    .filter((phrase) => phrase.level === level && phrase.goals.some((item) => item === goal))
    .map(({ term }) => term);
}

describe('GET /phrases', () => {
  it('pages once through every phrase for the profile’s goals and level', async () => {
    const terms = await fetchAllTerms({});

    expect(terms.toSorted()).toEqual(listCatalogTerms('work', 'C1').toSorted());
  });

  it('lets the query replace the goal and the level', async () => {
    const terms = await fetchAllTerms({ goal: 'exams', level: 'B1' });

    expect(terms.toSorted()).toEqual(listCatalogTerms('exams', 'B1').toSorted());
  });

  it('starts with one phrase of each kind', async () => {
    const { body } = await api.get('/phrases');

    const kinds = body.phrases.map((phrase: Phrase) => phrase.kind);
    expect(kinds.slice(0, PHRASE_KINDS.length)).toEqual(PHRASE_KINDS);
  });

  it.each(GOALS.flatMap((goal) => LEVELS.map((level) => ({ goal, level }))))(
    'has a full page for $goal at $level',
    async (query) => {
      const { body } = await api.get('/phrases').query(query);

      expect(body.phrases).toHaveLength(20);
    },
  );

  it('serves a user who has no profile yet', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/phrases');

    expect(body.phrases).toHaveLength(20);
  });

  it.each([{ goal: 'travel' }, { level: 'A1' }, { cursor: '-1' }])('refuses %o', async (query) => {
    const { status } = await api.get('/phrases').query(query);

    expect(status).toBe(400);
  });
});
