import { describe, expect, it } from 'vitest';

import { createGroups, createOccurrence, createSession } from '../../../test/learner-summaries';

const LATER_DATES = ['2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];
const LATER_DRAFTS = LATER_DATES.map((date) => createSession(date));
const WRITTEN_TWICE = [createOccurrence(), createOccurrence()];

describe('groupMistakes', () => {
  it('puts the most frequent pattern first', () => {
    const groups = createGroups([createOccurrence({ patternId: 'tenseChoice' }), ...WRITTEN_TWICE]);

    expect(groups.map(({ patternId, status }) => [patternId, status])).toEqual([
      ['verbPreposition', 'recurring'],
      ['tenseChoice', 'seenOnce'],
    ]);
  });

  it('marks a pattern as fixed after four sessions without it', () => {
    expect(createGroups(WRITTEN_TWICE, LATER_DRAFTS)).toMatchObject([
      { status: 'fixed', cleanDraftCount: 4 },
    ]);
  });

  it('keeps a pattern recurring after three sessions without it', () => {
    expect(createGroups(WRITTEN_TWICE, LATER_DRAFTS.slice(1))).toMatchObject([
      { status: 'recurring' },
    ]);
  });

  it('does not let conversations fix a pattern that occurred only in writing', () => {
    const conversations = LATER_DATES.map((date) => createSession(date, 'speaking'));

    expect(createGroups(WRITTEN_TWICE, conversations)).toMatchObject([{ status: 'recurring' }]);
  });

  it('does not count the conversation of a mistake as clean because it ended later', () => {
    const conversation = createSession('2027-03-01T00:05Z', 'speaking');
    const occurrence = createOccurrence({
      sourceType: 'speaking',
      sourceId: conversation.sourceId,
    });

    expect(createGroups([occurrence], [conversation])).toMatchObject([
      { cleanConversationCount: 0 },
    ]);
  });

  it('reopens a fixed pattern that recurs', () => {
    const occurrences = [createOccurrence({ createdAt: new Date('2027-03-06') }), ...WRITTEN_TWICE];

    expect(createGroups(occurrences, LATER_DRAFTS)).toMatchObject([{ status: 'recurring' }]);
  });

  it('drops a single mistake that never returned', () => {
    expect(createGroups([createOccurrence()], LATER_DRAFTS)).toEqual([]);
  });
});
