import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Spread } from '../../../components/Spread';
import { Tag, TagRow } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useIsOffline } from '../../../contexts/ConnectionContext';
import { useToast } from '../../../contexts/ToastContext';
import { isBookable } from '../../../functions/shared/freshness.js';
import { describeRosterFilters } from '../../../functions/shared/roster/filters.js';
import { countOf } from '../../../functions/shared/text.js';
import { shareTextAsFile } from '../../../src/device/share';
import { localDay } from '../../../utils/dates';
import { rosterCsv } from '../../../utils/rosterCsv';
import { joinFacts } from '../../../utils/words';
import { AskStaleNotice } from '../freshness/AskStaleNotice';

const shareAsCsv = async (members) =>
  shareTextAsFile({ text: rosterCsv(members), type: 'text/csv', name: `members-${localDay()}.csv` });

/** The filters in force and what they found. Until the whole roster is here, it offers no count, export or asking. */
export function RosterSummary({ roster: { isWhole, error }, found, filters, now, onFilter }) {
  const showToast = useToast();
  const isCutShort = useIsOffline() || error;
  const inForce = describeRosterFilters(filters);

  const members = filters.account ? found : found.filter(isBookable);
  const others = found.length - members.length;
  const count = joinFacts(
    countOf(members.length, filters.account ? 'account' : 'member'),
    others > 0 && countOf(others, 'other account'),
  );
  const unfinished = isCutShort ? 'Only some of the members have loaded' : 'Loading the rest…';
  const exportCsv = () =>
    shareAsCsv(members).catch(() => showToast('The list could not be shared.', { tone: 'danger' }));

  return (
    <View>
      <TagRow>
        {inForce.map(({ name, words }) => (
          <Tag
            key={name}
            isOn
            icon="close"
            label={words}
            aria-label={`Remove filter: ${words}`}
            onPress={() => onFilter({ ...filters, [name]: null })}
          />
        ))}
        {inForce.length > 1 && <Tag label="Clear all" onPress={() => onFilter({})} />}
      </TagRow>
      <Spread>
        <Text role="status">{isWhole ? count : unfinished}</Text>
        <Button
          compact
          variant="link"
          label="Export CSV"
          disabled={!isWhole || members.length === 0}
          onPress={exportCsv}
        />
      </Spread>
      {isWhole && <AskStaleNotice members={members} now={now} />}
    </View>
  );
}
