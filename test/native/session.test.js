import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { ConnectionProvider, useIsClockWrong, useIsOffline } from '../../contexts/ConnectionContext';
import { SessionProvider, useSession } from '../../contexts/SessionContext';
import { HOUR_MS, MINUTE_MS } from '../../functions/shared/days.js';
import { wipeSavedFiles } from '../../src/device/savedFiles';
import { endSignIn, readClaims, watchSignIn } from '../../src/firebase/auth';
import { firebase, reconnect } from '../../src/firebase/client';
import { documentSource } from '../../src/firebase/sources';
import { useLive } from '../../src/hooks/useLive';
import { connectRead } from '../../src/storage/liveReads';
import { listSavedKeys, resetCopy, writeSaved } from '../../src/storage/savedCopy';
import { answer, fail, listenersOn } from './support/firestoreStandIn';

jest.mock('firebase/firestore', () => require('./support/firestoreStandIn').sdk);
jest.mock('../../src/firebase/client', () => ({ firebase: {}, reconnect: jest.fn() }));
jest.mock('../../src/firebase/auth');
jest.mock('../../src/device/savedFiles');
jest.useFakeTimers();

const CLAIMS = { auth_time: 100, role: 'member' };
const IPEK = { id: 'ipek', role: 'member', status: 'active', sessionsValidFrom: 0 };

