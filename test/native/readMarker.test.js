import { act, render, screen } from '@testing-library/react-native';
import { Loaded, LoadedPage } from '../../components/Loaded';
import { ReadMarker } from '../../screens/notifications/ReadMarker';
import { markScreenRead } from '../../src/firebase/notifications';

jest.mock('../../components/Page', () => ({ Page: ({ children }) => children }));
jest.mock('../../contexts/ConnectionContext', () => ({ useIsOffline: () => false }));
jest.mock('../../src/firebase/notifications', () => ({ markScreenRead: jest.fn() }));
jest.mock('../../src/hooks/useIsInSight', () => ({ useIsInSight: () => true }));
jest.mock('../../src/hooks/useLive', () => ({}));
jest.mock('../../src/hooks/useUnreadCount', () => ({
  useUnread: () => ({ isLive: true, data: [{ target: { screen: 'SupportThread', id: 'dues' }, createdAt: 1000 }] }),
}));

const [LOADING, SAVED, LIVE] = [{ isLive: false }, { isLive: false, data: [] }, { isLive: true, data: [] }];

const chat = (thread, messages) => (
  <ReadMarker route={{ name: 'SupportThread', params: { id: 'dues' } }}>
    <LoadedPage live={thread}>{() => <Loaded live={messages}>{() => null}</Loaded>}</LoadedPage>
  </ReadMarker>
);

async function listMarks() {
  await act(async () => {});
  return markScreenRead.mock.calls.flat();
}

beforeEach(() => {
  markScreenRead.mockReset().mockResolvedValue();
});

test('a reply is read only once the server has sent all that its page shows, and then once', async () => {
  render(chat(LOADING, SAVED));
  expect(await listMarks()).toEqual([]);
  screen.rerender(chat(LIVE, SAVED));
  expect(await listMarks()).toEqual([]);
  for (const messages of [LIVE, SAVED, LIVE]) {
    screen.rerender(chat(LIVE, messages));
    expect(await listMarks()).toEqual([{ screen: 'SupportThread', id: 'dues', upTo: 1000 }]);
  }
});

test('leaving a page that showed only its saved copy reads nothing', async () => {
  render(chat(SAVED, LIVE));
  screen.unmount();
  expect(await listMarks()).toEqual([]);
});
