import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';

import { printWithChromium } from './chromium';

export const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Serves `POST /print` on loopback only; `serveOther` handles every other request. */
export async function startPrintServer(
  port: number,
  serveOther: RequestListener = (_request, response) => response.writeHead(404).end(),
): Promise<Server> {
  const server = createServer((request, response) => {
    if (request.method === 'POST' && request.url === '/print') void handlePrintRequest(request, response);
    else serveOther(request, response);
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}

async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { origin = '' } = request.headers;
  // Any website that the developer visits could otherwise post to this port.
  if (!LOOPBACK_ORIGIN.test(origin)) {
    response.writeHead(403).end('Origin must be a loopback address');
    return;
  }

  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    const pdf = await printWithChromium(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}
