import { z } from 'zod';

const MAX_CURSOR_LENGTH = 100;
const SEPARATOR = '_';

/** A B1 learner's list is `foundation`, then `aboveFoundation`. Any other list is `all`. */
const LEVEL_GROUPS = ['all', 'foundation', 'aboveFoundation'] as const;
export type LevelGroup = (typeof LEVEL_GROUPS)[number];

/** The last article of a page. */
export interface Cursor {
  levelGroup: LevelGroup;
  publishedAt: Date;
  id: string;
}

export const cursorSchema = z
  .string()
  .max(MAX_CURSOR_LENGTH)
  .transform((text, context): Cursor | undefined => {
    const result = z
      .tuple([z.enum(LEVEL_GROUPS), z.iso.datetime().regex(/^[12]/), z.uuid()])
      .safeParse(text.split(SEPARATOR));
    if (result.success) {
      const [levelGroup, publishedAt, id] = result.data;
      return { levelGroup, publishedAt: new Date(publishedAt), id };
    }
    if (text !== '') {
      context.addIssue('Expected the nextCursor of an earlier page');
    }
    return undefined;
  });

export function encodeCursor({ levelGroup, publishedAt, id }: Cursor): string {
  return [levelGroup, publishedAt.toISOString(), id].join(SEPARATOR);
}
