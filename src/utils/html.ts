import {escapeHtml, escapeHtmlEntities, FilterXSS} from 'xss';

const TAGS_WITHOUT_ATTRIBUTES = `
  b blockquote br caption code dd del div dl dt em figcaption figure h1 h2 h3 h4 h5 h6 hr i li p
  pre s section small span strong sub sup table tbody tfoot thead tr u ul
`
  .trim()
  .split(/\s+/);

export function isAllowedLinkUrl(url: string): boolean {
  return /^(https?:\/\/|tel:|mailto:)/.test(url);
}

const sanitizer = new FilterXSS({
  allowList: {
    ...Object.fromEntries(TAGS_WITHOUT_ATTRIBUTES.map(tag => [tag, []])),
    a: ['href'],
    img: ['src', 'alt'],
    ol: ['start'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title'],
  // An empty string removes the attribute; undefined applies the library's own checks.
  onTagAttr: (_tag, name, value) =>
    name === 'href' && !isAllowedLinkUrl(value.trim()) ? '' : undefined,
});

/** Keeps text formatting, tables, images, and links that pass `isAllowedLinkUrl`. */
export function sanitizeHtml(html: string): string {
  return sanitizer.process(html);
}

export function escapeText(text: string): string {
  // `escapeHtml` leaves ampersands as they are.
  return escapeHtml(text.replaceAll('&', '&amp;'));
}

/** Returns the text of `html` for indexing: each tag and named entity becomes a space. */
export function extractText(html: string): string {
  return escapeHtmlEntities(sanitizeHtml(html).replace(/<[^>]*>|&\w+;/g, ' '));
}
