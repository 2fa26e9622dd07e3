import { afterEach, jest } from '@jest/globals';
import { act, cleanup, configure, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';

import { put } from '@/core/records';
import { stamped } from '@/core/sync';
import { startMemoryServer } from '@/dev/memory-server';
import { createApp } from '@/features/shell';
import { newProfile } from '@/core/profiles';
import { useServices } from '@/hooks/use-services';
import { platformServices } from '@/services/platform';

configure({ asyncUtilTimeout: 30_000 });

const { newId, vault } = platformServices;
let stop;
afterEach(async () => stop?.());

/**
 * Renders the whole app as a phone would, against the in-memory server, signed in as Alex unless
 * `signedIn` is false. `records(profileId)` gives the edits that the server holds at the start.
 */
export async function renderApp({
  path = '/',
  records = (_profileId) => [],
  signedIn = true,
  services = {},
} = {}) {
  const server = await startMemoryServer();
  const user = server.signIn(`${newId()}@example.com`);
  const profile = newProfile({
    id: newId(),
    name: 'Alex',
    birthYear: 1990,
    unitSystem: 'metric',
    createdAt: 1,
  });
  const edits = [put('profile', profile), ...records(profile.id)];
  server.journal.push(
    user.account.id,
    edits.map((edit, index) => stamped(edit, { updatedAt: index + 1, mutationId: newId() })),
  );
  await vault.write(signedIn ? JSON.stringify(user) : null);

  const opened = new Set();
  function Overlay() {
    opened.add(useServices().sessions.state.getState().session);
    return null;
  }
  const App = createApp({
    routes: requireContext(`${process.cwd()}/app`),
    services: { ...platformServices, serverUrl: server.url, ...services },
    slots: { Overlay },
  });
  stop = async () => {
    stop = undefined;
    cleanup();
    for (const session of opened) session?.sync.stop();
    await server.stop();
  };
  const location = typeof path === 'function' ? await path({ server, user }) : path;
  const link = location.startsWith('/') ? `sprigday://${location}` : location;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  getLinkingURL.mockReturnValue(link);
  render(<App />);
  await act(async () => {});

  /** The live rows of one type on the server. */
  const stored = (wanted) =>
    server.journal
      .changesOf(user.account.id)
      .filter(({ type, row }) => type === wanted && !row.deleted)
      .map(({ row }) => row);
  return { server, user, profile, stored };
}
