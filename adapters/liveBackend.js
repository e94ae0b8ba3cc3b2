import { settings } from '../utils/settings';

/** The SDK finds a live project by itself; only our plain HTTP functions need an address. */
export default function connectBackend() {
  return { functionsUrl: `https://${settings.region}-${settings.projectId}.cloudfunctions.net` };
}
