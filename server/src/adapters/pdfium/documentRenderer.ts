import { ApiError } from '@ghatline/domain/contract/errors';
import type { DocumentPages } from '@ghatline/domain/documents/schemas';
import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import sharp, { type Sharp } from 'sharp';
import type { FileProcessor } from '../../ports/FileProcessor';

type PageImage = DocumentPages['pages'][number];

const MAX_PAGE_COUNT = 10;
/** About 150 dots per inch on A4, at which small print and QR codes are legible. */
const MAX_SIDE_PIXELS = 1800;

let libraryPromise: Promise<PDFiumLibrary> | undefined;

async function encodePage(image: Sharp): Promise<PageImage> {
  const { data, info } = await image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality: 85, effort: 1 })
    .toBuffer({ resolveWithObject: true });
  const dataUrl = `data:image/webp;base64,${data.toString('base64')}`;
  return { dataUrl, width: info.width, height: info.height };
}

async function renderPdfPage(page: PDFiumPage): Promise<PageImage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = MAX_SIDE_PIXELS / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  return encodePage(sharp(data, { raw: { width, height, channels: 4 } }));
}

async function renderPdf(content: Uint8Array): Promise<DocumentPages> {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(content);
  try {
    const pageCount = document.getPageCount();
    const pages: PageImage[] = [];
    for (let index = 0; index < Math.min(pageCount, MAX_PAGE_COUNT); index++) {
      pages.push(await renderPdfPage(document.getPage(index)));
    }
    return { pages, pageCount };
  } finally {
    document.destroy();
  }
}

export const renderDocument: FileProcessor['renderDocument'] = async ({ contentType, content }) => {
  try {
    if (contentType === 'application/pdf') return await renderPdf(content);
    return { pages: [await encodePage(sharp(content))], pageCount: 1 };
  } catch (cause) {
    throw new ApiError('DOCUMENT_UNREADABLE', `file is not a readable ${contentType}`, { cause });
  }
};
