import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');
const INDEX_PATH = path.join(PREVIEW_DIRECTORY, 'index.html');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  stopServer: () => void;
}

/**
 * Serves the output of `npm run build:preview` on a free loopback port. When PREVIEW_URL is set,
 * returns that running preview instead.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: new URL(process.env.PREVIEW_URL).origin, stopServer: () => undefined };
  }
  if (!existsSync(INDEX_PATH))
    throw new Error(`${INDEX_PATH} is missing. Run "npm run build:preview".`);

  const server = createServer((request, response) => {
    const requestedPath = path.join(
      PREVIEW_DIRECTORY,
      new URL(request.url ?? '/', 'http://localhost').pathname,
    );
    const filePath = statSync(requestedPath, { throwIfNoEntry: false })?.isFile()
      ? requestedPath
      : INDEX_PATH;
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    // Lets Chromium reuse the bundle and its compiled code between page loads.
    response.setHeader('Cache-Control', 'max-age=3600');
    createReadStream(filePath).pipe(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
