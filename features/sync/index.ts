export const SyncNotice = () => null;
export const SyncStatusRow = () => null;
