import { limit, orderBy } from 'firebase/firestore';
import { MAX_RECOMMENDATIONS } from '../../functions/shared/nutrition.js';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

export const recommendationSource = (id) => documentSource('nutrition', id);

export const nutritionCardSource = (memberId) =>
  listSource('nutrition', `member=${memberId}`, [
    where('memberId', '==', memberId),
    orderBy('createdAt'),
    limit(MAX_RECOMMENDATIONS),
  ]);

export const saveRecommendation = (recommendation) => callAsStaff('saveRecommendation', recommendation);
export const removeRecommendation = (id) => callAsStaff('removeRecommendation', { id });
