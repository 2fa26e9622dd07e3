import type { Routes } from '@/server/context';

export const premiumRoutes: Routes = () => {};
