import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { RemoveButton } from '../../../components/RemoveButton';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { NUTRITION_CATEGORIES, recommendationSchema } from '../../../functions/shared/nutrition.js';
import { recommendationSource, removeRecommendation, saveRecommendation } from '../../../src/firebase/nutrition';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';

export function EditRecommendationScreen({ route }) {
  const { id, memberId, category = 'breakfast' } = route.params;
  const live = useLive(id && recommendationSource(id));
  if (!id) return <RecommendationForm memberId={memberId} category={category} text="" />;
  return (
    <LoadedPage title="Nutrition card" live={live}>
      {(recommendation) => <RecommendationForm {...recommendation} />}
    </LoadedPage>
  );
}

function RecommendationForm({ id, memberId, category, text }) {
  const editor = useEditor({
    schema: recommendationSchema,
    values: { category, text },
    save: ({ typed, requestId }) => saveRecommendation({ ...typed, id, memberId, requestId }),
  });
  return (
    <FormPage title="Nutrition card" editor={editor}>
      <WhoseRecord memberId={memberId} />
      <SelectField name="category" label="Category" options={NUTRITION_CATEGORIES} />
      <TextField name="text" label="Recommendation" kind="note" />
      {Boolean(id) && (
        <RemoveButton
          question="Remove this recommendation?"
          consequence="It will no longer be on the member's card."
          success="Recommendation removed"
          remove={() => removeRecommendation(id)}
        />
      )}
    </FormPage>
  );
}
