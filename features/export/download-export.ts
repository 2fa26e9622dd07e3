import type { ExportRequest } from '@/core/export';
import type { Api } from '@/services/api';

/** A refusal is JSON, and the client reads its code from there. */
function zipOrRefusal(data: ArrayBuffer, _headers: unknown, status?: number): unknown {
  if (status === 200) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** Fetches the zip. It may take any time, as long as no gap in it outlasts the usual time-out. */
export async function downloadExport(
  api: Api,
  request: ExportRequest,
  { signal, onBytes }: { signal: AbortSignal; onBytes: (received: number) => void },
): Promise<Uint8Array<ArrayBuffer>> {
  const download = new AbortController();
  const abort = () => download.abort();
  let watchdog = setTimeout(abort, api.defaults.timeout);
  signal.addEventListener('abort', abort);
  try {
    const { data } = await api.post<ArrayBuffer>('/export', request, {
      responseType: 'arraybuffer',
      transformResponse: zipOrRefusal,
      timeout: 0,
      signal: download.signal,
      onDownloadProgress({ loaded }) {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, api.defaults.timeout);
        onBytes(loaded);
      },
    });
    return new Uint8Array(data);
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', abort);
  }
}
