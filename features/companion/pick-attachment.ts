import { MAX_ATTACHMENT_BYTES } from '@/core/chat';
import { files, type PickedFile } from '@/services/files';
import { pickPhoto, type Upload } from '@/services/photos';

export type Attachment = Upload & { kind: 'photo' | 'document' };

export type Refusal = 'tooLarge' | 'empty' | 'notDocument' | 'notPhoto' | 'unreadable';

/** Null when the person cancels. */
type Picker = () => Promise<Attachment | Refusal | null>;

/** Providers scale a larger picture down, or refuse it. */
const PHOTO_PIXELS = 2048;
const EXTENSIONS = ['.pdf', '.txt', '.md', '.csv'];

const sizeRefusal = ({ size }: { size: number }) =>
  size > MAX_ATTACHMENT_BYTES ? 'tooLarge' : size === 0 ? 'empty' : null;

const isDocument = ({ name, mimeType }: PickedFile) =>
  mimeType === 'application/pdf' ||
  mimeType.startsWith('text/') ||
  EXTENSIONS.some((extension) => name.toLowerCase().endsWith(extension));

function unless(refusal: Refusal | null, attachment: Attachment) {
  if (refusal) attachment.discard();
  return refusal ?? attachment;
}

const PICKERS: Record<Attachment['kind'], Picker> = {
  async document() {
    const mimeTypes = ['application/pdf', 'text/*'];
    const file = await files.pick({ mimeTypes, extensions: EXTENSIONS });
    if (!file) return null;
    return unless(isDocument(file) ? sizeRefusal(file) : 'notDocument', {
      ...file,
      kind: 'document',
    });
  },

  async photo() {
    const photo = await pickPhoto();
    if (!photo) return null;
    const copy =
      sizeRefusal(photo) ?? (await photo.redraw(PHOTO_PIXELS).catch((): Refusal => 'notPhoto'));
    photo.discard();
    return typeof copy === 'string' ? copy : unless(sizeRefusal(copy), { ...copy, kind: 'photo' });
  },
};

export const pickAttachment = (kind: Attachment['kind']): ReturnType<Picker> =>
  PICKERS[kind]().catch(() => 'unreadable');
