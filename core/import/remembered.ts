const MOST_REMEMBERED = 5000;

/** A long file repeats few texts very often. Each is read once, and its cells share the result. */
export function remembered<Result extends object | string | null>(read: (text: string) => Result) {
  const known = new Map<string, Result>();
  return (text: string): Result => {
    let result = known.get(text);
    if (result === undefined) {
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(text, (result = read(text)));
    }
    return result;
  };
}
