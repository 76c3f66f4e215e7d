// Lays a receipt out on one A4 page. Units are points. Each section takes the y
// of its top, and returns the y of its bottom.
import { buffer } from 'node:stream/consumers';
import { BRAND_MARK } from '@evenfare/shared/design/brandMark';
import PDFDocument from 'pdfkit';
import { drawMarker, drawRoute } from './drawRoute.ts';
import type { Receipt, ReceiptLine, ReceiptTable } from './receipt.ts';
import { FONT_FILES } from './receiptFonts.ts';
import { COLORS, drawText } from './receiptText.ts';

type Document = PDFKit.PDFDocument;

const LEFT = 48;
const WIDTH = 499;
const FULL_WIDTH = { x: LEFT, width: WIDTH };
const TOP = 40;
const FOOTNOTES_Y = 768;
const SECTION_GAP = 20;
const COMPACT_SECTION_GAP = 12;
const HEADING_HEIGHT = 16;
const MARK_SIZE = 32;
const SUMMARY_HEIGHT = 72;
const ROUTE_SIZE = { width: 190, height: 160 };
const TOTAL_ADDRESS_LINE_COUNT = 9;
const TABLE_LINE_HEIGHT = 17;

function drawRule(document: Document, y: number): void {
  document
    .moveTo(LEFT, y)
    .lineTo(LEFT + WIDTH, y)
    .lineWidth(0.5)
    .stroke(COLORS.rule);
}

function drawHeader(document: Document, receipt: Receipt, y: number): number {
  const { size, cornerRadius, path, strokeWidth } = BRAND_MARK;
  document.save().translate(LEFT, y);
  document.scale(MARK_SIZE / size);
  document.roundedRect(0, 0, size, size, cornerRadius);
  document.fill(BRAND_MARK.backgroundColor);
  document.path(path).lineWidth(strokeWidth).stroke(BRAND_MARK.strokeColor);
  document.restore();

  const nameBox = { x: LEFT + MARK_SIZE + 10, y: y + 5, width: WIDTH / 2 };
  drawText(document, 'Evenfare', { ...nameBox, style: 'title' });
  const box = { ...FULL_WIDTH, align: 'right' } as const;
  drawText(document, 'Receipt', { ...box, y: y + 1, style: 'total' });
  drawText(document, `No. ${receipt.number}`, {
    ...box,
    y: y + 18,
    style: 'detail',
  });
  return y + MARK_SIZE;
}

function drawSummary(document: Document, receipt: Receipt, y: number): number {
  document.roundedRect(LEFT, y, WIDTH, SUMMARY_HEIGHT, 14);
  document.fill(COLORS.accentWash);
  const left = { x: LEFT + 18, width: WIDTH - 36 };
  const right = { ...left, align: 'right' } as const;
  const { status, amountPaid, date, description } = receipt;
  drawText(document, status, { ...left, y: y + 14, style: 'heading' });
  drawText(document, amountPaid, { ...left, y: y + 26, style: 'figure' });
  drawText(document, date, { ...right, y: y + 21, style: 'total' });
  drawText(document, description, { ...right, y: y + 39, style: 'detail' });
  return y + SUMMARY_HEIGHT;
}

function drawParties(document: Document, receipt: Receipt, y: number): number {
  const columnWidth = 180;
  const bottoms = receipt.parties.map(({ heading, name, details }, index) => {
    const offset = index * columnWidth;
    const box = {
      x: LEFT + offset,
      width: Math.min(columnWidth - 12, WIDTH - offset),
    };
    drawText(document, heading, { ...box, y, style: 'heading' });
    const detailsY = drawText(document, name, {
      ...box,
      y: y + HEADING_HEIGHT,
      style: 'strong',
      maxLineCount: 2,
    });
    return drawText(document, details.join('\n'), {
      ...box,
      y: detailsY + 1,
      style: 'detail',
      maxLineCount: 4,
    });
  });
  return Math.max(...bottoms);
}

