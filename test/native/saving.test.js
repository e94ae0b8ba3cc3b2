import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { DialogHost } from '../../components/DialogHost';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Page } from '../../components/Page';
import { TapShieldProvider } from '../../components/TapShield';
import { DialogProvider } from '../../contexts/DialogContext';
import { ToastProvider } from '../../contexts/ToastContext';
import { Refusal } from '../../functions/shared/refusal.js';
import { useEditor } from '../../src/hooks/useEditor';
import { useMergingEditor } from '../../src/hooks/useMergingEditor';
import { useSubmit } from '../../src/hooks/useSubmit';

jest.mock('../../contexts/SessionContext', () => ({ useSession: () => ({ uid: 'ipek' }) }));
jest.mock('../../contexts/ConnectionContext', () => ({ useIsOffline: () => false, useIsClockWrong: () => false }));
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const schema = z.object({ city: z.string() });
const LOST = { code: 'functions/internal' };
const alreadySaved = (result) => new Refusal('Saved after all.', { reason: 'already-saved', result });

/** What has been sent, as `{ input, succeed(result), fail(error) }`. */
let sent;
beforeEach(() => void (sent = []));

const happen = (event) => act(async () => void event());
const send = (input) =>
  new Promise((resolve, reject) => {
    sent.push({ input, succeed: (result) => happen(() => resolve(result)), fail: (why) => happen(() => reject(why)) });
  });

const tap = (name) => happen(() => fireEvent.press(screen.getByRole('button', { name })));
const type = (text) => happen(() => fireEvent.changeText(screen.getByLabelText('City'), text));
const runOutOfPatience = () => act(() => jest.advanceTimersByTimeAsync(10 * 1000));
const isShown = (words) => screen.queryByText(words) !== null;
const isFormOpen = () => screen.queryByLabelText('City') !== null;

async function save(text) {
  await type(text);
  await tap('Save');
}

async function open(Screen) {
  const navigation = createNavigationContainerRef();
  render(
    <ToastProvider>
      <DialogProvider>
        <TapShieldProvider>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Under" component={Page} />
              <Stack.Screen name="Tried" component={Screen} />
            </Stack.Navigator>
          </NavigationContainer>
          <DialogHost />
        </TapShieldProvider>
      </DialogProvider>
    </ToastProvider>,
  );
  await happen(() => navigation.navigate('Tried'));
}

const drawForm = (editor) => (
  <FormPage title="Address" editor={editor}>
    <TextField name="city" label="City" />
  </FormPage>
);

/** Gives `store(city)`, which changes the stored value under the form. */
async function openForm(options) {
  const stored = {};
  await open(function Form() {
    const [city, setCity] = useState('Bursa');
    Object.assign(stored, { setCity });
    return drawForm(useEditor({ schema, values: { city }, save: send, ...options }));
  });
  return (city) => happen(() => stored.setCity(city));
}

