import { Zip, ZipDeflate } from 'fflate';

export interface ArchivedFile {
  path: string;
  text: Iterable<string> | AsyncIterable<string>;
}

/** The bytes of a zip. The next piece of text is asked for only when the last has been taken. */
export async function* zipOf(files: AsyncIterable<ArchivedFile>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const { path, text } of files) {
    const file = new ZipDeflate(path, { level: 3 });
    zip.add(file);
    for await (const piece of text) {
      file.push(Buffer.from(piece));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
