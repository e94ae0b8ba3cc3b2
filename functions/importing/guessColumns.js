import { readEmail } from '../shared/email.js';
import { isNothing } from '../shared/importing/cells.js';
import { fieldOfHeading, findJoint, lookUp, unitOfHeading } from '../shared/importing/columns.js';
import { MAY_HOLD_EMAIL } from '../shared/importing/vocabulary.js';
import { foldName } from '../shared/names.js';

/** Google Forms heads its addresses "Username". Microsoft Forms has an "Email" that says "anonymous" on every line. */
function fieldOfColumn(heading, texts) {
  const holdsAddresses = () => 2 * texts.filter((text) => readEmail(text).value).length > texts.length;
  if (MAY_HOLD_EMAIL.test(foldName(heading)) && holdsAddresses()) return 'email';
  const field = fieldOfHeading(heading);
  return field === 'email' && texts.length > 0 && texts.every((text) => /^anon[iy]m\w*$/i.test(text)) ? null : field;
}

const doubtOf = ({ heading, field, unit }) => (unit ? 1 : 0) + (lookUp(heading) === field ? 0 : 2);

/** Gives `[{ heading, field, unit, orders }]`. Of several columns for one field, the plainest gets it, then the fullest. */
export function guessColumns(headings, lines) {
  const fullness = new Map();
  const columns = headings.map((heading, place) => {
    const texts = lines.map(({ cells }) => cells[place]).filter((text) => !isNothing(text));
    const { joint, parts } = findJoint(heading);
    // Under the same heading again is a parent's detail, however full it is.
    if (!fullness.has(foldName(heading))) fullness.set(foldName(heading), texts.length);
    return {
      heading,
      field: fieldOfColumn(heading, texts),
      unit: unitOfHeading(heading),
      orders: joint ? { [joint]: parts } : {},
    };
  });
  const fullnessOf = ({ heading }) => fullness.get(foldName(heading));
  const byMerit = (one, other) => doubtOf(one) - doubtOf(other) || fullnessOf(other) - fullnessOf(one);
  return columns.map((column) => {
    const [best] = column.field ? columns.filter(({ field }) => field === column.field).sort(byMerit) : [];
    return column === best ? column : { ...column, field: null };
  });
}
