import type { Routes } from '@/server/context';

export const accountRoutes: Routes = () => {};
