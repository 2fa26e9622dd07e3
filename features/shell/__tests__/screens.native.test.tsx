import { expect, jest, test } from '@jest/globals';
import { isHealthDataAvailable } from '@kingstinct/react-native-healthkit';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { preloadDeferred } from '@/components/deferred';
import { localDateOf, spanEnding } from '@/core/dates';
import { demoRecords } from '@/dev/demo/records';
import { createStory } from '@/dev/demo/story';
import { journalPaths, ownMetric } from '@/dev/testing/__tests__/every-screen';
import { renderApp } from '@/dev/testing/__tests__/render-app';

/** Text outside a Text, which is an error on a phone and passes unseen in a browser. */
function looseText(nodes = [screen.toJSON()].flat()) {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : looseText(node.children ?? []);
  });
}

test('every screen opens on a full journal, with no error and no text outside a Text', async () => {
  isHealthDataAvailable.mockReturnValue(true);
  const errors = jest.spyOn(console, 'error');
  const { stored } = await renderApp({
    path({ user }) {
      Object.assign(user.account, { premiumStatus: 'active', aiConsent: true });
      return '/';
    },
    records: (profileId) => [
      ...demoRecords(createStory(profileId, spanEnding(localDateOf(Date.now()), 120), 'screens')),
      ownMetric(profileId),
    ],
  });
  await screen.findByTestId('day-log');
  await act(preloadDeferred);

  for (const path of await journalPaths(stored)) {
    await act(async () => router.navigate(path));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    const title = screen.getAllByRole('heading')[0].props.children;
    expect({
      path,
      loose: looseText(),
      errors: errors.mock.calls,
      onToday: title === 'Your day',
    }).toEqual({ path, loose: [], errors: [], onToday: path === '/' });
    if (router.canDismiss()) await act(async () => router.dismissAll());
  }
});
