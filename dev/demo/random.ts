/** Random numbers that a seed repeats. */
export function seededRandom(seed: string | number) {
  let state = 0;
  const stir = (input: number) => {
    state = Math.imul(state ^ (state >>> 15) ^ input, 0x2c1b3c6d) + 0x9e3779b9;
    state = Math.imul(state ^ (state >>> 13), 0x297a2d39);
    return (state ^ (state >>> 16)) >>> 0;
  };
  for (const character of String(seed)) stir(character.charCodeAt(0));

  let draws = 0;
  /** From 0 up to, but not including, 1. */
  const next = () => stir(++draws) / 2 ** 32;
  return {
    next,
    chance: (probability: number) => next() < probability,
    /** A whole number, both ends included. */
    between: (low: number, high: number) => low + Math.floor(next() * (high - low + 1)),
    normal: (mean = 0, deviation = 1) =>
      mean + deviation * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
  };
}

export type Random = ReturnType<typeof seededRandom>;
