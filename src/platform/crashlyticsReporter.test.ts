import { inspect } from 'node:util';

import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashlyticsReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const MARKER = 'Zyxmarker';
const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

/** Each way in which an error reaches Crashlytics. It returns what Crashlytics is given. */
const REPORT_PATHS = {
  'a recorded error': (error: unknown) => {
    createCrashlyticsReporter().recordError(error);
    return jest.mocked(recordError).mock.calls[0]?.[1];
  },
  'an uncaught error': (error: unknown) => {
    createCrashlyticsReporter();
    ErrorUtils.getGlobalHandler()(error, true);
    return crashlyticsHandler.mock.calls[0][0];
  },
  'an unhandled rejection': (error: unknown) => {
    createCrashlyticsReporter();
    enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, error);
    return jest.mocked(recordError).mock.calls[0]?.[1];
  },
};

function createDraftError() {
  return new TypeError(`cannot parse ${MARKER}`);
}

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {} as never;
  });
});

describe.each(Object.entries(REPORT_PATHS))('the report of %s', (_pathName, reportError) => {
  it.each([
    ['the message', createDraftError()],
    ['a message that looks like a frame', new Error(`failed\n    at ${MARKER} (draft.ts:1:2)`)],
    ['a message that was replaced', Object.assign(new Error(`a\n${MARKER}`), { message: 'b' })],
    ['the name', Object.assign(new Error('failed'), { name: `${MARKER}@example.com` })],
    ['the cause', new Error('failed', { cause: createDraftError() })],
    ['a property', Object.assign(new Error('failed'), { accessToken: MARKER })],
    ['a thrown string', MARKER],
    ['a thrown object', { message: MARKER, stack: MARKER }],
  ])('holds no text from %s', (_sourceName, thrownValue) => {
    const report = reportError(thrownValue);

    expect(report).toBeInstanceOf(Error);
    expect(inspect(report, { showHidden: true })).not.toContain(MARKER);
  });

  it('keeps the error type and the stack frames', () => {
    expect(reportError(createDraftError())).toMatchObject({
      message: 'TypeError',
      stack: expect.stringMatching(/^TypeError\n {4}at createDraftError /),
    });
  });
});

it('keeps the frames of a Hermes release build', () => {
  const frames = [
    '    at checkDraft (address at index.android.bundle:1:48213)',
    '    at map (native)',
  ];
  const error = Object.assign(new Error(MARKER), {
    stack: `Error: ${MARKER}\n${frames.join('\n')}`,
  });

  expect(REPORT_PATHS['a recorded error'](error)?.stack).toBe(`Error\n${frames.join('\n')}`);
});

it('keeps a fatal error fatal', () => {
  REPORT_PATHS['an uncaught error'](createDraftError());

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
});
