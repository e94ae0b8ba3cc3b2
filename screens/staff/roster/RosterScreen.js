import { useMemo } from 'react';
import { Gradually } from '../../../components/Gradually';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { t } from '../../../functions/shared/language.js';
import { ShortlistBar } from '../shortlist/ShortlistBar';
import { ShortlistTools } from '../shortlist/ShortlistTools';
import { useShortlist } from '../shortlist/useShortlist';
import { BriefCard } from './BriefCard';
import { FilterChips } from './FilterChips';
import { RosterList } from './RosterList';
import { RosterSearchBar } from './RosterSearchBar';
import { RosterSummary } from './RosterSummary';
import { useRosterSearch } from './useRosterSearch';

function Results({ navigation, search, shortlist }) {
  const { roster, found, filters } = search;
  const groups = useMemo(
    () => [
      { members: found.exact },
      { title: t('roster.near.title'), members: found.near, nearTo: filters },
      { title: t('roster.busy.title'), members: found.busy },
      { title: t('roster.outside'), members: found.outside },
    ],
    [found, filters],
  );
  const nobody = {
    icon: 'search-outline',
    title: t('roster.nobody.title'),
    message: t('roster.nobody.hint'),
    action: { label: t('roster.filters.showEveryone'), onPress: search.showEveryone },
  };
  const startImport = { label: t('roster.tools.import'), onPress: () => navigation.navigate('ImportMembers') };
  const isNewAgency = roster.isWhole && !roster.data.some(({ role }) => role === 'member');
  const chips = <FilterChips search={search} />;
  return (
    <>
      {/* While the diary cannot be read, the filter that waits for it can still be removed. */}
      {!search.live.data && chips}
      <RosterList
        live={search.live}
        groups={groups}
        clock={search.clock}
        shortlist={shortlist}
        scrollKey={JSON.stringify([search.name, filters])}
        empty={roster.isWhole ? nobody : { icon: 'hourglass-outline', message: t('roster.nobody.soFar') }}
        header={
          <>
            {chips}
            <RosterSummary search={search} shortlist={shortlist} />
            {isNewAgency && <Notice icon="people-outline" message={t('roster.nobody.yet')} action={startImport} />}
          </>
        }
      />
    </>
  );
}

export function RosterScreen({ navigation, route }) {
  const search = useRosterSearch(navigation, route.params);
  const { roster, pastedBrief, clock } = search;
  const shortlist = useShortlist(roster.data);
  const applyRole = (role) => search.applyBrief(pastedBrief, role);

  const page = {
    title: t('roster.title'),
    action: { icon: 'person-add', label: t('roster.newAccount'), onPress: () => navigation.navigate('NewAccount') },
    footer: shortlist.members.length > 0 && !pastedBrief && (
      <ShortlistBar shortlist={shortlist} days={search.filters.freeOn ?? search.brief?.roles[0].filters.freeOn} />
    ),
    scrolls: false,
  };
  if (shortlist.isOpen) {
    const { members } = shortlist;
    const tools = <ShortlistTools members={members} />;
    return (
      <Page {...page} title={t('shortlist.title')}>
        <RosterList live={roster} groups={[{ members }]} clock={clock} shortlist={shortlist} header={tools} />
      </Page>
    );
  }
  return (
    <Page {...page}>
      <RosterSearchBar
        value={search.typed}
        onChange={search.setTyped}
        onSubmit={() => pastedBrief?.roles.length === 1 && applyRole(0)}
        onOpenFilters={search.openFilters}
      />
      <Gradually>
        {pastedBrief ? (
          <BriefCard brief={pastedBrief} onApply={applyRole} />
        ) : (
          <Results navigation={navigation} search={search} shortlist={shortlist} />
        )}
      </Gradually>
    </Page>
  );
}
