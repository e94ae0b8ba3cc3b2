import { useEffect, useRef, useState } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useConfirm } from '../../contexts/DialogContext';
import { useToast } from '../../contexts/ToastContext';
import { currentLanguage, inLanguage, showList, t } from '../../functions/shared/language.js';
import { shareAsPdf } from '../../src/device/print';
import { agencyContactSource } from '../../src/firebase/agency';
import { useShareText } from '../../src/hooks/handOver';
import { useLive } from '../../src/hooks/useLive';
import { usePictureFetch } from '../../src/hooks/useMediaFile';
import { usePreference } from '../../src/hooks/usePreference';
import { settings } from '../../utils/settings';
import { listAgencyContacts, printDocument } from './template';

export const useShareLanguage = () => usePreference('shareLanguage', currentLanguage());

/**
 * Sends something out under the agency's name. Each `compose` runs in the language chosen for sharing.
 * `sharePdf(compose, { people })` first fetches the pictures of those client views, and gives them to `compose`,
 * which returns what `printDocument` takes. `shareText(compose)` signs the text with the agency's contact.
 */
export function useSharing() {
  const [language] = useShareLanguage();
  const contact = useLive(agencyContactSource());
  const isOffline = useIsOffline();
  const fetchPictures = usePictureFetch();
  const sendText = useShareText();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isPrinting, setIsPrinting] = useState(false);
  const [progress, setProgress] = useState(null);
  const job = useRef(null);
  useEffect(() => () => job.current?.abort(), []);

  const agency = { name: settings.agencyName, contact: contact.data };
  const inChosenLanguage = (compose) => inLanguage(language, compose);

  /** Null if some failed and the user would rather not go on without them. */
  async function gatherPictures(people, signal) {
    const keys = people.flatMap((person) => person.pictures.map(({ key }) => key));
    if (keys.length === 0) return {};
    const onProgress = (done, total) => signal.aborted || setProgress({ done, total });
    onProgress(0, keys.length);
    const { pictures } = await fetchPictures(keys, { signal, onProgress }).finally(() => setProgress(null));
    const names = people.filter((person) => person.pictures.some(({ key }) => !pictures[key])).map(({ name }) => name);
    const question = {
      title: t('print.missingPhotos.title'),
      message: t('print.missingPhotos.message', { names: showList(names) }),
      confirmLabel: t('print.missingPhotos.confirm'),
    };
    return names.length === 0 || (await confirm(question)) ? pictures : null;
  }

  async function sharePdf(compose, { people = [] } = {}) {
    if (job.current) return;
    job.current = new AbortController();
    const { signal } = job.current;
    setIsPrinting(true);
    showToast(null);
    try {
      const pictures = await gatherPictures(people, signal);
      if (!pictures || signal.aborted) return;
      const paper = inChosenLanguage(() => compose(pictures));
      await shareAsPdf({ html: inChosenLanguage(() => printDocument(paper, agency)), name: paper.title });
    } catch {
      if (!signal.aborted) showToast(t('print.failed'), { tone: 'danger' });
    } finally {
      job.current = null;
      setIsPrinting(false);
    }
  }

  const signed = (text) => [text, '', agency.name, ...listAgencyContacts(agency).map((way) => way.text)].join('\n');

  return {
    ...{ agency, progress, sharePdf, inChosenLanguage },
    shareText: (compose) => sendText(inChosenLanguage(() => signed(compose()))),
    cancel: () => job.current?.abort(),
    isBusy: isPrinting || (contact.data === undefined && !contact.error && !isOffline),
  };
}
