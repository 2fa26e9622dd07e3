// Loaded as one piece, so that what these share stays out of the first load.
export { BodyDetailScreen } from './body-detail-screen';
export { BodyScreen } from './body-screen';
export { ReadingSheet } from './reading-sheet';
