export { ExperimentsScreen as default } from '@/features/experiments';
