import { safeFileName } from '../../utils/fileNames';
import { copyText } from './clipboard';

export async function shareFile({ uri, type, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: safeFileName(name, type) }).click();
}

export async function shareTextAsFile({ text, type, name }) {
  const uri = URL.createObjectURL(new Blob([text], { type }));
  await shareFile({ uri, type, name });
  URL.revokeObjectURL(uri);
}

export async function shareText(text) {
  await copyText(text);
  return 'copied';
}
