import { safeFileName } from '../../utils/fileNames';
import { copyText } from './clipboard';

export async function shareFile({ uri, type, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: safeFileName(name, type) }).click();
}

async function shareContent(content, { type, name }) {
  const uri = URL.createObjectURL(new Blob([content], { type }));
  await shareFile({ uri, type, name });
  URL.revokeObjectURL(uri);
}

export const shareTextAsFile = (file) => shareContent(file.text, file);

export function shareServerFile(file) {
  const bytes = Uint8Array.from(atob(file.base64), (byte) => byte.charCodeAt(0));
  return shareContent(bytes, file);
}

export async function shareText(text) {
  await copyText(text);
  return 'copied';
}
