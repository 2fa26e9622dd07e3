import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createApi } from '@/services/api';

import { downloadExport } from '../download-export';

afterEach(() => vi.useRealTimers());

/** A download whose bytes arrive when the test says. */
function scriptedDownload() {
  vi.useFakeTimers();
  const api = createApi({ serverUrl: 'http://127.0.0.1' });
  const line = { send: (_loaded: number) => {}, end: () => {}, isAborted: () => false };
  api.defaults.adapter = (config) =>
    new Promise((resolve) => {
      line.send = (loaded) => config.onDownloadProgress({ loaded });
      line.end = () => resolve({ status: 200, data: new ArrayBuffer(3), headers: {}, config });
      line.isAborted = () => config.signal.aborted;
    });
  const result = downloadExport(api, {}, { signal: new AbortController().signal, onBytes() {} });
  return { line, result };
}

test('a download may take minutes while it makes progress', async () => {
  const { line, result } = scriptedDownload();
  for (let piece = 1; piece <= 10; piece++) {
    await vi.advanceTimersByTimeAsync(14_000);
    line.send(piece);
  }
  line.end();
  expect(await result).toHaveLength(3);
});

test('15 seconds without progress end it', async () => {
  const { line } = scriptedDownload();
  await vi.advanceTimersByTimeAsync(14_999);
  expect(line.isAborted()).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(line.isAborted()).toBe(true);
});

async function downloadFrom(answer) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const api = createApi({ serverUrl: `http://127.0.0.1:${server.address().port}` });
  return downloadExport(api, {}, { signal: new AbortController().signal, onBytes() {} });
}

test('a refusal keeps its code', async () => {
  const refuse = (response) => response.writeHead(410).end('{"code":"account_deleted"}');
  await expect(downloadFrom(refuse)).rejects.toMatchObject({ code: 'account_deleted' });
});

test('half a zip is a failure', async () => {
  const breakOff = (response) => response.write('PK', () => response.destroy());
  await expect(downloadFrom(breakOff)).rejects.toThrow();
});
