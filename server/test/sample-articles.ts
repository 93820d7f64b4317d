import { randomUUID } from 'node:crypto';

import type { LibraryArticleInput } from '../src/features/articles/library-writer';

export const SAMPLE_PARAGRAPHS = [
  'The town library opened a tool shed last spring, and residents can now borrow a drill as easily as a novel. Staff expected a quiet start, but the waiting list grew within a week.',
  'Most people need a ladder for one afternoon a year, so owning one makes little sense. Volunteers check every item when it comes back, and they run a repair class on Saturday mornings in the café.',
  'The council pushed the second phase back to the autumn, because the roof needs work. When it opens, the shed will also lend sewing machines, tents and a piano that nobody has offered to carry.',
];

export function createArticleInput(
  overrides: Partial<LibraryArticleInput> = {},
): LibraryArticleInput {
  return {
    source: 'news',
    title: 'A library of tools',
    paragraphs: SAMPLE_PARAGRAPHS,
    author: 'Ana Ruiz',
    publisher: 'Town Post',
    url: `https://post.example/${randomUUID()}`,
    license: 'CC-BY-4.0',
    publishedAt: '2026-05-04',
    ...overrides,
  };
}
