import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useIsOffline } from '../../../contexts/ConnectionContext';
import { isBookable } from '../../../functions/shared/freshness.js';
import { showList, t } from '../../../functions/shared/language.js';
import { AskStaleNotice } from '../freshness/AskStaleNotice';
import { useIsGrid } from './RosterList';
import { RosterToolsSheet } from './RosterToolsSheet';

export const countFound = (count, filters) =>
  filters.account ? t('roster.count.accounts', { count }) : t('roster.count.members', { count });

/** Names the listed accounts that the count of members leaves out. */
function describeOthers(others) {
  const staff = others.filter(({ role }) => role === 'staff').length;
  const totals = Object.entries({ staff, notActive: others.length - staff }).filter(([, total]) => total > 0);
  const accounts = showList(totals.map(([kind, total]) => t(`roster.count.${kind}`, { total })));
  return t('roster.count.alsoListed', { accounts });
}

/** How many were found, and what can be done with them all. Until the whole roster is here, it gives no count. */
export function RosterSummary({ search: { roster, found, filters, isFiltered, clock }, shortlist }) {
  const [isGrid, setIsGrid] = useIsGrid();
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const isCutShort = useIsOffline() || roster.error;

  const members = filters.account ? found.exact : found.exact.filter(isBookable);
  const others = filters.account || !roster.isWhole ? [] : found.exact.filter((account) => !isBookable(account));
  const counted = countFound(members.length, filters);
  const count = isFiltered && !filters.account ? t('roster.count.fitting', { count: members.length }) : counted;
  const unfinished = isCutShort ? t('roster.count.cutShort') : t('roster.count.loading');

  return (
    <View>
      <View style={styles.line}>
        <View role="status" style={styles.words}>
          <Text variant={isFiltered ? 'heading' : 'body'}>{roster.isWhole ? count : unfinished}</Text>
          {others.length > 0 && <Text variant="hint">{describeOthers(others)}</Text>}
          {found.busy.length > 0 && <Text variant="hint">{t('roster.count.busy', { count: found.busy.length })}</Text>}
        </View>
        {isFiltered && (
          <IconButton
            icon="checkmark-done"
            label={t('shortlist.tickAll')}
            disabled={!roster.isWhole || members.length === 0}
            onPress={() => shortlist.add(members)}
          />
        )}
        <IconButton
          icon={isGrid ? 'list' : 'grid-outline'}
          label={isGrid ? t('roster.view.list') : t('roster.view.grid')}
          onPress={() => setIsGrid(!isGrid)}
        />
        <IconButton icon="ellipsis-horizontal" label={t('roster.tools.title')} onPress={() => setAreToolsOpen(true)} />
      </View>
      {roster.isWhole && <AskStaleNotice members={members} now={clock.now} />}
      {areToolsOpen && (
        <RosterToolsSheet
          members={roster.isWhole ? members : []}
          note={roster.isWhole ? t('roster.tools.exportHint', { counted }) : unfinished}
          onClose={() => setAreToolsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, marginRight: space.xs, paddingVertical: space.xs },
});
