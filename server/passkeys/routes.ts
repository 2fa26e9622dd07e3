import type { Routes } from '@/server/context';

export const passkeyRoutes: Routes = () => {};
