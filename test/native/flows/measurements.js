import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openApp, sees, tap, type, visit } from '../support/app';
import { backend } from '../support/backend';

test('"Measure me" takes feet and inches from a number pad, and catches centimetres', async () => {
  const member = await backend.addPerson({ gender: 'female' });
  await openApp(member);
  await visit('measurements/measure');
  await tap('in', 'tab');
  await type('Height, feet', '5');
  await type('Height, inches', '9,5');
  expect(screen.getByLabelText('Height, inches').props.inputMode).toBe('decimal');
  await tap('Next');
  await tap('Skip');
  await type('Waist', '60');
  await tap('Next');
  await sees('Did you mean 60 centimetres?');
  await tap('Use 23½"');
  for (let step = 3; step <= 6; step++) await tap('Next');
  await tap('Save');
  await sees('Saved');
  expect(await backend.readRecord(`members/${member.id}`)).toMatchObject({ heightCm: 177, waistCm: 60 });
});

test('a child with no gender set skips that step, and gets a child’s steps', async () => {
  const member = await backend.addPerson({ birthDate: `${new Date().getFullYear() - 8}-01-01` });
  await openApp(member);
  await visit('measurements/measure');
  await sees(/^These come first/);
  await tap('Skip');
  for (const [label, text] of Object.entries({
    Height: '130',
    Chest: '64',
    Waist: '57',
    Hips: '68',
    'Clothing size': '8',
  })) {
    await type(label, text);
    await tap('Next');
  }
  await tap('Use 8 years');
  await tap('Next');
  await type('Shoe size', '32');
  await tap('Next');
  await tap('Save');
  await sees('Saved');
  expect(await backend.readRecord(`members/${member.id}`)).toMatchObject({ size: '8Y', confirmedBy: 'member' });
});

test("a number pad is enough for another country's shoe size", async () => {
  const member = await backend.addPerson({ gender: 'male' });
  await openApp(member);
  await visit('measurements/edit');
  await type('Shoe size', '11');
  await type('Suit size', '40R');
  for (const answer of ['Save', 'US 11: use 44', 'Use 50', 'Save']) await tap(answer);
  await sees('Saved');
  expect(await backend.readRecord(`members/${member.id}`)).toMatchObject({ shoeSize: 44, suitSize: '50' });
});

test('the size card goes to the share sheet as a named PDF with its polaroids, and a failure is told', async () => {
  const member = await backend.addPerson({ heightCm: 178, showreelUrl: 'https://vimeo.com/123' });
  await backend.addPictures(member.id, ['face', 'full']);
  await openApp(member);
  await visit('measurements/card');
  printToFileAsync.mockRejectedValueOnce(new Error('No space left'));
  await tap('Share PDF');
  await sees(/The PDF could not be made/);

  const printed = new File(Paths.cache, 'printed.pdf');
  printToFileAsync.mockImplementationOnce(async ({ html }) => {
    printed.write(html);
    return { uri: printed.uri, numberOfPages: 1 };
  });
  await tap('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [{ html }] = printToFileAsync.mock.lastCall;
  expect(html.match(/src="data:image\/jpeg;base64,/g)).toHaveLength(2);
  expect(html).toContain('>vimeo.com</a>');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([decodeURI(uri).split('/').at(-1), mimeType]).toEqual(['İpek Işık size card.pdf', 'application/pdf']);
  await waitFor(() => expect(printed.exists).toBe(false));
});

test('a request for polaroids shows on Home, and leads to them', async () => {
  const member = await backend.addPerson();
  await backend.actAs(await backend.addStaff(), 'askForFresh', { topic: 'polaroids', memberIds: [member.id] });
  await openApp(member);
  await sees('Still to take: Face, Half length, Full length.');
  await tap('Take polaroids');
  await sees('Take photo');
});
