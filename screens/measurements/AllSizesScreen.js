import { Fragment, useState } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { t } from '../../functions/shared/language.js';
import { MEASUREMENT_GROUPS, MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { describeMeasurement } from '../../functions/shared/measurements/show.js';
import { isAskedOf, sizeChartOf } from '../../functions/shared/measurements/wearer.js';
import { useUnits } from '../../src/hooks/usePreference';
import { useProfile } from '../../src/hooks/useProfile';
import { describeConfirmation } from './confirmation';
import { WeightToggle } from './privacy';
import { SizeLines } from './SizeLines';
import { UnitsSwitch } from './UnitsSwitch';

export function AllSizesScreen({ navigation, route }) {
  const memberId = route.params?.memberId;
  const profile = useProfile(memberId);
  const [units] = useUnits();
  const [showsWeight, setShowsWeight] = useState(false);
  const open = (screen) => () => navigation.navigate(screen, { memberId });

  const linesOf = (member, fields) =>
    fields
      .filter((field) => isAskedOf(member, field) && (showsWeight || !MEASUREMENTS[field].isDiscreet))
      .map((field) => describeMeasurement(field, member, units));

  return (
    <Page
      title={t('measurements.all.title')}
      action={{ icon: 'create-outline', label: t('measurements.all.edit'), onPress: open('EditMeasurements') }}
    >
      <Loaded live={profile}>
        {(member) => (
          <>
            {!profile.isOwn && <Text variant="heading">{member.fullName}</Text>}
            <UnitsSwitch />
            <Row
              icon="time-outline"
              title={t('measurements.history.title')}
              subtitle={describeConfirmation(member, profile.isOwn)}
              onPress={open('MeasurementHistory')}
            />
            {Object.entries(MEASUREMENT_GROUPS).map(([group, fields]) => (
              <Fragment key={group}>
                <SectionTitle title={t(`measurements.group.${group}`)} />
                <Card>
                  <SizeLines lines={linesOf(member, fields)} />
                </Card>
                {fields.includes('weightKg') && <WeightToggle isShown={showsWeight} onChange={setShowsWeight} />}
              </Fragment>
            ))}
            <Text variant="hint">
              {sizeChartOf(member) ? t('measurements.all.withChart') : t('measurements.all.withoutChart')}
            </Text>
          </>
        )}
      </Loaded>
    </Page>
  );
}
