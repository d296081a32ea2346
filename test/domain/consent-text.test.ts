import { parseConsentText } from '@/domain/consent-text';

function describeBlocks(text: string) {
  return parseConsentText(text).map(({ kind, spans }) => [
    kind,
    spans.map((span) => span.text).join(''),
  ]);
}

test('splits headings, paragraphs and list items', () => {
  const text = '## Rights\nYou can:\n- see\n- delete\n\nAsk us.\n';

  expect(describeBlocks(text)).toEqual([
    ['heading', 'Rights'],
    ['paragraph', 'You can:'],
    ['listItem', 'see'],
    ['listItem', 'delete'],
    ['paragraph', 'Ask us.'],
  ]);
});

test('joins the wrapped lines of a block, with either line ending', () => {
  expect(describeBlocks('one\r\ntwo\r\n\r\n- three\n  four')).toEqual([
    ['paragraph', 'one two'],
    ['listItem', 'three four'],
  ]);
});

test('marks bold text, also across a line break', () => {
  const [block] = parseConsentText('This is **health\ndata**.');

  expect(block?.spans).toEqual([
    { text: 'This is ', isBold: false },
    { text: 'health data', isBold: true },
    { text: '.', isBold: false },
  ]);
});

test('keeps any other markup as text', () => {
  expect(describeBlocks('<b>Clinic</b> ** [a](b)')).toEqual([
    ['paragraph', '<b>Clinic</b> ** [a](b)'],
  ]);
});
