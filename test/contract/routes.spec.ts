import { expect, test as baseTest } from '@playwright/test';

import { ROUTES } from '@test/memory-server/router';

import openApi from '../../server/openapi.json';
import { expectError, expectResponse } from './support/expectations';
import { createCheckInInput } from './support/inputs';
import { describeContract } from './support/servers';

const HTML_ROUTE = 'GET /invite/{}';

function removeParameterName(route: string): string {
  return route.replace(/\{\w+\}/, '{}');
}

baseTest('the in-memory server has every JSON route of openapi.json, and no other', () => {
  const documentedRoutes = Object.entries(openApi.paths)
    .flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .map(removeParameterName)
    .filter((route) => route !== HTML_ROUTE);

  expect(Object.keys(ROUTES).map(removeParameterName).sort()).toEqual(documentedRoutes.sort());
});

describeContract((test) => {
  test('the health check needs no session', async ({ api }) => {
    expectResponse(await api.send(null, 'GET /health'), 200, { status: 'ok' });
  });

  test('an unknown path is not_found', async ({ api }) => {
    expectError(await api.send(null, 'GET /unknown'), 404, 'not_found');
  });

  test('a response may not be cached', async ({ api }) => {
    const response = await api.send(await api.createPsychologist(), 'GET /account');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('a body over 256 KiB is payload_too_large', async ({ api }) => {
    const input = createCheckInInput({ note: 'a'.repeat(256 * 1024) });

    const response = await api.send(await api.createClient(), 'PUT /checkins/today', input);

    expectError(response, 413, 'payload_too_large');
  });
});
