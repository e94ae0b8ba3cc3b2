import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { FirstRead } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { RemoveButton } from '../../../components/RemoveButton';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { NUTRITION_CATEGORIES, recommendationSchema } from '../../../functions/shared/nutrition.js';
import { recommendationSource, removeRecommendation, saveRecommendation } from '../../../src/firebase/nutrition';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';

const LABELS = labelsOf('nutrition.field', ['category', 'text']);

const draftOf = ({ category, text }) => ({ category, text });
const showField = ({ category, text }, field) => (field === 'text' ? text : labelOf(NUTRITION_CATEGORIES, category));

export function EditRecommendationScreen({ route }) {
  const { id, memberId, category = 'breakfast' } = route.params;
  if (!id) return <RecommendationForm memberId={memberId} category={category} text="" />;
  return (
    <FirstRead title={t('nutrition.title')} source={recommendationSource(id)}>
      {(recommendation) => <RecommendationForm {...recommendation} />}
    </FirstRead>
  );
}

function RecommendationForm({ id, revision, memberId, ...recommendation }) {
  const start = { id, revision, draft: draftOf(recommendation) };
  const editing = useMergingEditor(start, {
    schema: recommendationSchema,
    sourceOf: recommendationSource,
    draftOf,
    save: (fields) => saveRecommendation({ ...fields, memberId }),
  });
  return (
    <MergingFormPage title={t('nutrition.title')} labels={LABELS} showField={showField} {...editing}>
      <WhoseRecord memberId={memberId} />
      <SelectField name="category" label={LABELS.category} options={NUTRITION_CATEGORIES} />
      <TextField name="text" label={LABELS.text} kind="note" />
      {Boolean(id) && (
        <RemoveButton
          question={t('nutrition.remove.question')}
          consequence={t('nutrition.remove.consequence')}
          success={t('nutrition.remove.done')}
          remove={() => removeRecommendation(id)}
        />
      )}
    </MergingFormPage>
  );
}
