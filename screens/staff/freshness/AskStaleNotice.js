import { Notice } from '../../../components/Notice';
import { MINUTE_MS } from '../../../functions/shared/days.js';
import { freshnessOf, isBookable } from '../../../functions/shared/freshness.js';
import { countOf } from '../../../functions/shared/text.js';
import { askStaleToMeasure } from '../../../src/firebase/sizeRequests';
import { useSubmit } from '../../../src/hooks/useSubmit';

const ALL_ASKED = 'They have all been asked in the last 24 hours';

/** Offers to ask all of `members` whose sizes are out of date or missing. */
export function AskStaleNotice({ members, now }) {
  const stale = members.filter((member) => isBookable(member) && freshnessOf(member, now) !== 'fresh');
  const { submit, isBusy } = useSubmit(() => askStaleToMeasure(stale.map(({ id }) => id)), {
    confirm: {
      title: `Ask ${countOf(stale.length, 'member')} to measure?`,
      message: 'Each gets a notification and an email, unless staff have asked them in the last 24 hours.',
      confirmLabel: 'Ask',
    },
    success: ({ asked }) => (asked > 0 ? `Asked ${countOf(asked, 'member')}` : ALL_ASKED),
    patienceMs: MINUTE_MS,
  });
  if (stale.length === 0) return null;
  return (
    <Notice
      icon="time-outline"
      message={`${countOf(stale.length, 'needs', 'need')} measuring`}
      action={{ label: isBusy ? 'Asking…' : 'Ask them', onPress: submit }}
    />
  );
}
