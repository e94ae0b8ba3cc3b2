import { removeRecommendation } from './removeRecommendation.js';
import { saveRecommendation } from './saveRecommendation.js';

export default { staffActions: { saveRecommendation, removeRecommendation } };
