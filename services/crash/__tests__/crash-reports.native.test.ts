import { expect, jest, test } from '@jest/globals';
import type * as SentryLibrary from '@sentry/react-native';

import { reportCrash, startCrashReports } from '@/services/crash';

// Importing the library starts an interval that nothing stops, which would keep Jest running.
jest.useFakeTimers();
const Sentry = jest.requireActual<typeof SentryLibrary>('@sentry/react-native');
jest.useRealTimers();

const PRIVATE = ['Alexandra', '72.4 kg', 'migraine', 'alex@example.com', 'secret-token'];
const everything = PRIVATE.join(' ');

// The library runs whole, down to the request that it hands to the platform.
const sent: string[] = [];
globalThis.fetch = jest.fn<typeof fetch>(async (_address, request) => {
  sent.push(String(request?.body));
  return new Response('{}');
});

test('without a DSN the library is not started', async () => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await startCrashReports();
  await reportCrash(new Error('unheard'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(sent).toEqual([]);
});

test('a report says where the code failed, and holds nothing of the person', async () => {
  Object.assign(globalThis, { __DEV__: false });
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'http://key@localhost/1';
  await startCrashReports();
  Sentry.setUser({ email: 'alex@example.com' });
  Sentry.setContext('entry', { note: everything });
  Sentry.addBreadcrumb({ category: 'touch', message: everything });
  Sentry.addBreadcrumb({ type: 'http', data: { url: '/verify?token=secret-token' } });

  const inBundle = new TypeError(everything, { cause: new RangeError(everything) });
  inBundle.stack = `TypeError: ${everything}\n    at saveEntry (/app/main.jsbundle:7:42)`;
  await reportCrash(inBundle);
  await reportCrash(
    new Error('A note:\n    at migraine (72.4 kg:10:30)\nAlexandra@/verify?token=secret-token'),
  );
  await reportCrash(Object.assign(new Error(), { name: 'Alexandra', token: 'secret-token' }));
  await reportCrash({ name: 'Alexandra', migraine: '72.4 kg' });
  await reportCrash(everything);
  await Sentry.close();

  expect(sent).toHaveLength(5);
  for (const text of PRIVATE) expect(sent.join()).not.toContain(text);
  expect(sent.join()).not.toContain('"breadcrumbs"');

  const event = JSON.parse(sent.find((body) => body.includes('TypeError'))!.split('\n')[2]!);
  expect(event.exception.values).toContainEqual(
    expect.objectContaining({
      type: 'TypeError',
      stacktrace: { frames: [expect.objectContaining({ function: 'saveEntry', lineno: 7 })] },
    }),
  );
});
