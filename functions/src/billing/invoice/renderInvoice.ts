import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type {InvoiceContent} from './createInvoiceContent';
import {drawBreakdown} from './drawBreakdown';
import {drawHeader} from './drawHeader';
import type {TextSection} from './invoiceParties';
import {
  breakPageIfNeeded,
  COLORS,
  CONTENT_WIDTH,
  drawCells,
  MARGIN,
  measureCells,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Cell,
} from './layout';

const SECTION_GAP = 22;
const COLUMN_GAP = 14;
const HEADING_GAP = 3;
const FOOTER_HEIGHT = 64;

/** Draws `sections` as columns of equal width. */
function drawSections(pdf: PDFKit.PDFDocument, sections: TextSection[]): void {
  const columnOffset = (CONTENT_WIDTH + COLUMN_GAP) / sections.length;
  const getBounds = (index: number) => ({
    x: MARGIN + index * columnOffset,
    width: columnOffset - COLUMN_GAP,
  });
  const headingCells = sections.map(({heading}, index): Cell => ({
    ...getBounds(index),
    text: heading,
    weight: 'bold',
    color: COLORS.primary,
  }));
  const textCells = sections.map(({text}, index) => ({...getBounds(index), text}));

  pdf.y += SECTION_GAP;
  breakPageIfNeeded(
    pdf,
    measureCells(pdf, headingCells) + HEADING_GAP + measureCells(pdf, textCells),
  );
  drawCells(pdf, headingCells, pdf.y);
  drawCells(pdf, textCells, pdf.y + HEADING_GAP);
  pdf.y += SECTION_GAP;
}

function drawFooters(pdf: PDFKit.PDFDocument, {providerName, invoiceNumber}: InvoiceContent): void {
  const pageCount = pdf.bufferedPageRange().count;
  const style = {x: MARGIN, size: 8, color: COLORS.textMuted};

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    // PDFKit adds a page for text below the bottom margin.
    pdf.page.margins.bottom = 0;
    const cells: Cell[] = [
      {...style, text: `${providerName} · Invoice ${invoiceNumber}`, width: CONTENT_WIDTH - 80},
      {
        ...style,
        text: `Page ${pageIndex + 1} of ${pageCount}`,
        width: CONTENT_WIDTH,
        align: 'right',
      },
    ];
    drawCells(pdf, cells, PAGE_HEIGHT - MARGIN);
  }
}

export function renderInvoice(content: InvoiceContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margins: {top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT},
    bufferPages: true,
    info: {Title: `Invoice ${content.invoiceNumber}`, Author: content.providerName},
  });

  drawHeader(pdf, content);
  drawSections(pdf, content.sections);
  drawBreakdown(pdf, content);
  if (content.note) {
    drawSections(pdf, [content.note]);
  }
  drawFooters(pdf, content);

  pdf.end();
  return buffer(pdf);
}
