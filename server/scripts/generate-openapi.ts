import { writeFileSync } from 'node:fs';

import { createOpenApiDocument } from '../src/http/openapi';
import { ROUTES } from '../src/routes';

const document = createOpenApiDocument(ROUTES, {});
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
