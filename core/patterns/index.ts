export { pairedDays } from './evidence';
export {
  findPatterns,
  JOURNAL_DISCOVERY_RATE,
  MIN_PAIRED_DAYS,
  OVERLAY_DISCOVERY_RATE,
  type Pattern,
} from './find-patterns';
export { readPairs, strongestPatterns, type PairReading } from './readings';
