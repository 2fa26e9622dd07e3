import { constants, deflateRawSync } from 'node:zlib';

import { Zip, ZipPassThrough } from 'fflate';

export interface ArchivedFile {
  path: string;
  text: Iterable<string> | AsyncIterable<string>;
}

const DEFLATE_METHOD = 8;

/** Compresses each piece by itself. fflate's own would keep every file's buffers to the zip's end. */
class DeflatedFile extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(piece: Uint8Array, isLast: boolean) {
    const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    this.ondata(null, deflateRawSync(piece, { finishFlush }), isLast);
  }
}

/** The bytes of a zip. The next piece of text is asked for only when the last has been taken. */
export async function* zipOf(files: AsyncIterable<ArchivedFile>): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const { path, text } of files) {
    const file = new DeflatedFile(path);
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
