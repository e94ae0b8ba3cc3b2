import { useState } from 'react';
import { Card } from '../../../components/Card';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { CopyAge } from '../../../components/OfflineBanner';
import { Page } from '../../../components/Page';
import { NoContactNotice, ShareButtons, ShareLanguage } from '../../../components/print/ShareControls';
import { useSharing } from '../../../components/print/useSharing';
import { CheckRow } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Tag, TagRow } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { freshnessOf } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { answerStateOf } from '../../../functions/shared/shoots/bookings.js';
import { castBookingsSource } from '../../../src/firebase/bookings';
import { membersByIdSource } from '../../../src/firebase/members';
import { projectSource } from '../../../src/firebase/projects';
import { shootSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { useNow } from '../../../src/hooks/useNow';
import { useRouteChoice } from '../../../src/hooks/useRouteChoice';
import { showNames } from '../../../utils/words';
import { useAskForFresh } from '../freshness/useAskForFresh';
import { callSheet } from './callSheet';
import { SHEET_TITLES } from './SheetButtons';
import { sizeSheet } from './sizeSheet';

const WRITERS = { call: callSheet, sizes: sizeSheet };

export function ShareSheetScreen({ route }) {
  const [kind] = useRouteChoice('sheet', WRITERS);
  const [choices, setChoices] = useState({ withPhones: false, ticks: {} });
  const shoot = useLive(shootSource(route.params.id));
  const bookings = useLive(castBookingsSource(route.params.id));
  const project = useLive(shoot.data && projectSource(shoot.data.projectId));
  const ids = [...(shoot.data?.memberIds ?? [])].sort();
  const members = useLive(ids.length > 0 && membersByIdSource(ids));

  // A sheet with part of the cast on it would pass for the whole.
  const awaited = [shoot, bookings, project, ...(ids.length > 0 ? [members] : [])].find(({ data }) => !data);
  return (
    <LoadedPage title={SHEET_TITLES[kind]} live={awaited ?? shoot}>
      {() => (
        <SheetPage
          kind={kind}
          live={shoot}
          client={project.data.client}
          cast={[...(members.data ?? [])].sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))}
          declinedIds={bookings.data.filter((each) => answerStateOf(each) === 'declined').map((each) => each.memberId)}
          choices={choices}
          onChoose={(choice) => setChoices({ ...choices, ...choice })}
        />
      )}
    </LoadedPage>
  );
}

function SheetPage({ kind, live, client, cast, declinedIds, choices: { withPhones, ticks }, onChoose }) {
  const now = useNow();
  const sharing = useSharing();
  const { asText, asDocument, listPictured } = WRITERS[kind];

  const isListed = ({ id }) => ticks[id] ?? !declinedIds.includes(id);
  const sheet = { shoot: live.data, client, members: cast.filter(isListed), withPhones, now };
  const absent = cast.filter((member) => declinedIds.includes(member.id) && !isListed(member));
  const stale = sheet.members.filter((member) => freshnessOf(member, now) !== 'fresh');
  const asking = useAskForFresh(stale, 'sizes');

  const footer = (
    <ShareButtons
      sharing={sharing}
      onText={() => sharing.shareText(() => asText(sheet))}
      onPdf={() => sharing.sharePdf((pictures) => asDocument(sheet, pictures), { people: listPictured?.(sheet) })}
    />
  );
  return (
    <Page title={SHEET_TITLES[kind]} footer={footer}>
      <CopyAge live={live} />
      <ShareLanguage />
      <CheckRow
        title={t('sheets.withPhones')}
        subtitle={t('sheets.withPhonesHint')}
        isChecked={withPhones}
        onChange={(isChecked) => onChoose({ withPhones: isChecked })}
      />
      <NoContactNotice sharing={sharing} />
      {absent.length > 0 && <Notice message={t('sheets.declined', { names: showNames(absent) })} />}
      {kind === 'sizes' && stale.length > 0 && (
        <Notice
          icon="time-outline"
          message={t('sheets.staleNames', { names: showNames(stale) })}
          action={{ label: t('sheets.ask'), onPress: asking.submit }}
        />
      )}
      <SectionTitle title={t('sheets.people')} note={t('common.people', { count: sheet.members.length })} />
      <TagRow>
        {cast.map((member) => (
          <Tag
            key={member.id}
            role="checkbox"
            aria-checked={isListed(member)}
            isOn={isListed(member)}
            label={member.fullName}
            icon={isListed(member) ? 'checkmark' : 'add'}
            onPress={() => onChoose({ ticks: { ...ticks, [member.id]: !isListed(member) } })}
          />
        ))}
      </TagRow>
      <Card title={t('sheets.preview')}>
        <Text selectable>{sharing.inChosenLanguage(() => asText(sheet))}</Text>
      </Card>
    </Page>
  );
}
