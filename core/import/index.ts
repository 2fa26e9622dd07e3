export { scaleNamed } from './column-decisions';
export { canReplace, importEdits, planImport, type ImportRequest, type Plan } from './plan';
export { previewCsv, previewFile, type ColumnPreview, type Preview } from './preview';
export {
  isProblem,
  MAX_COLUMNS,
  MAX_FILE_BYTES,
  MAX_FILE_MB,
  MAX_PEOPLE,
  MAX_VALUES,
  type Problem,
  type SkipGroup,
} from './problems';
export { readCsv, type CsvFile } from './read-csv';
export type { Reading } from './readings';
export { choose, type Choices, type Setting } from './settings';
export { LEAVE_OUT, NEW_TARGETS, targetsOf, type Destination, type Target } from './targets';
export { undoEdits } from './undo';
export { between, finish, type Work } from './work';
