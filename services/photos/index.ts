export { pickPhoto } from './pick-photo';
export type { Upload } from './types';
