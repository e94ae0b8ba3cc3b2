import { Fragment, useState } from 'react';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import {
  isAskedOf,
  MEASUREMENT_GROUPS,
  MEASUREMENTS,
  sizeChartOf,
} from '../../functions/shared/measurements/catalogue.js';
import { describeMeasurement } from '../../functions/shared/measurements/describe.js';
import { useProfile } from '../../src/hooks/useProfile';
import { useUnits } from '../../src/hooks/useUnits';
import { SizeLines } from './SizeLines';
import { UnitsSwitch } from './UnitsSwitch';
import { WeightToggle } from './WeightToggle';
import { describeConfirmation } from './wording';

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
    <Page title="All sizes" action={{ icon: 'create-outline', label: 'Edit sizes', onPress: open('EditMeasurements') }}>
      <Loaded live={profile}>
        {(member) => (
          <>
            {!profile.isOwn && <Text variant="heading">{member.fullName}</Text>}
            <UnitsSwitch />
            <Row
              icon="time-outline"
              title="History"
              subtitle={describeConfirmation(member, profile.isOwn)}
              onPress={open('MeasurementHistory')}
            />
            {MEASUREMENT_GROUPS.map(({ title, fields }) => (
              <Fragment key={title}>
                <SectionTitle title={title} />
                <Card>
                  <SizeLines lines={linesOf(member, fields)} />
                </Card>
                {fields.includes('weightKg') && <WeightToggle isShown={showsWeight} onChange={setShowsWeight} />}
              </Fragment>
            ))}
            <Text variant="hint">
              {sizeChartOf(member)
                ? 'Sizes are Turkish/EU. Equivalents marked ≈ vary by brand.'
                : 'Sizes are Turkish/EU. Choose a size chart when editing to see their equivalents abroad.'}
            </Text>
          </>
        )}
      </Loaded>
    </Page>
  );
}
