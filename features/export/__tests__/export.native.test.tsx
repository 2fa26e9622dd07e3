import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { renderApp } from '@/dev/testing/__tests__/render-app';
import { unzipTexts } from '@/dev/testing/unzip';

const mockWritten = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory() {},
  File: function File(...parts) {
    const uri = parts.join('/');
    return { uri, create() {}, write: (bytes) => mockWritten.set(uri, bytes) };
  },
}));

test('the zip is written to the cache and handed to the share sheet', async () => {
  const { profile } = await renderApp({ path: '/export' });
  fireEvent.press(await screen.findByRole('button', { name: /Export this profile/ }));
  expect(await screen.findByRole('button', { name: 'Share again' })).toBeOnTheScreen();

  const [[uri, options]] = shareAsync.mock.calls;
  expect(uri).toMatch(/^cache\/Shared\/sprigday-Alex-[\d-]+\.zip$/);
  expect(options).toEqual({ mimeType: 'application/zip' });
  expect(Object.values(unzipTexts(mockWritten.get(uri))).join()).toContain(profile.id);
});
