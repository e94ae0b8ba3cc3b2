import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { findChanges } from '../../functions/importing/fillIn.js';
import { readRosterFile, readSheets } from '../../functions/importing/readRosterFile.js';
import { fieldOfHeading, nameFields } from '../../functions/shared/importing/columns.js';
import { listRows, placeRows, readRow, suggestedTexts } from '../../functions/shared/importing/preview.js';
import { inLanguage, LANGUAGE_CODES } from '../../functions/shared/language.js';
import { sampleRoster } from '../support/sampleRoster.js';

const requireOnServer = createRequire(new URL('../../functions/', import.meta.url));
const writeWorkbook = requireOnServer('write-excel-file/node');

const fixture = (name) => readFileSync(new URL(`../fixtures/rosters/${name}`, import.meta.url));
const fileOf = (...lines) => Buffer.from(lines.join('\n'));
const read = (...lines) => readRosterFile(fileOf(...lines));
const membersOf = ({ rows }) => rows.map(({ member }) => member);

/** One person with these further columns. */
async function readOne(cells) {
  const { rows } = await read(
    ['Ad Soyad', 'E-posta', ...Object.keys(cells)].join('\t'),
    ['Ece Örnek', 'ece@example.com', ...Object.values(cells)].join('\t'),
  );
  const { fullName, email, ...member } = rows[0].member;
  return { member, problems: rows[0].problems };
}

/** The sample workbook, with its second sheet's XML made from the first's. */
function withSecondSheet(rewrite) {
  const parts = unzipSync(fixture('titled.xlsx'));
  const xml = rewrite(strFromU8(parts['xl/worksheets/sheet1.xml']));
  return zipSync({ ...parts, 'xl/worksheets/sheet2.xml': strToU8(xml) }, { level: 1 });
}

