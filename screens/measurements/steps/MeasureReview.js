import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { MEASUREMENTS } from '../../../functions/shared/measurements/catalogue.js';
import { describeMeasurement, showMeasurement } from '../../../functions/shared/measurements/show.js';
import { useUnits } from '../../../src/hooks/usePreference';
import { ConfirmSizesRow } from '../confirmation';
import { SizeTiles } from '../SizeTiles';

/** The end of "Measure me": everything that the one save will change or confirm. */
export function MeasureReview({ editor, fields, taken, onRevise, onAddExtras }) {
  const { member, draft } = editor;
  const [units] = useUnits();

  function outcomeOf(field) {
    const [before, after] = [member[field] ?? null, draft[field] ?? null];
    if (before === after)
      return field in taken && after ? t('measurements.steps.same') : t('measurements.steps.skipped');
    if (before === null) return t('measurements.steps.added');
    if (MEASUREMENTS[field].isDiscreet) return t('measurements.steps.changed');
    return t('measurements.steps.was', { value: showMeasurement(field, before, units) });
  }

  const tiles = fields.map((field) => ({
    ...describeMeasurement(field, draft, units, { short: true }),
    ...(MEASUREMENTS[field].isDiscreet && draft[field] && { shown: '•••' }),
    beside: outcomeOf(field),
  }));

  return (
    <>
      <Text>{t('measurements.steps.unsaved')}</Text>
      <SizeTiles tiles={tiles} onPress={onRevise} />
      <ConfirmSizesRow editor={editor} />
      {onAddExtras && (
        <Row
          icon="add-circle-outline"
          title={t('measurements.steps.addExtras')}
          subtitle={t('measurements.steps.extrasHint')}
          onPress={onAddExtras}
        />
      )}
    </>
  );
}
