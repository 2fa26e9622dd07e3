export interface PickedFile {
  name: string;
  /** In bytes, and known before anything is read, so that a large file can be refused at once. */
  size: number;
  /** What the system says the file is, which it mostly takes from the name. */
  mimeType: string;
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
  appendTo: (form: FormData, field: string) => void;
  /** Deletes a phone's cached copy, after which the file can no longer be read. */
  discard: () => void;
}

interface PickOptions {
  /** Such as "text/csv". Leave out for a kind of file that phones have no type for. */
  mimeTypes?: string[];
  /** Such as ".fit". Only a browser can filter by these. */
  extensions?: string[];
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** Null when the person cancels. A browser opens its picker only straight from a press. */
  pick: (options?: PickOptions) => Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and downloads in a browser. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Deletes the copies that picking and sharing leave in a phone's cache. */
  clearCopies: () => void;
}

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';
