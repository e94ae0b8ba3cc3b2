import { useEffect } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/Select';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { isMeasuredAsChild, sizeChartOf } from '../../../functions/shared/measurements/wearer.js';
import { GENDERS } from '../../../functions/shared/member.js';
import { isChildSize, MeasurementField } from '../MeasurementField';
import { BodyFigure } from './BodyFigure';

// The drawing takes what the rest of the page, with a question showing, leaves.
const REST_OF_PAGE = 510;
const [SHORTEST, TALLEST] = [160, 360];

export function WearerStep() {
  return (
    <>
      <Text>{t('measurements.steps.about')}</Text>
      <SelectField name="gender" label={t('measurements.steps.gender')} options={GENDERS} />
      <DayField name="birthDate" label={t('measurements.steps.birthDate')} isOptional openingDay="2000-01-01" />
    </>
  );
}

export function MeasureStep({ editor, field, onDone }) {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - REST_OF_PAGE;
  const { draft, scrollRef } = editor;

  useEffect(() => {
    const opening = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => opening.remove();
  }, [scrollRef]);

  return (
    <>
      <Card>
        <BodyFigure
          field={field}
          build={isMeasuredAsChild(draft) ? 'children' : sizeChartOf(draft)}
          height={Math.min(TALLEST, Math.max(SHORTEST, room))}
        />
        <Text centered aria-live="polite">
          {isChildSize(field, draft) ? t('measurements.childSize.guide') : t(`measurements.guide.${field}`)}
        </Text>
      </Card>
      <MeasurementField editor={editor} field={field} isAlone onSubmitEditing={onDone} />
    </>
  );
}
