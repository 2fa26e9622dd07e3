import { z } from 'zod';

import { fields } from '@/core/schemas';
import type { Routes } from '@/server/context';

import { deleteAccount } from './delete-account';
import { resetPin, sendPinReset } from './pin-reset';

export const accountRoutes: Routes = (app, context) => {
  app.delete('/account', async ({ account }, reply) => {
    await deleteAccount(context, account.id);
    return reply.code(204).send();
  });

  app.post(
    '/auth/pin-reset-link',
    { schema: { body: z.object({ profileId: fields.id }) } },
    async ({ account, body }) => {
      await sendPinReset(context, account, body.profileId);
      return { sent: true };
    },
  );

  // Public, because mail is often read on another device than the locked one.
  app.post(
    '/auth/pin-reset',
    {
      config: { public: true },
      schema: { body: z.object({ token: z.string().max(200), profileId: fields.id }) },
    },
    async ({ body }, reply) => {
      await resetPin(context, body.token, body.profileId);
      return reply.code(204).send();
    },
  );
};
