export { ExperimentFormScreen } from './experiment-form-screen';
export { ExperimentScreen } from './experiment-screen';
export { ExperimentsScreen } from './experiments-screen';
