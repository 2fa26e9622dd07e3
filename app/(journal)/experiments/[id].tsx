export { ExperimentScreen as default } from '@/features/experiments';
