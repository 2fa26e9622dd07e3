import type { PickedFile } from '@/services/files';

export type Upload = Pick<PickedFile, 'name' | 'size' | 'appendTo' | 'discard'>;

interface PickedPhoto extends Pick<PickedFile, 'size' | 'discard'> {
  /**
   * A copy drawn anew as JPEG or PNG within so many pixels, so it holds no HEIC, no place and no
   * camera details. Rejects when the file is not a picture.
   */
  redraw: (longestSide: number) => Promise<Upload>;
}

/** Null when the person cancels. */
export type PickPhoto = () => Promise<PickedPhoto | null>;
