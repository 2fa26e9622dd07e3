import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
// Compiled here, because with a cold cache that can take longer than a query waits.
import 'react-native-gifted-chat';

import { renderApp } from '@/dev/testing/__tests__/render-app';

const mockDeleted = [];
const mockResize = jest.fn();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { size: 300 * 1024, exists: true, delete: () => mockDeleted.push(uri) };
  },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'picked.heic', fileName: 'IMG_1.HEIC', width: 3024, height: 4032 }],
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `copy.${format}` }), release() {} };
  const manipulate = () => ({ resize: mockResize, renderAsync: async () => image, release() {} });
  return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } };
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test("a release's paywall says that purchases are unavailable", async () => {
  await renderApp({ path: '/companion' });
  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test('a HEIC photo becomes a JPEG that leaves no copy, and a question shows until it is answered', async () => {
  const { server } = await renderApp({
    path({ user }) {
      Object.assign(user.account, { premiumStatus: 'active', aiConsent: true });
      return '/companion';
    },
  });
  await press('Attach a file');
  await press(/^Photo/);
  await press('Remove the attachment');
  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
  expect(mockDeleted).toEqual(['picked.heic', 'copy.jpeg']);

  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  server.script.push({ route: 'GET /sync', meanwhile: () => held });
  await press('How was my week?');
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  expect(await screen.findByTestId('user-message')).toHaveTextContent(/How was my week/);
  release();
  expect(await screen.findByTestId('assistant-message')).toHaveTextContent(/fixed reply/);
});
