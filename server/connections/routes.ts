import type { Routes } from '@/server/context';

export const connectionRoutes: Routes = () => {};
