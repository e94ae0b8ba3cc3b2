import { useAdapters } from '../../contexts/AdaptersContext';

/** Gives `removeFile(key)`, for a file that its record no longer shows. If the request is lost, the store's sweep finds it. */
export function useFileRemoval() {
  const { mediaStore } = useAdapters();
  return (key) => void mediaStore.remove(key).catch(() => {});
}
