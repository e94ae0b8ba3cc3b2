import { fieldNamedBy, isLooseDash } from './clauses.js';
import { skip } from './tokens.js';

/** A shorter line was ended by its writer, and so was one that fills less of its paragraph's width. */
const NARROWEST_WRAP = 40;
const FULL_LINE = 0.75;
const LINE_END = { text: '\n' };

const isNumber = (token) => token?.number !== undefined;
const isName = (token) => fieldNamedBy(token) || token.part;
const widthOf = (line) => (line.length > 0 ? line.at(-1).end - line[0].start : 0);

function splitAt(tokens, isCut) {
  const parts = [[]];
  for (const token of tokens) {
    if (isCut(token)) parts.push([]);
    else parts.at(-1).push(token);
  }
  return parts;
}

/** The ">" of quoted mail compares nothing. Only a single line such as "> 175 cm" keeps it. */
function unquote(lines) {
  const quoted = lines.filter(([first]) => first?.text === '>');
  if (quoted.length === 1 && (isNumber(quoted[0][1]) || quoted[0][0].before !== 'over')) return lines;
  return lines.map((line) => {
    const start = line.findIndex(({ text }) => text !== '>');
    return start < 0 ? [] : line.slice(start);
  });
}

/** Takes out a list's "3)", and what a form leaves unticked: "( ) Kadın (X) Erkek". */
function unmark(line, isFilledIn) {
  const isNumbered = line[0]?.number < 20 && line[1]?.bracket === 'close';
  let isUnticked = false;
  return (isNumbered ? [{ ...line[1], stop: true }, ...line.slice(2)] : line).filter(({ box, stop }) => {
    if (box || stop) isUnticked = box === 'empty' && isFilledIn;
    return !box && !isUnticked && !(line.at(-1).box && line.some((token) => token.box === 'empty'));
  });
}

/** Takes out a form's own examples: "Age (e.g. 20-25): 45-52", "Sex (M/F): M". */
function unprompt(line) {
  const start = line.findIndex(({ bracket }) => bracket === 'open');
  const end = line.findIndex(({ colon }) => colon);
  const isPrompt = line.slice(0, start).some((token) => isName(token) || token.genderLabel) && line[end - 1]?.bracket;
  const hasExample = line
    .slice(start, end)
    .some((token) => isNumber(token) || token.color || token.hair || token.gender);
  return start > 0 && isPrompt && hasExample ? [...line.slice(0, start), ...line.slice(end)] : line;
}

/** Takes out quotation marks, which are no inches, and titles in them: "The Girl with Green Eyes". */
function untitle(line) {
  const start = line.findIndex(({ text, isJoined }, place) => text === '"' && !(isJoined && isNumber(line[place - 1])));
  const end = line.findIndex(({ text }, place) => text === '"' && place > start);
  if (start < 0 || end < 0 || !line[start + 1].isJoined) return line;
  const quoted = line.slice(start + 1, end);
  const isTitle = quoted.length > 1 && quoted.every(({ hasCapital, filler }) => hasCapital || filler);
  return [...line.slice(0, start), ...(isTitle ? [] : quoted), ...untitle(line.slice(end + 1))];
}

const cellsOf = (line) => splitAt(line, ({ cellEnd }) => cellEnd).filter((cell) => cell.length > 0);

/** Words that stand elsewhere in a table, as if they were written just before `cell`. */
const putBefore = (cell, words) => [
  ...words.map((word) => ({ ...word, start: cell[0].start, end: cell[0].start })),
  ...cell,
];

const labelEach = (cells, names) =>
  cells.flatMap((cell, place) => [...putBefore(cell, [...names[place], { colon: true }]), LINE_END]);

