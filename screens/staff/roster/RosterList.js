import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LiveList } from '../../../components/LiveList';
import { SectionTitle } from '../../../components/SectionTitle';
import { MAX_PAGE_WIDTH, space } from '../../../components/theme';
import { usePreference } from '../../../src/hooks/usePreference';
import { RosterEntry } from './RosterEntry';

/** With its share of the margins. In a narrower tile a long surname breaks mid-word. */
const NARROWEST_TILE = 120;
const WIDEST_TILE = 160;

export const useIsGrid = () => usePreference('rosterAsGrid', true);

/** Three tiles on most phones; two on a narrow one or with large text, and more on a tablet. */
function useColumns() {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, MAX_PAGE_WIDTH);
  return Math.max(
    2,
    Math.min(Math.floor(room / (NARROWEST_TILE * fontScale)), Math.max(3, Math.ceil(room / WIDEST_TILE))),
  );
}

function linesOf(group, columns) {
  const lines = Array.from({ length: Math.ceil(group.members.length / columns) }, (_, place) => {
    const members = group.members.slice(place * columns, (place + 1) * columns);
    return { id: members[0].id, members, nearTo: group.nearTo };
  });
  return group.title && lines.length > 0 ? [{ id: group.title, title: group.title }, ...lines] : lines;
}

/** A LiveList of `groups`, each `{ title, members, nearTo }`, as photos or rows. `nearTo` are the filters nearly met. */
export function RosterList({ groups, clock, shortlist, ...list }) {
  const [isGrid] = useIsGrid();
  const gridColumns = useColumns();
  const columns = isGrid ? gridColumns : 1;
  const lines = useMemo(() => groups.flatMap((group) => linesOf(group, columns)), [groups, columns]);

  function renderLine({ title, members, nearTo }) {
    if (title) return <SectionTitle title={title} />;
    const entry = { isTile: isGrid, nearTo, clock, onTick: shortlist.toggle };
    const cells = Array.from({ length: columns }, (_, place) => {
      const member = members[place];
      if (!member) return <View key={place} style={styles.blank} />;
      return <RosterEntry key={place} member={member} isTicked={shortlist.has(member.id)} {...entry} />;
    });
    return <View style={styles.line}>{cells}</View>;
  }
  return <LiveList arrange={() => lines} renderRow={renderLine} {...list} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  blank: { flex: 1 },
});
