import { isUtf8 } from 'node:buffer';

import { fileTypeFromBuffer } from 'file-type';

import { HttpError } from '@/server/http/errors';

/** A file in memory, for one answer. Its name is dropped, as it often holds a person's. */
export type Attachment =
  { kind: 'photo' | 'pdf'; dataUrl: string } | { kind: 'text'; text: string };

const KINDS: Partial<Record<string, 'photo' | 'pdf'>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/webp': 'photo',
};

/** Enough for any signature, and too little for the detector to unpack an archive. */
const SIGNATURE_BYTES = 4100;

/** Goes by the bytes, never by the name or the declared type. */
export async function readAttachment(bytes: Buffer): Promise<Attachment> {
  if (bytes.length === 0) throw new HttpError(422, 'attachment_empty', 'The file is empty.');
  const detected = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES)).catch(() => null);
  const kind = detected && KINDS[detected.mime];
  if (kind) return { kind, dataUrl: `data:${detected.mime};base64,${bytes.toString('base64')}` };

  // Other signatures prove nothing about a text: one that starts with "BMI" passes for a bitmap.
  if (isUtf8(bytes) && !bytes.includes(0)) {
    return { kind: 'text', text: new TextDecoder().decode(bytes) };
  }
  throw new HttpError(
    415,
    'attachment_type',
    'Attach a JPEG, PNG or WebP photo, a PDF, or text saved as UTF-8.',
  );
}
