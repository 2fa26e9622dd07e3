export { ExperimentFormScreen as default } from '@/features/experiments';
