/** A shorter line was ended by its writer, and so was one that fills less of its paragraph's width. */
const NARROWEST_WRAP = 40;
const FULL_LINE = 0.75;

const isNumber = (token) => token?.number !== undefined;
const isBar = (token) => token.text === '|';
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

const cellsOf = (line) => splitAt(line, isBar).filter((cell) => cell.length > 0);

const headsRanges = (line) =>
  !line.some(isNumber) && line.flatMap(({ before }) => before ?? []).join() === 'least,most';

/** "Waist | 84 | 88" is a range under "Min | Max". Under other headings, its cells may be different people's. */
function readRow(line, heading) {
  const [name = [], ...cells] = cellsOf(line);
  const isName = (token) => token.label || token.labelBefore || token.part;
  const isRow = name.some(isName) && !name.some((token) => isNumber(token) || token.color || token.hair);
  if (!isRow || cells.length === 0 || cells.flat().some(({ label, part }) => label || part)) return line;
  const mark = (cell, meanings) => ({ start: cell[0].start, end: cell[0].start, ...meanings });
  const row = [...name, mark(cells[0], { colon: true }), ...cells[0]];
  if (heading && cells.length === 2 && cells.every((cell) => cell.some(isNumber)))
    return [...row, mark(cells[1], { link: 'range' }), ...cells[1]];
  return !heading && cells.length === 1 ? row : [];
}

/** Whether a sentence goes on in the next line: its words cannot end or begin one, or it has only run out of room. */
function wraps(line, next, width) {
  const [last, first] = [line.at(-1), next[0]];
  if (!last || !first || last.stop || last.colon || !(first.isWord || isNumber(first))) return false;
  if ((first.hasCapital && !first.country) || line.at(-2)?.colon) return false;
  const isLinked = [last, first].some((token) => (token.isWord && token.link) || token.text === 'than');
  const isBoundAlone =
    last.before &&
    !splitAt(line, ({ isComma }) => isComma)
      .at(-1)
      .slice(-5)
      .some(isNumber) &&
    (isNumber(first) || first.label);
  const trails = first.notAfter || (first.after && !first.before && !first.numeral);
  if (last.not || isLinked || isBoundAlone || (trails && !next.some(({ colon }) => colon))) return true;
  const opensItem = next.slice(0, 3).some(({ colon }) => colon) || (first.label && !isNumber(last));
  return !opensItem && widthOf(line) >= Math.max(NARROWEST_WRAP, width * FULL_LINE);
}

/** Undoes what mail programs and tables do to a text, so that a line break is left only where the writer meant one. */
export function undoLayout(tokens) {
  const lines = unquote(splitAt(tokens, ({ text }) => text === '\n'));
  const lineEnd = { text: '\n' };
  return splitAt(lines, (line) => line.length === 0).flatMap((paragraph) => {
    const width = Math.max(...paragraph.map(widthOf));
    const heading = paragraph.find(headsRanges);
    const joined = paragraph.flatMap((line, place) => {
      if (line.some(isBar)) return [...readRow(line, heading), lineEnd];
      return wraps(line, paragraph[place + 1] ?? [], width) ? line : [...line, lineEnd];
    });
    return [...joined, lineEnd];
  });
}
