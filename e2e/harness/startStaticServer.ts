import { once } from 'node:events';
import { createReadStream, readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.json': 'application/json',
  '.js': 'text/javascript; charset=utf-8',
};

interface StaticServer {
  url: string;
  close: () => void;
}

/** Serves `directory` on an ephemeral loopback port. Any path that is not a file gets index.html. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const filePaths = new Set(
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name)),
  );

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(directory, pathname);
    const filePath = filePaths.has(requestedPath)
      ? requestedPath
      : path.join(directory, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
