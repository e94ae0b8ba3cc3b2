import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { space } from '../../components/theme';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { useCopy } from '../../src/hooks/useCopy';
import { useNow } from '../../src/hooks/useNow';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { localDay } from '../../utils/dates';
import { showWeekday } from './wording';

const hostOf = (url) => url.split(/[/?#]/)[2];

export function PhotosCard({ shoot }) {
  const { photoLinks, photoCredit, embargoDate } = shoot;
  const { openWebPage } = useOpenLink();
  const copy = useCopy();
  const today = localDay(useNow());
  // It holds for pictures taken on set too, so it shows before there is a link.
  const embargo = embargoDate > today && (
    <Notice icon="lock-closed-outline" message={`Do not post before ${showWeekday(embargoDate)}`} />
  );

  if (photoLinks.length === 0) {
    if (isCalledOff(shoot)) return null;
    return (
      <>
        <Row icon="images-outline" title="Photos" subtitle="The link appears here once the agency has it" />
        {embargo}
      </>
    );
  }
  return (
    <Card title="Photos">
      {embargo}
      {photoLinks.map(({ url, label }, place) => (
        <Row
          key={place}
          role="link"
          icon="images-outline"
          title={label || 'Open photos'}
          subtitle={hostOf(url)}
          trailing={<Icon name="open-outline" tone="hint" size={18} />}
          onPress={() => openWebPage(url)}
          style={styles.link}
        />
      ))}
      {Boolean(photoCredit) && (
        <Spread>
          <Detail label="Credit" value={photoCredit} />
          <IconButton icon="copy-outline" label="Copy credit" onPress={() => copy(photoCredit, 'Credit')} />
        </Spread>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: 13 },
});
