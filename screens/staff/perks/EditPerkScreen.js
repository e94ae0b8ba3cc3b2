import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { PERK_GROUPS, perkSchema } from '../../../functions/shared/perks.js';
import { perkSource, savePerk } from '../../../src/firebase/perks';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';

const BLANK = { group: 'service', title: '', description: '', code: '' };

export function EditPerkScreen({ route }) {
  const id = route.params?.id;
  const live = useLive(id && perkSource(id));
  if (!id) return <PerkForm heading="New perk" perk={BLANK} />;
  return (
    <LoadedPage title="Edit perk" live={live}>
      {(perk) => <PerkForm heading="Edit perk" perk={perk} />}
    </LoadedPage>
  );
}

function PerkForm({ heading, perk: { id, group, title, description, code, validUntil } }) {
  const editor = useEditor({
    schema: perkSchema,
    values: { group, title, description, code, validUntil: validUntil ?? '' },
    save: ({ typed, requestId }) => savePerk({ ...typed, id, requestId }),
  });
  return (
    <FormPage title={heading} editor={editor}>
      <SelectField name="group" label="Group" options={PERK_GROUPS} />
      <TextField name="title" label="Title" />
      <TextField name="description" label="Description" kind="note" />
      <TextField name="code" label="Code (optional)" kind="code" />
      <DayField
        name="validUntil"
        label="Last valid day"
        hint="Leave it empty for a perk that does not end."
        isOptional
      />
    </FormPage>
  );
}
