import { Notice } from '../../../components/Notice';
import { canBeAsked, freshnessOf } from '../../../functions/shared/freshness.js';
import { isMinor } from '../../../functions/shared/guardian.js';
import { showList, t } from '../../../functions/shared/language.js';
import { portraitKeyOf } from '../../../functions/shared/polaroids.js';
import { useNow } from '../../../src/hooks/useNow';
import { localDay } from '../../../utils/dates';
import { useAskForFresh } from '../freshness/useAskForFresh';

/** `topic` is what the members can be asked for to put it right. */
const CHECKS = {
  sizes: { icon: 'time-outline', topic: 'sizes', concerns: (member, now) => freshnessOf(member, now) !== 'fresh' },
  noPhoto: { icon: 'image-outline', topic: 'polaroids', concerns: (member) => !portraitKeyOf(member) },
  oldPolaroids: {
    icon: 'images-outline',
    topic: 'polaroids',
    concerns: (member, now) => freshnessOf(member, now, 'polaroids') === 'stale',
  },
  minor: { icon: 'shield-outline', concerns: (member, now) => isMinor(member, localDay(now)) },
};

function Check({ name, members }) {
  const now = useNow();
  const { icon, topic, concerns } = CHECKS[name];
  const concerned = members.filter((member) => concerns(member, now));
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
export function ShortlistChecks({ members }) {
  return Object.keys(CHECKS).map((name) => <Check key={name} name={name} members={members} />);
}
