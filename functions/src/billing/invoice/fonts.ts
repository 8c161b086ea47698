import {openSync} from 'fontkit';

function openFont(path: string): PDFKit.Mixins.PDFFontSource {
  // @ts-expect-error PDFKit accepts a parsed font, which @types/pdfkit 0.17 does not declare.
  return openSync(path);
}

// Noto Sans covers Latin, Cyrillic, Greek, Devanagari and the rupee sign. All invoices share
// these instances, because decoding their layout tables takes longer than drawing an invoice.
export const FONTS = {
  regular: openFont(
    require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  ),
  bold: openFont(require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf')),
};
