import type { Routes } from '@/server/context';
import { HttpError } from '@/server/http/errors';

export const healthRoutes: Routes = (app, { db }) => {
  app.get('/health', { config: { public: true }, logLevel: 'warn' }, async () => {
    await db.execute('select 1').catch(() => {
      throw new HttpError(503, 'database_unreachable', 'The database does not answer.');
    });
    return { status: 'ok' };
  });
};
