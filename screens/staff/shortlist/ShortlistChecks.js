import { Notice } from '../../../components/Notice';
import { isMinor } from '../../../functions/shared/days.js';
import { canBeAsked, freshnessOf } from '../../../functions/shared/freshness.js';
import { showList, t } from '../../../functions/shared/language.js';
import { portraitKeyOf } from '../../../functions/shared/polaroids.js';
import { isBusy } from '../../../functions/shared/shoots/clashes.js';
import { useAskForFresh } from '../freshness/useAskForFresh';
import { useFilterClock } from '../roster/useRosterSearch';

/** `topic` is what the members can be asked for to put it right. */
const CHECKS = {
  busy: { icon: 'calendar-outline', concerns: ({ id }, { commitments }) => isBusy(commitments?.get(id)) },
  sizes: { icon: 'time-outline', topic: 'sizes', concerns: (member, { now }) => freshnessOf(member, now) !== 'fresh' },
  noPhoto: { icon: 'image-outline', topic: 'polaroids', concerns: (member) => !portraitKeyOf(member) },
  oldPolaroids: {
    icon: 'images-outline',
    topic: 'polaroids',
    concerns: (member, { now }) => freshnessOf(member, now, 'polaroids') === 'stale',
  },
  minor: { icon: 'shield-outline', concerns: (member, { today }) => isMinor(member, today) },
};

function Check({ name, members, clock }) {
  const { icon, topic, concerns } = CHECKS[name];
  const concerned = members.filter((member) => concerns(member, clock));
  const askable = topic ? concerned.filter(canBeAsked) : [];
  const ask = useAskForFresh(askable, topic);
  if (concerned.length === 0) return null;
  return (
    <Notice
      icon={icon}
      message={t(`shortlist.check.${name}`, { names: showList(concerned.map(({ fullName }) => fullName)) })}
      action={askable.length > 0 && { label: t('shortlist.ask'), onPress: ask.submit }}
    />
  );
}

/** What a booker should know about these members before a client sees them. */
export function ShortlistChecks({ members, filters }) {
  const { clock } = useFilterClock(filters);
  return Object.keys(CHECKS).map((name) => <Check key={name} name={name} members={members} clock={clock} />);
}
