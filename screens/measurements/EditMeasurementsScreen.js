import * as z from 'zod';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { optionalInput } from '../../functions/shared/fields.js';
import { MEASUREMENT_FIELDS, measurementLabel, MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { readMeasurement } from '../../functions/shared/measurements/read.js';
import { useEditor } from '../../src/hooks/useEditor';
import { useProfile } from '../../src/hooks/useProfile';

const perField = (valueOf) => Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, valueOf(field)]));
const schema = z.object(perField((field) => optionalInput((text) => readMeasurement(field, text, 'metric'))));

export function EditMeasurementsScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <LoadedPage title="Measurements" live={profile}>
      {() => <MeasurementsForm profile={profile} />}
    </LoadedPage>
  );
}

function MeasurementsForm({ profile }) {
  const values = perField((field) => String(profile.data[field] ?? ''));
  const editor = useEditor({ schema, values, save: ({ changed }) => profile.save(changed) });
  return (
    <FormPage title="Measurements" editor={editor}>
      {MEASUREMENT_FIELDS.map((field) => {
        const { options } = MEASUREMENTS[field];
        const props = { name: field, label: measurementLabel(field, profile.data) };
        return options ? (
          <SelectField key={field} {...props} options={options} emptyLabel="Not set" />
        ) : (
          <TextField key={field} {...props} />
        );
      })}
    </FormPage>
  );
}
