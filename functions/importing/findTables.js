import { fieldOfHeading, isUnit } from '../shared/importing/columns.js';
import { foldName } from '../shared/names.js';

/** Lines that say something, counted from the top. */
export const HEADING_WITHIN_LINES = 30;
const FEWEST_HEADINGS = 2;

// A lone X is more often a tick than the platform.
const fieldsIn = (cells) => new Set(cells.map((cell) => cell.length > 1 && fieldOfHeading(cell)).filter(Boolean));
export const countHeadings = (cells) => fieldsIn(cells).size;

/** Under a group's heading such as "Veli", the first column's own heading is only half of its name. */
function joinHeadings(upper, lower) {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, place) => {
    const [above = '', below = ''] = [upper[place], lower[place]];
    group = above || group;
    if (!below) return above;
    return [`${group} ${below}`, below, above].find(fieldOfHeading)?.trim() ?? below;
  });
}

/** A line of nothing but units belongs to the headings above it. */
function withUnits(headings, below) {
  if (!below[0]?.cells.every(isUnit)) return { headings, below };
  return {
    headings: headings.map((heading, place) => `${heading} ${below[0].cells[place] ?? ''}`.trim()),
    below: below.slice(1),
  };
}

const hasAddress = ({ cells }) => cells.some((cell) => /\S@\S+\./.test(cell));
const hasNumber = ({ cells }) => cells.some((cell) => /^\d\P{L}*$/u.test(cell));

/** For each line, the fields that it would head. The `best` is the line near the top that names the most. */
function listFields(lines) {
  const counts = lines.slice(0, HEADING_WITHIN_LINES).map((line) => (hasAddress(line) ? 0 : countHeadings(line.cells)));
  const best = counts.indexOf(Math.max(...counts));
  const known = new Set(lines[best]?.cells.filter(fieldOfHeading).map(foldName));
  // Looking up every cell of a long list would take many seconds.
  const mayHead = (line, place) =>
    !hasAddress(line) &&
    !hasNumber(line) &&
    (place < HEADING_WITHIN_LINES || line.cells.some((cell) => known.has(foldName(cell))));
  return {
    best,
    fields: lines.map((line, place) => fieldsIn(place === best || mayHead(line, place) ? line.cells : [])),
  };
}

/** `[first, last]` for each run of one or two lines that are headings. */
function findHeadingLines(lines) {
  const { best, fields } = listFields(lines);
  const most = fields[best]?.size ?? 0;
  if (most < FEWEST_HEADINGS) return [];

  // A person's line may hold two words that are also headings, such as "model" and "Instagram", but it holds a name too.
  const fewestFor = ({ cells }) => FEWEST_HEADINGS + (cells.filter(Boolean).length > FEWEST_HEADINGS ? 1 : 0);
  const startsTable = (found, line) => found.size >= most || (found.has('fullName') && found.size >= fewestFor(line));
  const namesGroups = (place) =>
    fields[place].size >= FEWEST_HEADINGS || fieldsIn(lines[place].cells.slice(1)).has('guardianName');
  const follows = (place) => lines[place]?.number - lines[place - 1]?.number === 1;
  const runs = [];
  fields.forEach((found, place) => {
    const free = runs.length > 0 ? runs.at(-1)[1] + 1 : 0;
    if (place < free || !startsTable(found, lines[place])) return;
    if (follows(place + 1) && fields[place + 1].size >= FEWEST_HEADINGS) runs.push([place, place + 1]);
    else runs.push([place > free && follows(place) && namesGroups(place - 1) ? place - 1 : place, place]);
  });
  return runs;
}

/**
 * A sheet's tables, as `[{ headings, below }]`. The men may follow the women under other headings; a list made for
 * printing repeats the same ones on each page, and is one table.
 */
export function findTables(lines) {
  const tables = [];
  const keyOf = (cells) => foldName(cells.join('|')).replace(/\|+$/, '');
  findHeadingLines(lines).forEach(([first, last], order, runs) => {
    const cells = first === last ? lines[first].cells : joinHeadings(lines[first].cells, lines[last].cells);
    const { headings, below } = withUnits(cells, lines.slice(last + 1, runs[order + 1]?.[0]));
    const continued = tables.findLast(({ keys }) => keys.includes(keyOf(headings)));
    if (continued) continued.below.push(...below);
    else tables.push({ headings, below, keys: [cells, headings].map(keyOf) });
  });
  return tables;
}
