import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join, resolve } from 'node:path';
import { runExpoCli } from '@/scripts/expoCli';

export type PreviewServer = { url: string; close(): void };

const DEV_DIRECTORY = resolve(__dirname, '../../dev');
const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, 'dist');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

/** Maps a request to an exported file. Every other path is a route of the app. */
function findFile(requestUrl: string): string {
  const filePath = join(OUTPUT_DIRECTORY, new URL(requestUrl, 'http://localhost').pathname);
  return statSync(filePath, { throwIfNoEntry: false })?.isFile()
    ? filePath
    : join(OUTPUT_DIRECTORY, 'index.html');
}

/** Exports the browser preview and serves it on loopback. With PREVIEW_URL set, uses that running preview instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close() {} };

  runExpoCli(['export', '--platform', 'web'], DEV_DIRECTORY);
  const server = createServer((request, response) => {
    const filePath = findFile(request.url ?? '/');
    response.setHeader('Content-Type', CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
