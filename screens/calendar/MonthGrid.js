import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { colors, radius, space, TOUCH_SIZE } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { itemsOn, shiftMonth, weeksOf } from '../../functions/shared/agenda.js';
import { showDay, showMonth, showShortWeekday } from '../../functions/shared/days.js';
import { labelsOf, t } from '../../functions/shared/language.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MARKS = labelsOf('calendar.mark', ['confirmed', 'option', 'event', 'dayOff']);
/** Seven columns leave no room for more. */
const MOST_TEXT_SCALE = 1.4;

/**
 * A month with the `agenda` marked on it. `isChosen(day)` lights a day up, and only those for which
 * `canPress(day)` holds answer with `onPress(day)`. There is no way back past `firstMonth`, if given.
 */
export function MonthGrid({ month, onMonth, firstMonth, today, agenda, isChosen, canPress, onPress }) {
  // On a narrow phone the card reaches into the page's margins, so that each day is still a thumb wide.
  const spare = (useWindowDimensions().width - 2 * space.lg - WEEKDAYS.length * TOUCH_SIZE) / 2;
  const fit = spare < 0 ? { marginHorizontal: spare } : { paddingHorizontal: Math.min(spare, space.sm) };

  const renderDay = (day) => (
    <Day
      key={day}
      day={day}
      today={today}
      marks={Object.keys(MARKS).filter((mark) => itemsOn(agenda, day).some((item) => item.mark === mark))}
      isChosen={isChosen(day)}
      disabled={!canPress(day)}
      onPress={() => onPress(day)}
    />
  );

  return (
    <View style={[styles.card, fit]}>
      <Spread>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previous')}
          disabled={month <= firstMonth}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
          {showMonth(month)}
        </Text>
        <IconButton icon="chevron-forward" label={t('calendar.next')} onPress={() => onMonth(shiftMonth(month, 1))} />
      </Spread>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="hint" centered maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.cell}>
            {showShortWeekday(weekday)}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week) => (
        <View key={week.find(Boolean)} style={styles.week}>
          {week.map((day, place) => (day ? renderDay(day) : <View key={place} style={styles.cell} />))}
        </View>
      ))}
      <Legend />
    </View>
  );
}

function toneOf({ isFilled, isPast }) {
  if (isFilled) return 'onBright';
  return isPast ? 'hint' : 'strong';
}

function Day({ day, today, marks, isChosen, ...control }) {
  const has = (mark) => marks.includes(mark);
  const isFilled = isChosen || has('confirmed');
  const tone = toneOf({ isFilled, isPast: day < today });
  const spoken = [
    showDay(day, { weekday: true }),
    day === today && t('time.near.today'),
    ...marks.map((mark) => MARKS[mark]),
    isChosen && t('calendar.chosen'),
  ];
  const looks = ['dayOff', 'confirmed', 'option'].filter(has).map((mark) => styles[mark]);
  return (
    <Touchable aria-label={spoken.filter(Boolean).join(', ')} style={styles.cell} {...control}>
      <View style={[styles.face, looks, isChosen && styles.chosen]}>
        <View style={[styles.number, day === today && { borderColor: colors[tone] }]}>
          <Text
            tone={tone}
            bold={isFilled || day === today}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={has('dayOff') && styles.struck}
          >
            {Number(day.slice(8))}
          </Text>
        </View>
        {has('event') && <View style={[styles.event, styles.corner, isFilled && styles.eventOnFill]} />}
      </View>
    </Touchable>
  );
}

/** Each day says its own marks to a screen reader. */
function Legend() {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(MARKS).map(([mark, label]) => (
        <View key={mark} style={styles.meaning}>
          <View style={[mark !== 'event' && styles.swatch, styles[mark]]} />
          <Text variant="hint">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm, backgroundColor: colors.surface, borderRadius: radius.medium },
  week: { flexDirection: 'row' },
  cell: { flex: 1, padding: 2 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.small },
  number: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  confirmed: { backgroundColor: colors.accent },
  option: { borderWidth: 1.5, borderColor: colors.info },
  dayOff: { backgroundColor: colors.raised },
  event: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.success },
  eventOnFill: { backgroundColor: colors.onBright },
  corner: { position: 'absolute', top: 3, right: 3 },
  chosen: { backgroundColor: colors.strong },
  struck: { textDecorationLine: 'line-through' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12, paddingTop: space.sm },
  meaning: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
