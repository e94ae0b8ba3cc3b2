import { lastSizeChangeSource } from '../../../src/firebase/measurements';
import { useLive } from '../../../src/hooks/useLive';
import { localDay, showDay } from '../../../utils/dates';

/** Gives `{ isOutdated, summary }`. A setcard prints sizes, so it goes out of date when they change. */
export function useSetcardAge({ id, setcardAt }) {
  const changedAt = useLive(setcardAt && lastSizeChangeSource(id)).data?.[0]?.at;
  if (!setcardAt) return { isOutdated: false, summary: 'Not uploaded yet' };
  if (changedAt > setcardAt) {
    return { isOutdated: true, summary: `Uploaded before sizes changed on ${showDay(localDay(changedAt))}` };
  }
  return { isOutdated: false, summary: `Uploaded ${showDay(localDay(setcardAt))}` };
}
