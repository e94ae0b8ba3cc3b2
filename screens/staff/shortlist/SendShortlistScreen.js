import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portrait } from '../../../components/Avatar';
import { Input } from '../../../components/fields/Input';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { NoContactNotice, ShareButtons, ShareLanguage } from '../../../components/print/ShareControls';
import { useSharing } from '../../../components/print/useSharing';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { recordId } from '../../../functions/shared/fields.js';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { clientViewOf } from '../../../functions/shared/measurements/clientView.js';
import { bindSizes, showKeySizes } from '../../../functions/shared/measurements/show.js';
import { readRosterFilters } from '../../../functions/shared/roster/filters.js';
import { tidyLine } from '../../../functions/shared/text.js';
import { membersByIdSource } from '../../../src/firebase/members';
import { useLive } from '../../../src/hooks/useLive';
import { useUnits } from '../../../src/hooks/usePreference';
import { localDay } from '../../../utils/dates';
import { ShortlistChecks } from './ShortlistChecks';
import { shortlistPaper, shortlistText } from './shortlistPaper';
import { pickBookable } from './useShortlist';

function SendPage({ navigation, route, members, leftOut }) {
  const sharing = useSharing();
  const [units] = useUnits();
  const [typedHeading, setTypedHeading] = useState('');
  const heading = () => tidyLine(typedHeading) || t('shortlist.defaultHeading');
  const views = () => members.map((member) => clientViewOf(member, localDay(), units));

  function sharePdf() {
    const people = sharing.inChosenLanguage(views);
    sharing.sharePdf((pictures) => shortlistPaper(heading(), people, pictures), { people });
  }
  const shareText = () => sharing.shareText(() => shortlistText(heading(), views()));

  return (
    <Page title={t('shortlist.send')} footer={<ShareButtons sharing={sharing} onText={shareText} onPdf={sharePdf} />}>
      {leftOut > 0 && <Notice icon="person-remove-outline" message={t('shortlist.leftOut', { count: leftOut })} />}
      <ShortlistChecks members={members} filters={readRosterFilters(route.params)} />
      <NoContactNotice sharing={sharing} />
      <ShareLanguage />
      <Input
        label={t('shortlist.heading')}
        placeholder={sharing.inChosenLanguage(() => t('shortlist.defaultHeading'))}
        maxLength={LIMITS.nameLength}
        value={typedHeading}
        onChangeText={setTypedHeading}
      />
      <SectionTitle title={t('common.people', { count: members.length })} />
      {members.map((member, place) => (
        <Row
          key={member.id}
          leading={<Portrait member={member} style={styles.portrait} />}
          title={`${place + 1}. ${member.fullName}`}
          subtitle={bindSizes(showKeySizes(member, units))}
          onPress={() => navigation.navigate('MemberFile', { id: member.id })}
        />
      ))}
      <Text variant="hint">{t('shortlist.privacy')}</Text>
    </Page>
  );
}

/** The roster holds only a little of each member, so the ticked `ids` are read whole here. */
export function SendShortlistScreen({ navigation, route }) {
  const ids = [...new Set(route.params?.ids?.split(','))].filter((id) => recordId.safeParse(id).success);
  const isSendable = ids.length > 0 && ids.length <= LIMITS.shortlist;
  const live = useLive(isSendable && membersByIdSource(ids));
  const members = isSendable ? live.data && pickBookable(ids, live.data) : [];
  return (
    <LoadedPage
      title={t('shortlist.send')}
      live={{ ...live, data: members?.length === 0 ? null : members }}
      missing={{ icon: 'people-outline', title: t('shortlist.nobody.title'), message: t('shortlist.nobody.hint') }}
    >
      {() => <SendPage navigation={navigation} route={route} members={members} leftOut={ids.length - members.length} />}
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  portrait: { width: 36 },
});
