import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { CopyAge } from '../../../components/OfflineBanner';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useIsOffline } from '../../../contexts/ConnectionContext';
import { useToast } from '../../../contexts/ToastContext';
import { buildSizeCard, sizeCardText } from '../../../functions/shared/measurements/sizeCard.js';
import { readAsDataUri } from '../../../src/device/files';
import { shareAsPdf } from '../../../src/device/print';
import { useMediaFile } from '../../../src/hooks/useMediaFile';
import { useProfile } from '../../../src/hooks/useProfile';
import { useShareText } from '../../../src/hooks/useShareText';
import { useUnits } from '../../../src/hooks/useUnits';
import { localDay, showDay } from '../../../utils/dates';
import { settings } from '../../../utils/settings';
import { SizeLines } from '../SizeLines';
import { sizeCardHtml } from './sizeCardHtml';

const TITLE = 'Size card';

function composeCard(member, units) {
  const day = member.measuredAt && showDay(localDay(member.measuredAt), { year: true });
  return {
    ...buildSizeCard(member, units),
    title: `${member.fullName} size card`,
    agency: settings.agencyName,
    footnote: `${day ? `Confirmed ${day}. ` : ''}Sizes are Turkish/EU; equivalents vary by brand.`,
  };
}

export function SizeCardScreen({ navigation, route }) {
  const memberId = route.params?.memberId;
  const profile = useProfile(memberId);
  const [units] = useUnits();
  const card = profile.data && composeCard(profile.data, units);
  if (card?.headline.length > 0) return <Preview card={card} profile={profile} />;
  return (
    <LoadedPage title={TITLE} live={profile}>
      {() => (
        <Page title={TITLE}>
          <EmptyState
            icon="body-outline"
            title="No sizes to share yet"
            action={{ label: 'Measure now', onPress: () => navigation.navigate('MeasureMe', { memberId }) }}
          />
        </Page>
      )}
    </LoadedPage>
  );
}

function Preview({ card, profile }) {
  const photo = useMediaFile(profile.data.photoKey);
  const isOffline = useIsOffline();
  const shareText = useShareText();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const lacksPhoto = Boolean(profile.data.photoKey) && !photo.data;
  const awaitsPhoto = lacksPhoto && !photo.error && photo.data === undefined && !isOffline;

  async function sharePdf() {
    setIsSharing(true);
    try {
      await shareAsPdf({ html: sizeCardHtml(card, photo.data && (await readAsDataUri(photo.data))), name: card.title });
    } catch {
      showToast('The PDF could not be made. Try again, or share the text.', { tone: 'danger' });
    }
    setIsSharing(false);
  }

  const footer = (
    <ButtonRow>
      <Button label="Share as text" onPress={() => shareText(sizeCardText(card))} />
      <Button variant="primary" label="Share PDF" onPress={sharePdf} isBusy={isSharing || awaitsPhoto} />
    </ButtonRow>
  );

  return (
    <Page title={TITLE} footer={footer}>
      <CopyAge live={profile} />
      {lacksPhoto && !awaitsPhoto && (
        <Notice
          message="The photo could not be loaded, so the PDF will show initials."
          action={!isOffline && { label: 'Try again', onPress: photo.retry }}
        />
      )}
      <Text variant="hint">Only what is on this card is shared: no weight, birth date, address or phone.</Text>
      <Card outlined>
        <View style={styles.heading}>
          <Avatar member={profile.data} size={72} />
          <View style={styles.names}>
            <Text variant="label">{card.agency}</Text>
            <Text variant="figure">{card.name}</Text>
          </View>
        </View>
        <SizeLines lines={[...card.headline, ...card.further]} />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  names: { flex: 1, gap: 2 },
});
