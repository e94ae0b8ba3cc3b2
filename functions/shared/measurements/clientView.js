import { ageOn, isMinor } from '../days.js';
import { datedAt } from '../freshness.js';
import { t } from '../language.js';
import { POLAROID_SLOTS, polaroidsOf } from '../polaroids.js';
import { labelsFor, SKILLS, SPOKEN_LANGUAGES, TALENTS } from '../talents.js';
import { HEADLINE_SIZES, MEASUREMENT_FIELDS, MEASUREMENTS } from './catalogue.js';
import { describeMeasurement, showKeySizes } from './show.js';
import { isOnChart } from './sizeDoubts.js';
import { mayHold } from './wearer.js';

export const SHARED_MEASUREMENTS = [...new Set([...HEADLINE_SIZES, ...MEASUREMENT_FIELDS])].filter(
  (field) => !MEASUREMENTS[field].isDiscreet && !MEASUREMENTS[field].isInternal,
);

function picturesOf(member) {
  const polaroids = polaroidsOf(member).map(({ slot, key, takenAt }) => ({
    key,
    takenAt,
    label: POLAROID_SLOTS[slot],
  }));
  return polaroids.length === 0 && member.photoKey ? [{ key: member.photoKey, label: member.fullName }] : polaroids;
}

/** Every paper says that its sizes are Turkish/EU, so one that is not must say so. */
function describeSize(field, member, units, today) {
  const size = describeMeasurement(field, member, units, { today });
  const isOffChart = MEASUREMENTS[field].kind === 'size' && !size.beside && !isOnChart(field, member[field], member);
  return isOffChart ? { ...size, beside: t('print.card.offChart') } : size;
}

/** All that a client may see of a member, in words. Whatever leaves the agency is made from this alone. */
export function clientViewOf(member, today, units = 'metric') {
  const given = SHARED_MEASUREMENTS.filter((field) => member[field] && mayHold(member, field, today));
  return {
    id: member.id,
    name: member.fullName,
    age: member.birthDate ? ageOn(member.birthDate, today) : null,
    isMinor: isMinor(member, today),
    talents: labelsFor(TALENTS, member.talents),
    spokenLanguages: labelsFor(SPOKEN_LANGUAGES, member.spokenLanguages),
    skills: labelsFor(SKILLS, member.skills),
    showreelUrl: member.showreelUrl ?? null,
    pictures: picturesOf(member),
    sizes: Object.fromEntries(given.map((field) => [field, describeSize(field, member, units, today)])),
    keySizes: showKeySizes(member, units),
    confirmedAt: datedAt(member, 'sizes'),
  };
}
