import { FitEncoder } from 'fit-file-parser';

/** A frame or two of parsing on a phone. */
const PIECE_BYTES = 32 * 1024;

const RECORD_MESSAGE = 20;
const TIMESTAMP_FIELD = 253;
const [COMPRESSED_TIME, DEFINITION, DEVELOPER_FIELDS] = [0x80, 0x40, 0x20];
const DATA_SIZE_AT = 4;

interface Definition {
  bytes: Uint8Array;
  messageSize: number;
  /** A sample with its own time depends on no message before it. */
  startsPiece: boolean;
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function definitionAt(bytes: Uint8Array, view: DataView, start: number): Definition {
  const isSample = view.getUint16(start + 3, view.getUint8(start + 2) === 0) === RECORD_MESSAGE;
  const fieldLists = view.getUint8(start) & DEVELOPER_FIELDS ? 2 : 1;
  let [at, messageSize, startsPiece] = [start + 5, 1, false];
  for (let list = 0; list < fieldLists; list++) {
    for (let left = view.getUint8(at++); left > 0; left--, at += 3) {
      startsPiece ||= isSample && list === 0 && view.getUint8(at) === TIMESTAMP_FIELD;
      messageSize += view.getUint8(at + 1);
    }
  }
  return { bytes: bytes.subarray(start, at), messageSize, startsPiece };
}

const CRC_OF_BYTE = Array.from({ length: 256 }, (_, byte) => FitEncoder.calculateCRC([byte]));

/** Carries a checksum on over more bytes. The library's own can only start from the first. */
function checksumWith(bytes: Uint8Array, before: number): number {
  let crc = before;
  for (const byte of bytes) crc = (crc >>> 8) ^ (CRC_OF_BYTE[(crc ^ byte) & 0xff] ?? 0);
  return crc;
}

function fileOf(header: Uint8Array, parts: readonly Uint8Array[]): ArrayBuffer {
  const size = parts.reduce((sum, part) => sum + part.length, 0);
  const file = new Uint8Array(header.length + size);
  let end = 0;
  for (const part of [header, ...parts]) {
    file.set(part, end);
    end += part.length;
  }
  viewOf(file).setUint32(DATA_SIZE_AT, size, true);
  return file.buffer;
}

/**
 * A FIT file as a row of small ones, since the parser cannot be interrupted. Each begins with the
 * definitions in force where it was cut. A damaged file throws, at the latest before its last piece.
 */
export function* piecesOf(bytes: Uint8Array): Generator<ArrayBuffer> {
  const view = viewOf(bytes);
  const header = bytes.subarray(0, view.getUint8(0));
  const end = header.length + view.getUint32(DATA_SIZE_AT, true);
  const written = view.getUint16(end, true);

  let checksum = checksumWith(header, 0);
  const definitions = new Map<number, Definition>();
  let carried: Uint8Array[] = [];
  let [from, at] = [header.length, header.length];
  while (at < end) {
    const flags = view.getUint8(at);
    if ((flags & (COMPRESSED_TIME | DEFINITION)) === DEFINITION) {
      const definition = definitionAt(bytes, view, at);
      definitions.set(flags & 0x0f, definition);
      at += definition.bytes.length;
      continue;
    }
    const definition = definitions.get(flags & COMPRESSED_TIME ? (flags >> 5) & 3 : flags & 0x0f);
    if (!definition) throw new Error('A message has no definition');
    if (at - from >= PIECE_BYTES && definition.startsPiece && !(flags & COMPRESSED_TIME)) {
      const piece = bytes.subarray(from, at);
      checksum = checksumWith(piece, checksum);
      yield fileOf(header, [...carried, piece]);
      carried = [...definitions.values()].map((one) => one.bytes);
      from = at;
    }
    at += definition.messageSize;
  }
  const rest = bytes.subarray(from, end);
  if (checksumWith(rest, checksum) !== written) throw new Error('The checksum does not match');
  yield fileOf(header, [...carried, rest]);
}
