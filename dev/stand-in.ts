import type { Environment } from '@/server/settings';

/** A loopback server that plays an outside service, so that the real client runs against it. */
export interface StandIn {
  /** The settings that point the server at it. */
  settings: Environment;
  stop: () => Promise<void>;
}

export const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A plain page for a stand-in. `body` is HTML. */
export const htmlPage = (title: string, body: string): string => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<meta name="color-scheme" content="light dark"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<body style="font: 16px/1.5 system-ui; max-width: 36rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere">
<h1>${escapeHtml(title)}</h1>${body}</body></html>`;
