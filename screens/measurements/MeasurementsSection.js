import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { t } from '../../functions/shared/language.js';
import { HEADLINE_SIZES } from '../../functions/shared/measurements/catalogue.js';
import { describeMeasurement } from '../../functions/shared/measurements/show.js';
import { hasAnyKeySize } from '../../functions/shared/measurements/wearer.js';
import { useUnits } from '../../src/hooks/usePreference';
import { useProfile } from '../../src/hooks/useProfile';
import { describeConfirmation } from './confirmation';
import { SizeTiles } from './SizeTiles';

const LinkRow = (row) => <Row aria-label={row.title} {...row} />;

const SizeActions = memo(function SizeActions({ memberId, hasSizes }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { memberId });
  const measure = memberId ? t('measurements.section.measure') : t('measurements.section.measureOwn');
  const share = memberId ? t('measurements.section.share') : t('measurements.section.shareOwn');
  return (
    <>
      <ButtonRow minWidth={130}>
        <Button label={t('measurements.section.setcard')} onPress={open('Setcard')} />
        <Button
          variant="primary"
          label={hasSizes ? share : measure}
          onPress={open(hasSizes ? 'SizeCard' : 'MeasureMe')}
        />
      </ButtonRow>
      {hasSizes && (
        <LinkRow
          icon="body-outline"
          title={measure}
          subtitle={t('measurements.section.measureHint')}
          onPress={open('MeasureMe')}
        />
      )}
      <LinkRow
        icon="list-outline"
        title={t('measurements.all.title')}
        subtitle={t('measurements.section.allHint')}
        onPress={open('AllSizes')}
      />
    </>
  );
});

/** The key sizes as their member sees them, or as staff do when `memberId` is given. */
export function MeasurementsSection({ memberId }) {
  const navigation = useNavigation();
  const [units] = useUnits();
  const member = useProfile(memberId).data;
  const edit = useCallback(
    (field) => navigation.navigate('EditMeasurements', { memberId, field }),
    [navigation, memberId],
  );
  if (!member) return null;
  const tiles = HEADLINE_SIZES.map((field) => describeMeasurement(field, member, units, { short: true }));

  return (
    <>
      <SectionTitle
        title={t('measurements.title')}
        note={describeConfirmation(member, !memberId)}
        action={{ icon: 'create-outline', label: t('measurements.section.edit'), onPress: edit }}
      />
      <SizeTiles tiles={tiles} onPress={edit} />
      <SizeActions memberId={memberId} hasSizes={hasAnyKeySize(member)} />
    </>
  );
}
