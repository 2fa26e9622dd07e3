export { ownProfile, readRecords, selectRecords } from './read-records';
export { writeRecords } from './write-records';
