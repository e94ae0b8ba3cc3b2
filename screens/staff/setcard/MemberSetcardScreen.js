import { Button, ButtonRow } from '../../../components/Button';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { MEGABYTE } from '../../../functions/shared/files.js';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { pickDocument } from '../../../src/device/picker';
import { attachSetcard } from '../../../src/firebase/members';
import { useFileReplacement } from '../../../src/hooks/useFileReplacement';
import { useProfile } from '../../../src/hooks/useProfile';
import { joinFacts } from '../../../utils/words';
import { SetcardPage } from '../../setcard/SetcardScreen';
import { useSetcardAge } from './SetcardRow';

const askToRemove = () => ({
  title: t('files.setcard.removeQuestion'),
  message: t('files.setcard.removeConsequence'),
  confirmLabel: t('common.remove'),
  isDestructive: true,
});

const askToReplace = (name, picked) => ({
  title: t('files.setcard.replaceQuestion'),
  message: t('files.setcard.replaceConsequence', { name, file: picked.name }),
  confirmLabel: t('files.setcard.replace'),
});

export function MemberSetcardScreen({ route }) {
  return (
    <LoadedPage title={t('files.setcard.title')} live={useProfile(route.params.memberId)}>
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
    attach: ({ key, requestId }) => attachSetcard({ requestId, memberId, setcardKey: key }),
    confirm: (picked) => setcardKey && (picked ? askToReplace(fullName, picked) : askToRemove()),
    success: (key) => (key ? t('files.setcard.saved') : t('files.setcard.removed')),
  });
  const choosing = { variant: 'primary', onPress: choose, isBusy };
  const footer = setcardKey ? (
    <ButtonRow>
      <Button
        variant="danger"
        label={t('common.remove')}
        spokenLabel={t('files.setcard.removeSpoken')}
        onPress={clear}
        disabled={isBusy}
      />
      <Button {...choosing} label={t('files.setcard.replace')} spokenLabel={t('files.setcard.replaceSpoken')} />
    </ButtonRow>
  ) : (
    <Button {...choosing} icon="cloud-upload-outline" label={t('files.setcard.upload')} />
  );
  const emptyMessage = t('files.setcard.noneForStaff', { name: fullName, max: LIMITS.fileBytes / MEGABYTE });

  return (
    <SetcardPage member={member} emptyMessage={emptyMessage} footer={footer}>
      <Text centered>{joinFacts(fullName, !isOutdated && summary)}</Text>
      {isOutdated && <Notice icon="alert-circle-outline" message={`${summary}.`} />}
    </SetcardPage>
  );
}
