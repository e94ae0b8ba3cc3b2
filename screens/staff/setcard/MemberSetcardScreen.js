import { Button } from '../../../components/Button';
import { DOCUMENT_HINT } from '../../../components/fields/FileField';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { pickDocument } from '../../../src/device/picker';
import { attachSetcard } from '../../../src/firebase/setcards';
import { useFileReplacement } from '../../../src/hooks/useFileReplacement';
import { useProfile } from '../../../src/hooks/useProfile';
import { joinFacts } from '../../../utils/words';
import { SetcardPage } from '../../setcard/SetcardPage';
import { useSetcardAge } from './useSetcardAge';

export function MemberSetcardScreen({ route }) {
  return (
    <LoadedPage title="Setcard" live={useProfile(route.params.memberId)}>
      {(member) => <MemberSetcard member={member} />}
    </LoadedPage>
  );
}

function MemberSetcard({ member }) {
  const { id: memberId, fullName, setcardKey } = member;
  const { isOutdated, summary } = useSetcardAge(member);
  const { choose, isBusy } = useFileReplacement({
    currentKey: setcardKey,
    place: { memberId, folder: 'setcard' },
    pick: pickDocument,
    attach: (key, requestId) => attachSetcard({ requestId, memberId, setcardKey: key }),
    confirm: ({ name }) =>
      setcardKey && {
        title: 'Replace the setcard?',
        message: `${fullName} gets ${name}, and the current setcard is deleted.`,
        confirmLabel: 'Replace',
      },
    success: 'Setcard saved',
  });
  const label = setcardKey ? 'Replace setcard' : 'Upload setcard';

  return (
    <SetcardPage
      member={member}
      emptyMessage={`${fullName} is told as soon as you upload one. ${DOCUMENT_HINT}`}
      footer={<Button variant="primary" icon="cloud-upload-outline" label={label} onPress={choose} isBusy={isBusy} />}
    >
      <Text centered>{joinFacts(fullName, !isOutdated && summary)}</Text>
      {isOutdated && <Notice icon="alert-circle-outline" message={`${summary}.`} />}
    </SetcardPage>
  );
}
