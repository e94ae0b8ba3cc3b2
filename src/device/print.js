import { printToFileAsync } from 'expo-print';
import { discardFile } from './files';
import { shareFile } from './share';

// In points. Android would otherwise scale the text by the phone's font size, and spill onto a second page.
const A4 = { width: 595, height: 842, textZoom: 100 };
// iOS takes the margins from here, and the others from the template's @page rule.
const MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

export async function shareAsPdf({ html, name }) {
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS });
  try {
    await shareFile({ uri, type: 'application/pdf', name });
  } finally {
    discardFile(uri);
  }
}
