import type { Routes } from '@/server/context';

export const companionRoutes: Routes = () => {};
