// Draws a sample member. The crown is at 0,0 and the chin at 0,226; a pose is a window on the one standing figure.
import { isMinor } from '../../functions/shared/days.js';
import { sharp } from '../../test/support/pictures.js';

const HAIR = {
  black: '#1f1a1a',
  brown: '#4a2f22',
  auburn: '#7c3c22',
  red: '#a9512b',
  blonde: '#c9a262',
  grey: '#aeaca9',
};
const EYES = {
  brown: '#58361f',
  hazel: '#82692f',
  green: '#5d7a52',
  blue: '#56809f',
  grey: '#7b878c',
  amber: '#a8722a',
};
/** The skin, its shadow and the lips. */
const SKINS = {
  fair: ['#f4d2ba', '#dcae92', '#c4736b'],
  light: ['#eec1a2', '#d39f7f', '#b9655c'],
  olive: ['#dcab82', '#bf8a62', '#a85c50'],
  tan: ['#c48d63', '#a5704a', '#934d43'],
  deep: ['#8f5c3d', '#72452c', '#6d352f'],
};

const WINDOWS = {
  photo: '-215 -70 430 430',
  face: '-210 -80 420 560',
  hairUp: '-210 -100 420 560',
  side: '-215 -80 420 560',
  half: '-390 -100 780 1040',
  full: '-750 -140 1500 2000',
};
const CHILD_WINDOWS = { half: '-315 -90 630 840', full: '-555 -130 1110 1480' };

/** What hangs behind the head, what lies over it, and the same from the side. */
const HAIRSTYLES = {
  long: {
    behind:
      'M0-30C-88-34-120 40-118 128c2 70-24 130-14 210 6 44 60 40 132 40s126 4 132-40c10-80-16-140-14-210C120 40 88-34 0-30Z',
    over: 'M20 14C6 58-52 58-78 126-104 64-80-16-2-16 82-16 104 62 80 126 70 76 36 60 20 14Z',
    side: 'M76 40C68-2 26-24-24-20c-66 4-100 56-98 124 2 80-26 160-16 250 30 24 84 14 104-14 10-70-8-150-4-232C0 104 40 84 76 40Z',
  },
  bob: {
    behind: 'M0-26C-84-28-112 40-112 120c0 44-8 84 6 116 30 14 182 14 212 0 14-32 6-72 6-116C112 40 84-28 0-26Z',
    over: 'M-84 132C-102 50-74-14 0-14S102 50 84 132C78 106 76 84 68 66 30 58-30 58-68 66-76 84-78 106-84 132Z',
    side: 'M84 64C82 4 34-24-24-20c-70 4-102 60-100 124 0 50-6 96 14 130 30 10 70 6 88-8-14-36-16-78-14-118C4 100 40 76 84 64Z',
  },
  short: {
    over: 'M-82 112C-98 50-84-8-24-22c30-10 84-4 100 26 20 24 16 68 6 108-6-22-10-44-22-62C24 58-28 54-58 44-72 62-76 90-82 112Z',
    side: 'M78 42C88 2 44-26-18-20c-62 4-96 48-92 104 2 40 20 70 40 94 14-20 24-44 28-72 12-12 30-8 36 22h14C10 96 24 80 32 54Z',
  },
  up: {
    behind: 'M-44-26a44 38 0 1 1 88 0a44 38 0 1 1-88 0Z',
    over: 'M-82 112C-98 44-66-14 0-14S98 44 82 112C74 66 48 32 0 32S-74 66-82 112Z',
  },
};

const shape = (d, fill, more = '') => (d ? `<path d="${d}" fill="${fill}" ${more}/>` : '');
const line = (d, stroke, width) =>
  shape(d, 'none', `stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"`);
const mirrored = (half) => `${half}<g transform="scale(-1 1)">${half}</g>`;

function drawBody({ skin, shade, top, isMan, isWoman }) {
  const [waist, neck] = [isWoman ? 108 : 130, isMan ? 45 : 36];
  const halves = [
    shape(
      'M150 400l56-8c10 70 14 130 16 200 4 80 8 170 6 250 10 34 8 78-10 98-18-16-26-60-20-98-10-90-30-160-32-240Z',
      skin,
    ),
    shape('M34 1610h48c0 40 22 76 22 98 0 14-70 14-74 0-2-30 6-60 4-98Z', '#2a2626'),
    shape(
      `M-1 660H${waist}C136 720 146 790 146 860c0 130-28 250-34 350 2 140-16 280-24 420H28c0-150-10-290-4-420L6 900H-1Z`,
      '#3b4a63',
    ),
    line('M64 704q10 46 62 54', '#ffffff30', 4),
    shape(`M-1 190H${neck}v62q4 26 30 38L-1 380Z`, skin),
    shape(`M-1 190H${neck}v34Q20 250-1 250Z`, shade),
    shape(
      `M-1 326C30 326 52 306 58 278c40 16 94 22 120 46 22 24 32 80 38 128l-62 14-8-36C140 510 ${waist} 580 ${waist + 2} 640l12 62Q60 716-1 716Z`,
      top,
    ),
  ];
  return halves.map(mirrored).join('');
}