/** "Bust/waist/hips: 84-88 / 60-64 / 88-92" gives each name its own value, and "Hair/eyes: brown" the same one. */
function unzip(line) {
  const isLink = (token) => token.link && !isLooseDash(token);
  const start = line.findIndex(
    (token, at) => isName(token) && isLink(line[at + 1] ?? {}) && isName(line[at + 2] ?? {}),
  );
  const end = skip(line, start, 1, (token) => isName(token) || isLink(token) || token.particle);
  const opensItem = start === 0 || line[start - 1]?.stop || line[start - 1]?.isComma;
  if (!opensItem || !(line[end]?.colon || isNumber(line[end]))) return line;
  const names = splitAt(line.slice(start, end), isLink);
  const last = skip(line, end + 1, 1, ({ stop, isComma }) => !stop && !isComma);
  const values = line.slice(end, last).filter(({ colon }) => !colon);
  const parted = [({ link, isJoined }) => link === 'slash' && !isJoined, ({ link }) => link === 'slash']
    .map((isCut) => splitAt(values, isCut))
    .find((cells) => cells.length === names.length && cells.every((cell) => cell.length > 0));
  const cells = parted ?? (values.length > 0 && !values.some(isNumber) && names.map(() => values));
  return [...line.slice(0, start), ...(cells ? labelEach(cells, names) : values), ...line.slice(last)];
}

/** A row as labelled lines. Two values beside one name are a range under "Min | Max", else different people's. */
function readRow(line, headings = []) {
  const cells = cellsOf(line);
  if (headings.filter((heading) => heading.some(isName)).length > 1 && cells.length === headings.length)
    return line.some(isNumber) ? labelEach(cells, headings) : [];
  const [name = [], ...values] = cells;
  const isRow = name.some(isName) && !name.some((token) => isNumber(token) || token.color || token.hair);
  if (!isRow || values.length === 0 || values.flat().some(({ label, part }) => label || part)) return line;
  const row = [...name, ...putBefore(values[0], [{ colon: true }])];
  const hasEnds = headings.flatMap((heading) => heading.flatMap(({ before }) => before ?? [])).join() === 'least,most';
  if (hasEnds && values.length === 2 && values.every((cell) => cell.some(isNumber)))
    return [...row, ...putBefore(values[1], [{ link: 'range' }])];
  return !hasEnds && values.length === 1 ? row : [];
}

/** Whether a sentence goes on in the next line: its words cannot end or begin one, or it has only run out of room. */
function wraps(line, next, width) {
  const [last, first] = [line.at(-1), next[0]];
  if (!last || !first || last.stop || last.colon || !(first.isWord || isNumber(first))) return false;
  if ((first.hasCapital && !first.country) || line.at(-2)?.colon) return false;
  const isLinked = [last, first].some((token) => (token.isWord && token.link) || token.text === 'than');
  const lastPhrase = splitAt(line, ({ isComma }) => isComma).at(-1);
  const isBoundAlone = last.before && !lastPhrase.slice(-5).some(isNumber) && (isNumber(first) || first.label);
  const trails = first.notAfter || (first.after && !first.before && !first.numeral);
  if ((last.not && last.isWord) || isLinked || isBoundAlone || (trails && !next.some(({ colon }) => colon)))
    return true;
  const opensItem = next.slice(0, 3).some(({ colon }) => colon) || (first.label && !isNumber(last));
  return !opensItem && widthOf(line) >= Math.max(NARROWEST_WRAP, width * FULL_LINE);
}

/** Undoes what mail programs, forms and tables do to a text, so that a line break is left only where it parts things. */
export function undoLayout(tokens) {
  const isFilledIn = tokens.some(({ box, text }) => box === 'ticked' || text === '•');
  const lines = unquote(splitAt(tokens, ({ text }) => text === '\n'));
  return splitAt(lines, (line) => line.length === 0).flatMap((marked) => {
    const paragraph = marked.map((line) => untitle(unprompt(unmark(line, isFilledIn))));
    const width = Math.max(...paragraph.map(widthOf));
    const headings = paragraph.map(cellsOf).find((cells) => cells.length > 2 && !cells.flat().some(isNumber));
    const joined = paragraph.flatMap((line, place) => {
      if (line.some(({ cellEnd }) => cellEnd)) return [...readRow(line, headings), LINE_END];
      return wraps(line, paragraph[place + 1] ?? [], width) ? line : [...unzip(line), LINE_END];
    });
    return [...joined, LINE_END];
  });
}
