import { useState } from 'react';
import { LiveList } from '../../../components/LiveList';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { trendsOf, withoutWeight } from '../../../functions/shared/measurements/history.js';
import { measurementLogSource } from '../../../src/firebase/measurementLog';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useProfile } from '../../../src/hooks/useProfile';
import { WeightToggle } from '../WeightToggle';
import { ChangeCard } from './ChangeCard';
import { TrendCharts } from './TrendCharts';

const EMPTY = {
  icon: 'time-outline',
  title: 'No changes to show',
  message: 'Each change to a measurement appears here, with its date and who made it.',
};

export function MeasurementHistoryScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <Page title="History" scrolls={false}>
      {profile.data ? <Log member={profile.data} isOwn={profile.isOwn} /> : <Loaded live={profile} />}
    </Page>
  );
}

function Log({ member, isOwn }) {
  const log = usePagedLive((count) => measurementLogSource(member.id, count));
  const [showsWeight, setShowsWeight] = useState(false);
  const loaded = log.data ?? [];
  const entries = showsWeight ? loaded : withoutWeight(loaded);

  return (
    <LiveList
      live={log}
      arrange={() => entries}
      header={
        <>
          {!isOwn && <Text variant="heading">{member.fullName}</Text>}
          <TrendCharts trends={trendsOf(entries)} member={member} />
          {loaded.some(({ changes }) => changes.weightKg) && (
            <WeightToggle isShown={showsWeight} onChange={setShowsWeight} />
          )}
        </>
      }
      groupOf={() => 'Changes'}
      renderRow={(entry) => <ChangeCard entry={entry} member={member} isOwn={isOwn} />}
      empty={EMPTY}
    />
  );
}
