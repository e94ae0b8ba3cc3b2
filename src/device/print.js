import { printToFileAsync } from 'expo-print';
import { discardFile } from './files';
import { shareFile } from './share';

// In points. Android would otherwise scale the text by the phone's font size, and spill onto a second page.
const A4 = { width: 595, height: 842, textZoom: 100 };

export async function shareAsPdf({ html, name }) {
  const { uri } = await printToFileAsync({ html, ...A4 });
  try {
    await shareFile({ uri, type: 'application/pdf', name });
  } finally {
    discardFile(uri);
  }
}
