import { getStringAsync, setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  if ((await setStringAsync(text)) === false) throw new Error('The clipboard refused the text.');
}

/** Empty when the clipboard holds no text, or the user keeps it from the app. */
export const pasteText = () => getStringAsync().catch(() => '');
