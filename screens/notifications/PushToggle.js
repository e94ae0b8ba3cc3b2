import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { CheckRow } from '../../components/Row';
import { t } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { askToShowBanners, openBannerSettings } from '../../src/device/banners';
import { useSubmit } from '../../src/hooks/useSubmit';
import { usePush } from './usePush';

const ANSWER_WITHIN_MS = 30 * 1000;

function askInTime() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal(t('notifications.push.unanswered'))), ANSWER_WITHIN_MS);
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
  const state = t(isOn ? 'notifications.push.on' : 'notifications.push.off');
  return (
    <>
      <CheckRow
        role="switch"
        icon="notifications-outline"
        title={t('notifications.push.title')}
        subtitle={(!pushService && t('notifications.push.notSetUp')) || (isBusy ? t('notifications.push.busy') : state)}
        disabled={!pushService || isBusy}
        isChecked={isOn}
        onChange={submit}
      />
      {isRefused && (
        <Notice
          icon="notifications-off-outline"
          message={t('notifications.push.refused')}
          action={openBannerSettings && { label: t('common.openSettings'), onPress: openBannerSettings }}
        />
      )}
    </>
  );
}
