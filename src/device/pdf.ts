import { generatePDF } from 'react-native-html-to-pdf';
import { colors } from '../theme';
import { shareFile } from './share';

const A4_POINTS = { width: 595, height: 842 };

/** Prints a whole HTML document to A4 and opens the share sheet. `fileName` has no extension. */
export async function sharePdf({ html, fileName }: { html: string; fileName: string }): Promise<void> {
  // The bytes are shared, not the library's file, whose name gets random digits on Android.
  const { base64 } = await generatePDF({
    html,
    ...A4_POINTS,
    base64: true,
    // iOS would otherwise inset the page and tint it.
    padding: 0,
    bgColor: colors.paper,
  });
  if (!base64) throw new Error('The PDF came back empty');
  await shareFile({ fileName: `${fileName}.pdf`, mimeType: 'application/pdf', base64 });
}
