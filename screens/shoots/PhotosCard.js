import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { useCopy, useOpenLink } from '../../src/hooks/handOver';
import { useNow } from '../../src/hooks/useNow';
import { CardTop } from './CallHeadline';
import { showEmbargo } from './wording';

const KINDS_WITH_PHOTOS = ['shoot', 'show'];

const hostOf = (url) => url.split(/[/?#]/)[2];

function markOf(news) {
  if (news.includes('photoLinks')) return { label: t('callSheet.badge.newPhotos') };
  return news.includes('embargoDate') && { label: t('callSheet.badge.updated') };
}

export function PhotosCard({ shoot, news, action }) {
  const { photoLinks = [], photoCredit } = shoot;
  const { openWebPage } = useOpenLink();
  const copy = useCopy();
  const embargo = showEmbargo(shoot, useNow());
  const hasLinks = photoLinks.length > 0;
  const isAwaited = !isCalledOff(shoot) && (KINDS_WITH_PHOTOS.includes(shoot.kind) || Boolean(embargo));
  if (!hasLinks && !isAwaited && !action) return null;

  return (
    <Card>
      <CardTop heading={t('callSheet.photos.title')} badge={markOf(news)} />
      {!hasLinks && !action && <Text variant="hint">{t('callSheet.photos.awaited')}</Text>}
      {embargo && <Notice icon="lock-closed-outline" message={embargo} />}
      {photoLinks.map(({ url, label }, place) => (
        <Row
          key={place}
          role="link"
          icon="images-outline"
          title={label || t('callSheet.photos.open')}
          subtitle={hostOf(url)}
          trailing={<Icon name="open-outline" tone="hint" size={18} />}
          onPress={() => openWebPage(url)}
          style={styles.link}
        />
      ))}
      {hasLinks && Boolean(photoCredit) && (
        <Spread>
          <Detail label={t('callSheet.photos.credit')} value={photoCredit} />
          <IconButton
            icon="copy-outline"
            label={t('callSheet.photos.copyCredit')}
            onPress={() => copy(photoCredit, t('callSheet.photos.credit'))}
          />
        </Spread>
      )}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 13 },
});
