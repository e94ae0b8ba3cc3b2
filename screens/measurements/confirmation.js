import { CheckRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { showDay } from '../../functions/shared/days.js';
import { datedAt } from '../../functions/shared/freshness.js';
import { t } from '../../functions/shared/language.js';
import { showKeySizes } from '../../functions/shared/measurements/show.js';
import { findMissingKeySizes, hasAnyKeySize, measurementLabel } from '../../functions/shared/measurements/wearer.js';
import { useUnits } from '../../src/hooks/usePreference';
import { localDay, nameNearDay } from '../../utils/dates';

/** Who a stored 'member' or 'staff' is to the reader, as the last part of a key in the catalogue. */
export function actorOf(by, isOwn) {
  if (by === 'member') return isOwn ? 'you' : 'member';
  return by === 'staff' ? by : 'unknown';
}

/** "Confirmed 2 March, by you", or null while there are no sizes. */
export function describeConfirmation(member, isOwn) {
  const time = datedAt(member, 'sizes');
  if (!time) return hasAnyKeySize(member) ? t('measurements.unconfirmed') : null;
  const day = nameNearDay(localDay(time)) ?? showDay(localDay(time));
  return t(`measurements.confirmed.${actorOf(member.confirmedBy, isOwn)}`, { day });
}

/** What stands in the way of confirming, or null. */
export function describeMissingSizes(member) {
  const labels = findMissingKeySizes(member).map((field) => measurementLabel(field, member));
  return labels.length > 0 ? t('measurements.confirm.missing', { fields: labels.join(', ') }) : null;
}

/** The one tap that makes the save of a `useMeasurementEditor` a confirmation too. */
export function ConfirmSizesRow({ editor: { draft, confirmsSizes, setConfirmsSizes } }) {
  const [units] = useUnits();
  const missing = describeMissingSizes(draft);
  if (missing) return <Text variant="hint">{missing}</Text>;
  return (
    <CheckRow
      title={t('measurements.confirm.title')}
      subtitle={showKeySizes(draft, units)}
      isChecked={confirmsSizes}
      onChange={setConfirmsSizes}
    />
  );
}