const happen = (event) => act(async () => void event());
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const signInAs = (uid) => happen(() => watchSignIn.mock.lastCall[0](uid));
const setNetwork = (isConnected) => happen(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

const foregroundWatchers = new Set();
const returnToFront = () => happen(() => foregroundWatchers.forEach((watcher) => watcher('active')));

/** The server's clock minus the phone's, and how often a token was renewed. */
let server;

beforeEach(async () => {
  await resetCopy(null);
  readClaims.mockResolvedValue(CLAIMS);
  watchSignIn.mockReturnValue(() => {});
  AppState.addEventListener.mockImplementation((_, watcher) => {
    foregroundWatchers.add(watcher);
    return { remove: () => foregroundWatchers.delete(watcher) };
  });
  server = { aheadMs: 0, renewals: 0, issuedAt: Date.now() };
  async function getIdTokenResult(renews) {
    if (renews) Object.assign(server, { renewals: server.renewals + 1, issuedAt: Date.now() + server.aheadMs });
    return { claims: { iat: Math.floor(server.issuedAt / 1000) } };
  }
  firebase.auth = { currentUser: { getIdTokenResult } };
});

async function start() {
  const wrapper = ({ children }) => (
    <SessionProvider>
      <ConnectionProvider>{children}</ConnectionProvider>
    </SessionProvider>
  );
  const useApp = () => ({ ...useSession(), isOffline: useIsOffline(), isClockWrong: useIsClockWrong() });
  const { result } = renderHook(useApp, { wrapper });
  await wait(0);
  return result;
}

async function startSignedIn() {
  const app = await start();
  await signInAs('ipek');
  await happen(() => answer('members/ipek', IPEK));
  return app;
}

/** Makes the next reading of the token wait until the function that this gives is called. */
function holdClaims(claims = CLAIMS) {
  let release;
  readClaims.mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
  return () => happen(() => release(claims));
}

test('an answer that comes while a screen is first drawn shows once it is', async () => {
  const source = documentSource('bookings', 'dawn');
  function useCallTime() {
    useLayoutEffect(() => {
      connectRead(source, { keep: false });
      answer(source.key, { id: 'dawn', callTime: '07:00' });
    }, []);
    return useLive(source).data?.callTime;
  }
  const { result } = renderHook(useCallTime, { wrapper: SessionProvider });
  expect(result.current).toBe('07:00');
  await wait(0);
});

describe('the session', () => {
  test('shows the saved member before Auth answers, and wipes her when it names someone else', async () => {
    resetCopy('ipek');
    writeSaved('members/ipek', IPEK);
    const app = await start();
    expect(app.current).toMatchObject({ isReady: true, member: IPEK });
    expect(wipeSavedFiles).not.toHaveBeenCalled();
    await wait(1000);
    expect(listenersOn('bookings')).toHaveLength(1);

    await signInAs('can');
    expect(listenersOn('bookings')).toEqual([]);
    expect(app.current).toMatchObject({ uid: 'can', member: null });
    expect(listSavedKeys('')).toEqual([]);
    expect(wipeSavedFiles).toHaveBeenCalled();
  });

  test('wipes files that nobody owns', async () => {
    await start();
    expect(wipeSavedFiles).toHaveBeenCalled();
  });

  test('is not brought back by a document that was still being judged at sign-out', async () => {
    const app = await startSignedIn();
    const releaseClaims = holdClaims();
    await happen(() => answer('members/ipek', IPEK));
    await happen(app.current.signOut);
    await signInAs('can');
    await releaseClaims();
    expect(app.current).toMatchObject({ uid: 'can', member: null });
    expect(listSavedKeys('members/')).toEqual([]);
  });

  test('keeps the newer of two documents when the older is judged last', async () => {
    const app = await startSignedIn();
    const releaseClaims = holdClaims();
    await happen(() => answer('members/ipek', { ...IPEK, waistCm: 60 }));
    await happen(() => answer('members/ipek', { ...IPEK, waistCm: 61 }));
    await releaseClaims();
    expect(app.current.member.waistCm).toBe(61);
  });

  test('keeps its reason for ending when Auth then reports the sign-out', async () => {
    const app = await startSignedIn();
    await happen(() => answer('members/ipek', { ...IPEK, status: 'inactive' }));
    await signInAs(null);
    expect(app.current).toMatchObject({ uid: null, notice: 'Account inactive' });
    expect(endSignIn).toHaveBeenCalledTimes(1);
  });

  test('listens once however often the token is renewed, and again after a failure until sign-out', async () => {
    const app = await startSignedIn();
    await happen(() => fail('members/ipek', 'internal'));
    await signInAs('ipek');
    await wait(MINUTE_MS);
    expect(listenersOn('members/ipek')).toHaveLength(1);

    await happen(() => fail('members/ipek', 'internal'));
    await happen(app.current.signOut);
    await wait(MINUTE_MS);
    expect(listenersOn('members/ipek')).toEqual([]);
  });
});

describe('the connection', () => {
  test('is tried at once when the network returns', async () => {
    const app = await startSignedIn();
    await setNetwork(false);
    expect([app.current.isOffline, reconnect.mock.calls.length]).toEqual([true, 0]);
    await setNetwork(true);
    expect([app.current.isOffline, reconnect.mock.calls.length]).toEqual([false, 1]);
  });

  test('is tried at once on return to the front or on another network, unless it is working', async () => {
    await startSignedIn();
    await returnToFront();
    await setNetwork(true);
    expect(reconnect).not.toHaveBeenCalled();

    await happen(() => listenersOn('members/ipek')[0].onSnapshot({ metadata: { fromCache: true } }));
    await returnToFront();
    await setNetwork(true);
    expect(reconnect).toHaveBeenCalledTimes(2);
  });
});

describe("the phone's clock", () => {
  async function moveClock(ms) {
    jest.setSystemTime(Date.now() + ms);
    server.aheadMs -= ms;
    await returnToFront();
  }

  test('is checked with no request while it is right', async () => {
    const app = await startSignedIn();
    await wait(30 * MINUTE_MS);
    await returnToFront();
    expect([app.current.isClockWrong, server.renewals]).toEqual([false, 0]);
  });

  test('is not doubted for a token that is only old', async () => {
    server.issuedAt -= 40 * MINUTE_MS;
    const app = await startSignedIn();
    await wait(MINUTE_MS);
    expect([app.current.isClockWrong, server.renewals]).toEqual([false, 1]);
  });

  test.each([HOUR_MS, -HOUR_MS])('is warned of when it is %i ms out, until it is set right', async (outMs) => {
    const app = await startSignedIn();
    await moveClock(outMs);
    expect(app.current.isClockWrong).toBe(true);
    await moveClock(-outMs);
    expect(app.current.isClockWrong).toBe(false);
  });
});
