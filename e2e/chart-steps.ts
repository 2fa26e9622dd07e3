import { expect } from './fixtures';

export const cursorOf = (page) => page.getByRole('slider', { name: 'Day on the chart' });

/** The inked lines of the chart, each as its strokes of `[day, share of the height]` points. */
export const drawnLines = (page, days) =>
  page.getByTestId('chart-lines').evaluate((plot, count) => {
    const box = plot.getBoundingClientRect();
    // The first two drawings hold the grid and the baseline.
    return [...plot.querySelectorAll('svg')].slice(2).map((svg) => {
      const origin = svg.getBoundingClientRect();
      const paths = [...svg.querySelectorAll('path:not([stroke=transparent])')];
      return {
        color: paths[0].getAttribute('stroke'),
        dashes: paths[0].getAttribute('stroke-dasharray'),
        strokes: paths.map((path) =>
          [...path.getAttribute('d').matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]) => [
            Math.ceil(((origin.left + Number(x) - box.left) / box.width) * count),
            Math.round(((box.bottom - origin.top - Number(y)) / box.height) * 10) / 10,
          ]),
        ),
      };
    });
  }, days);

/** The chart is in view, and none of its labels is cut short, off the screen or on another. */
export async function expectLegibleChart(page, chart = page.getByTestId('chart')) {
  await expect(chart).toBeInViewport({ ratio: 1 });
  await page.evaluate(() => document.fonts.ready);
  const faults = () =>
    chart.getByTestId('chart-label').evaluateAll((labels) => {
      const boxes = labels.map((label) => label.getBoundingClientRect());
      const overlap = (a, b) =>
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;
      const faulty = labels.filter(
        (label, index) =>
          label.scrollWidth > label.clientWidth ||
          boxes[index].left < 0 ||
          boxes[index].right > innerWidth ||
          boxes.slice(index + 1).some((other) => overlap(boxes[index], other)),
      );
      return labels.length < 6 ? ['labels are missing'] : faulty.map((label) => label.textContent);
    });
  await expect.poll(faults).toEqual([]);
}

/** Starts counting changes to an element. The result gives the count so far. */
export async function countChanges(locator) {
  const changes = await locator.evaluateHandle((element) => {
    const seen = [];
    new MutationObserver((records) => seen.push(...records)).observe(element, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return seen;
  });
  return () => changes.evaluate((seen) => seen.length);
}

export async function dragFinger(page, from, to) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await touch('touchMove', {
      x: from.x + share * (to.x - from.x),
      y: from.y + share * (to.y - from.y),
    });
  }
  await touch('touchEnd');
}
