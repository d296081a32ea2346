import { matchesQuery } from '@/domain/search';

test.each([
  ['João', 'JOAO'],
  ['Joao', 'joão'],
  ['Conceição'.normalize('NFD'), 'ceição'],
  ['M.S. Tuesdays', 'ms'],
  ['M.S. Tuesdays', '  tues  m.s. '],
  ["D'Ávila", 'd’avila'],
  ['Ana (online)', '(on'],
  ['Ana', ''],
])('%j matches the query %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test.each([
  ['Ana', 'ana b'],
  ['Ana', 'a*'],
])('%j does not match the query %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(false);
});
