import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { describeMeasurement } from '../../functions/shared/measurements/describe.js';
import { HEADLINE_SIZES } from '../../functions/shared/measurements/sizeCard.js';
import { useUnits } from '../../src/hooks/useUnits';
import { SizeTiles } from './SizeTiles';
import { describeConfirmation } from './wording';

/** The key sizes as their member sees them, or as staff do when `memberId` is given. */
export function MeasurementsSection({ member, memberId }) {
  const navigation = useNavigation();
  const [units] = useUnits();
  const open = (screen) => (field) => navigation.navigate(screen, { memberId, field });
  const tiles = HEADLINE_SIZES.map((field) => describeMeasurement(field, member, units, { short: true }));
  const hasSizes = tiles.some(({ shown }) => shown);
  const measure = memberId ? 'Take measurements' : 'Measure me';

  return (
    <>
      <SectionTitle
        title="Measurements"
        note={describeConfirmation(member, !memberId)}
        action={{ icon: 'create-outline', label: 'Edit measurements', onPress: open('EditMeasurements') }}
      />
      <SizeTiles tiles={tiles} onPress={open('EditMeasurements')} />
      <ButtonRow minWidth={140}>
        <Button label="All sizes" onPress={open('AllSizes')} />
        <Button
          variant="primary"
          label={hasSizes ? 'Share size card' : measure}
          onPress={open(hasSizes ? 'SizeCard' : 'MeasureMe')}
        />
      </ButtonRow>
      {hasSizes && (
        <Row
          icon="body-outline"
          title={measure}
          aria-label={measure}
          subtitle="Step by step, showing where the tape goes"
          onPress={open('MeasureMe')}
        />
      )}
    </>
  );
}
