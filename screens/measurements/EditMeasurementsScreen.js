import { Fragment } from 'react';
import { SelectField } from '../../components/fields/SelectField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import {
  isAskedOf,
  MEASUREMENT_GROUPS,
  SIZE_CHARTS,
  sizeChartOf,
} from '../../functions/shared/measurements/catalogue.js';
import { useProfile } from '../../src/hooks/useProfile';
import { MeasurementField } from './MeasurementField';
import { PrivacyNote } from './PrivacyNote';
import { UnitsSwitch } from './UnitsSwitch';
import { useMeasurementEditor } from './useMeasurementEditor';

export function EditMeasurementsScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <LoadedPage title="Measurements" live={profile}>
      {() => <MeasurementsForm profile={profile} startAt={route.params?.field} />}
    </LoadedPage>
  );
}

function MeasurementsForm({ profile, startAt }) {
  const editor = useMeasurementEditor(profile, { startAt });
  const { member, draft, problems, scrollRef } = editor;
  const isListed = (field) => isAskedOf(draft, field) || member[field] != null || field in problems;
  const usualChart = SIZE_CHARTS[sizeChartOf({ gender: member.gender })];
  return (
    <FormPage title="Measurements" editor={editor} scrollRef={scrollRef}>
      {!profile.isOwn && <Text variant="heading">{member.fullName}</Text>}
      <UnitsSwitch />
      {MEASUREMENT_GROUPS.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          {fields.filter(isListed).map((field) => (
            <MeasurementField key={field} editor={editor} field={field} />
          ))}
          {fields.includes('size') && (
            <SelectField
              name="sizeChart"
              label="Size chart"
              options={SIZE_CHARTS}
              emptyLabel={usualChart ? `By gender (${usualChart.toLowerCase()})` : 'Not set'}
              hint="Gives the UK, US, French and Italian equivalents."
            />
          )}
        </Fragment>
      ))}
      <PrivacyNote isOwn={profile.isOwn} />
    </FormPage>
  );
}
