import { useEffect } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { MEASUREMENTS, sizeChartOf } from '../../functions/shared/measurements/catalogue.js';
import { BodyFigure } from './figure/BodyFigure';
import { MeasurementField } from './MeasurementField';

// The drawing takes what the rest of the page, with a question showing, leaves.
const REST_OF_PAGE = 510;
const [SHORTEST, TALLEST] = [160, 360];

export function MeasureStep({ editor, field, onDone }) {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - REST_OF_PAGE;
  const { scrollRef } = editor;

  useEffect(() => {
    const opening = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => opening.remove();
  }, [scrollRef]);

  return (
    <>
      <Card>
        <BodyFigure
          field={field}
          chart={sizeChartOf(editor.draft)}
          height={Math.min(TALLEST, Math.max(SHORTEST, room))}
        />
        <Text centered aria-live="polite">
          {MEASUREMENTS[field].help}
        </Text>
      </Card>
      <MeasurementField editor={editor} field={field} isAlone onSubmitEditing={onDone} />
    </>
  );
}
