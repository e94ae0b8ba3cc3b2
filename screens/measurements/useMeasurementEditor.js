import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MEASUREMENT_GROUPS, MEASUREMENTS } from '../../functions/shared/measurements/catalogue.js';
import {
  measurementFormSchema,
  perMeasurement,
  reviewMeasurements,
} from '../../functions/shared/measurements/entries.js';
import { useEditor } from '../../src/hooks/useEditor';

const UNTOUCHED = perMeasurement(() => null);
const TOP_TO_BOTTOM = MEASUREMENT_GROUPS.flatMap(({ fields }) => fields);

/**
 * `useEditor` for the plain form and "Measure me" alike: nothing is saved while an error or a question stands.
 * `draft` is the member as a save would leave them. Values in `checked` count as confirmed even when unchanged.
 * `attention` names the field being typed in (with the units, as `typingIn`), or else one to bring into view.
 */
export function useMeasurementEditor(profile, { checked = [], startAt } = {}) {
  const member = profile.data;
  const scrollRef = useRef(null);
  const [attention, setAttention] = useState({ field: startAt });

  const editor = useEditor({
    schema: measurementFormSchema,
    values: { ...UNTOUCHED, sizeChart: member.sizeChart ?? '' },
    save({ changed }) {
      const changes = Object.entries(changed).filter(([field, value]) => value !== (member[field] ?? null));
      const confirmsSizes = checked.some((field) => MEASUREMENTS[field].refreshes && member[field] != null);
      return profile.save(Object.fromEntries(changes), { confirmsSizes });
    },
  });
  const entries = useWatch({ control: editor.form.control });
  const { values, problems } = reviewMeasurements(entries, member);

  /** Gives the first of `fields` with a problem, and shows it. */
  function raiseProblem(fields = TOP_TO_BOTTOM) {
    const field = fields.find((name) => problems[name]);
    setAttention({ field });
    return field;
  }

  return {
    ...editor,
    ...{ member, values, problems, attention, setAttention, raiseProblem, scrollRef },
    draft: { ...member, ...values, sizeChart: entries.sizeChart || null },
    submit: () => (TOP_TO_BOTTOM.some((field) => problems[field]) ? raiseProblem() : editor.submit()),
  };
}
