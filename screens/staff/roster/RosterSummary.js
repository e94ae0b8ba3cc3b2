import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useIsOffline } from '../../../contexts/ConnectionContext';
import { isBookable } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { joinFacts } from '../../../utils/words';
import { AskStaleNotice } from '../freshness/AskStaleNotice';
import { useIsGrid } from './RosterList';
import { RosterToolsSheet } from './RosterToolsSheet';

export const countFound = (count, filters) =>
  filters.account ? t('roster.count.accounts', { count }) : t('roster.count.members', { count });

/** How many were found, and what can be done with them all. Until the whole roster is here, it gives no count. */
export function RosterSummary({ search: { roster, found, filters, isFiltered, clock }, shortlist }) {
  const [isGrid, setIsGrid] = useIsGrid();
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const isCutShort = useIsOffline() || roster.error;

  const members = filters.account ? found.exact : found.exact.filter(isBookable);
  const others = found.exact.length - members.length;
  const counted = countFound(members.length, filters);
  const count = joinFacts(
    isFiltered && !filters.account ? t('roster.count.fitting', { count: members.length }) : counted,
    others > 0 && t('roster.count.others', { count: others }),
  );
  const unfinished = isCutShort ? t('roster.count.cutShort') : t('roster.count.loading');

  return (
    <View>
      <View style={styles.line}>
        <View role="status" style={styles.words}>
          <Text variant={isFiltered ? 'heading' : 'body'}>{roster.isWhole ? count : unfinished}</Text>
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
  words: { flex: 1, marginRight: space.xs },
});
