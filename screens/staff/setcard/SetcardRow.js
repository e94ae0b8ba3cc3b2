import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../components/Row';
import { t } from '../../../functions/shared/language.js';
import { lastSizeChangeSource } from '../../../src/firebase/measurements';
import { useLive } from '../../../src/hooks/useLive';
import { localDay, showDay } from '../../../utils/dates';

const dayOf = (instant) => ({ day: showDay(localDay(instant)) });

/** Gives `{ isOutdated, summary }`. A setcard prints sizes, so it goes out of date when they change. */
export function useSetcardAge({ id, setcardAt }) {
  const changedAt = useLive(setcardAt && lastSizeChangeSource(id)).data?.[0]?.at;
  if (!setcardAt) return { isOutdated: false, summary: t('files.setcard.notUploaded') };
  return changedAt > setcardAt
    ? { isOutdated: true, summary: t('files.setcard.uploadedBeforeChange', dayOf(changedAt)) }
    : { isOutdated: false, summary: t('files.setcard.uploaded', dayOf(setcardAt)) };
}

export function SetcardRow({ member }) {
  const navigation = useNavigation();
  const { isOutdated, summary } = useSetcardAge(member);
  return (
    <Row
      icon="id-card-outline"
      title={t('files.setcard.title')}
      subtitle={summary}
      badge={isOutdated && { label: t('files.setcard.outdated') }}
      onPress={() => navigation.navigate('Setcard', { memberId: member.id })}
    />
  );
}
