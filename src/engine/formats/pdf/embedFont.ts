import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import fontBytes from '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf';

/** Embeds the glyphs that `pdf` uses of IBM Plex Sans, which covers Latin, Greek and Cyrillic. */
export function embedFont(pdf: PDFDocument): Promise<PDFFont> {
  pdf.registerFontkit(fontkit);
  return pdf.embedFont(fontBytes, { subset: true });
}
