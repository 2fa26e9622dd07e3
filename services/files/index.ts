export { files } from './files';
export type { OutgoingFile, PickedFile, PickOptions } from './types';