function drawFace({ skin, shade, lips, hair, eyes, isMan, isWoman, hasBeard }) {
  const jaw = isMan ? 'C82 150 76 180 56 204 40 222 22 228 0 228' : 'C82 172 42 226 0 226';
  const halves = [
    `<ellipse cx="82" cy="122" rx="12" ry="22" fill="${shade}"/>`,
    shape(`M-1 0C54 0 82 42 82 102${jaw}H-1Z`, skin),
    shape(hasBeard && `M82 102${jaw}L0 164q30-2 40 12Q74 160 82 102Z`, hair, 'opacity=".45"'),
    isMan ? '' : '<ellipse cx="48" cy="146" rx="18" ry="10" fill="#dd7f6a" opacity=".2"/>',
    line('M17 84q22-10 44 1', hair, isMan ? 7 : 4.5),
    shape('M56 105q-19-16-38 3 20 10 38-3Z', '#fbf4ec'),
    `<circle cx="36" cy="105" r="7.5" fill="${eyes}"/><circle cx="36" cy="105" r="3.2" fill="#1b1b1b"/>`,
    line('M58 104q-20-15-40 3', '#2a1d18', isWoman ? 3.4 : 2),
  ];
  return [
    ...halves.map(mirrored),
    line('M-11 152q11 8 22 0', shade, 3.2),
    shape(isWoman ? 'M-25 181q15-11 25-6 10-5 25 6-11 16-25 16t-25-16Z' : 'M-26 180q26 2 52 0-26 26-52 0Z', lips),
    line('M-24 181q24 8 48 0', '#00000038', 1.8),
  ].join('');
}

function drawFront(look, { behind, over }) {
  const [wide, tall] = look.isChild ? [0.8, 0.68] : [look.isMan ? 1.14 : 0.96, 1];
  const floor = 200 + 1490 * tall;
  return (
    `<rect x="-900" y="${floor - 50}" width="1800" height="400" opacity=".07"/>` +
    `<ellipse cy="${floor + 26}" rx="210" ry="22" opacity=".12"/>` +
    shape(behind, look.hair) +
    shape(behind, '#00000030') +
    `<g transform="translate(0 200) scale(${wide} ${tall}) translate(0 -200)">${drawBody(look)}</g>` +
    drawFace(look) +
    shape(over, look.hair)
  );
}

function drawSide({ skin, shade, lips, hair, eyes, top }, { side }) {
  return (
    shape('M-62 150C-50 210-54 250-72 290L40 340C22 290 18 250 26 200Z', skin) +
    shape('M-24 170Q-4 226 22 244L26 200Z', shade) +
    shape('M-66 276C-30 286 6 304 34 322c36 44 62 100 64 170H-128c-8-90 20-160 62-216Z', top) +
    line('M-92 492c-8-70 4-130 48-132s62 60 60 132', '#80808040', 3) +
    shape(
      'M-20 0C40 0 76 30 78 84c0 10-4 16-3 24 6 16 16 28 21 40 1 8-10 11-18 13 0 8 6 13 5 18l-5 5c6 6 2 13-5 17 2 12 2 24-14 26C20 226-10 206-26 176-70 160-96 130-96 84S-66 0-20 0Z',
      skin,
    ) +
    shape(side, hair) +
    `<ellipse cx="-22" cy="128" rx="14" ry="23" fill="${shade}"/><ellipse cx="-18" cy="129" rx="9" ry="16" fill="${skin}"/>` +
    line('M38 85q18-9 34-2', hair, 5) +
    shape('M40 107l22-8q4 8 0 14Z', '#fbf4ec') +
    `<ellipse cx="59" cy="106" rx="4" ry="6.5" fill="${eyes}"/>` +
    line('M39 107q14-9 28-9', '#2a1d18', 3) +
    shape('M60 184l21-11q5 6-2 11 5 7-3 13Z', lips)
  );
}

/** A JPEG of `member` as their profile 'photo' or for a polaroid slot. The look has what a profile does not hold. */
export function drawLikeness(member, { complexion, hairstyle, top, wall }, pose) {
  const [skin, shade, lips] = SKINS[complexion];
  const grownAs = !isMinor(member, new Date().toISOString().slice(0, 10)) && member.gender;
  const person = {
    ...{ skin, shade, lips, top, hair: HAIR[member.hairColor], eyes: EYES[member.eyeColor] },
    ...{ isMan: grownAs === 'male', isWoman: grownAs === 'female', isChild: member.heightCm < 150 },
    hasBeard: hairstyle === 'bearded',
  };
  const worn = HAIRSTYLES[person.hasBeard ? 'short' : hairstyle];
  const style = pose === 'hairUp' && worn.behind ? HAIRSTYLES.up : worn;
  const viewBox = (person.isChild && CHILD_WINDOWS[pose]) || WINDOWS[pose];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="${pose === 'photo' ? 600 : 800}" viewBox="${viewBox}">${(pose === 'side' ? drawSide : drawFront)(person, style)}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: wall }).jpeg({ quality: 88 }).toBuffer();
}
