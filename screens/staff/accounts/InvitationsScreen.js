import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Input } from '../../../components/fields/Input';
import { LiveList } from '../../../components/LiveList';
import { Page } from '../../../components/Page';
import { CheckRow, Row } from '../../../components/Row';
import { Chips } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { accountKindOf, isInvitable } from '../../../functions/shared/member.js';
import { foldName } from '../../../functions/shared/names.js';
import { useRoster } from '../../../src/hooks/useRoster';
import { accountBadge } from './accountBadge';
import { useInvite } from './inviting';

const GROUPS = {
  waiting: ['notInvited'],
  again: ['inviteExpired', 'inviteFailed'],
  invited: ['inviting', 'invited'],
};

export function InvitationsScreen({ navigation }) {
  const roster = useRoster();
  const [group, setGroup] = useState('waiting');
  const [search, setSearch] = useState('');
  const [tickedIds, setTickedIds] = useState([]);

  // "All" must never be only the first page.
  const everyone = roster.isWhole ? roster.data : undefined;
  const membersOf = (name) => (everyone ?? []).filter((member) => GROUPS[name].includes(accountKindOf(member)));
  const nameGroup = (name) => [name, t(`accounts.invite.group.${name}`, { count: membersOf(name).length })];
  const wanted = foldName(search);
  const shown = membersOf(group).filter(({ fullName }) => !wanted || foldName(fullName).includes(wanted));
  const ticked = membersOf(group).filter(({ id }) => tickedIds.includes(id));
  const chosen = (ticked.length > 0 ? ticked : shown).filter(isInvitable);
  const invite = useInvite(chosen, { onDone: () => setTickedIds([]) });
  const tick = (id, isOn) => setTickedIds((ids) => (isOn ? [...ids, id] : ids.filter((other) => other !== id)));

  function renderRow(member) {
    const { id, fullName: title } = member;
    const badge = group !== 'waiting' && accountBadge(member);
    return isInvitable(member) ? (
      <CheckRow title={title} badge={badge} isChecked={tickedIds.includes(id)} onChange={(isOn) => tick(id, isOn)} />
    ) : (
      <Row title={title} badge={badge} onPress={() => navigation.navigate('Account', { memberId: id })} />
    );
  }

  const button = chosen.length > 0 && (
    <Button
      variant="primary"
      label={t(ticked.length > 0 ? 'accounts.invite.ticked' : 'accounts.invite.all', { count: chosen.length })}
      onPress={invite.submit}
      isBusy={invite.isBusy}
    />
  );
  return (
    <Page title={t('accounts.invite.title')} scrolls={false} footer={button}>
      <LiveList
        live={{ ...roster, data: everyone }}
        arrange={() => shown}
        header={
          <>
            <Chips
              label={t('accounts.invite.title')}
              options={Object.fromEntries(Object.keys(GROUPS).map(nameGroup))}
              value={group}
              onChange={setGroup}
            />
            <Input
              kind="search"
              label={t('accounts.invite.search')}
              placeholder={t('accounts.invite.search')}
              hidesLabel
              value={search}
              onChangeText={setSearch}
            />
            {group === 'invited' && shown.length > 0 && <Text variant="hint">{t('accounts.invite.notArrived')}</Text>}
          </>
        }
        empty={{ icon: 'mail-outline', message: t(`accounts.invite.empty.${wanted ? 'search' : group}`) }}
        renderRow={renderRow}
      />
    </Page>
  );
}
