import { showNumber, t } from './language.js';
import { lowerAscii, tidyLine } from './text.js';

const MAX_KURUS = 100_000_000 * 100;
const CURRENCY = /^(₺|tl|try) ?| ?(₺|tl\.?|try|lira)$/g;
const UNGROUPED = /^(\d+)()(?:[.,](\d{0,2}))?$/;
// Lira have two decimals, so a mark before exactly three digits groups thousands.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

export const toKurus = (lira) => Math.round(lira * 100);
export const toLira = (kurus) => kurus / 100;

export const showAmount = (kurus) => `${kurus < 0 ? '−' : ''}₺${showNumber(toLira(Math.abs(kurus)).toFixed(2))}`;

/** For an amount as documents store it. */
export const showLira = (lira) => showAmount(toKurus(lira));

/** What to put in a field so that it reads back as `kurus`. */
export const typeAmount = (kurus) => showNumber(toLira(kurus).toFixed(kurus % 100 ? 2 : 0), { grouped: false });

export function readAmount(text) {
  const digits = lowerAscii(tidyLine(text)).replace(CURRENCY, '');
  if (/^[-−]/.test(digits)) return { error: t('input.amount.negative') };
  const match = UNGROUPED.exec(digits) ?? GROUPED.exec(digits);
  if (!match) return { error: t('input.amount.unreadable') };
  const kurus = Number(match[1].replace(/\D/g, '')) * 100 + Number((match[3] ?? '').padEnd(2, '0'));
  return kurus > MAX_KURUS
    ? { error: t('input.amount.tooLarge', { amount: showAmount(MAX_KURUS) }) }
    : { value: kurus };
}

/** Typed text as it will be understood, or undefined if it is not an amount. */
export function echoAmount(text) {
  const { value, error } = readAmount(text);
  return error ? undefined : showAmount(value);
}
