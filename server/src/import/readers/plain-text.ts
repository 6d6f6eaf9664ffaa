import { compile } from 'html-to-text';

const HTML_TAG_PATTERN =
  /<\/?(?:!doctype|html|body|p|div|br|span|font|ul|ol|table|strong|b|i)(?:\s[^<>]*)?\/?>/i;
const SINGLE_SPACED = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100, maxInputLength: undefined },
  selectors: [
    ...['head', 'style', 'img'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { ...SINGLE_SPACED, uppercase: false },
    })),
    { selector: 'p', options: SINGLE_SPACED },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
  ],
});

/** P6 stores notes and step descriptions as HTML documents, and sometimes as plain text. */
export function convertToPlainText(markup: string): string {
  const text = HTML_TAG_PATTERN.test(markup) ? convertHtml(markup) : markup;
  return text
    .split(/\r\n?|\n/)
    .map((line) => line.replaceAll('\u00A0', ' ').trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
