import path from 'node:path';
import { parseArgs } from 'node:util';

import { ARTICLE_SOURCES } from '@offcuff/domain';
import { z } from 'zod';

import { ConfigError } from '../config';
import { readFeedList } from './feed-list';
import { describeError } from './import-error';
import type { ImportInput } from './types';
import { resolveWebUrl } from './web-url';

const USAGE = `Usage: articles:import [--source ${ARTICLE_SOURCES.join('|')}] [--publisher NAME] [--license LICENSE] [URL_OR_FILE…]`;
const STRING_OPTION = { type: 'string' } as const;

const defaultsSchema = z.object({
  source: z.enum(ARTICLE_SOURCES).optional(),
  publisher: z.string().trim().min(1).optional(),
  license: z.string().trim().min(1).optional(),
});

/** Returns the inputs that `args` name, or the feed list if they name none. */
export function parseImportArguments(args: string[], workingDirectory: string): ImportInput[] {
  const { values, positionals } = splitArguments(args);
  const defaults = defaultsSchema.safeParse(values);
  if (!defaults.success) {
    throw new ConfigError(`${z.prettifyError(defaults.error)}\n${USAGE}`);
  }
  if (positionals.length === 0) {
    return readFeedList();
  }

  return positionals.map((location) => ({
    location: resolveWebUrl(location) ?? path.resolve(workingDirectory, location),
    ...defaults.data,
  }));
}

function splitArguments(args: string[]): { values: object; positionals: string[] } {
  const options = { source: STRING_OPTION, publisher: STRING_OPTION, license: STRING_OPTION };
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new ConfigError(`${describeError(error)}\n${USAGE}`);
  }
}
