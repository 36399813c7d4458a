import { extractText as extractPdfText, getDocumentProxy } from 'unpdf';

// A gray image is the alpha mask of another. PDF.js cannot decode masked images on Node 20.
const COLOR_IMAGE_HEADER = /\/Subtype \/Image\s\/Width (\d+)\s\/Height (\d+)\s\/ColorSpace (?!\/DeviceGray)/g;

export async function readPdf(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { text: pageTexts } = await extractPdfText(pdf);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const imageHeaders = [...bytes.toString('latin1').matchAll(COLOR_IMAGE_HEADER)];
  return {
    pageTexts,
    text: pageTexts.join('\n'),
    sizeMillimeters: [width, height].map((points) => Math.round((points * 25.4) / 72)),
    imageSizes: imageHeaders.map((match) => match.slice(1).map(Number)),
  };
}
