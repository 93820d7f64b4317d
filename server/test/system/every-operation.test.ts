import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json' with { type: 'json' };
import { dumpDatabase } from '../dump-database';
import { FakeMailer } from '../fake-mailer';
import { FakeSpeaker } from '../fake-speaker';
import { FAULTY_EMAIL } from '../feedback-requests';
import { generateValue } from '../generate-request';
import { setUpTestServer } from '../set-up-test-server';
import { useEveryFeature } from '../use-every-feature';

const MARKER = 'Zyxmarker';
const PUBLIC_PATH = /^\/(health$|capabilities$|auth\/|reply-audio\/)/;
const SAMPLING = { seed: 20_270_111, numRuns: 60 };

const server = await setUpTestServer({
  shouldLoadContent: true,
  providers: { speaker: new FakeSpeaker(), mailer: new FakeMailer() },
});

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);
const privateOperations = operations.filter(({ path }) => !PUBLIC_PATH.test(path));

/** Returns request values that name `learner`'s records, after giving them some. */
async function createRecords(learner, marker) {
  const { pastedTextId, ...ids } = await useEveryFeature(server, learner, marker);
  return { ...ids, id: pastedTextId, articleId: pastedTextId, personaId: 'daniel' };
}

function sampleRequests({ parameters = [], requestBody }, knownValues) {
  const getParameters = (location) => ({
    properties: Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, schema]),
    ),
  });
  const generateInput = (schema) =>
    generateValue(schema, openApiDocument.components.schemas, { timeZone: 'UTC', ...knownValues });
  const requests = fc.record({
    params: generateInput(getParameters('path')),
    query: generateInput(getParameters('query')),
    body: generateInput(requestBody?.content['application/json']?.schema ?? { properties: {} }),
  });
  return fc.sample(requests, SAMPLING);
}

function sendRequest(api, { method, path }, { params, query, body }) {
  const encodeValue = (value) => encodeURIComponent(String(value).slice(0, 2000).toWellFormed());
  const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]));
  const queryString = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  const request = api[method](`${url}?${queryString.join('&')}`);
  return method === 'get' ? request : request.send(body);
}

async function sendSamples(api, operation, knownValues) {
  const responses = [];
  for (const request of sampleRequests(operation, knownValues)) {
    const { status, text } = await sendRequest(api, operation, request);
    responses.push({ request, status, text });
  }
  return responses;
}

async function listRowsOf({ id }) {
  const rows = Object.values(await dumpDatabase(server.context.database)).flat();
  return rows.filter((row) => row.includes(id) || row.includes(MARKER));
}

const owner = await server.createLearner();
const ownerValues = await createRecords(owner, MARKER);

describe.each(privateOperations)('$method $path', (operation) => {
  it('answers 401 without a token', async () => {
    const request = { params: ownerValues, query: {}, body: {} };

    expect((await sendRequest(server.api, operation, request)).status).toBe(401);
  });

  it('neither shows nor changes the records of another user, given their ids', async () => {
    const rowsBefore = await listRowsOf(owner);
    const { api } = await server.createLearner();

    const responses = await sendSamples(api, operation, { ...ownerValues, body: FAULTY_EMAIL });

    expect(responses.filter(({ text }) => text?.includes(MARKER))).toEqual([]);
    expect(await listRowsOf(owner)).toEqual(rowsBefore);
  });
});

describe.each(operations)('$method $path', (operation) => {
  it('never answers malformed input with a server error', async () => {
    const learner = await server.createLearner();
    const knownValues = await createRecords(learner, 'Own');

    const responses = await sendSamples(learner.api, operation, knownValues);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });
});
