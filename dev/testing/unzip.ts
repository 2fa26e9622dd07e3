import { unzipSync } from 'fflate';

/** The text of each file in a zip, by its path. A byte order mark is kept. */
export const unzipTexts = (zip: Uint8Array): Record<string, string> =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  );
