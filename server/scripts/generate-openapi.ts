import { writeFileSync } from 'node:fs';

import {
  CLIENT_PAYLOAD_SCHEMAS,
  SERVER_PAYLOAD_SCHEMAS,
} from '../src/features/conversations/socket-events';
import { createOpenApiDocument } from '../src/http/openapi';
import { ROUTES } from '../src/routes';

const document = createOpenApiDocument(ROUTES, {
  clientPayloads: CLIENT_PAYLOAD_SCHEMAS,
  serverPayloads: SERVER_PAYLOAD_SCHEMAS,
});
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
