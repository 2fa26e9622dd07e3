import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { MAX_ATTACHMENT_BYTES, MAX_QUESTION_LENGTH } from '@/core/chat';
import { fields } from '@/core/schemas';
import { HttpError } from '@/server/http/errors';

import { readAttachment, type Attachment } from './attachment';

const questionSchema = z.object({
  /** Made by the device, and the same when it tries again. */
  id: fields.id,
  profileId: fields.id,
  today: fields.localDate,
  // Browsers send a form's line breaks as CR LF.
  text: z
    .string()
    .transform((text) => text.replaceAll('\r\n', '\n').trim())
    .pipe(fields.requiredText(MAX_QUESTION_LENGTH)),
  workoutId: fields.id.optional(),
});

export type Question = z.infer<typeof questionSchema> & { attachment: Attachment | null };

export const FORM_LIMITS = {
  files: 1,
  fileSize: MAX_ATTACHMENT_BYTES,
  fields: 10,
  fieldSize: 8 * MAX_QUESTION_LENGTH,
};

const MAX_FORM_BYTES = FORM_LIMITS.fileSize + FORM_LIMITS.fields * FORM_LIMITS.fieldSize;

const tooLarge = () =>
  new HttpError(413, 'too_large', 'Send one question with at most one file of up to 10 MB.');

async function readParts(request: FastifyRequest) {
  const values: Record<string, unknown> = {};
  let file: Buffer | null = null;
  for await (const part of request.parts()) {
    if (part.type === 'file') file = await part.toBuffer();
    else values[part.fieldname] = part.value;
  }
  return { values, file };
}

/** Reads the multipart form into memory. Nothing of it touches a disk. */
export async function readQuestion(request: FastifyRequest): Promise<Question> {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  const { values, file } = await readParts(request).catch((error: FastifyError) => {
    throw error.statusCode === 413
      ? tooLarge()
      : new HttpError(400, 'bad_request', 'Send the question as multipart/form-data.');
  });
  const parsed = questionSchema.safeParse(values);
  if (!parsed.success) throw new HttpError(400, 'bad_request', z.prettifyError(parsed.error));
  return { ...parsed.data, attachment: file && (await readAttachment(file)) };
}
