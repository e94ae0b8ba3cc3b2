import { Button } from '../../components/Button';
import { agencyContactSource } from '../../src/firebase/agency';
import { useOpenLink } from '../../src/hooks/handOver';
import { useLive } from '../../src/hooks/useLive';

/** The number on which the agency can be rung, if staff have set one. Once read, it stays on the phone. */
export function useAgencyPhone(isWanted = true) {
  const contact = useLive(isWanted && agencyContactSource()).data;
  return contact?.phone ?? contact?.whatsapp ?? null;
}

export function RingButton({ label, phone }) {
  const { openInApp } = useOpenLink();
  return <Button compact icon="call-outline" label={label} onPress={() => openInApp(`tel:${phone}`)} />;
}
