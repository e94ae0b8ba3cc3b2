import { useController } from 'react-hook-form';
import { measurementEntry } from '../../functions/shared/measurements/entries.js';
import { useUnits } from '../../src/hooks/usePreference';

const hasSameTexts = (one, other) => [0, 1].every((box) => (one.texts[box] ?? '') === (other.texts[box] ?? ''));

/** What one measurement's boxes show, and the ways to change it. */
export function useEntry(editor, field) {
  const [units] = useUnits();
  const { value: entry, onChange } = useController({ name: field }).field;
  const { member, draft, values, attention, setAttention } = editor;

  // After a change of units an entry shows converted. One that cannot be read stays as typed, in its own units.
  const isUnread = Boolean(entry) && !(field in values);
  const isTyping = attention.field === field && attention.typingIn === units;
  const isAsTyped = entry && (entry.units === units || isUnread || isTyping);
  const boxes = isAsTyped ? entry : measurementEntry(field, draft[field], units);

  function type(text, box = 0) {
    const texts = [0, 1].map((place) => (place === box ? text : (boxes.texts[place] ?? '')));
    const typed = { texts, units: texts.some(Boolean) ? boxes.units : units };
    const isAsStored = typed.units === units && hasSameTexts(typed, measurementEntry(field, member[field], units));
    onChange(isAsStored ? null : typed);
    setAttention({ field, typingIn: units });
  }

  return {
    ...boxes,
    isEdited: Boolean(entry),
    isUnread,
    isTyping,
    type,
    stopTyping: () => setAttention((now) => (now.field === field ? {} : now)),
    replace: (value) => onChange({ ...measurementEntry(field, value, 'metric'), isKept: true }),
    keep: () => onChange({ ...(entry ?? boxes), isKept: true }),
  };
}
