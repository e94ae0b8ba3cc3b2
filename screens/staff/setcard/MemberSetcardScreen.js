import { Button, ButtonRow } from '../../../components/Button';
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

const REMOVAL = {
  title: 'Remove the setcard?',
  message: 'It is deleted, and the member has none until you upload another.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

const askToReplace = (fullName, picked) => ({
  title: 'Replace the setcard?',
  message: `${fullName} gets ${picked.name}, and the current setcard is deleted.`,
  confirmLabel: 'Replace',
});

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
  const { choose, clear, isBusy } = useFileReplacement({
    currentKey: setcardKey,
    place: { memberId, folder: 'setcard' },
    pick: pickDocument,
    attach: (key, requestId) => attachSetcard({ requestId, memberId, setcardKey: key }),
    confirm: (picked) => setcardKey && (picked ? askToReplace(fullName, picked) : REMOVAL),
    success: (key) => (key ? 'Setcard saved' : 'Setcard removed'),
  });
  const choosing = { variant: 'primary', onPress: choose, isBusy };
  const footer = setcardKey ? (
    <ButtonRow>
      <Button variant="danger" label="Remove" spokenLabel="Remove setcard" onPress={clear} disabled={isBusy} />
      <Button {...choosing} label="Replace" spokenLabel="Replace setcard" />
    </ButtonRow>
  ) : (
    <Button {...choosing} icon="cloud-upload-outline" label="Upload setcard" />
  );

  return (
    <SetcardPage
      member={member}
      emptyMessage={`${fullName} is told as soon as you upload one. ${DOCUMENT_HINT}`}
      footer={footer}
    >
      <Text centered>{joinFacts(fullName, !isOutdated && summary)}</Text>
      {isOutdated && <Notice icon="alert-circle-outline" message={`${summary}.`} />}
    </SetcardPage>
  );
}
