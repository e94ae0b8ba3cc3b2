import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../components/fields/Input';
import { Select } from '../../components/fields/Select';
import { useBringIntoView } from '../../components/pageScroll';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { fontSize, space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import { bindSizes, describeMeasurement, showMeasurement } from '../../functions/shared/measurements/show.js';
import { doubtSizeLabel } from '../../functions/shared/measurements/sizeDoubts.js';
import { showUnit } from '../../functions/shared/measurements/units.js';
import { sizeChartOf } from '../../functions/shared/measurements/wearer.js';
import { joinFacts } from '../../utils/words';
import { WeightToggle } from './privacy';
import { SlipNotice } from './SlipNotice';
import { useEntry } from './useEntry';

/** The unit in each box. Feet and inches have a box each, so that a number pad is enough. */
const BOXES = {
  height: { metric: ['cm'], imperial: ['ft', 'in'] },
  length: { metric: ['cm'], imperial: ['in'] },
  weight: { metric: ['kg'], imperial: ['lb'] },
  shoe: { metric: ['EU'], imperial: ['EU'] },
};
const JEANS_LETTERS = { jeansWaist: 'W', jeansLength: 'L' };

export const isChildSize = (field, member) => field === 'size' && sizeChartOf(member) === 'children';

/** One measurement of a `useMeasurementEditor`. When `isAlone` on its page it is larger. */
export function MeasurementField({ editor, field, isAlone = false, onSubmitEditing }) {
  const { kind, max, options, isDiscreet } = MEASUREMENTS[field];
  const { member, draft, attention } = editor;
  const bringIntoView = useBringIntoView();
  const entry = useEntry(editor, field);
  const [isAskedFor, setIsAskedFor] = useState(entry.isEdited);
  const isVeiled = isDiscreet && member[field] != null && !entry.isEdited && !isAskedFor;
  const frame = useRef(null);
  const firstBox = useRef(null);

  useEffect(() => {
    if (attention.field !== field || attention.typingIn) return;
    firstBox.current?.focus();
    bringIntoView(frame.current);
  }, [attention, field, bringIntoView]);

  const { label, beside } = describeMeasurement(field, draft, entry.units);
  if (isVeiled) return <WeightToggle isShown={false} onChange={() => setIsAskedFor(true)} />;
  if (options) {
    return (
      <View ref={frame} collapsable={false}>
        <Select
          label={label}
          options={options}
          emptyLabel={t('measurements.notSet')}
          value={entry.texts[0]}
          onChange={entry.type}
        />
      </View>
    );
  }

  const boxes = BOXES[kind]?.[entry.units] ?? [JEANS_LETTERS[field]];
  const example = isChildSize(field, draft) ? t('measurements.childSize.example') : MEASUREMENTS[field].example;
  const textKeyboard = kind === 'size' ? 'code' : 'text';
  const isPair = boxes.length > 1;
  // A stored size may be another country's too. That question holds up no save.
  const standingDoubt =
    kind === 'size' && !entry.isEdited && member[field] && doubtSizeLabel(field, member[field], draft);
  const problem = entry.isTyping ? null : (editor.problems[field] ?? standingDoubt);
  const last = (isAlone || entry.isEdited) && kind !== 'text' && showMeasurement(field, member[field], entry.units);
  const lastTime = last && t('measurements.form.lastTime', { value: last.replace(/ (cm|kg|lb)$/, '') });

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Spread>
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        <Text variant="hint">{joinFacts(!entry.isUnread && bindSizes(beside), isPair && lastTime)}</Text>
      </Spread>
      <View style={styles.boxes}>
        {boxes.map((unit, box) => (
          <View key={box} style={styles.box}>
            <Input
              ref={box === 0 ? firstBox : null}
              label={isPair ? t(`measurements.boxLabel.${unit}`, { label }) : label}
              hidesLabel
              kind={max ? 'number' : textKeyboard}
              placeholder={example && t('measurements.form.example', { example })}
              value={entry.texts[box] ?? ''}
              suffix={joinFacts(showUnit(unit), !isPair && lastTime)}
              error={isPair ? null : problem?.error}
              aria-invalid={Boolean(problem?.error)}
              onChangeText={(text) => entry.type(text, box)}
              // Leaving the feet for the inches is not the end of typing.
              onBlur={box === boxes.length - 1 ? entry.stopTyping : undefined}
              onSubmitEditing={onSubmitEditing}
              style={isAlone && styles.large}
            />
          </View>
        ))}
      </View>
      {boxes.includes('in') && (isAlone || isPair) && !problem && (
        <Text variant="hint">{t('measurements.form.inchParts')}</Text>
      )}
      {isPair && Boolean(problem?.error) && (
        <Text variant="hint" tone="danger" role="alert">
          {problem.error}
        </Text>
      )}
      {Boolean(problem?.question) && <SlipNotice field={field} problem={problem} entry={entry} value={draft[field]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  label: { lineHeight: 17 },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1 },
  large: { minHeight: 58, fontSize: fontSize.title },
});
