import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { LiveList } from '../../../components/LiveList';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { MINUTE_MS } from '../../../functions/shared/days.js';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { mailProblemOf } from '../../../functions/shared/member.js';
import { NOTICE_TYPES, titleOf } from '../../../functions/shared/notices/index.js';
import { sendTestMail, unreachedMembersSource, waitingMailSource } from '../../../src/firebase/mail';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showMoment } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';

const PARTS = labelsOf('mail.part', ['waiting', 'undelivered']);
const CAUSES = labelsOf('mail.cause', ['address', 'signIn', 'refused', 'unreachable', 'unwritten', 'queued']);

export function MailStatusScreen() {
  const [part, setPart] = useState('waiting');
  const [outcome, setOutcome] = useState(null);
  const test = useSubmit(sendTestMail, { onDone: setOutcome, patienceMs: MINUTE_MS });
  return (
    <Page
      title={t('mail.title')}
      scrolls={false}
      footer={<Button variant="primary" label={t('mail.test.send')} onPress={test.submit} isBusy={test.isBusy} />}
    >
      {outcome && !test.isBusy && <Notice icon="mail-outline" message={describeTest(outcome)} />}
      <Segments label={t('mail.title')} options={PARTS} value={part} onChange={setPart} />
      {part === 'waiting' ? <WaitingMail /> : <UnreachedMembers />}
    </Page>
  );
}

const describeTest = ({ to, cause, answer }) =>
  cause ? `${labelOf(CAUSES, cause)}\n${answer}` : t('mail.test.sent', { to });

function MemberRow({ id, fullName, facts }) {
  const navigation = useNavigation();
  return (
    <Row
      title={fullName ?? '…'}
      subtitle={joinFacts(...facts)}
      onPress={() => navigation.navigate('MemberFile', { id })}
    />
  );
}

function WaitingMail() {
  const live = usePagedLive(waitingMailSource);
  const findMember = useMemberLookup(live.data?.map(({ memberId }) => memberId));
  return (
    <LiveList
      live={live}
      empty={{ icon: 'mail-outline', title: t('mail.noneWaiting'), message: t('mail.noneWaitingBody') }}
      renderRow={({ memberId, facts, cause = 'queued', queuedAt }) => (
        <MemberRow
          id={memberId}
          fullName={findMember(memberId)?.fullName}
          facts={[facts.type in NOTICE_TYPES && titleOf(facts), labelOf(CAUSES, cause), showMoment(queuedAt)]}
        />
      )}
    />
  );
}

function UnreachedMembers() {
  return (
    <LiveList
      live={usePagedLive(unreachedMembersSource)}
      arrange={(members) => members.filter(mailProblemOf)}
      empty={{ icon: 'mail-outline', title: t('mail.noneUndelivered'), message: t('mail.noneUndeliveredBody') }}
      renderRow={({ id, fullName, mailProblem: { address, cause, at } }) => (
        <MemberRow id={id} fullName={fullName} facts={[address, labelOf(CAUSES, cause), showMoment(at)]} />
      )}
    />
  );
}
