/** A long computation that stops now and then to say how far it is, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

const ITEMS_PER_STEP = 250;

/** Runs work to its end without stopping. */
export function finish<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

export function* forEach<Item>(items: readonly Item[], visit: (item: Item) => void): Work<void> {
  let done = 0;
  for (const item of items) {
    visit(item);
    if (++done % ITEMS_PER_STEP === 0) yield done / items.length;
  }
}

/** Runs work as one stretch of a larger piece. */
export function* between<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) yield from + (to - from) * step.value;
  return step.value;
}

/** Runs one piece of work for each item, each with an equal share of the progress. */
export function* inTurn<Item, Result>(
  items: readonly Item[],
  workOn: (item: Item, index: number) => Work<Result>,
): Work<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const end = (index + 1) / items.length;
    results.push(yield* between(index / items.length, end, workOn(item, index)));
    yield end;
  }
  return results;
}
