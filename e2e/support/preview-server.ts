/** Serves the static export of the browser preview. */
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

export function getPreviewDirectory(outputDirectory: string): string {
  return join(outputDirectory, 'preview');
}

/** Serves `directory` on a free loopback port until `onReady` settles. */
export async function runPreviewServer(
  directory: string,
  onReady: (url: string) => Promise<void>,
): Promise<void> {
  const server = createServer((request, response) => {
    const requestedPath = join(directory, new URL(request.url ?? '/', 'http://preview').pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    // Every other path is a route of the single-page app.
    const filePath = isFile ? requestedPath : join(directory, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  await onReady(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  server.closeAllConnections();
  server.close();
}
