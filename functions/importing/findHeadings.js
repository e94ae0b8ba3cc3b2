import { fieldOfHeading, isUnit } from '../shared/importing/columns.js';

/** Lines that say something, counted from the top. */
export const HEADING_WITHIN_LINES = 30;
const FEWEST_HEADINGS = 2;

export const countHeadings = (cells) => new Set(cells.map(fieldOfHeading).filter(Boolean)).size;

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

/** Gives a table's `headings`, which may take two lines, and the lines `below` them; or null if it has none. */
export function findHeadings(lines) {
  const isHeadingLine = ({ cells }) => !cells.some((cell) => /\S@\S+\./.test(cell));
  const counts = lines
    .slice(0, HEADING_WITHIN_LINES)
    .map((line) => (isHeadingLine(line) ? countHeadings(line.cells) : 0));
  const most = Math.max(0, ...counts);
  if (most < FEWEST_HEADINGS) return null;
  const best = counts.indexOf(most);
  const isBeside = (place) =>
    counts[place] >= FEWEST_HEADINGS && Math.abs(lines[place].number - lines[best].number) === 1;
  const other = [best + 1, best - 1].find(isBeside);
  if (other === undefined) return withUnits(lines[best].cells, lines.slice(best + 1));
  const top = Math.min(best, other);
  return withUnits(joinHeadings(lines[top].cells, lines[top + 1].cells), lines.slice(top + 2));
}
