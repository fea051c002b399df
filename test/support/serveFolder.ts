import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { LOOPBACK } from '../../dev/localServices';

/** Serves a web export on a free port as a static host should: gzipped, with every route opening the app. */
export async function serveFolder(folder: string) {
  const app = express().use(compression());
  // File names under these carry a hash of their content.
  for (const hashed of ['/_expo/static', '/assets']) {
    app.use(hashed, express.static(path.join(folder, hashed), { immutable: true, maxAge: '1y' }));
    app.use(hashed, (_request, response) => response.sendStatus(404));
  }
  app.use(express.static(folder));
  app.use((_request, response) => response.sendFile('index.html', { root: folder }));

  const server = app.listen(0, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
