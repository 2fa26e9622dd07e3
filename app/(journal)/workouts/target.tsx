export { TargetScreen as default } from '@/features/workouts';
