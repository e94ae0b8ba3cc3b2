import { useState } from 'react';
import { LiveList } from '../../../components/LiveList';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS } from '../../../functions/shared/measurements/catalogue.js';
import { narrowLog, trendsOf } from '../../../functions/shared/measurements/history.js';
import { mayHold } from '../../../functions/shared/measurements/wearer.js';
import { measurementLogSource } from '../../../src/firebase/measurements';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useProfile } from '../../../src/hooks/useProfile';
import { WeightToggle } from '../privacy';
import { ChangeCard } from './ChangeCard';
import { TrendCharts } from './TrendCharts';

export function MeasurementHistoryScreen({ route }) {
  const profile = useProfile(route.params?.memberId);
  return (
    <Page title={t('measurements.history.title')} scrolls={false}>
      {profile.data ? <Log member={profile.data} isOwn={profile.isOwn} /> : <Loaded live={profile} />}
    </Page>
  );
}

function Log({ member, isOwn }) {
  const log = usePagedLive((count) => measurementLogSource(member.id, count));
  const [showsWeight, setShowsWeight] = useState(false);
  const loaded = log.data ?? [];
  const isShown = (field) => mayHold(member, field) && (showsWeight || !MEASUREMENTS[field].isDiscreet);
  const entries = narrowLog(loaded, MEASUREMENT_FIELDS.filter(isShown));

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
      groupOf={() => t('measurements.history.changes')}
      renderRow={(entry) => <ChangeCard entry={entry} member={member} isOwn={isOwn} />}
      empty={{
        icon: 'time-outline',
        title: t('measurements.history.empty'),
        message: t('measurements.history.emptyHint'),
      }}
    />
  );
}
