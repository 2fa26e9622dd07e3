export { files } from './files';
export type { OutgoingFile, PickedFile } from './types';
