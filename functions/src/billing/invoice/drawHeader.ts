import type {BillStatus} from '@permea/domain';
import {BILL_STATUS_LABELS} from '../billDetails';
import type {InvoiceContent} from './createInvoiceContent';
import {
  COLORS,
  CONTENT_WIDTH,
  drawCell,
  MARGIN,
  measureCells,
  PAGE_WIDTH,
  type Cell,
} from './layout';

const TITLE_WIDTH = 190;
const BADGE = {width: 64, height: 20, marginTop: 8};
const WAVE_HEIGHT = 44;

const STATUS_COLORS: Record<BillStatus, {text: string; background: string}> = {
  issued: {text: '#8F5400', background: '#FFF1D6'},
  paid: {text: '#17703A', background: '#DFF5E6'},
  void: {text: '#53647B', background: '#E9EEF4'},
};

function drawBackground(pdf: PDFKit.PDFDocument, height: number): void {
  const gradient = pdf
    .linearGradient(0, 0, PAGE_WIDTH, height)
    .stop(0, COLORS.gradientStart)
    .stop(1, COLORS.gradientEnd);
  const traceWave = (leftY: number, rightY: number) =>
    pdf
      .moveTo(0, 0)
      .lineTo(0, leftY)
      .bezierCurveTo(
        PAGE_WIDTH / 3,
        leftY + 28,
        (2 * PAGE_WIDTH) / 3,
        rightY - 28,
        PAGE_WIDTH,
        rightY,
      )
      .lineTo(PAGE_WIDTH, 0)
      .closePath();

  traceWave(height - 14, height + 4).fill(COLORS.primaryContainer);
  traceWave(height - 20, height - 12).fill(gradient);
}

function drawStatusBadge(pdf: PDFKit.PDFDocument, status: BillStatus): void {
  const {width, height, marginTop} = BADGE;
  const colors = STATUS_COLORS[status];
  const x = PAGE_WIDTH - MARGIN - width;
  const y = pdf.y + marginTop;
  const text = BILL_STATUS_LABELS[status];

  pdf.roundedRect(x, y, width, height, height / 2).fill(colors.background);
  drawCell(pdf, {text, x, width, weight: 'bold', color: colors.text, align: 'center'}, y + 3.5);
}

function measureColumn(pdf: PDFKit.PDFDocument, cells: Cell[]): number {
  return cells.reduce((height, cell) => height + measureCells(pdf, [cell]), 0);
}

function drawColumn(pdf: PDFKit.PDFDocument, cells: Cell[]): void {
  pdf.y = MARGIN;
  cells.forEach(cell => drawCell(pdf, cell, pdf.y));
}

export function drawHeader(pdf: PDFKit.PDFDocument, content: InvoiceContent): void {
  const color = COLORS.onPrimary;
  const left = {x: MARGIN, width: CONTENT_WIDTH - TITLE_WIDTH - 16, color};
  const right = {
    x: PAGE_WIDTH - MARGIN - TITLE_WIDTH,
    width: TITLE_WIDTH,
    color,
    align: 'right' as const,
  };
  const providerCells: Cell[] = [
    {...left, text: content.providerName, weight: 'bold', size: 20},
    {...left, text: content.providerDetails},
  ];
  const titleCells: Cell[] = [
    {...right, text: 'Invoice', weight: 'bold', size: 20},
    {...right, text: `No. ${content.invoiceNumber}\nIssued ${content.issueDate}`},
  ];
  const textHeight = Math.max(
    measureColumn(pdf, providerCells),
    measureColumn(pdf, titleCells) + BADGE.marginTop + BADGE.height,
  );
  const height = MARGIN + textHeight + WAVE_HEIGHT;

  drawBackground(pdf, height);
  drawColumn(pdf, providerCells);
  drawColumn(pdf, titleCells);
  drawStatusBadge(pdf, content.status);
  pdf.y = height;
}
