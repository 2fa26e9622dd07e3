import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { addDays, localDateOf } from '@/core/dates';
import { EVERY_DAY } from '@/core/habits';
import { newProfile } from '@/core/profiles';
import { put } from '@/core/records';
import { instantOf } from '@/core/times';
import { renderApp } from '@/dev/testing/__tests__/render-app';
import { newId } from '@/services/ids';

const mockPending = new Map();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: {},
  setNotificationHandler() {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  setNotificationChannelAsync: async () => null,
  getPresentedNotificationsAsync: async () => [],
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  scheduleNotificationAsync: async (request) => void mockPending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => void mockPending.delete(identifier),
}));

const today = localDateOf(Date.now());
const inTheMorning = { now: () => instantOf(today, '08:00') };
const evening = (daysAhead) => instantOf(addDays(today, daysAhead), '20:00');

const habit = (profileId, name) =>
  put('habit', {
    id: newId(),
    profileId,
    name,
    schedules: [{ from: today, weekdays: EVERY_DAY }],
    reminderTime: '20:00',
    active: true,
  });
const member = (name, pinHash = null) => ({
  ...newProfile({ id: newId(), name, birthYear: null, unitSystem: 'metric', createdAt: 2 }),
  pinHash,
});
const withStretch = (path = '/') =>
  renderApp({
    path,
    services: inTheMorning,
    records: (profileId) => [habit(profileId, 'Stretch')],
  });
const tapOn = (profileId) => ({ notification: { request: { content: { data: { profileId } } } } });

function firesAt({ trigger }) {
  expect(trigger.type).toBe(Platform.OS === 'ios' ? 'calendar' : 'date');
  const { date, year, month, day, hour, minute } = trigger;
  return Number(date ?? new Date(year, month - 1, day, hour, minute));
}
const expectNextAt = (instant) =>
  waitFor(() => {
    expect(mockPending.size).toBe(64);
    expect(Math.min(...[...mockPending.values()].map(firesAt))).toBe(instant);
  });

beforeEach(() => {
  mockPending.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

test("a tick cancels that day's reminder, and unticking restores it", async () => {
  await withStretch();
  await expectNextAt(evening(0));
  fireEvent.press(await screen.findByLabelText('Stretch'));
  await expectNextAt(evening(1));
  fireEvent.press(screen.getByLabelText('Stretch'));
  await expectNextAt(evening(0));
});

test('denied permission shows a warning badge and schedules nothing', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await withStretch();
  expect(await screen.findByText('Notifications off')).toBeOnTheScreen();
  expect(mockPending.size).toBe(0);
});

test('reminders start once allowed, and end with their switch or with signing out', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    return { granted: true };
  });
  await withStretch('/settings');
  fireEvent.press(await screen.findByLabelText('Allow notifications'));
  await expectNextAt(evening(0));

  fireEvent.press(screen.getByLabelText('Habit reminders'));
  await waitFor(() => expect(mockPending.size).toBe(0));
  fireEvent.press(screen.getByLabelText('Habit reminders'));
  await expectNextAt(evening(0));

  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Sign out of this device?');
  fireEvent.press(screen.getAllByLabelText('Sign out').at(-1));
  await waitFor(() => expect(mockPending.size).toBe(0));
});

test("a locked profile's reminder hides the habit, and a tap opens its profile's Today", async () => {
  const [sam, kim] = [member('Sam', 'a-hash'), member('Kim')];
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn(kim.id));
  const { profile } = await renderApp({
    services: inTheMorning,
    records: () => [put('profile', sam), put('profile', kim), habit(sam.id, 'Insulin')],
  });
  await expectNextAt(evening(0));
  expect([...mockPending.values()][0].content.data).toEqual({ profileId: sam.id });
  expect(JSON.stringify([...mockPending.values()])).not.toContain('Insulin');
  await screen.findByLabelText('Switch profile: Kim');

  fireEvent.press(screen.getByLabelText('Choose metrics'));
  await screen.findByText('Built in');
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn(kim.id)));
  await screen.findByLabelText('Switch profile: Kim');
  await act(async () => onTap(tapOn(profile.id)));
  expect(await screen.findByLabelText('Switch profile: Alex')).toBeOnTheScreen();
});
