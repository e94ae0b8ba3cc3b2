// What depends on who is measured: their chart, what they are asked, and what it is called.
import { ageOn, isMinor } from '../days.js';
import { t } from '../language.js';
import { KEY_MEASUREMENTS, MEASUREMENTS, SIZE_CHARTS } from './catalogue.js';

const ADULT_SIZES_FROM_AGE = 14;
/** A younger child may be under the least height or shoe size that can be stored. */
const ALL_KEY_SIZES_FROM_AGE = 6;
const CHART_BY_GENDER = { female: 'women', male: 'men' };

// The security rules know only this clock, and the form must agree with them about a birthday.
const utcDay = () => new Date().toISOString().slice(0, 10);

const isYoungerThan = (years, { birthDate }, today) => Boolean(birthDate) && ageOn(birthDate, today) < years;

export const isMeasuredAsChild = (member, today = utcDay()) => isMinor(member, today);

/** The member's chosen chart, else the one that their age or gender suggests, else null. */
export function sizeChartOf(member, today = utcDay()) {
  if (Object.hasOwn(SIZE_CHARTS, member.sizeChart)) return member.sizeChart;
  return isYoungerThan(ADULT_SIZES_FROM_AGE, member, today) ? 'children' : (CHART_BY_GENDER[member.gender] ?? null);
}

export const mayHold = (member, field, today) => !(MEASUREMENTS[field].isForAdults && isMeasuredAsChild(member, today));

export function isAskedOf(member, field) {
  if (!mayHold(member, field)) return false;
  if (member[field] != null) return true;
  const [{ chart, kind }, own] = [MEASUREMENTS[field], sizeChartOf(member)];
  return kind === 'jeans' ? own !== 'children' : !chart || !own || chart === own;
}

/** The sizes can be confirmed only when this is empty. */
export function findMissingKeySizes(member) {
  const excused = isYoungerThan(ALL_KEY_SIZES_FROM_AGE, member, utcDay()) ? ['heightCm', 'shoeSize'] : [];
  return KEY_MEASUREMENTS.filter((field) => !member[field] && !excused.includes(field));
}

export const hasAnyKeySize = (member) => KEY_MEASUREMENTS.some((field) => member[field]);

/** With no `member`, the name that suits anyone. */
export function measurementLabel(field, member, { short = false, today } = {}) {
  const { label, shortLabel } = MEASUREMENTS[field];
  if (field !== 'chestCm') return short ? shortLabel : label;
  if (!member) return label;
  const hasBust = sizeChartOf(member, today) === 'women' && !isMeasuredAsChild(member, today);
  return hasBust ? t('measurements.bust') : shortLabel;
}
