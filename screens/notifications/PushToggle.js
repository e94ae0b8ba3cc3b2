import { useState } from 'react';
import { CheckRow } from '../../components/CheckRow';
import { Notice } from '../../components/Notice';
import { Refusal } from '../../functions/shared/refusal.js';
import { askToShowBanners, openBannerSettings } from '../../src/device/banners';
import { useSubmit } from '../../src/hooks/useSubmit';
import { usePush } from './usePush';

const ANSWER_WITHIN_MS = 30 * 1000;

const NOT_SET_UP = 'Push is not set up for this agency. Notices still come in the app and by email.';
const REFUSED = 'Push stays off, because Kulis is not allowed to show notifications here.';
const UNANSWERED = 'Push stays off, because the permission was not given in time. Try again.';

function askInTime() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal(UNANSWERED)), ANSWER_WITHIN_MS);
    askToShowBanners()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function PushToggle() {
  const { pushService, isOn, setOwnToken } = usePush();
  const [isRefused, setIsRefused] = useState(false);

  async function turnOn() {
    const isAllowed = await askInTime();
    setIsRefused(!isAllowed);
    if (!isAllowed) return;
    await pushService.setEnabled(true);
    setOwnToken(await pushService.registerToken());
  }

  async function turnOff() {
    await pushService.setEnabled(false);
    setOwnToken(undefined);
  }

  const { submit, isBusy } = useSubmit(isOn ? turnOff : turnOn, { patienceMs: ANSWER_WITHIN_MS + 10 * 1000 });
  const state = isOn ? 'On for this phone' : 'Off for this phone';
  return (
    <>
      <CheckRow
        role="switch"
        icon="notifications-outline"
        title="Push notifications"
        subtitle={(!pushService && NOT_SET_UP) || (isBusy ? 'One moment…' : state)}
        disabled={!pushService || isBusy}
        isChecked={isOn}
        onChange={submit}
      />
      {isRefused && (
        <Notice
          icon="notifications-off-outline"
          message={REFUSED}
          action={openBannerSettings && { label: 'Open Settings', onPress: openBannerSettings }}
        />
      )}
    </>
  );
}
