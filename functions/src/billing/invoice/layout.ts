import {FONTS} from './fonts';
import {normalizePdfText} from './normalizePdfText';

export const COLORS = {
  primary: '#0B63CE',
  primaryContainer: '#E3EFFD',
  gradientStart: '#0A3A82',
  gradientEnd: '#0A5AC0',
  onPrimary: '#FFFFFF',
  text: '#13233A',
  textMuted: '#53647B',
  border: '#DCE6F2',
};

// A4, in points.
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export type TextStyle = {
  weight?: keyof typeof FONTS;
  size?: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
};
export type Cell = TextStyle & {text: string; x: number; width: number};

function applyStyle(
  pdf: PDFKit.PDFDocument,
  {weight = 'regular', size = 9.5, color = COLORS.text}: TextStyle,
): PDFKit.PDFDocument {
  return pdf.font(FONTS[weight]).fontSize(size).fillColor(color);
}

/** Returns the height of the tallest cell after wrapping. */
export function measureCells(pdf: PDFKit.PDFDocument, cells: Cell[]): number {
  const heights = cells.map(cell =>
    applyStyle(pdf, cell).heightOfString(normalizePdfText(cell.text), {width: cell.width}),
  );
  return Math.max(0, ...heights);
}

/** Draws `cell` at `y` and moves `pdf.y` below it. */
export function drawCell(pdf: PDFKit.PDFDocument, cell: Cell, y: number): void {
  applyStyle(pdf, cell).text(normalizePdfText(cell.text), cell.x, y, {
    width: cell.width,
    align: cell.align,
  });
}

/** Draws `cells` side by side at `y` and moves `pdf.y` below the tallest. */
export function drawCells(pdf: PDFKit.PDFDocument, cells: Cell[], y: number): void {
  // The tallest cell is drawn last, since its text can continue on a new page.
  cells
    .map(cell => ({cell, height: measureCells(pdf, [cell])}))
    .sort((left, right) => left.height - right.height)
    .forEach(({cell}) => drawCell(pdf, cell, y));
}

/** Adds a page unless `height` fits below `pdf.y`. Returns whether it added one. */
export function breakPageIfNeeded(pdf: PDFKit.PDFDocument, height: number): boolean {
  const isOverflowing = pdf.y + height > pdf.page.maxY();
  if (isOverflowing) {
    pdf.addPage();
  }
  return isOverflowing;
}
