import { summariseSizes } from '../../functions/shared/measurements/show.js';
import { joinFacts } from '../../utils/words';

/** The six numbers that every brief asks for: "178 · 84-60-89 · size 36 · shoe 39". A label never wraps away from its size. */
export function showKeySizes(member, units) {
  const { size, shoeSize } = member;
  return joinFacts(summariseSizes(member, units), size && `size\u00a0${size}`, shoeSize && `shoe\u00a0${shoeSize}`);
}
