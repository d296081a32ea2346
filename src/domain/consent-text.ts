/** Parses the consent's Markdown subset: `## ` headings, paragraphs, `- ` items and `**bold**`. */

export interface TextSpan {
  text: string;
  isBold: boolean;
}

export interface ConsentBlock {
  kind: 'heading' | 'paragraph' | 'listItem';
  spans: TextSpan[];
}

// A blank line, or the line break before a heading or a list item.
const BLOCK_SEPARATOR = /\n\s*\n|\n(?=## |- )/;
const HEADING_LINE = /^## .*$/gm;

function parseSpans(source: string): TextSpan[] {
  return source
    .replace(/\s*\n\s*/g, ' ')
    .split(/\*\*(.+?)\*\*/)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function parseBlock(source: string): ConsentBlock {
  if (source.startsWith('## ')) return { kind: 'heading', spans: parseSpans(source.slice(3)) };
  if (source.startsWith('- ')) return { kind: 'listItem', spans: parseSpans(source.slice(2)) };
  return { kind: 'paragraph', spans: parseSpans(source) };
}

export function parseConsentText(text: string): ConsentBlock[] {
  return text
    .replace(HEADING_LINE, '$&\n')
    .split(BLOCK_SEPARATOR)
    .map((source) => source.trim())
    .filter((source) => source !== '')
    .map(parseBlock);
}
