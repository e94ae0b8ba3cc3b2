import { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { describeRosterFilters } from '../../../functions/shared/roster/filters.js';

/** Shows how a typed or pasted brief was understood, before it becomes the filters. */
export function BriefCard({ brief, onApply }) {
  const understood = describeRosterFilters(brief.filters).map(({ words }) => words);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Card outlined>
        <Detail label="This brief asks for" value={understood.join('\n')} />
        <Detail label="Not understood, so left out" value={brief.unread.join(' ')} />
        <Button variant="primary" label="Find who fits" onPress={onApply} />
      </Card>
    </ScrollView>
  );
}
