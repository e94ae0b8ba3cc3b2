import * as z from 'zod';
import { requiredChoice, requiredNote } from './fields.js';
import { labelsOf } from './language.js';

/** A card is read whole, so its length is bounded. */
export const MAX_RECOMMENDATIONS = 60;

export const NUTRITION_CATEGORIES = labelsOf('nutrition.category', [
  'breakfast',
  'lunch',
  'dinner',
  'snack',
  'hydration',
]);

export const recommendationSchema = z.object({ category: requiredChoice(NUTRITION_CATEGORIES), text: requiredNote() });
