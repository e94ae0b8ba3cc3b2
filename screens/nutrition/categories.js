import { NUTRITION_CATEGORIES } from '../../functions/shared/nutrition.js';

const ICONS = {
  breakfast: 'cafe-outline',
  lunch: 'restaurant-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
  hydration: 'water-outline',
};

/** In the order of the card's pages. */
export const CATEGORY_PAGES = Object.entries(NUTRITION_CATEGORIES).map(([category, label]) => ({
  category,
  label,
  icon: ICONS[category],
}));
