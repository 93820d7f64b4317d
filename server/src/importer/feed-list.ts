import { ARTICLE_SOURCES } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../content-files';
import type { ImportInput } from './types';

const feedListSchema = z.array(
  z.strictObject({
    url: z.url({ protocol: /^https$/ }),
    source: z.enum(ARTICLE_SOURCES),
    publisher: z.string().min(1),
    license: z.string().min(1),
  }),
);

export function readFeedList(): ImportInput[] {
  return readContentFile('feeds.yaml', feedListSchema).map(({ url, ...credit }) => ({
    location: url,
    ...credit,
  }));
}
