import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { MAX_ATTACHMENT_BYTES } from '@/core/chat';
import { localDateOf } from '@/core/dates';
import { put } from '@/core/records';
import { stamped } from '@/core/sync';
import { STAND_IN_REPLY } from '@/dev/ai';
import { startMemoryServer } from '@/dev/memory-server';
import { pdfOf } from '@/dev/testing/companion';
import { startTestBackend, testEmail, testProfile } from '@/dev/testing/test-backend';
import { grantPremium } from '@/server/premium';
import { createApi } from '@/services/api';

const SERVERS = {
  async 'the real server'() {
    const backend = await startTestBackend();
    const { api, account } = await backend.createUser();
    return { api, stop: backend.stop, subscribe: () => grantPremium(backend.context, account.id) };
  },
  async 'the in-memory server'() {
    const server = await startMemoryServer();
    const { token, account } = server.signIn(testEmail());
    const subscribe = async () => Object.assign(account, { premiumStatus: 'active' });
    return { api: createApi({ serverUrl: server.url, token }), stop: server.stop, subscribe };
  },
};

test.each(Object.entries(SERVERS))(
  '%s answers an upload once, with Premium and consent, and keeps only its marker',
  async (_name, start) => {
    const { api, stop, subscribe } = await start();
    onTestFinished(() => stop());
    const profile = testProfile();
    const stamp = { updatedAt: 1, mutationId: randomUUID() };
    await api.put('/sync', { changes: [stamped(put('profile', profile), stamp)] });
    const question = {
      id: randomUUID(),
      profileId: profile.id,
      today: localDateOf(Date.now()),
      text: 'Does this plan fit?',
    };
    function ask(size = 2000) {
      const form = new FormData();
      for (const [name, value] of Object.entries(question)) form.append(name, value);
      form.append('file', new Blob([new Uint8Array(pdfOf('TAPER', size))]), 'plan.pdf');
      return api.postForm('/companion/messages', form);
    }

    await expect(ask()).rejects.toMatchObject({ code: 'premium_required' });
    await subscribe();
    await expect(ask()).rejects.toMatchObject({ code: 'consent_required' });
    await api.put('/companion/consent', { granted: true });
    await expect(ask(MAX_ATTACHMENT_BYTES + 1)).rejects.toMatchObject({ code: 'too_large' });
    await ask();
    expect((await ask()).data).toEqual({ text: STAND_IN_REPLY, unverified: [] });

    const { changes } = (await api.get('/sync')).data;
    expect(changes.filter(({ type }) => type === 'chatMessage')).toMatchObject([
      { row: { role: 'user', text: question.text, hadAttachment: true } },
      { row: { role: 'assistant', text: STAND_IN_REPLY } },
    ]);
    expect(JSON.stringify(changes)).not.toMatch(/TAPER|plan\.pdf/);
  },
);
