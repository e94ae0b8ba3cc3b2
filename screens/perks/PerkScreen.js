import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { labelOf, t } from '../../functions/shared/language.js';
import { PERK_GROUPS } from '../../functions/shared/perks.js';
import { perkSource } from '../../src/firebase/perks';
import { useCopy } from '../../src/hooks/handOver';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { showDay } from '../../utils/dates';
import { statusAt } from '../../utils/expiry';

export function describeValidity(perk, now) {
  if (!perk.validUntil) return t('perks.noEnd');
  const day = showDay(perk.validUntil);
  return statusAt(perk, now) === 'expired' ? t('perks.ended', { day }) : t('perks.validUntil', { day });
}

/** Staff's version adds its `Tools`. */
export function PerkScreen({ route, Tools }) {
  return (
    <Page title={t('perks.one')}>
      <Loaded live={useLive(perkSource(route.params.id))}>{(perk) => <PerkDetails perk={perk} Tools={Tools} />}</Loaded>
    </Page>
  );
}

function PerkDetails({ perk, Tools }) {
  const copy = useCopy();
  const now = useNow();
  const isExpired = statusAt(perk, now) === 'expired';
  return (
    <>
      <Card outlined>
        <Spread>
          <Text variant="label">{labelOf(PERK_GROUPS, perk.group)}</Text>
          {isExpired && <Badge label={t('perks.expiredBadge')} tone="raised" />}
        </Spread>
        <Text variant="figure">{perk.title}</Text>
        <Text selectable>{perk.description}</Text>
        <Text variant="hint">{describeValidity(perk, now)}</Text>
      </Card>
      {Boolean(perk.code) && (
        <Card title={t('perks.code')}>
          <Text variant="figure" selectable>
            {perk.code}
          </Text>
          <Button
            variant="primary"
            icon="copy-outline"
            label={t('perks.copyCode')}
            disabled={isExpired}
            onPress={() => copy(perk.code, t('perks.code'))}
          />
        </Card>
      )}
      {Tools && <Tools perk={perk} />}
    </>
  );
}
