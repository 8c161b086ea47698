import type {AmountRow, InvoiceContent} from './createInvoiceContent';
import {
  breakPageIfNeeded,
  COLORS,
  CONTENT_WIDTH,
  drawCells,
  MARGIN,
  measureCells,
  PAGE_WIDTH,
  type Cell,
  type TextStyle,
} from './layout';

const ROW_PADDING = 6;
const TEXT_INSET = 10;
const TEXT_RIGHT = PAGE_WIDTH - MARGIN - TEXT_INSET;
const SUMMARY_X = 300;
const SUMMARY_HEIGHT = 120;

const COLUMNS: Cell[] = [
  {text: 'Description', x: MARGIN + TEXT_INSET, width: 245},
  {text: 'Qty', x: TEXT_RIGHT - 229, width: 44, align: 'right'},
  {text: 'Unit price', x: TEXT_RIGHT - 180, width: 85, align: 'right'},
  {text: 'Amount', x: TEXT_RIGHT - 90, width: 90, align: 'right'},
];

function measureRow(pdf: PDFKit.PDFDocument, cells: Cell[]): number {
  return measureCells(pdf, cells) + 2 * ROW_PADDING;
}

function drawRow(pdf: PDFKit.PDFDocument, cells: Cell[]): void {
  drawCells(pdf, cells, pdf.y + ROW_PADDING);
  pdf.y += ROW_PADDING;
}

function drawTableHeader(pdf: PDFKit.PDFDocument): void {
  const cells = COLUMNS.map((column): Cell => ({...column, weight: 'bold', color: COLORS.primary}));
  pdf
    .roundedRect(MARGIN, pdf.y, CONTENT_WIDTH, measureRow(pdf, cells), 6)
    .fill(COLORS.primaryContainer);
  drawRow(pdf, cells);
}

function drawTable(pdf: PDFKit.PDFDocument, rows: string[][]): void {
  drawTableHeader(pdf);
  rows.forEach((row, rowIndex) => {
    const cells = COLUMNS.map((column, index) => ({...column, text: row[index] ?? ''}));
    // The summary shares a page with the last row.
    const reservedHeight = rowIndex === rows.length - 1 ? SUMMARY_HEIGHT : 0;
    if (breakPageIfNeeded(pdf, measureRow(pdf, cells) + reservedHeight)) {
      drawTableHeader(pdf);
    }
    drawRow(pdf, cells);
    pdf.rect(MARGIN, pdf.y, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  });
}

function createSummaryCells({label, amount}: AmountRow, style?: TextStyle): Cell[] {
  return [
    {...style, text: label, x: SUMMARY_X + TEXT_INSET, width: 95},
    {...style, text: amount, x: TEXT_RIGHT - 130, width: 130, align: 'right'},
  ];
}

function drawSummary(pdf: PDFKit.PDFDocument, {summaryRows, total}: InvoiceContent): void {
  breakPageIfNeeded(pdf, SUMMARY_HEIGHT);
  pdf.y += ROW_PADDING;
  summaryRows.forEach(row => drawRow(pdf, createSummaryCells(row)));
  pdf.y += ROW_PADDING;

  const cells = createSummaryCells(total, {weight: 'bold', size: 13, color: COLORS.onPrimary});
  const width = PAGE_WIDTH - MARGIN - SUMMARY_X;
  pdf.roundedRect(SUMMARY_X, pdf.y, width, measureRow(pdf, cells), 6).fill(COLORS.primary);
  drawRow(pdf, cells);
}

export function drawBreakdown(pdf: PDFKit.PDFDocument, content: InvoiceContent): void {
  drawTable(pdf, content.tableRows);
  drawSummary(pdf, content);
}
