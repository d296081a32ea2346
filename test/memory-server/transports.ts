/** Two ways to reach the server: HTTP on a loopback port, and an in-process axios adapter. */
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { ApiRequest, ApiResponse } from './messages';
import type { MemoryServer } from './server';

function encodeResponse({ status, headers, body }: ApiResponse) {
  return {
    status,
    headers: { 'cache-control': 'no-store', 'content-type': 'application/json', ...headers },
    text: typeof body === 'string' ? body : (JSON.stringify(body) ?? ''),
  };
}

function decodeBody(text: string | undefined): unknown {
  return text ? JSON.parse(text) : undefined;
}

async function readRequest(message: IncomingMessage): Promise<ApiRequest> {
  return {
    method: message.method ?? 'GET',
    url: message.url ?? '/',
    headers: message.headers as ApiRequest['headers'],
    body: decodeBody(await readText(message)),
  };
}

export async function listenOnLoopback(
  server: MemoryServer,
): Promise<{ baseUrl: string; close: () => Promise<void> }> {
  const httpServer = createServer(async (message, response) => {
    // The read fails when the caller aborts the request.
    const request = await readRequest(message).catch(() => null);
    const outcome = request && (await server.receiveRequest(request));
    if (!outcome) {
      response.destroy();
      return;
    }
    const { status, headers, text } = encodeResponse(outcome);
    response.writeHead(status, { ...headers, connection: 'close' }).end(text);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

export function createAxiosAdapter(server: MemoryServer): AxiosAdapter {
  return async (config) => {
    const headerEntries = Object.entries(config.headers.toJSON(true));
    const outcome = await server.receiveRequest({
      method: (config.method ?? 'get').toUpperCase(),
      url: axios.getUri({ url: config.url, params: config.params }),
      headers: Object.fromEntries(
        headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)]),
      ),
      body: decodeBody(config.data),
    });
    if (!outcome) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, headers, text } = encodeResponse(outcome);
    const response = { status, statusText: '', headers, data: text, config };
    if (config.validateStatus?.(status) ?? true) return response;
    const errorCode = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status ${status}`, errorCode, config, null, response);
  };
}
