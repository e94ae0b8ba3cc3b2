import { t } from '../language.js';
import { SIZE_CHARTS } from './catalogue.js';
import { euSizeOf, OTHER_COUNTRIES } from './charts.js';
import { splitQuantity } from './quantity.js';
import { showMeasurement } from './show.js';
import { isAgeSize, isLetterSize, splitForeignSize, tidySizeLabel } from './sizeLabel.js';
import { isMeasuredAsChild, sizeChartOf } from './wearer.js';

const ADULT_CHARTS = ['women', 'men'];
const OLDEST_AGE_SIZE = 16;

/** Children's clothes are also labelled by height, in steps of 6 cm. */
const isHeightSize = (size) => size >= 50 && size <= 182 && size % 6 === 2;

function chartsFor(field, member) {
  const own = sizeChartOf(member);
  if (field === 'braSize') return ['women'];
  if (own) return [own];
  return field === 'suitSize' ? ['men'] : ADULT_CHARTS;
}

export function isOnChart(field, label, member) {
  const mayBeChild =
    field !== 'braSize' && (!member.birthDate || isMeasuredAsChild(member) || sizeChartOf(member) === 'children');
  if (isAgeSize(label)) return mayBeChild;
  const charts = sizeChartOf(member) === 'children' ? ADULT_CHARTS : chartsFor(field, member);
  const isKnown = (size) =>
    isLetterSize(size) ||
    (mayBeChild && isHeightSize(size)) ||
    charts.some((chart) => euSizeOf(field, size, 'EU', chart) === size);
  return label.split('/').every(isKnown) || (field === 'braSize' && euSizeOf(field, label, 'EU', 'women') !== null);
}

/** Each EU size that `size` could mean, with the countries (and if it matters, the chart) where it does. */
function listChoices(field, size, countries, charts) {
  const readings = charts.flatMap((chart) =>
    countries.map((country) => ({ chart, country, value: euSizeOf(field, size, country, chart) })),
  );
  return [...new Set(readings.map(({ value }) => value))].filter(Boolean).map((value) => {
    const distinct = (part) => [...new Set(readings.filter((one) => one.value === value).map((one) => one[part]))];
    const abroad = `${distinct('country').join('/')} ${showMeasurement(field, size)}`;
    const [chart] = distinct('chart');
    return { value, origin: distinct('chart').length < charts.length ? `${abroad} (${SIZE_CHARTS[chart]})` : abroad };
  });
}

function offer(field, choices, isCountryNamed) {
  if (choices.length === 0) return null;
  if (choices.length > 1) {
    return {
      question: t(isCountryNamed ? 'measurements.doubt.whichChart' : 'measurements.doubt.whichCountry'),
      choices,
    };
  }
  const [{ value, origin }] = choices;
  const question = isCountryNamed
    ? t('measurements.doubt.equals', { origin, size: showMeasurement(field, value) })
    : t('measurements.doubt.didYouMean', { meant: origin });
  return { question, suggestion: value };
}

/** Null for a range such as "39-40", which is no one size. An American label may add W or M. */
function readShoeNumber(text) {
  const terms = splitQuantity(text.replace(/^[wm]|[wm]$/i, ''));
  return terms?.length === 1 ? terms[0].amount : null;
}

/**
 * What typed `text` would be here if it is another country's size: a `question` with one `suggestion`,
 * or with `choices` of `{ value, origin }` when the country or chart is unclear. Null if no chart has it.
 */
export function offerEuSize(field, text, member) {
  const { country, size: typed = text } = splitForeignSize(text) ?? {};
  const size = field === 'shoeSize' ? readShoeNumber(typed) : tidySizeLabel(typed);
  if (size == null) return null;
  if (country && isLetterSize(size)) return offer(field, [{ value: size, origin: `${country} ${size}` }], true);
  const countries = country ? [country] : OTHER_COUNTRIES;
  return offer(field, listChoices(field, size, countries, chartsFor(field, member)), Boolean(country));
}

/** Like `offerEuSize`, for a size label that can be stored. Null if it is on the member's chart. */
export function doubtSizeLabel(field, label, member) {
  if (isOnChart(field, label, member)) return null;
  const isAge = sizeChartOf(member) === 'children' && isAgeSize(`${label}Y`) && parseInt(label, 10) <= OLDEST_AGE_SIZE;
  const choices = isAge
    ? [{ value: `${label}Y`, origin: showMeasurement(field, `${label}Y`) }]
    : listChoices(field, label, ['EU', ...OTHER_COUNTRIES], chartsFor(field, member));
  const size = showMeasurement(field, label);
  return offer(field, choices, false) ?? { question: t('measurements.doubt.noChart', { size }) };
}
