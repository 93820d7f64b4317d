import { randomUUID } from 'node:crypto';

import { LEVELS } from '@offcuff/domain';
import fc from 'fast-check';

import { deliverRequest, dropReply, dropRequest, type SyncDevice } from './syncDevice';

// Few terms and drafts, so that the devices often edit the same record.
const TERMS = ['push back', 'Push Back', 'leverage'];
const DRAFT_IDS = [randomUUID(), randomUUID()];
const CLOCK_SKEWS_SECONDS = [-7200, -30, 0, 30, 7200];
const NETWORKS = { deliverRequest, dropRequest, dropReply };

const termArbitrary = fc.constantFrom(...TERMS);
const draftIndexArbitrary = fc.nat(DRAFT_IDS.length);

const editArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('addWord'), term: termArbitrary }),
  fc.record({ kind: fc.constant('editWord'), term: termArbitrary }),
  fc.record({ kind: fc.constantFrom('deleteWord', 'completeReview') }),
  fc.record({ kind: fc.constant('answerReview'), answer: fc.constantFrom('know', 'forgot') }),
  fc.record({ kind: fc.constant('saveSettings'), level: fc.constantFrom(...LEVELS) }),
  fc.record({ kind: fc.constant('deleteDraft'), draftIndex: draftIndexArbitrary }),
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('saveDraft'), draftIndex: draftIndexArbitrary }),
  },
);

const syncArbitrary = fc.record({
  kind: fc.constant('sync'),
  /** What happens to each request of the attempt, in order. Later ones are delivered. */
  networks: fc.array(fc.constantFrom('deliverRequest', 'dropRequest', 'dropReply'), {
    maxLength: 2,
  }),
  editInFlight: fc.option(editArbitrary, { freq: 2 }),
});

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 6, arbitrary: editArbitrary },
    { weight: 6, arbitrary: syncArbitrary },
    fc.record({ kind: fc.constant('restart') }),
    fc.record({ kind: fc.constant('skewClock'), seconds: fc.constantFrom(...CLOCK_SKEWS_SECONDS) }),
  ),
});

export const scenarioArbitrary = fc.array(stepArbitrary, {
  minLength: 1,
  maxLength: 40,
  size: 'max',
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Action = ValueOf<typeof stepArbitrary>['action'];

/** The draft bodies that were written and that no user has since seen and replaced or deleted. */
type ExpectedBodies = Set<string>;

export async function runAction(
  device: SyncDevice,
  action: Action,
  expectedBodies: ExpectedBodies,
): Promise<void> {
  switch (action.kind) {
    case 'sync':
      return runSync(device, action, expectedBodies);
    case 'restart':
      return device.restart();
    case 'skewClock':
      device.clockSkewMilliseconds = action.seconds * 1000;
      return;
    default:
      await runEdit(device, action, expectedBodies);
  }
}

async function runSync(
  device: SyncDevice,
  { networks, editInFlight }: ValueOf<typeof syncArbitrary>,
  expectedBodies: ExpectedBodies,
): Promise<void> {
  const baseNetwork = device.network;
  let requestIndex = 0;
  device.network = async (send, request) => {
    if (requestIndex === 0 && editInFlight) {
      await runEdit(device, editInFlight, expectedBodies);
    }
    const network = NETWORKS[networks[requestIndex] ?? 'deliverRequest'];
    requestIndex += 1;
    return network(() => baseNetwork(send, request), request);
  };
  await device.sync.syncNow();
  device.network = baseNetwork;
}

async function runEdit(
  device: SyncDevice,
  edit: ValueOf<typeof editArbitrary>,
  expectedBodies: ExpectedBodies,
): Promise<unknown> {
  const uniqueText = randomUUID();
  const [word] = device.listWords();
  switch (edit.kind) {
    case 'addWord':
      return device.saveWord(edit.term, { sourceId: uniqueText });
    case 'editWord':
      return (
        word &&
        device.words.editWord(word.id, { term: edit.term, definition: uniqueText, example: '' })
      );
    case 'deleteWord':
      return word && device.words.deleteWord(word.id);
    case 'answerReview':
      return word && device.words.answerReview(word.id, edit.answer);
    case 'completeReview':
      return device.practice.completePractice('review');
    case 'saveSettings':
      return device.settings.saveSettings({ level: edit.level, goals: ['work'] });
    case 'deleteDraft':
      return device.drafts.deleteDraft(releaseDraft(device, edit.draftIndex, expectedBodies));
    case 'saveDraft':
      expectedBodies.add(uniqueText);
      return device.saveDraftBody(
        releaseDraft(device, edit.draftIndex, expectedBodies),
        uniqueText,
      );
  }
}

/**
 * Returns the id of the draft to change, whose visible body is no longer expected. An index past
 * `DRAFT_IDS` picks the oldest draft, which is often a conflicted copy.
 */
function releaseDraft(
  device: SyncDevice,
  draftIndex: number,
  expectedBodies: ExpectedBodies,
): string {
  const drafts = device.listDrafts();
  const id = DRAFT_IDS[draftIndex] ?? drafts.at(-1)?.id ?? randomUUID();
  expectedBodies.delete(drafts.find((draft) => draft.id === id)?.body ?? '');
  return id;
}
