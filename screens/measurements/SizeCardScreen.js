import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadedPage } from '../../components/Loaded';
import { MediaImage } from '../../components/MediaImage';
import { Notice } from '../../components/Notice';
import { CopyAge } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import {
  describeCardDates,
  introduce,
  listAbilities,
  memberCardPage,
  memberCardText,
} from '../../components/print/memberCard';
import { NoContactNotice, ShareButtons, ShareLanguage } from '../../components/print/ShareControls';
import { listAgencyContacts } from '../../components/print/template';
import { useSharing } from '../../components/print/useSharing';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/theme';
import { freshnessOf } from '../../functions/shared/freshness.js';
import { t } from '../../functions/shared/language.js';
import { clientViewOf } from '../../functions/shared/measurements/clientView.js';
import { hasAnyKeySize } from '../../functions/shared/measurements/wearer.js';
import { useNow } from '../../src/hooks/useNow';
import { useUnits } from '../../src/hooks/usePreference';
import { useProfile } from '../../src/hooks/useProfile';
import { localDay } from '../../utils/dates';
import { SizeLines } from './SizeLines';

const WHERE_TO_REFRESH = [
  { topic: 'sizes', screen: 'EditMeasurements' },
  { topic: 'polaroids', screen: 'Polaroids' },
];

export function SizeCardScreen({ navigation, route }) {
  const memberId = route.params?.memberId;
  const profile = useProfile(memberId);
  if (profile.data && hasAnyKeySize(profile.data)) return <SharePage profile={profile} memberId={memberId} />;
  return (
    <LoadedPage title={t('print.card.title')} live={profile}>
      {() => (
        <Page title={t('print.card.title')}>
          <EmptyState
            icon="body-outline"
            title={t('print.card.empty')}
            action={{
              label: t('print.card.measureNow'),
              onPress: () => navigation.navigate('MeasureMe', { memberId }),
            }}
          />
        </Page>
      )}
    </LoadedPage>
  );
}

function SharePage({ profile, memberId }) {
  const member = profile.data;
  const sharing = useSharing();
  const now = useNow();
  const [units] = useUnits();
  const view = sharing.inChosenLanguage(() => clientViewOf(member, localDay(now), units));

  const composePdf = (pictures) => ({
    title: t('print.card.fileName', { name: view.name }),
    pages: [memberCardPage(view, pictures)],
  });
  const footer = (
    <ShareButtons
      sharing={sharing}
      onText={() => sharing.shareText(() => memberCardText(view))}
      onPdf={() => sharing.sharePdf(composePdf, { people: [view] })}
    />
  );

  return (
    <Page title={t('print.card.title')} footer={footer}>
      <CopyAge live={profile} />
      <ShareLanguage />
      <NoContactNotice sharing={sharing} />
      <CardGaps member={member} memberId={memberId} now={now} />
      <Text variant="hint">{t('print.card.privacy')}</Text>
      <Preview view={view} sharing={sharing} />
    </Page>
  );
}

function CardGaps({ member, memberId, now }) {
  const navigation = useNavigation();
  return WHERE_TO_REFRESH.map(({ topic, screen }) => {
    const state = freshnessOf(member, now, topic);
    if (state === 'fresh') return null;
    return (
      <Notice
        key={topic}
        message={state === 'stale' ? t(`freshness.stale.${topic}`) : t(`print.card.missing.${topic}`)}
        action={{ label: t(`print.card.refresh.${topic}`), onPress: () => navigation.navigate(screen, { memberId }) }}
      />
    );
  });
}

function Preview({ view, sharing: { agency, inChosenLanguage } }) {
  const { intro, lines, dates, contacts } = inChosenLanguage(() => ({
    intro: introduce(view),
    lines: [...Object.values(view.sizes), ...listAbilities(view)],
    dates: describeCardDates(view, view.pictures),
    contacts: listAgencyContacts(agency),
  }));
  return (
    <Card outlined>
      <View style={styles.lines}>
        <Text variant="label">{agency.name}</Text>
        <Text variant="figure">{view.name}</Text>
        {Boolean(intro) && <Text>{intro}</Text>}
      </View>
      {view.pictures.length > 0 && (
        <View style={styles.pictures}>
          {view.pictures.map(({ key, label }) => (
            <MediaImage key={key} fileKey={key} size="print" label={label} isUncropped style={styles.picture} />
          ))}
        </View>
      )}
      <SizeLines lines={lines} />
      <Text variant="hint">{dates}</Text>
      <View style={styles.lines}>
        {contacts.map(({ text }) => (
          <Text key={text} variant="strong">
            {text}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  picture: { width: '31.5%', aspectRatio: 3 / 4, borderRadius: radius.small },
});
