import { randomBytes, randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { db } from '../../functions/core/admin.js';
import { updateMember } from '../../functions/core/updateMember.js';
import { inspectFile, storeFile } from '../../functions/media/files.js';
import { createManifest, writePart } from '../../functions/media/storage.js';
import { buildFileKey } from '../../functions/shared/files.js';

/** A PDF's built-in fonts lack most Turkish letters, and brackets end its strings. */
const toPdfText = (text) =>
  text
    .replaceAll('ı', 'i')
    .normalize('NFD')
    .replace(/[^ -~]|[()\\]/g, '');

/** One A4 page: `title` over grey lines of small print. */
export function samplePdf(title = 'Sample document') {
  const lines = Array.from({ length: 30 }, (_, line) => {
    const top = 710 - line * 16 - Math.floor(line / 5) * 18;
    return `60 ${top} ${line % 5 === 4 ? 180 + line * 7 : 475} 5 re f`;
  });
  const drawing = `BT /F 20 Tf 60 765 Td (${toPdfText(title)}) Tj ET 0.85 0.64 0.33 rg 60 745 475 2 re f 0.85 g ${lines.join(' ')}`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold >>',
  ];
  let body = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, place) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${place + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + index + trailer);
}

const uint32 = (number) => Buffer.from(number.toString(16).padStart(8, '0'), 'hex');

function pngChunk(name, data) {
  const named = Buffer.concat([Buffer.from(name), data]);
  return Buffer.concat([uint32(data.length), named, uint32(crc32(named))]);
}

/** A PNG of a paper slip, like a photographed receipt. */
export function sampleImage() {
  const [width, height] = [300, 400];
  function colourAt(x, y) {
    if (x < 30 || x >= 270 || y < 25 || y >= 375) return [74, 62, 52];
    if (y < 75) return [216, 163, 83];
    const isPrinted = y > 95 && y < 350 && y % 30 < 7 && x > 50 && x < 250 && (x < 170 || x > 210);
    return isPrinted ? [150, 146, 140] : [246, 242, 234];
  }
  const rows = Array.from({ length: height }, (_, y) =>
    Buffer.from([0, ...Array.from({ length: width }, (__, x) => colourAt(x, y)).flat()]),
  );
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', Buffer.concat([uint32(width), uint32(height), Buffer.from([8, 2, 0, 0, 0])])),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** `bytes` with noise after its end, which viewers ignore, to make exactly `size`. */
export const padTo = (size, bytes) => Buffer.concat([bytes, randomBytes(size - bytes.length)]);

export const newFileKey = (memberId, folder) => buildFileKey({ memberId, folder }, randomUUID());

/** Stores a file that no record shows yet, and gives its key. */
export async function addFile(memberId, folder, bytes = sampleImage()) {
  const key = newFileKey(memberId, folder);
  await storeFile(key, Buffer.from(bytes));
  return key;
}

/** Gives a member a small picture for each of `names`, which are 'photo' or polaroid slots. Resolves to the keys by name. */
export async function addPictures(memberId, names, { takenAt = new Date(), draw = sampleImage } = {}) {
  // One commit, where real uploads take two transactions each and wait for one another.
  const batch = db.batch();
  async function add(name) {
    const [key, bytes] = [newFileKey(memberId, name === 'photo' ? 'photo' : 'polaroid'), await draw(name)];
    const { manifest, previews } = await inspectFile(key, bytes);
    createManifest(manifest, batch);
    writePart(manifest, bytes, previews, batch);
    return [name, key];
  }
  const keys = await Promise.all(names.map(add));
  const fields = keys.map(([name, key]) =>
    name === 'photo' ? ['photoKey', key] : [`polaroids.${name}`, { key, takenAt }],
  );
  await updateMember(batch, memberId, Object.fromEntries(fields)).commit();
  return Object.fromEntries(keys);
}
