import { Fragment } from 'react';
import { SelectField } from '../../components/fields/Select';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { t } from '../../functions/shared/language.js';
import { KEY_MEASUREMENTS, MEASUREMENT_GROUPS, SIZE_CHARTS } from '../../functions/shared/measurements/catalogue.js';
import { sizeChartOf } from '../../functions/shared/measurements/wearer.js';
import { useProfile } from '../../src/hooks/useProfile';
import { ConfirmSizesRow } from './confirmation';
import { MeasurementField } from './MeasurementField';
import { PrivacyNote } from './privacy';
import { UnitsSwitch } from './UnitsSwitch';
import { useMeasurementEditor } from './useMeasurementEditor';

export function EditMeasurementsScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <LoadedPage title={t('measurements.title')} live={profile}>
      {() => <MeasurementsForm profile={profile} startAt={route.params?.field} />}
    </LoadedPage>
  );
}

function MeasurementsForm({ profile, startAt }) {
  const editor = useMeasurementEditor(profile, { startAt });
  const { draft, isAsked, scrollRef } = editor;
  const usualChart = SIZE_CHARTS[sizeChartOf({ ...draft, sizeChart: null })];
  return (
    <FormPage title={t('measurements.title')} editor={editor} scrollRef={scrollRef}>
      {!profile.isOwn && <Text variant="heading">{draft.fullName}</Text>}
      <UnitsSwitch />
      {Object.entries(MEASUREMENT_GROUPS).map(([group, fields]) => (
        <Fragment key={group}>
          <SectionTitle title={t(`measurements.group.${group}`)} />
          {fields.filter(isAsked).map((field) => (
            <Fragment key={field}>
              <MeasurementField editor={editor} field={field} />
              {field === KEY_MEASUREMENTS.at(-1) && <ConfirmSizesRow editor={editor} />}
            </Fragment>
          ))}
          {fields.includes('size') && (
            <SelectField
              name="sizeChart"
              label={t('measurements.form.chart')}
              options={SIZE_CHARTS}
              emptyLabel={
                usualChart ? t('measurements.form.usualChart', { chart: usualChart }) : t('measurements.notSet')
              }
              hint={t('measurements.form.chartHint')}
            />
          )}
        </Fragment>
      ))}
      <PrivacyNote isOwn={profile.isOwn} />
    </FormPage>
  );
}
