import {
  type Color,
  degrees,
  grayscale,
  PDFDocument,
  type PDFPage,
  rgb,
  StandardFonts,
} from 'pdf-lib';
import type { SampleDocument } from './sampleDocuments';

/** Lengths are in points, from the page's bottom left corner. */
const PAGE_WIDTH = 428;
const MARGIN = 20;
const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 30;
const ROW_HEIGHT = 50;
const PORTRAIT_WIDTH = 84;

const SHIELD_PATH = 'M15 0 30 6V18Q30 30 15 36Q0 30 0 18V6Z';
const TICK_PATH = 'M8 18 13 23 22 12';
const SHOULDERS_PATH = 'M8 100Q10 66 42 66T76 100Z';
const SIGNATURE_PATH = 'M8 128C24 100 24 136 14 130S34 112 38 124 48 114 52 124 68 120 78 118';

function drawPortrait(page: PDFPage, y: number, color: Color): void {
  const x = PAGE_WIDTH - MARGIN - PORTRAIT_WIDTH;
  page.drawRectangle({ x, y: y - 100, width: PORTRAIT_WIDTH, height: 100, color, opacity: 0.15 });
  page.drawCircle({ x: x + PORTRAIT_WIDTH / 2, y: y - 40, size: 20, color, opacity: 0.5 });
  page.drawSvgPath(SHOULDERS_PATH, { x, y, color, opacity: 0.5 });
  page.drawSvgPath(SIGNATURE_PATH, { x, y, borderColor: color, borderWidth: 1.2 });
}

function drawBackground(page: PDFPage, headerY: number, color: Color): void {
  page.drawRectangle({ width: PAGE_WIDTH, height: headerY, color, opacity: 0.05 });
  for (let size = 20; size < 600; size += 12) {
    page.drawCircle({
      x: PAGE_WIDTH,
      size,
      borderColor: color,
      borderWidth: 0.5,
      borderOpacity: 0.12,
    });
  }
  page.drawRectangle({ y: headerY, width: PAGE_WIDTH, height: HEADER_HEIGHT, color });
  page.drawRectangle({ width: PAGE_WIDTH, height: FOOTER_HEIGHT, color, opacity: 0.15 });
  page.drawSvgPath(SHIELD_PATH, { x: MARGIN, y: headerY + 50, color: grayscale(1) });
  page.drawSvgPath(TICK_PATH, { x: MARGIN, y: headerY + 50, borderColor: color, borderWidth: 3 });
}

export async function createSamplePdf(sample: SampleDocument): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  const color = rgb(...sample.color);

  for (const [pageIndex, values] of sample.pages.entries()) {
    const fields = Object.entries(values);
    const headerY = FOOTER_HEIGHT + Math.ceil(fields.length / 2) * ROW_HEIGHT + 26;
    const page = pdf.addPage([PAGE_WIDTH, headerY + HEADER_HEIGHT]);
    drawBackground(page, headerY, color);

    const headerStyle = { x: 62, color: grayscale(1) };
    page.drawText(sample.name, { ...headerStyle, y: headerY + 33, size: 19, font });
    page.drawText(sample.issuer, { ...headerStyle, y: headerY + 15, size: 12 });
    page.drawText('SAMPLE: NOT A VALID DOCUMENT', { x: MARGIN, y: 11, size: 11, font, color });
    const watermarkStyle = { size: 80, font, color: rgb(0.86, 0.15, 0.15), opacity: 0.18 };
    page.drawText('SAMPLE', { ...watermarkStyle, x: 58, y: headerY / 2 - 52, rotate: degrees(14) });

    const hasPortrait = sample.type === 'licence' && pageIndex === 0;
    if (hasPortrait) drawPortrait(page, headerY - MARGIN, color);
    for (const [index, [label, value]] of fields.entries()) {
      const x = MARGIN + (index % 2) * (hasPortrait ? 170 : 215);
      const y = headerY - 30 - Math.floor(index / 2) * ROW_HEIGHT;
      page.drawText(label, { x, y, size: 11, color: grayscale(0.35) });
      page.drawText(value, { x, y: y - 19, size: 15, font, color: grayscale(0.08) });
    }
  }
  return pdf.save();
}
