import * as z from 'zod';
import { requiredChoice, requiredNote } from './fields.js';

/** A card is read whole, so its length is bounded. */
export const MAX_RECOMMENDATIONS = 60;

export const NUTRITION_CATEGORIES = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
  hydration: 'Hydration',
};

export const recommendationSchema = z.object({ category: requiredChoice(NUTRITION_CATEGORIES), text: requiredNote() });
