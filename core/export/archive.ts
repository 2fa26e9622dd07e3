import type { RecordType } from '@/core/records';

/** Raised when a file or a field of the export changes its meaning or goes away. */
export const EXPORT_FORMAT = 1;

export const MAX_EXPORT_REQUEST_BYTES = 8 * 1024 * 1024;

export interface ExportRequest {
  /** Left out, every profile is exported, and the account with them. */
  profileId?: string;
  /** The text of refused-changes.json: what the device holds and the server would not take. */
  refused?: string;
}

/** "habitCheck" is in habit-checks.json and habit-checks.csv. */
export const fileNameOf = (type: RecordType): string =>
  `${type.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`).replace(/y$/, 'ie')}s`;

const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A person's name as a file name that every system takes, and that cannot leave its folder. */
export function safeName(name: string): string {
  const safe = name
    .normalize()
    .replace(/[\0-\x1f<>:"/\\|?*%#.\s]+/g, ' ')
    .trim();
  return safe === '' || WINDOWS_DEVICE.test(safe) ? `Profile ${safe}`.trim() : safe;
}

/** A folder for each name. They differ even on a disk that ignores case. */
export function folderNames(names: readonly string[]): string[] {
  const taken = new Set<string>();
  return names.map((name) => {
    let folder = safeName(name);
    for (let copy = 2; taken.has(folder.toLowerCase()); copy++)
      folder = `${safeName(name)} ${copy}`;
    taken.add(folder.toLowerCase());
    return folder;
  });
}
