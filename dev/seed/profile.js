import { readFileSync } from 'node:fs';
import { DAY_MS } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';
import { addFile, addPictures } from '../../test/support/sampleFiles.js';
import { drawLikeness } from './likeness.js';

const WALLS = ['#d9d3c7', '#c9ced3', '#cfd3c5', '#d6ccc6', '#d2cdd6'];
const [BLACK, WHITE, GREY] = ['#1c1c1c', '#f3f1ed', '#74777b'];
const THREE = ['face', 'half', 'full'];

// For each sample member in turn: complexion, hairstyle, top, their pictures, and how many days ago those were taken.
const LOOKS = [
  ['light', 'long', BLACK, ['photo', ...THREE, 'hairUp', 'side'], 21],
  ['olive', 'bob', WHITE, [...THREE, 'hairUp'], 40],
  ['fair', 'long', GREY, THREE, 210],
  ['olive', 'short', WHITE, [...THREE, 'side'], 21],
  ['fair', 'bob', GREY, THREE, 45],
  ['light', 'bearded', BLACK, ['photo'], 200],
  ['tan', 'long', WHITE, THREE, 5],
  ['tan', 'short', BLACK, THREE, 64],
  ['fair', 'long', BLACK, THREE, 95],
  ['light', 'short', GREY, ['face'], 30],
  ['deep', 'up', WHITE, THREE, 8],
  ['light', 'short', '#b5573f', THREE, 15],
  ['fair', 'bob', BLACK, THREE, 3],
  ['olive', 'bearded', GREY, THREE, 50],
];

async function addLikenesses(member, place) {
  const [complexion, hairstyle, top, names, daysAgo] = LOOKS[place];
  const look = { complexion, hairstyle, top, wall: WALLS[place % WALLS.length] };
  const takenAt = new Date(Date.now() - daysAgo * DAY_MS);
  await addPictures(member.id, names, { takenAt, draw: (pose) => drawLikeness(member, look, pose) });
}

export default async function seed({ staff, member, members }) {
  await Promise.all(members.map(addLikenesses));
  const setcardKey = await addFile(member.id, 'setcard', readFileSync(new URL('setcard.jpg', import.meta.url)));
  await actAs(staff, 'attachSetcard', { memberId: member.id, setcardKey });
  await actAs(staff, 'saveStaffNote', {
    memberId: member.id,
    text: 'Salı ve perşembe sabahları derste. Kürklü çekim kabul etmiyor.',
  });
  await actAs(staff, 'saveAgencyContact', {
    changes: { phone: '0212 234 56 78', whatsapp: '0501 234 56 00', email: 'booking@example.com' },
  });
}
