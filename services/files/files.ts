import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { UNKNOWN_MIME_TYPE, type Files, type PickedFile } from './types';

const SHARED_FOLDER = 'Shared';
/** Where expo-document-picker puts its copies. */
const PICKED_FOLDER = 'DocumentPicker';

function deleteFromCache(folder: string) {
  const directory = new Directory(Paths.cache, folder);
  if (directory.exists) directory.delete();
}

interface CachedCopy {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

/** A file that a picker has copied into the cache. */
export function pickedFileAt({
  uri,
  name,
  size,
  mimeType = UNKNOWN_MIME_TYPE,
}: CachedCopy): PickedFile {
  const file = new File(uri);
  return {
    name,
    mimeType,
    size: size ?? file.size,
    readBytes: () => file.bytes(),
    // React Native uploads a file from its address, which the DOM's types do not allow for.
    appendTo: (form, field) => form.append(field, { uri, name, type: mimeType } as unknown as Blob),
    discard() {
      if (file.exists) file.delete();
    },
  };
}

export const files: Files = {
  async pick({ mimeTypes } = {}) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset ? pickedFileAt(asset) : null;
  },

  async share({ name, mimeType, bytes }) {
    // The receiving app may read the file after the sheet has closed, so it stays until the next.
    deleteFromCache(SHARED_FOLDER);
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  clearCopies: () => [SHARED_FOLDER, PICKED_FOLDER].forEach(deleteFromCache),
};
