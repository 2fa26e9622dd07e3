import type { Routes } from '@/server/context';

export const exportRoutes: Routes = () => {};
