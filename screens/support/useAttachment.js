import { useToast } from '../../contexts/ToastContext';
import { pickPhoto } from '../../src/device/picker';
import { describeFailure } from '../../src/firebase/failures';
import { useUpload } from '../../src/hooks/useUpload';

/** The optional image of a message in `memberId`'s thread. It is stored as theirs, whoever sends it. */
export function useAttachment(memberId) {
  const showToast = useToast();
  const upload = useUpload();
  return {
    pick: (onPicked) =>
      pickPhoto({ square: false }).then(
        (image) => image && onPicked(image),
        (error) => showToast(describeFailure(error), { tone: 'danger' }),
      ),
    store: async (image) => image && upload(image, { memberId, folder: 'support' }),
  };
}
