import { useState } from 'react';
import { Button } from '../../components/Button';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { t } from '../../functions/shared/language.js';
import { LATE_MINUTES } from '../../functions/shared/shoots/bookings.js';
import { reportLate } from '../../src/firebase/bookings';
import { useSubmit } from '../../src/hooks/useSubmit';
import { RingButton, useAgencyPhone } from './ringing';

export function RunningLateButton({ booking }) {
  const isOffline = useIsOffline();
  const agencyPhone = useAgencyPhone();
  const [chosen, setChosen] = useState(null);
  const report = useSubmit((minutes) => reportLate(booking.shootId, minutes), { success: t('callSheet.late.sent') });

  function send(minutes) {
    // With no connection, the sheet's phone button is the way left.
    if (!isOffline) setChosen(null);
    report.submit(minutes);
  }

  const choices = LATE_MINUTES.map((minutes) => [minutes, t('callSheet.late.minutes', { minutes })]);
  return (
    <>
      <Button
        compact
        label={t('callSheet.late.open')}
        onPress={() => setChosen(booking.lateMinutes ?? LATE_MINUTES[0])}
        isBusy={report.isBusy}
      />
      {chosen !== null && (
        <Sheet
          title={t('callSheet.late.question')}
          doneLabel={t('callSheet.decline.send')}
          onDone={() => send(chosen)}
          onClose={() => setChosen(null)}
        >
          <Segments
            label={t('callSheet.late.question')}
            options={Object.fromEntries(choices)}
            value={String(chosen)}
            onChange={(minutes) => setChosen(Number(minutes))}
          />
          {Boolean(booking.lateMinutes) && (
            <Button compact label={t('callSheet.late.onTime')} onPress={() => send(null)} />
          )}
          <Text variant="hint">{t('callSheet.late.ring')}</Text>
          {agencyPhone && <RingButton label={t('callSheet.ringAgency')} phone={agencyPhone} />}
        </Sheet>
      )}
    </>
  );
}
