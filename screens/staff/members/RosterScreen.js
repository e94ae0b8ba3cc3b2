import { LiveList } from '../../../components/LiveList';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useRoster } from '../../../src/hooks/useRoster';
import { accountBadge } from './accountBadge';

export function RosterScreen({ navigation }) {
  const add = { icon: 'person-add', label: 'New account', onPress: () => navigation.navigate('NewAccount') };
  return (
    <Page title="Members" action={add} scrolls={false}>
      <LiveList
        live={useRoster()}
        empty={{ icon: 'people-outline', title: 'No members yet', action: add }}
        renderRow={(member) => (
          <Row
            title={member.fullName}
            badge={accountBadge(member)}
            onPress={() => navigation.navigate('MemberFile', { id: member.id })}
          />
        )}
      />
    </Page>
  );
}
