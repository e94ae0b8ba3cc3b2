// Only the native half of expo-web-browser is a stand-in: its JavaScript, which differs by platform, runs.
import { act, screen } from '@testing-library/react-native';
import browser from 'expo-web-browser/build/ExpoWebBrowser';
import { AppState, Linking, Platform } from 'react-native';
import { finishAtBank } from '../../support/gateway.js';
import { openApp, sees, tap, type } from '../support/app';
import { backend } from '../support/backend';

function emit({ addEventListener: { mock } }, event, value) {
  const isListening = ([name], place) => name === event && mock.results[place].value.remove.mock.calls.length === 0;
  mock.calls.filter(isListening).forEach(([, listener]) => listener(value));
}

/** Resolves once the app opens a page, with its `url` and `close(link)`, which comes back as that platform does. */
function nextBankPage() {
  return new Promise((opened) => {
    if (Platform.OS === 'ios') {
      browser.openAuthSessionAsync.mockImplementationOnce(
        (url, awaited) =>
          new Promise((resolve) => {
            const close = (link) =>
              resolve(link?.startsWith(awaited) ? { type: 'success', url: link } : { type: 'cancel' });
            opened({ url, close });
          }),
      );
      return;
    }
    browser.openBrowserAsync.mockImplementationOnce(async (url) => {
      // The app is active before the link arrives, so the library reports "dismiss".
      function close(link) {
        emit(AppState, 'change', 'active');
        if (link) setTimeout(() => emit(Linking, 'url', { url: link }));
      }
      opened({ url, close });
      return { type: 'opened' };
    });
  });
}

async function tapToBank(button) {
  const page = nextBankPage();
  await tap(button);
  await sees('Waiting for your bank');
  return page;
}

/** Presses a button on the 3D Secure page, and gives the link that the browser ends on. */
async function answerPage({ url }, state) {
  const returnPage = await (await fetch(url, { method: 'POST', body: `state=${state}` })).text();
  return /href="([^"]+)"/.exec(returnPage)[1];
}

test('the result of 3D Secure comes from the server, however the browser closes', async () => {
  const [staff, member] = await Promise.all([backend.addStaff(), backend.addPerson()]);
  await backend.actAs(staff, 'recordCharge', { memberId: member.id, amount: '1500', description: 'Portfolio shoot' });
  await openApp(member);
  await tap(/₺1,500.00 outstanding/);
  await tap('Pay by card');
  await type('Amount', '500');
  // An iOS number pad has no return key, and gets a bar with this one.
  expect(screen.getByLabelText('Amount').props).toMatchObject({
    inputMode: 'decimal',
    inputAccessoryViewButtonLabel: 'Done',
  });

  const closedEarly = await tapToBank('Pay ₺500.00');
  await act(async () => closedEarly.close());
  const approved = await tapToBank('Continue');
  expect(approved.url).toBe(closedEarly.url);
  const link = await answerPage(approved, 'succeeded');
  await act(async () => approved.close(link));
  expect(await sees('Payment received')).toHaveLength(1);
  await tap('Done');
  await sees('₺1,000.00');

  await tap('Pay by card');
  const paidWithNoWebhook = await tapToBank('Pay ₺1,000.00');
  const { pendingPaymentId } = await backend.readRecord(`balances/${member.id}`);
  await finishAtBank(pendingPaymentId, { state: 'succeeded' });
  await act(async () => paidWithNoWebhook.close());
  await tap('Done');
  await sees('₺0.00');
});
