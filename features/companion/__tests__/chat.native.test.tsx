import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { localDateOf } from '@/core/dates';
import { put } from '@/core/records';
import { renderApp } from '@/dev/testing/__tests__/render-app';
import { newId } from '@/services/ids';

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

test('the chat shows its history, and a HEIC photo becomes a JPEG that leaves no copy', async () => {
  await renderApp({
    path({ user }) {
      user.account.premiumStatus = 'active';
      return '/companion';
    },
    records: (profileId) => [
      put('chatMessage', {
        id: newId(),
        profileId,
        role: 'assistant',
        text: '8.4 km',
        workoutId: null,
        workoutDate: null,
        hadAttachment: false,
        unverified: [{ at: 0, text: '8.4 km' }],
        date: localDateOf(Date.now()),
        createdAt: Date.now(),
      }),
    ],
  });
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  expect(await screen.findByText('Not from your journal: 8.4 km')).toBeOnTheScreen();

  await press('Attach a file');
  await press(/^Photo/);
  await press('Remove the attachment');
  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
  expect(mockDeleted).toEqual(['picked.heic', 'copy.jpeg']);
});
