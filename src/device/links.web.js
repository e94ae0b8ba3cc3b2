export async function openWebPage(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export const openInApp = openWebPage;
