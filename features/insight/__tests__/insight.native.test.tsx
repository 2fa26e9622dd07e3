import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

// Compiled here, where no query's time limit is running.
import '@/components/chart/charts';
import { localDateOf } from '@/core/dates';
import { renderApp } from '@/dev/testing/__tests__/render-app';
import { loggedDays } from '@/dev/testing/records';

test('a link opens an overlay, which a finger and a screen reader can scrub', async () => {
  const today = localDateOf(Date.now());
  await renderApp({
    path: '/insight?series=metric:sleep,metric:mood',
    records: (profileId) => [
      ...loggedDays(profileId, 'sleep', today, [360, ...Array(25).fill(420), 450, 480]),
      ...loggedDays(profileId, 'mood', today, [2, null, 5]),
    ],
  });
  const chart = await screen.findByRole('img', { name: /Sleep: 28 days.*Mood: 2 days/ });
  await screen.findByText(/Log two things for 21 days/);

  // The chart library starts timers that it never cancels, and they would outlive the test.
  jest.useFakeTimers();
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 288 } } });
  expect(screen.getByTestId('chart-lines', { includeHiddenElements: true })).toBeTruthy();

  const slider = screen.getByRole('slider');
  expect(slider).toHaveAccessibilityValue({ text: /Sleep: 8 h\. Mood: 5/ });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(slider).toHaveAccessibilityValue({ text: /Sleep: 7 h 30 min\. Mood: Not logged/ });

  fireEvent(slider, 'responderGrant', { nativeEvent: { locationX: 280, pageX: 340, pageY: 300 } });
  fireEvent(slider, 'responderMove', { nativeEvent: { pageX: 65, pageY: 310 } });
  expect(within(screen.getByTestId('chart-readout')).getByText('6 h')).toBeOnTheScreen();

  const yieldsAt = (pageX, pageY) =>
    slider.props.onResponderTerminationRequest({ nativeEvent: { pageX, pageY } });
  expect(yieldsAt(65, 310)).toBe(false);
  expect(yieldsAt(338, 200)).toBe(true);

  act(() => jest.advanceTimersByTime(1000));
  jest.useRealTimers();
});
