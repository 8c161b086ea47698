import {radius, spacing} from '../../theme/metrics';
import type {Theme} from '../../theme/theme';
import {getTextStyle, type FontWeight} from '../../theme/typography';

const BASE_FONT_SIZE = 16;
const FONT_WEIGHTS: FontWeight[] = [400, 500, 600];

/** Names the bundled font for iOS, and its asset path for Android. */
function createFontFace(weight: FontWeight): string {
  const {fontFamily} = getTextStyle('body', 'en', weight);
  return `@font-face {
    font-family: Outfit;
    font-weight: ${weight};
    src: local("${fontFamily}"), url("file:///android_asset/fonts/${fontFamily}.ttf");
  }`;
}

type Options = {theme: Theme; fontScale: number; bottomInset: number};

export function createArticleStyles({theme, fontScale, bottomInset}: Options): string {
  const {colors, cardElevation} = theme;
  return `
    ${FONT_WEIGHTS.map(createFontFace).join('\n')}
    html {
      font: ${BASE_FONT_SIZE * fontScale}px/1.5 Outfit, system-ui, sans-serif;
      color: ${colors.text};
      overflow-wrap: break-word;
      -webkit-text-size-adjust: none;
    }
    body { margin: 0; padding: ${spacing.xs}px ${spacing.lg}px ${bottomInset}px; }
    header { padding: 0 ${spacing.xs}px ${spacing.lg}px; }
    header p { margin: ${spacing.xs}px 0 0; font-size: 0.875rem; color: ${colors.textMuted}; }
    main {
      padding: ${spacing.lg}px;
      border: ${cardElevation.borderWidth ?? 0}px solid ${colors.border};
      border-radius: ${radius.card}px;
      background: ${colors.surface};
      box-shadow: ${cardElevation.boxShadow ?? 'none'};
    }
    main > :first-child, blockquote > :first-child, li > :first-child { margin-top: 0; }
    main > :last-child, blockquote > :last-child { margin-bottom: 0; }

    h1, h2, h3, h4, h5, h6, b, strong, th { font-weight: 600; }
    h1 { margin: 0; font-size: min(1.625rem, 36px); line-height: 1.25; }
    h2, h3, h4, h5, h6 { margin: ${spacing.xl}px 0 ${spacing.sm}px; font-size: 1rem; }
    h2 { font-size: 1.25rem; line-height: 1.3; }
    p, ol, ul, figure, pre, table { margin: 0 0 ${spacing.md}px; }
    a[href] { color: ${colors.primary}; font-weight: 500; }
    blockquote {
      margin: ${spacing.lg}px 0;
      padding: ${spacing.md}px 14px;
      border-radius: ${radius.input}px;
      background: ${colors.warningContainer};
      color: ${colors.warning};
      font-size: 0.9375rem;
    }

    li + li { margin-top: ${spacing.md}px; }
    li::marker { color: ${colors.primary}; }
    ul { padding-left: 1.25rem; }
    ol { padding-left: 2.375rem; list-style-type: ""; }
    ol > li::before {
      content: counter(list-item);
      float: left;
      width: 1.625rem;
      margin-left: -2.375rem;
      border-radius: 50%;
      background: ${colors.primaryContainer};
      color: ${colors.primary};
      font-size: 0.875rem;
      font-weight: 600;
      line-height: 1.625rem;
      text-align: center;
    }

    img { max-width: 100%; border-radius: ${radius.input}px; }
    pre, table { display: block; overflow-x: auto; border-collapse: collapse; }
    td, th { padding: ${spacing.sm}px; text-align: left; }
    hr, td, th { border: 0; border-bottom: 1px solid ${colors.border}; }
  `;
}
