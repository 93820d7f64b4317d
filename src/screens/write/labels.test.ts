import { formatDraftTitle } from './labels';

describe('formatDraftTitle', () => {
  it.each([
    ['Launch', 'Hi Sam', 'Launch'],
    [' ', 'Hi Sam,\n\nI would like to talk.', 'Hi Sam, I would like to…'],
    ['', '', 'Untitled'],
  ])('names a draft with the title %j and the body %j %j', (title, body, expected) => {
    expect(formatDraftTitle({ title, body })).toBe(expected);
  });
});