describe('a button', () => {
  const onDone = jest.fn();
  beforeEach(() =>
    open(function Action() {
      const { submit } = useSubmit((_, requestId) => send(requestId), { onDone });
      return <Page footer={<Button label="Remind" onPress={submit} />} />;
    }),
  );

  async function sendAndRetry() {
    await tap('Remind');
    await runOutOfPatience();
    expect(isShown(/^Not confirmed yet/)).toBe(true);
    await tap('Remind');
  }

  test('sends once for a double tap, and makes a new request only after a success', async () => {
    await tap('Remind');
    await tap('Remind');
    await sent[0].fail(LOST);
    await tap('Remind');
    await sent[1].succeed();
    await tap('Remind');
    expect(sent.map(({ input }) => input === sent[0].input)).toEqual([true, true, false]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('is done once when attempts %i and then %i succeed', async (first, second) => {
    await sendAndRetry();
    await sent[first].succeed();
    await sent[second].succeed();
    await runOutOfPatience();
    expect([onDone.mock.calls.length, isShown(/^Not confirmed yet/)]).toEqual([1, false]);
  });

  test('shows no error for a slow attempt that fails after its retry succeeded', async () => {
    await sendAndRetry();
    await sent[1].succeed();
    await sent[0].fail(LOST);
    expect(isShown(/could not be reached/)).toBe(false);
  });

  test('withdraws its error when it is tried again, and its doubt when the answer comes', async () => {
    await tap('Remind');
    await sent[0].fail(LOST);
    expect(isShown(/could not be reached/)).toBe(true);
    await tap('Remind');
    expect(isShown(/could not be reached/)).toBe(false);
    await runOutOfPatience();
    await sent[1].succeed();
    expect(isShown(/^Not confirmed yet/)).toBe(false);
  });
});

describe('a form', () => {
  test('that is corrected while it spins stays one request, and says what was saved', async () => {
    await openForm();
    await save('Izmir');
    await type('İzmir');
    await sent[0].succeed();
    expect([isShown('Saved'), isShown(/^What you sent was saved/)]).toEqual([false, true]);

    for (const retry of [1, 2]) {
      await tap('Save');
      expect(sent[retry].input.requestId).toBe(sent[0].input.requestId);
      await sent[retry].fail(alreadySaved());
    }
    await tap('Back');
    expect(isShown('Already saved once')).toBe(true);
  });

  test('writes the old value when it is put back after a save with no answer', async () => {
    const store = await openForm();
    await save('İzmir');
    await runOutOfPatience();
    await save('Bursa');
    expect(sent[1].input).toMatchObject({ changed: { city: 'Bursa' }, resent: ['city'] });

    await store('İzmir');
    await sent[0].succeed();
    expect([isShown('Saved'), screen.getByLabelText('City').props.value]).toEqual([false, 'Bursa']);
    await sent[1].succeed();
    expect([isShown('Saved'), isFormOpen()]).toEqual([true, false]);
  });

  test('offers no Discard for what is on its way, and reports its failure after leaving', async () => {
    await openForm();
    await save('İzmir');
    await tap('Back');
    expect([isShown('Discard'), isShown('Still on its way')]).toEqual([false, true]);
    await tap('Leave');
    await sent[0].fail(new Refusal('No such city.', { field: 'city' }));
    expect([isFormOpen(), isShown('The form you left was not saved. No such city.')]).toEqual([false, true]);
  });

  test('does not call a save unsaved when only its answer was lost', async () => {
    await openForm();
    await save('İzmir');
    await sent[0].fail(LOST);
    await tap('Back');
    expect(isShown('This may have been saved')).toBe(true);
  });

  describe('with an upload', () => {
    beforeEach(async () => {
      await openForm({ save: ({ unlessDiscarded }) => unlessDiscarded(send('upload')).then(() => send('request')) });
      await save('İzmir');
    });

    test('sends nothing once it is discarded during the upload', async () => {
      await tap('Back');
      await tap('Discard');
      await sent[0].succeed();
      await runOutOfPatience();
      expect([sent.length, isFormOpen(), isShown(/saved|confirmed/)]).toEqual([1, false, false]);
    });

    test('takes Discard away when the upload ends first, and the question when the save lands', async () => {
      await tap('Back');
      await sent[0].succeed();
      expect([isShown('Discard'), isShown('Still on its way')]).toEqual([false, true]);
      await sent[1].succeed();
      expect([isShown('Leave'), isFormOpen(), isShown('Saved')]).toEqual([false, false, true]);
    });

    test('sends only the retry of a slow upload', async () => {
      await runOutOfPatience();
      await save('Ankara');
      await sent[0].succeed();
      await sent[1].succeed();
      expect(sent.map(({ input }) => input)).toEqual(['upload', 'upload', 'request']);
    });
  });

  test('that merges saves a correction on top of the new record whose answer was lost', async () => {
    const sourceOf = (id) => ({ key: id, listen: () => () => {} });
    await open(function Form() {
      return drawForm(useMergingEditor({ draft: { city: '' } }, { schema, sourceOf, save: send }).editor);
    });
    await save('Izmir');
    await sent[0].fail(LOST);
    await save('İzmir');
    await sent[1].fail(alreadySaved({ id: 'first', revision: 1 }));
    await sent[2].succeed({ id: 'first', revision: 2 });

    const [first, retry, correction] = sent.map(({ input }) => input);
    expect([retry.requestId, correction.requestId].map((id) => id === first.requestId)).toEqual([true, false]);
    expect(correction).toMatchObject({ id: 'first', revision: 1, city: 'İzmir' });
    expect(isFormOpen()).toBe(false);
  });
});