function drawMemo(document: Document, memo: string, y: number): number {
  drawText(document, 'Memo', { ...FULL_WIDTH, y, style: 'heading' });
  return drawText(document, memo, {
    ...FULL_WIDTH,
    y: y + HEADING_HEIGHT,
    style: 'body',
    maxLineCount: 3,
  });
}

function drawTrip(document: Document, receipt: Receipt, y: number): number {
  const { waypoints } = receipt;
  const markerX = LEFT + 5;
  const box = { x: LEFT + 20, width: WIDTH - ROUTE_SIZE.width - 36 };
  const maxAddressLineCount = Math.floor(
    TOTAL_ADDRESS_LINE_COUNT / waypoints.length
  );

  drawText(document, 'Trip', { ...FULL_WIDTH, y, style: 'heading' });
  let waypointY = y + HEADING_HEIGHT + 2;
  let addressBottom = waypointY;
  for (const [index, { kind, caption, address }] of waypoints.entries()) {
    const markerY = waypointY + 5.5;
    addressBottom = drawText(document, address, {
      ...box,
      y: drawText(document, caption, { ...box, y: waypointY, style: 'detail' }),
      style: 'body',
      maxLineCount: maxAddressLineCount,
    });
    waypointY = addressBottom + 8;
    if (kind !== 'destination') {
      document.moveTo(markerX, markerY).lineTo(markerX, waypointY);
      document.lineWidth(1).stroke(COLORS.rule);
    }
    drawMarker(document, kind, index, { x: markerX, y: markerY });
  }

  const routeX = LEFT + WIDTH - ROUTE_SIZE.width;
  drawRoute(document, receipt, { x: routeX, y, ...ROUTE_SIZE });
  return Math.max(addressBottom, y + ROUTE_SIZE.height);
}

function drawTableLine(
  document: Document,
  { label, detail = '', amount }: ReceiptLine,
  y: number,
  style: 'body' | 'strong'
): number {
  drawText(document, label, { ...FULL_WIDTH, y, style });
  drawText(document, detail, {
    x: LEFT + 180,
    y: y + 0.5,
    width: 250,
    style: 'detail',
  });
  drawText(document, amount, { ...FULL_WIDTH, y, style, align: 'right' });
  return y + TABLE_LINE_HEIGHT;
}

function drawTable(document: Document, table: ReceiptTable, y: number): number {
  drawText(document, table.heading, { ...FULL_WIDTH, y, style: 'heading' });
  let lineY = y + HEADING_HEIGHT;
  for (const line of table.lines) {
    lineY = drawTableLine(document, line, lineY, 'body');
  }
  drawRule(document, lineY);
  return drawTableLine(document, table.total, lineY + 6, 'strong') - 5;
}

function drawFootnotes(document: Document, footnotes: string[]): void {
  drawRule(document, FOOTNOTES_Y);
  drawText(document, footnotes.join('\n'), {
    ...FULL_WIDTH,
    y: FOOTNOTES_Y + 8,
    style: 'footnote',
    maxLineCount: 4,
  });
}

export function renderReceiptPdf(receipt: Receipt): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    lang: 'en',
    info: { Title: `Evenfare receipt ${receipt.number}` },
  });
  for (const [name, fontFile] of Object.entries(FONT_FILES)) {
    document.registerFont(name, fontFile);
  }
  document.lineCap('round').lineJoin('round');

  const isCompact = receipt.memo !== null && receipt.waypoints.length > 2;
  const gap = isCompact ? COMPACT_SECTION_GAP : SECTION_GAP;
  let y = drawHeader(document, receipt, TOP);
  y = drawSummary(document, receipt, y + gap);
  y = drawParties(document, receipt, y + gap);
  if (receipt.memo) {
    y = drawMemo(document, receipt.memo, y + gap);
  }
  y = drawTrip(document, receipt, y + gap);
  for (const table of receipt.tables) {
    y = drawTable(document, table, y + gap);
  }
  drawFootnotes(document, receipt.footnotes);

  document.end();
  return buffer(document);
}
