import {escapeText, sanitizeHtml} from '../../utils/html';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src https: data:',
  'font-src file:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

// An article has no language field, and a screen reader needs one to choose its voice.
const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;

type DocumentParts = {title: string; subtitle: string; bodyHtml: string; css: string};

/** Escapes `title` and `subtitle` and sanitises `bodyHtml`. Only `css` is trusted. */
export function createArticleDocument({title, subtitle, bodyHtml, css}: DocumentParts): string {
  return `<!doctype html>
    <html lang="${DEVANAGARI_PATTERN.test(title) ? 'hi' : 'en'}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeText(title)}</title>
        <style>${css}</style>
      </head>
      <body>
        <header><h1>${escapeText(title)}</h1><p>${escapeText(subtitle)}</p></header>
        <main>${sanitizeHtml(bodyHtml)}</main>
      </body>
    </html>`;
}
