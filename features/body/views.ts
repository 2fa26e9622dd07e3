export { BodyDetailScreen } from './body-detail-screen';
export { BodyScreen } from './body-screen';
export { ReadingSheet } from './reading-sheet';
