export { BodyDetailScreen as default } from '@/features/body';
