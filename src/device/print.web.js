/** Opens the print dialog, which offers "Save as PDF". On web, expo-print would print the app's own page. */
export async function shareAsPdf({ html, name }) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
  frame.contentWindow.print();
}
