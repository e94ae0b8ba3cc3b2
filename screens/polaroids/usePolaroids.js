import { t } from '../../functions/shared/language.js';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { pickPhoto } from '../../src/device/picker';
import { useFileReplacement } from '../../src/hooks/useFileReplacement';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';

const askToRemove = () => ({
  title: t('polaroids.removeQuestion'),
  message: t('polaroids.removeConsequence'),
  confirmLabel: t('common.remove'),
  isDestructive: true,
});

function useSlot({ data: member, save }, slot) {
  return useFileReplacement({
    currentKey: member.polaroids?.[slot]?.key,
    place: { memberId: member.id, folder: 'polaroid', slot },
    pick: pickPhoto,
    attach: ({ key, picked }) => save({ polaroids: { [slot]: key && { key, takenAt: picked.takenAt } } }),
    confirm: (picked) => !picked && askToRemove(),
    success: (key) => (key ? t('polaroids.saved', { slot: POLAROID_SLOTS[slot] }) : t('polaroids.removed')),
  });
}

/** A `useFileReplacement` for each slot, so that the next picture can be taken while the last is on its way. */
export function usePolaroids(profile) {
  const slots = {
    face: useSlot(profile, 'face'),
    half: useSlot(profile, 'half'),
    full: useSlot(profile, 'full'),
    hairUp: useSlot(profile, 'hairUp'),
    side: useSlot(profile, 'side'),
  };
  const unsaved = Object.values(slots).filter((slot) => slot.unsaved);
  const sent = unsaved.filter((slot) => slot.delivery);
  const isMixed = sent.length > 0 && sent.length < unsaved.length;
  useLeaveGuard(unsaved.length > 0, isMixed ? 'partlySent' : sent[0]?.delivery);
  return slots;
}
