import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/Button';
import { freshnessOf, isBookable, isSizeRequestOpen } from '../../functions/shared/freshness.js';
import { sizeRequestSource } from '../../src/firebase/sizeRequests';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { useProfile } from '../../src/hooks/useProfile';
import { useSubmit } from '../../src/hooks/useSubmit';
import { useUnits } from '../../src/hooks/useUnits';
import { showAgo } from '../../utils/dates';
import { showKeySizes } from './keySizes';
import { PromptCard } from './PromptCard';

export function SizeCheckCard() {
  const navigation = useNavigation();
  const { data: member, save } = useProfile();
  const request = useLive(sizeRequestSource(member.id)).data;
  const now = useNow();
  const [units] = useUnits();
  const confirming = useSubmit(() => save({}, { confirmsSizes: true }), { success: 'Sizes confirmed' });

  const isAsked = isSizeRequestOpen(request, member);
  if (!isBookable(member) || (!isAsked && freshnessOf(member, now) !== 'stale')) return null;

  const sizes = showKeySizes(member, units);
  const asked = isAsked && request.askedBy === 'staff' && `The agency asked ${showAgo(request.askedAt, now)}`;
  const confirmed = member.measuredAt && `Last confirmed ${showAgo(member.measuredAt, now)}`;
  return (
    <PromptCard
      icon="body-outline"
      title={sizes ? 'Are your sizes still right?' : 'The agency needs your sizes'}
      lines={[sizes, asked || confirmed]}
    >
      <ButtonRow>
        {sizes && <Button label="Still correct" onPress={confirming.submit} isBusy={confirming.isBusy} />}
        <Button label={sizes ? 'Update' : 'Measure me'} onPress={() => navigation.navigate('MeasureMe')} />
      </ButtonRow>
    </PromptCard>
  );
}
