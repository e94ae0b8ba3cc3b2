import { groupThousands, lowerAscii, tidyLine } from './text.js';

const MAX_KURUS = 100_000_000 * 100;
const CURRENCY = /^(₺|tl|try) ?| ?(₺|tl\.?|try|lira)$/g;
const UNGROUPED = /^(\d+)()(?:[.,](\d{0,2}))?$/;
// Lira have two decimals, so a mark before exactly three digits groups thousands.
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

export const toKurus = (lira) => Math.round(lira * 100);
export const toLira = (kurus) => kurus / 100;

export function showAmount(kurus) {
  const size = Math.abs(kurus);
  return `${kurus < 0 ? '−' : ''}₺${groupThousands(Math.floor(size / 100))}.${String(size % 100).padStart(2, '0')}`;
}

/** For an amount as documents store it. */
export const showLira = (lira) => showAmount(toKurus(lira));

/** What to put in a field so that it reads back as `kurus`. */
export const typeAmount = (kurus) => toLira(kurus).toFixed(kurus % 100 ? 2 : 0);

export function readAmount(text) {
  const digits = lowerAscii(tidyLine(text)).replace(CURRENCY, '');
  if (/^[-−]/.test(digits)) return { error: 'Enter the amount without a minus sign.' };
  const match = UNGROUPED.exec(digits) ?? GROUPED.exec(digits);
  if (!match) return { error: 'Enter an amount in lira with at most two decimals, such as 1500.50.' };
  const kurus = Number(match[1].replace(/\D/g, '')) * 100 + Number((match[3] ?? '').padEnd(2, '0'));
  return kurus > MAX_KURUS ? { error: `An amount can be at most ${showAmount(MAX_KURUS)}.` } : { value: kurus };
}

/** Typed text as it will be understood, or undefined if it is not an amount. */
export function echoAmount(text) {
  const { value, error } = readAmount(text);
  return error ? undefined : showAmount(value);
}
