import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { FirstRead } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { PERK_GROUPS, perkSchema } from '../../../functions/shared/perks.js';
import { perkSource, savePerk } from '../../../src/firebase/perks';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { showDay } from '../../../utils/dates';

const FIELDS = Object.keys(perkSchema.shape);
const LABELS = labelsOf('perks.field', FIELDS);

const draftOf = (perk) => Object.fromEntries(FIELDS.map((field) => [field, perk[field] ?? '']));

function showField(perk, field) {
  if (field === 'group') return labelOf(PERK_GROUPS, perk.group);
  return field === 'validUntil' && perk.validUntil ? showDay(perk.validUntil) : perk[field];
}

export function EditPerkScreen({ route }) {
  const id = route.params?.id;
  if (!id) return <PerkForm title={t('perks.new')} perk={{ group: 'service' }} />;
  return (
    <FirstRead title={t('perks.edit')} source={perkSource(id)}>
      {(perk) => <PerkForm title={t('perks.edit')} perk={perk} />}
    </FirstRead>
  );
}

function PerkForm({ title, perk }) {
  const start = { id: perk.id, revision: perk.revision, draft: draftOf(perk) };
  const editing = useMergingEditor(start, { schema: perkSchema, sourceOf: perkSource, draftOf, save: savePerk });
  return (
    <MergingFormPage title={title} labels={LABELS} showField={showField} {...editing}>
      <SelectField name="group" label={LABELS.group} options={PERK_GROUPS} />
      <TextField name="title" label={LABELS.title} />
      <TextField name="description" label={LABELS.description} kind="note" />
      <TextField name="code" label={LABELS.code} kind="code" />
      <DayField name="validUntil" label={LABELS.validUntil} hint={t('perks.endHint')} isOptional />
    </MergingFormPage>
  );
}
