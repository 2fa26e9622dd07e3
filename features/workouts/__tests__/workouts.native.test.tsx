import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { localDateOf } from '@/core/dates';
import { newProfile } from '@/core/profiles';
import { put } from '@/core/records';
import { writeFit } from '@/dev/fit';
import { renderApp } from '@/dev/testing/__tests__/render-app';
import { metresAt, secondsAt, setOf, workoutOn } from '@/dev/testing/workouts';
// Loaded up front: with a cold cache, compiling the FIT parser outlasts a query's timeout.
import '@/features/workouts/views';
import { files } from '@/services/files';

const inMiles = (id) =>
  put(
    'profile',
    newProfile({ id, name: 'Alex', birthYear: 1990, unitSystem: 'imperial', createdAt: 1 }),
  );

test('a picked FIT file is broken down in miles, takes a target and syncs', async () => {
  const mile = (seconds) => metresAt(1609.344, seconds / 1.609344);
  const bytes = writeFit({
    startAt: Date.now() - 7_200_000,
    title: 'Mile répétitions',
    laps: [
      secondsAt(600, 360),
      ...[400, 404, 412].flatMap((time) => [mile(time), secondsAt(120, 480)]),
    ],
  });
  const discard = jest.fn();
  jest.spyOn(files, 'pick').mockResolvedValue({
    name: 'miles.fit',
    size: bytes.length,
    readBytes: async () => bytes,
    discard,
  });
  const { stored } = await renderApp({ path: '/workouts', records: (id) => [inMiles(id)] });

  fireEvent.press(await screen.findByText('Import a FIT file'));
  expect(await screen.findByText('3 × 1 mi, 2:00 rests')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Set target'));
  fireEvent.changeText(await screen.findByLabelText('Fastest pace'), '6.35');
  fireEvent.changeText(screen.getByLabelText('Slowest pace'), '6,45');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Target 6:35–6:45/mi, set by you')).toBeOnTheScreen();
  expect(screen.getByText('7 s slow')).toBeOnTheScreen();
  await waitFor(() => expect(stored('workoutTarget')).toHaveLength(1));
  expect(stored('workout')).toMatchObject([{ source: 'file_import', title: 'Mile répétitions' }]);
  expect(discard).toHaveBeenCalledTimes(1);
});

test('a lift is no record while a session of years ago was heavier', async () => {
  const squat = (profileId, date, kg) =>
    put('workout', workoutOn(profileId, date, { sets: [setOf('Squat', kg, 5)] }));
  await renderApp({
    records: (id) => [
      inMiles(id),
      squat(id, '2019-03-01', 120),
      squat(id, '2020-03-01', 92.986),
      squat(id, localDateOf(Date.now()), 102.058),
    ],
  });

  fireEvent.press(await screen.findByText('Gym session'));
  expect(await screen.findByText('Last time, on 1 Mar 2020: 205 lb × 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume, 1,125 lb, +100 lb')).toBeOnTheScreen();
  expect(screen.queryByText('Heaviest weight')).toBeNull();
});
