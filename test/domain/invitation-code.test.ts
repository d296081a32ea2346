import * as fc from 'fast-check';

import { parseInvitationCode } from '@/domain/invitation-code';

const CODE = 'Ab3dEf6hIj9-Lm2nOp5rSt8_Vw1yZa4c';

it.each([
  ['a bare code', ` ${CODE}\n`],
  ['a web link', `https://example.com/invite/${CODE}`],
  ['an app link', `entretempo://invite/${CODE}`],
  ['a link with a query', `HTTPS://EXAMPLE.COM/INVITE/${CODE}/?utm_source=chat`],
  ['a chat message', `[11/01, 10:02] Helena: Olá! Use https://example.com/invite/${CODE}. Até!`],
  ['a link in italics', `_https://example.com/invite/${CODE}_`],
  [
    'a link inside a redirect',
    `https://example.org/?u=https%3A%2F%2Fexample.com%2Finvite%2F${CODE}`,
  ],
  ['a link wrapped by mail', `https://example.com/invite/${CODE.slice(0, 9)}\r\n${CODE.slice(9)}`],
  ['a code with invisible marks', `\u200e${CODE.slice(0, 9)}\u200b${CODE.slice(9)}`],
  ['a code in a sentence', `O código é "${CODE}".`],
])('reads %s', (_name, text) => {
  expect(parseInvitationCode(text)).toBe(CODE);
});

it.each([
  ['nothing', ''],
  ['a truncated link', `https://example.com/invite/${CODE.slice(0, -1)}`],
  ['a code that is too long', `https://example.com/invite/${CODE}x`],
  ['two different codes', `${CODE} ${CODE.toLowerCase()}`],
])('finds no code in %s', (_name, text) => {
  expect(parseInvitationCode(text)).toBeNull();
});

it('reads any code from a link in any text', () => {
  const codeArbitrary = fc.stringMatching(/^[\w-]{32}$/);
  const property = fc.property(fc.string(), codeArbitrary, fc.string(), (before, code, after) => {
    expect(parseInvitationCode(`${before} https://example.com/invite/${code} ${after}`)).toBe(code);
  });

  fc.assert(property, { seed: 1 });
});
