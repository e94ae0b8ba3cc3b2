import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { describeMeasurement } from '../../functions/shared/measurements/describe.js';
import { showMeasurement } from '../../functions/shared/measurements/show.js';
import { useUnits } from '../../src/hooks/useUnits';
import { SizeTiles } from './SizeTiles';

/** The end of "Measure me": everything that the one save will change or confirm. */
export function MeasureReview({ editor: { member, draft }, steps, checked, onRevise, onAddExtras }) {
  const [units] = useUnits();

  function outcomeOf(field) {
    const [before, after] = [member[field] ?? null, draft[field] ?? null];
    if (before === after) return checked.includes(field) && after ? 'No change' : 'Skipped';
    if (before === null) return 'New';
    return MEASUREMENTS[field].isDiscreet ? 'Changed' : `Was ${showMeasurement(field, before, units)}`;
  }

  const tiles = steps.map((field) => ({
    ...describeMeasurement(field, draft, units, { short: true }),
    ...(MEASUREMENTS[field].isDiscreet && draft[field] && { shown: '•••' }),
    beside: outcomeOf(field),
  }));

  return (
    <>
      <Text>Nothing is saved yet. Tap a value to change it.</Text>
      <SizeTiles tiles={tiles} onPress={onRevise} />
      {onAddExtras && (
        <Row
          icon="add-circle-outline"
          title="Add weight and wardrobe sizes"
          subtitle="Optional: inseam, neck, sleeve and more"
          onPress={onAddExtras}
        />
      )}
    </>
  );
}
