import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import yaml from 'js-yaml';
import { z } from 'zod';

import { CONTENT_DIRECTORY } from './paths';

export function readContentText(relativePath: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
}

/** Parses and validates the YAML file at `relativePath` under `content/`. */
export function readContentFile<Content>(
  relativePath: string,
  schema: z.ZodType<Content>,
): Content {
  const options = { filename: relativePath, schema: yaml.CORE_SCHEMA };
  const result = schema.safeParse(yaml.load(readContentText(relativePath), options));
  if (!result.success) {
    throw new Error(`content/${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Parses and validates every YAML file in `relativeDirectory`, in file name order. */
export function readContentDirectory<Content>(
  relativeDirectory: string,
  schema: z.ZodType<Content>,
): Content[] {
  return readdirSync(path.join(CONTENT_DIRECTORY, relativeDirectory))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .map((fileName) => readContentFile(path.join(relativeDirectory, fileName), schema));
}
