import { getDocumentAsync } from 'expo-document-picker';

import { UNKNOWN_MIME_TYPE, type Files } from './types';

/** A browser may ask where to save before it reads a download, and does not say when it has. */
const DOWNLOAD_LIFETIME_MS = 60_000;

export const files: Files = {
  async pick({ mimeTypes = [], extensions = [] } = {}) {
    const accepted = [...mimeTypes, ...extensions];
    const type = accepted.length > 0 ? accepted : undefined;
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return {
      name: file.name,
      size: file.size,
      mimeType: file.type || UNKNOWN_MIME_TYPE,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      appendTo: (form, field) => form.append(field, file, file.name),
      discard: () => {},
    };
  },

  async share({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
  },

  // A browser keeps none.
  clearCopies: () => {},
};