describe('reading a spreadsheet', () => {
  test('a titled workbook, a Windows CSV and form answers give the same person', async () => {
    const expected = {
      ...{ fullName: 'Şule Işıklı', email: 'sule.isikli@example.com', phone: '+905010000101', birthDate: '2001-02-03' },
      ...{ heightCm: 178, chestCm: 84, waistCm: 60.5, hipsCm: 89, shoeSize: 39, hairColor: 'brown' },
    };
    for (const name of ['titled.xlsx', 'windows-turkish.csv', 'form-answers.csv']) {
      const { rows } = await readRosterFile(fixture(name));
      assert.deepEqual(rows[0].member, { ...rows[0].member, ...expected }, name);
      assert.deepEqual(
        rows.map(({ standing }) => standing),
        ['new', 'new', 'new', 'new'],
        name,
      );
    }
  });

  test('a middle name in a column of its own goes before the last name, once', async () => {
    const names = [
      'Ayşe;Nur;Koç',
      'Ayşe Nur;NUR;Koç',
      'Ayşe Koç;Nur;',
      'Ayşe;Nur;Koç Kaya',
      'Ayşe;-;Koç',
      'Ali;Can;Can',
      'Ada Su;Su;',
    ];
    for (const heading of ['İKİNCİ ADI', 'Göbek adınız', 'Middle name']) {
      const sheet = await read(`Ad;${heading};Soyad;Boy`, ...names.map((name) => `${name};170`));
      assert.deepEqual(
        membersOf(sheet).map(({ fullName }) => fullName),
        ['Ayşe Nur Koç', 'Ayşe Nur Koç', 'Ayşe Nur Koç', 'Ayşe Nur Koç Kaya', 'Ayşe Koç', 'Ali Can Can', 'Ada Su'],
      );
    }
  });

  test('the separator, encoding, case, line ends and surrounding lines do not matter', async () => {
    const table = [
      ['Adı Soyadı', '', 'E-posta', 'Boy', 'Şehir'],
      ['Işıl Öğüt', '', 'isil@example.com', '1,78', 'İzmir'],
    ];
    const encodings = [(text) => Buffer.from(text), (text) => Buffer.from(`\ufeff${text}`, 'utf16le')];
    const forms = fc.record({
      separator: fc.constantFrom(';', ',', '\t', '|'),
      encode: fc.constantFrom(...encodings),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
      recase: fc.constantFrom(
        String,
        (text) => text.toLocaleUpperCase('tr'),
        (text) => text.toUpperCase(),
      ),
      above: fc.subarray(['sep=;', 'Üyeler, 2027; güncel', '']),
      below: fc.subarray(['', 'Toplam: 1 kişi', 'ERKEKLER', 'BAYAN MODELLER']),
    });
    const isRead = async ({ separator, encode, lineEnd, recase, above, below }) => {
      const [headings, row] = table.map((cells) => cells.map((cell) => `"${cell}"`).join(separator));
      const text = [...above, recase(headings), row, recase(headings), ...below].join(lineEnd);
      assert.deepEqual(membersOf(await readRosterFile(encode(text))), [
        { fullName: 'Işıl Öğüt', email: 'isil@example.com', heightCm: 178, address: { city: 'İzmir' } },
      ]);
    };
    await fc.assert(fc.asyncProperty(forms, isRead), { seed: 15 });
  });

  test('headings are known as people and forms word them, and look-alikes are not', () => {
    const fields = {
      'Adınız Soyadınız *': 'fullName',
      first_name: 'fullName',
      SOYİSİM: 'lastName',
      'E-posta adresiniz': 'email',
      'Cep telefonu numaranız': 'phone',
      'Doğum tarihiniz (GG.AA.YYYY)': 'birthDate',
      'Boyunuz kaç cm?': 'heightCm',
      'Boy / Height': 'heightCm',
      'What is your shoe size?': 'shoeSize',
      Boyun: 'neckCm',
      'Kalça ölçüsü': 'hipsCm',
      'Göğüs/Bel/Basen': 'girths',
      'Instagram kullanıcı adınız': 'instagram',
      'Göğüs / Bel / Basen ölçüleriniz (örn: 90-60-90)': 'girths',
      'Çocuğunuzun adı': 'fullName',
      'Çocuğun soyadı': 'lastName',
      'Oyuncunun boyu': 'heightCm',
      'Bildiğiniz yabancı diller': 'spokenLanguages',
      'E-mail 1 - Value': 'email',
      'Velisinin telefonu': 'guardianPhone',
    };
    for (const [heading, field] of Object.entries(fields)) assert.equal(fieldOfHeading(heading), field, heading);
    const others =
      'TC Kimlik No, Anne adı, Doğum yeri, Yaş, Sıra, No, S, #, Üye no, Instagram (takipçi), Acil durum telefonu, Oyuncu no, Çocuğun anne adı';
    for (const heading of others.split(', ')) assert.equal(fieldOfHeading(heading), null, heading);
  });

  test('each label of a field, in either language, is a heading for that field', () => {
    for (const [field, label] of LANGUAGE_CODES.flatMap((code) => Object.entries(inLanguage(code, nameFields)))) {
      assert.equal(fieldOfHeading(label), field, label);
    }
  });

  test('cells are read as people fill them', async () => {
    const cases = [
      [
        { Cinsiyet: 'Bayan', Saç: 'Açık kumral', Göz: 'ELA' },
        { gender: 'female', hairColor: 'brown', eyeColor: 'hazel' },
      ],
      [{ Ölçüler: '84 / 60,5 / 89' }, { chestCm: 84, waistCm: 60.5, hipsCm: 89 }],
      [{ 'Measurements (in)': '33-24-35' }, { chestCm: 83.8, waistCm: 61, hipsCm: 88.9 }],
      [
        { Height: `5'10"`, 'Weight in lbs': '125' },
        { heightCm: 178, weightKg: 56.7 },
      ],
      [
        { 'Boy/Kilo': '1.78/57', 'İl/İlçe': 'İzmir / Urla' },
        { heightCm: 178, weightKg: 57, address: { city: 'İzmir', district: 'Urla' } },
      ],
      [
        { Tel: '9,05010000101E+11', Bel: '6E+01' },
        { phone: '+905010000101', waistCm: 60 },
      ],
      [{ 'Ölçüler (Bel-Göğüs-Basen)': '60-84-89' }, { chestCm: 84, waistCm: 60, hipsCm: 89 }],
      [{ 'Kilo/Boy': '57/178' }, { heightCm: 178, weightKg: 57 }],
      [{ 'İlçe/İl': 'Urla/İzmir' }, { address: { city: 'İzmir', district: 'Urla' } }],
      [{ 'Telefon (anne)': '5010000102' }, { guardian: { name: '', phone: '+905010000102', email: null } }],
      [{ Instagram: 'Kullanmıyorum', TikTok: 'Var', Dövme: 'Hayır' }, {}],
      [{ 'Kilo/Boy (örn: 55/170)': '57/178' }, { heightCm: 178, weightKg: 57 }],
      [{ 'Telefon (menajer)': '5010000102' }, {}],
      [{ Tel: '5,010,000,101' }, { phone: '+905010000101' }],
      [{ 'Shoe (US)': '8', 'Shoe (EU)': '39.0' }, { shoeSize: 39 }],
      [{ GSM: '905010000101', Beden: '-', Dövme: 'Yok' }, { phone: '+905010000101' }],
      [{ Diller: 'İngilizce (iyi), Almanca ve Türkçe' }, { spokenLanguages: ['turkish', 'english', 'german'] }],
      [{ 'Veli tel': '0501 000 01 02' }, { guardian: { name: '', phone: '+905010000102', email: null } }],
    ];
    for (const [cells, member] of cases) assert.deepEqual(await readOne(cells), { member, problems: [] });
  });

  test('what a column holds settles what its heading leaves open', async () => {
    const cases = [
      ['Ad;Kullanıcı adı;Boy', 'Ece;ece@example.com'],
      ['Ad;Username;E-posta', 'Ece;anne@example.com;ece@example.com'],
      ['Email;Adınız;E-posta adresiniz', 'anonymous;Ece;ece@example.com'],
      ['Ad;Email Address;E-posta', 'Ece;;ece@example.com', 'Naz;naz@example.com;naz@example.com'],
      ['Ad;Mail;Mail', 'Ece;ece@example.com;anne@example.com', 'Naz;;baba@example.com'],
    ];
    for (const lines of cases) {
      assert.deepEqual(membersOf(await read(...lines))[0], { fullName: 'Ece', email: 'ece@example.com' }, lines[0]);
    }
  });

  test('of two numbers or addresses in one cell, staff choose one', async () => {
    const pairs = { Tel: ['0501 000 01 01', '0501 000 01 02'], 'Veli mail': ['anne@example.com', 'baba@example.com'] };
    for (const [heading, pair] of Object.entries(pairs)) {
      for (const between of [' ', ', ', '/', ' - ']) {
        const [{ fixes }] = (await readOne({ [heading]: pair.join(between) })).problems;
        assert.deepEqual(
          fixes.map(({ label }) => label),
          pair,
        );
      }
    }
  });

  test('a birth date is read in any spelling', async () => {
    const spellings =
      '3.2.2001|03/02/01|2001-02-03T00:00:00|3 Şubat 2001|Feb 3rd, 2001|03-ŞUB-01|20010203|03022001|36925';
    for (const Doğum of spellings.split('|')) {
      assert.deepEqual((await readOne({ Doğum })).member, { birthDate: '2001-02-03' }, Doğum);
    }
  });

  test('the whole column decides between day and month, and a doubt is said', async () => {
    const readDates = (...dates) => read('Name,DOB', ...dates.map((date) => `Ece,${date}`));
    const american = await readDates('3/2/2001', '11/23/1997');
    assert.deepEqual([american.rows[0].member.birthDate, american.notes], ['2001-03-02', []]);
    const unclear = await readDates('3/2/2001', '3.2');
    assert.equal(unclear.rows[0].member.birthDate, '2001-02-03');
    assert.match(unclear.notes[0], /day is taken first/);
    assert.match(unclear.rows[1].problems.at(-1).message, /the year/);
  });

  test('what Excel ruined, or cannot be told, is a named problem and gives no value', async () => {
    const cases = [
      [{ Telefon: '9,0501E+11' }, /rounded/],
      [{ Telefon: '905010000000' }, /rounded/],
      [{ Beden: '10.Ara' }, /into a date/],
      [{ Ayakkabı: '1938-05-01' }, /into a date/],
      [{ Beden: '46731' }, /into a date/],
      [{ Şehir: 'MuÄŸla' }, /letters were lost/],
      [{ Şehir: '#BAŞV!' }, /Excel error/],
      [{ Şehir: 'Mu?la' }, /letters were lost/],
      [{ Ölçüler: '84-60' }, /together/],
      [{ Doğum: '31.02.2001' }, /no such date/],
      [{ Saç: 'mor' }, /Not among/],
    ];
    for (const [cells, cause] of cases) {
      const { member, problems } = await readOne(cells);
      assert.deepEqual(member, {});
      assert.match(problems[0].message, cause);
    }
  });

  test('headings may take two lines, with a line of units under them', async () => {
    const { rows } = await read(
      'Ad Soyad;Ölçüler;;Veli;',
      ';Bel;Basen;Adı;Telefon',
      ';inç;cm;;',
      'Ece;24;89;Nur;5010000101',
    );
    const guardian = { name: 'Nur', phone: '+905010000101', email: null };
    assert.deepEqual(membersOf({ rows }), [{ fullName: 'Ece', waistCm: 61, hipsCm: 89, guardian }]);
  });

  test("a guardian's columns are known by the group above them", async () => {
    const { rows } = await read('ÇOCUK;;VELİ BİLGİLERİ;', 'Ad Soyad;Boy;Ad Soyad;Telefon', 'Ada;122;Nur;5010000101');
    const guardian = { name: 'Nur', phone: '+905010000101', email: null };
    assert.deepEqual(membersOf({ rows }), [{ fullName: 'Ada', heightCm: 122, guardian }]);
  });

  test('each of the tables on one sheet is read by its own headings', async () => {
    for (const count of [1, 40]) {
      const women = ['Ad;Boy;Bel;Basen', ...Array(count).fill('Ece;178;60;90')];
      assert.deepEqual(membersOf(await read(...women, 'ERKEKLER', 'Ad;Boy;Kilo;Bel;Ayak', 'Can;188;88;84;44')), [
        ...Array(count).fill({ fullName: 'Ece', heightCm: 178, waistCm: 60, hipsCm: 90 }),
        { fullName: 'Can', heightCm: 188, weightKg: 88, waistCm: 84, shoeSize: 44 },
      ]);
    }
  });

  test('a person whose cells read like headings is still a person', async () => {
    const { rows } = await read('Ad;Kategori;Dizi;Kaynak;Boy', 'Ece;Model;X', 'Naz;Oyuncu;X;Instagram;170');
    assert.deepEqual(
      rows.map(({ member }) => member.fullName),
      ['Ece', 'Naz'],
    );
  });

  test('headings repeated without their units keep them', async () => {
    const { rows } = await read('Ad;Bel', ';inç', 'Ece;24', 'Ad;Bel', 'Naz;24');
    assert.deepEqual(
      rows.map(({ member }) => member.waistCm),
      [61, 61],
    );
  });

  test("a tab's name gives the gender, and leaves out clients and former members", async () => {
    const tabs = {
      BAYAN: 'Ece',
      'Erkek modeller': 'Can',
      'Kız-Erkek': 'Deniz',
      K: 'Kaya',
      Ayrılanlar: 'Naz',
      Müşteriler: 'Nur',
    };
    const sheets = Object.entries(tabs).map(([sheet, name]) => ({
      sheet,
      data: [['No', 'Ad', 'Boy'], ['1', name, '178'], ['2']].map((cells) => cells.map((value) => ({ value }))),
    }));
    const members = membersOf(await readRosterFile(await writeWorkbook(sheets).toBuffer()));
    assert.deepEqual(Object.fromEntries(members.map(({ fullName, gender }) => [fullName, gender])), {
      Ece: 'female',
      Can: 'male',
      Deniz: undefined,
      Kaya: undefined,
    });
  });

  test('every sheet with people is read', async () => {
    const { rows } = await readRosterFile(withSecondSheet((xml) => xml));
    assert.equal(rows.length, 8);
    assert.match(rows[4].problems[0].message, /twice \(Liste, Row 4\)/);
  });

  test('a hidden tab starts as left out, and a chart on a tab of its own is passed over', async () => {
    const parts = unzipSync(withSecondSheet((xml) => xml));
    const edited = (name, from, to) => zipSync({ ...parts, [name]: strToU8(strFromU8(parts[name]).replace(from, to)) });
    const usesOf = async (bytes) => (await readSheets(bytes)).map(({ isUsed }) => isUsed);
    assert.deepEqual(
      await usesOf(edited('xl/workbook.xml', 'sheetId="2" state="visible"', 'sheetId="2" state="hidden"')),
      [true, false],
    );
    const second = /worksheet(?=" Target="[^"]*sheet2)/;
    assert.deepEqual(await usesOf(edited('xl/_rels/workbook.xml.rels', second, 'chartsheet')), [true]);
  });

  test("a workbook's error cell is a named problem, and a line of totals is nobody", async () => {
    const broken = (xml) => xml.replace(/<c r="H4".*?<\/c>/, '<c r="H4" t="e"><v>#REF!</v></c>');
    assert.match((await readRosterFile(withSecondSheet(broken))).rows[4].problems[1].message, /Excel error/);
    assert.equal((await read('No;Ad;Boy;Bel', '1;Ece;178;60', 'TOPLAM;;178;60')).rows.length, 1);
  });

  test('a file that cannot be taken is refused with what to do', async () => {
    const compound = Buffer.from('d0cf11e0a1b11ae1', 'hex');
    const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const cases = [
      [Buffer.alloc(0), /empty/],
      [Buffer.alloc(10 * 1024 * 1024 + 1), /over 10 MB/],
      [sampleRoster(5001), /more than 5,000 rows/],
      [withSecondSheet(() => ' '.repeat(32e6)), /Copy only the list/],
      [withSecondSheet((xml) => xml.replace('</sheetData>', farCell)), /Copy only the list/],
      [compound, /old Excel file/],
      [Buffer.concat([compound, Buffer.from('EncryptedPackage', 'utf16le')]), /locked/],
      [fixture('titled.xlsx').subarray(0, 3000), /damaged/],
      [zipSync({ 'content.xml': strToU8('') }), /Save the list as Excel/],
      [fileOf('<html><table><tr><td>Ad</td><td>Boy</td></tr></table>'), /Save the list as Excel/],
      [Buffer.from('Ad;Boy\nG\x81l Y\x8dld\x8dz;178', 'latin1'), /spoils Turkish letters/],
      [Buffer.from('Ad;Boy\nG\x9fl Y\xddld\xddz;178', 'latin1'), /spoils Turkish letters/],
      [fileOf('Ece;ece@example.com'), /No column headings/],
      [fileOf('Ad;E-posta'), /nobody under them/],
      [fileOf('Ad,Boy,Kilo', 'Ece,1,78,57'), /Row 2 has more cells/],
      [fileOf('Ad;E-posta', '"Ece;ece@example.com', 'Naz;naz@example.com'), /quotation mark in row 2/],
    ];
    for (const [bytes, advice] of cases) assert.match((await readRosterFile(bytes)).error, advice);
  });
});

describe('the preview', () => {
  const rowsOf = async (...lines) => listRows(await readSheets(fileOf(...lines)));
  const standingsOf = (rows, ...others) => placeRows(rows, ...others).map(({ standing }) => standing);

  test('siblings are offered addresses of their own, and are known again by name', async () => {
    const rows = (
      await rowsOf('Ad Soyad;Veli e-posta', 'Ayşe Nur Koç;anne@example.com', 'Ayşe Naz Koç;anne@example.com')
    ).map((row) => readRow(row));
    const [first, second] = placeRows(rows, []);
    const mended = readRow(second, { texts: suggestedTexts(second) });
    assert.deepEqual(
      [mended.member.email, mended.member.signInEmail],
      ['anne@example.com', 'anne+ayse.naz@example.com'],
    );
    assert.deepEqual(standingsOf([first, mended], []), ['new', 'new']);
    assert.deepEqual(standingsOf(rows, [first.member, mended.member]), ['known', 'known']);
  });

  test('someone is known after a new surname or address, and a namesake is not taken for them', async () => {
    const account = { fullName: 'İpek Işık', email: 'ipek@example.com', phone: '+905010000101' };
    const cases = {
      'IPEK ISIK DEMİR;ipek@example.com;': 'known',
      'İpek Işık;old@example.com;0501 000 01 01': 'known',
      'İpek Işık;other@example.com;0501 000 01 02': 'new',
      'Can Işık;ipek@example.com;': 'problem',
    };
    for (const [line, standing] of Object.entries(cases)) {
      const [row] = await rowsOf('Ad;E-posta;Telefon', line);
      assert.deepEqual(standingsOf([readRow(row)], [account]), [standing], line);
    }
  });

  test('a slip is questioned until it is kept or left out', async () => {
    const [row] = await rowsOf('Ad;E-posta;Boy;Ölçüler', 'Ece;ece@example.com;178;84-160-89');
    const [{ field, isQuestion }] = readRow(row).problems;
    assert.deepEqual([field, isQuestion], ['waistCm', true]);
    assert.deepEqual(readRow(row, { kept: [field] }).problems, []);
    const [{ member, standing }] = placeRows([readRow(row)], [], { dropsProblemCells: true });
    assert.deepEqual([standing, member.waistCm, member.hipsCm], ['new', undefined, 89]);
  });

  test('a member who is here gains only what they lack, unless staff choose otherwise', () => {
    const instagram = { platform: 'instagram', handle: 'own' };
    const member = { fullName: 'Ece', heightCm: 178, address: { city: 'İzmir', district: '' }, socials: [instagram] };
    const tiktok = { platform: 'tiktok', handle: 'ece' };
    const row = {
      fullName: 'ECE',
      heightCm: 175,
      size: '36',
      address: { city: 'Muğla', district: 'Urla' },
      socials: [tiktok],
    };
    const filled = { size: '36', address: { district: 'Urla' }, socials: [instagram, tiktok] };
    assert.deepEqual(findChanges(member, row, false), filled);
    assert.deepEqual(findChanges(member, row, true), { ...filled, heightCm: 175, address: row.address });
  });
});
