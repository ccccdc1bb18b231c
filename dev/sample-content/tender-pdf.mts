import { formatMoney, type Tender, type TenderFile } from '@raseef/shared';
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;
const HEADER_HEIGHT = 140;

/** A one-page PDF in English, since the standard PDF fonts have no Arabic glyphs. */
export async function renderTenderFile(tender: Tender, file: TenderFile): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(file.name);
  const page = document.addPage(PageSizes.A4);
  const headerBottom = PAGE_HEIGHT - HEADER_HEIGHT;
  const heading = {
    x: MARGIN,
    font: await document.embedFont(StandardFonts.HelveticaBold),
    color: rgb(1, 1, 1),
  };
  const paragraphs = [
    tender.description,
    `Closing date: ${tender.closingDate.replace('T', ' at ')}`,
    `Price of the official documents: ${formatMoney(tender.documentPriceEGP, 'en')}`,
    `Sample document "${file.id}". This tender is invented.`,
  ];

  page.drawRectangle({
    y: headerBottom,
    width: PAGE_WIDTH,
    height: HEADER_HEIGHT,
    color: rgb(0.06, 0.46, 0.43),
  });
  page.drawText(tender.reference, { ...heading, y: headerBottom + 76, size: 13 });
  page.drawText(tender.title, { ...heading, y: headerBottom + 42, size: 24 });
  page.drawText(paragraphs.join('\n\n'), {
    x: MARGIN,
    y: headerBottom - MARGIN,
    size: 12,
    lineHeight: 18,
    maxWidth: PAGE_WIDTH - 2 * MARGIN,
  });
  return document.save();
}
