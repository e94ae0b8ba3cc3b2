import { dayAt } from '../core/time.js';
import { ageOn } from '../shared/days.js';
import { t } from '../shared/language.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../shared/measurements/catalogue.js';
import { hasUnits, showMeasurement } from '../shared/measurements/show.js';
import { mayHold } from '../shared/measurements/wearer.js';
import { GENDERS } from '../shared/member.js';
import { labelsFor, WORK_LISTS } from '../shared/talents.js';

function measurementColumn(field, today) {
  const { label, shortLabel } = MEASUREMENTS[field];
  const valueOf = (member) => (hasUnits(field) ? member[field] : showMeasurement(field, member[field]));
  return [
    hasUnits(field) ? `${shortLabel} (cm)` : label,
    (member) => (mayHold(member, field, today) ? valueOf(member) : null),
  ];
}

const listColumn = ([field, labels]) => [
  t(`roster.filter.${field}`),
  (member) => labelsFor(labels, member[field]).join(', '),
];

/** A row of headings and one for each member. Ages and lengths are numbers; sizes, phones and the rest are text. */
export function tabulateMembers(members, today) {
  const shared = MEASUREMENT_FIELDS.filter((field) => !MEASUREMENTS[field].isDiscreet);
  const columns = [
    [t('roster.export.name'), ({ fullName }) => fullName],
    [t('roster.filter.gender'), ({ gender }) => GENDERS[gender]],
    [t('roster.filter.age'), ({ birthDate }) => birthDate && ageOn(birthDate, today)],
    [t('roster.filter.city'), ({ address }) => address?.city],
    ...shared.map((field) => measurementColumn(field, today)),
    ...Object.entries(WORK_LISTS).map(listColumn),
    [t('roster.export.confirmed'), ({ measuredAt }) => measuredAt && dayAt(measuredAt.toDate())],
    [t('roster.export.phone'), ({ phone }) => phone],
    [t('roster.export.email'), ({ email }) => email],
  ];
  const rows = members.map((member) => columns.map(([, valueOf]) => valueOf(member) ?? ''));
  return [columns.map(([heading]) => heading), ...rows];
}
