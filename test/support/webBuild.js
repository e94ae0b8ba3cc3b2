import { execFile } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { LOOPBACK, ROOT } from '../emulators/environment.js';

export const OUTPUT = path.join(ROOT, 'test/.output');
export const WEB_BUILD = path.join(OUTPUT, 'web');

export function runExpo(args, options) {
  return promisify(execFile)(process.execPath, [path.join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: ROOT,
    maxBuffer: Infinity,
    ...options,
  });
}

/** The production web bundle, wired to the emulators. */
export const exportWebBuild = () => runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD]);

export async function serveFolder(folder, port) {
  const server = http.createServer(sirv(folder, { dev: true, etag: true, single: true }));
  await once(server.listen(port, LOOPBACK), 'listening');
  return { port: server.address().port, stop: () => server.close() };
}
