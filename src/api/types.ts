import type { components } from './generated/schema';

/** A named schema of the server's OpenAPI file. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
