import { expect, onTestFinished, test } from 'vitest';

import { startTestBackend } from '@/dev/testing/test-backend';
import { readSettings } from '@/server/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://db.example/sprigday',
  SMTP_URL: 'smtps://mail.example',
  PUBLIC_URL: 'https://journal.example/',
  SECRET_KEY: 'ab'.repeat(32),
};

test('the required settings are enough', () => {
  expect(readSettings(REQUIRED)).toMatchObject({ APP_URL: 'https://journal.example', PORT: 4000 });
});

test('one message names every setting at fault', () => {
  expect(() => readSettings({ ...REQUIRED, DATABASE_URL: '', SECRET_KEY: 'short' })).toThrow(
    'Check the settings: DATABASE_URL is not set; SECRET_KEY must be 64 hex digits.',
  );
});

test('plain http is for loopback only', () => {
  expect(() => readSettings({ ...REQUIRED, PUBLIC_URL: 'http://journal.example' })).toThrow(
    'PUBLIC_URL must be an https address',
  );
  expect(() => readSettings({ ...REQUIRED, PUBLIC_URL: 'http://localhost.example' })).toThrow(
    'PUBLIC_URL',
  );
  expect(readSettings({ ...REQUIRED, PUBLIC_URL: 'http://localhost:4000' }).PUBLIC_URL).toBe(
    'http://localhost:4000',
  );
});

test('behind an https address, replies carry HSTS and a strict content policy, and are not cached', async () => {
  const backend = await startTestBackend({ environment: { PUBLIC_URL: REQUIRED.PUBLIC_URL } });
  onTestFinished(backend.stop);
  const { headers } = await backend.app.inject('/health');
  expect(headers['strict-transport-security']).toContain('max-age=31536000');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers['cache-control']).toBe('no-store');
});
