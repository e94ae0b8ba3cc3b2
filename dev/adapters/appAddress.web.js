export const appAddress = () => window.location.host.replace('localhost', '127.0.0.1');
