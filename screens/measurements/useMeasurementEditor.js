import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { KEY_MEASUREMENTS, MEASUREMENT_GROUPS, perMeasurement } from '../../functions/shared/measurements/catalogue.js';
import { reviewMeasurements } from '../../functions/shared/measurements/entries.js';
import { findMissingKeySizes, isAskedOf } from '../../functions/shared/measurements/wearer.js';
import { personalSchema } from '../../functions/shared/profile.js';
import { useEditor } from '../../src/hooks/useEditor';

const UNTOUCHED = { ...perMeasurement(() => null), confirmsSizes: null };
const TOP_TO_BOTTOM = Object.values(MEASUREMENT_GROUPS).flat();

/** `reviewMeasurements` judges the entries. A stored birth date is not judged, since its field may not be on screen. */
function schemaFor(member) {
  const newDay = z.string().transform((day) => (day === member.birthDate ? '' : day));
  return z.looseObject({ birthDate: newDay.pipe(personalSchema.shape.birthDate) });
}

const pickWearer = (source, empty) =>
  Object.fromEntries(['sizeChart', 'gender', 'birthDate'].map((field) => [field, source[field] || empty]));

/**
 * `useEditor` for the plain form and "Measure me" alike: nothing is saved while an error or a question stands.
 * `draft` is the member as a save would leave them. The save `confirmsSizes` when the user says so, or else when every
 * key size was typed or is among those `checked`. `attention` names the field being typed in (with the units, as
 * `typingIn`), or else one to bring into view.
 */
export function useMeasurementEditor(profile, { checked = [], startAt } = {}) {
  const member = profile.data;
  const scrollRef = useRef(null);
  const [attention, setAttention] = useState({ field: startAt });

  const editor = useEditor({
    schema: schemaFor(member),
    values: { ...UNTOUCHED, ...pickWearer(member, '') },
    save({ changed: { confirmsSizes: ticked, ...changed }, resent }) {
      const isNews = ([field, value]) => resent.includes(field) || value !== (member[field] ?? null);
      // A field that was sent and then put back has no entry, and must be written as it stands.
      const standing = Object.keys(changed).map((field) => [field, draft[field] ?? null]);
      return profile.save(Object.fromEntries(standing.filter(isNews)), { confirmsSizes });
    },
  });
  const entries = useWatch({ control: editor.form.control });
  const wearer = { ...member, ...pickWearer(entries, null) };
  const { values, problems } = reviewMeasurements(entries, wearer);
  const draft = { ...wearer, ...values };
  const isEachSeen = KEY_MEASUREMENTS.every((field) => !draft[field] || field in values || checked.includes(field));
  const confirmsSizes = findMissingKeySizes(draft).length === 0 && (entries.confirmsSizes ?? isEachSeen);

  /** Gives the first of `fields` with a problem, and shows it. */
  function raiseProblem(fields = TOP_TO_BOTTOM) {
    const field = fields.find((name) => problems[name]);
    setAttention({ field });
    return field;
  }

  return {
    ...editor,
    ...{ member, draft, values, problems, confirmsSizes, attention, setAttention, raiseProblem, scrollRef },
    // A field stays while it holds anything, stored or typed, whatever the chart.
    isAsked: (field) => isAskedOf({ ...draft, [field]: entries[field] ?? member[field] }, field),
    setConfirmsSizes: (isOn) => editor.form.setValue('confirmsSizes', isOn, { shouldDirty: true }),
    submit: () => (TOP_TO_BOTTOM.some((field) => problems[field]) ? raiseProblem() : editor.submit()),
  };
}
