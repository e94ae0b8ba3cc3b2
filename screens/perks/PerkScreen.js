import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { PERK_GROUPS } from '../../functions/shared/perks.js';
import { perkSource } from '../../src/firebase/perks';
import { useCopy } from '../../src/hooks/useCopy';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { statusAt } from '../../utils/expiry';
import { PerkTools } from '../staff/perks/PerkTools';
import { describeValidity } from './validity';

export function PerkScreen({ route }) {
  return (
    <Page title="Perk">
      <Loaded live={useLive(perkSource(route.params.id))}>{(perk) => <PerkDetails perk={perk} />}</Loaded>
    </Page>
  );
}

function PerkDetails({ perk }) {
  const { isStaff } = useSession();
  const copy = useCopy();
  const now = useNow();
  const isExpired = statusAt(perk, now) === 'expired';
  return (
    <>
      <Card outlined>
        <Spread>
          <Text variant="label">{PERK_GROUPS[perk.group]}</Text>
          {isExpired && <Badge label="Expired" tone="raised" />}
        </Spread>
        <Text variant="figure">{perk.title}</Text>
        <Text selectable>{perk.description}</Text>
        <Text variant="hint">{describeValidity(perk, now)}</Text>
      </Card>
      {Boolean(perk.code) && (
        <Card title="Code">
          <Text variant="figure" selectable>
            {perk.code}
          </Text>
          <Button
            variant="primary"
            icon="copy-outline"
            label="Copy code"
            disabled={isExpired}
            onPress={() => copy(perk.code, 'Code')}
          />
        </Card>
      )}
      {isStaff && <PerkTools perk={perk} />}
    </>
  );
}
