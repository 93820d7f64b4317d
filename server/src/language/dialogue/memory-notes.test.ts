import { describe, expect, it } from 'vitest';

import { content, playDialogue } from '../../../test/play-dialogue';
import { mergeMemoryNotes } from './memory-notes';
import { listConversationNotes } from './record-answer';

const smallTalk = { personaId: 'thea', scenario: 'smallTalk' } as const;

describe('mergeMemoryNotes', () => {
  it('replaces a note of the same kind', () => {
    const notes = ['You live in Porto.', 'You enjoy hiking.'];

    expect(mergeMemoryNotes(content, notes, ['You live in Oslo.'])).toEqual([
      'You enjoy hiking.',
      'You live in Oslo.',
    ]);
  });

  it('drops whole oldest notes until 1,500 characters remain', () => {
    const notes = ['a', 'b', 'c'].map((letter) => letter.repeat(499));

    expect(mergeMemoryNotes(content, notes, ['You enjoy hiking.'])).toEqual([
      ...notes.slice(1),
      'You enjoy hiking.',
    ]);
  });
});

describe('listConversationNotes', () => {
  it('notes the subject of a conversation that held no facts', () => {
    const { state } = playDialogue({ ...smallTalk, answers: ['Fine, thanks.'] });

    expect(listConversationNotes(state)).toEqual(['You talked about how your week was going.']);
  });
});

describe('recalling a note', () => {
  const memoryNotes = ['You live in Porto.', 'You enjoy hiking.'];

  it('opens with the newest fact and a question about it', () => {
    expect(playDialogue({ ...smallTalk, memoryNotes }).lastText).toContain(
      'I remember you said you enjoy hiking. Have you had much time for that lately?',
    );
  });

  it('recalls another fact next time', () => {
    const { state } = playDialogue({ ...smallTalk, memoryNotes });

    const { lastText } = playDialogue({
      ...smallTalk,
      memoryNotes,
      earlierConversations: [state.usedLines],
    });

    expect(lastText).toContain('you live in Porto');
  });
});
