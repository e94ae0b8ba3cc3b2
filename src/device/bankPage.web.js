const POLL_MS = 300;

export function reserveBankPage() {
  // Opened empty now: a browser blocks a popup that waits for the server's answer.
  const popup = window.open('', '_blank', 'popup,width=420,height=680');
  return {
    async open(url) {
      if (!popup) throw new Error('The browser blocked the popup.');
      popup.opener = null;
      popup.location.replace(url);
      while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    },
    release: () => popup?.close(),
  };
}
