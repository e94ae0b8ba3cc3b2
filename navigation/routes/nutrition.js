import { NutritionScreen } from '../../screens/nutrition/NutritionScreen';
import { EditRecommendationScreen } from '../../screens/staff/nutrition/EditRecommendationScreen';

export default {
  member: { Nutrition: { path: 'nutrition', screen: () => NutritionScreen } },
  staff: {
    Nutrition: { path: 'members/:memberId/nutrition', screen: () => NutritionScreen },
    EditRecommendation: { path: 'members/:memberId/edit-recommendation/:id?', screen: () => EditRecommendationScreen },
  },
};
