import { Button, ButtonRow } from '../../../components/Button';
import { canBeAsked } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { isInvitable } from '../../../functions/shared/member.js';
import { useInvite } from '../accounts/inviting';
import { useAskForFresh } from '../freshness/useAskForFresh';

/** What the agency can ask of the ticked members themselves. */
export function ShortlistTools({ members }) {
  const askable = members.filter(canBeAsked);
  const tools = [
    [t('shortlist.askSizes'), useAskForFresh(askable, 'sizes'), askable.length > 0],
    [t('shortlist.askPolaroids'), useAskForFresh(askable, 'polaroids'), askable.length > 0],
    [t('shortlist.invite'), useInvite(members), members.some(isInvitable)],
  ];
  return (
    <ButtonRow>
      {tools.map(
        ([label, { submit, isBusy }, applies]) =>
          applies && <Button key={label} compact label={label} onPress={submit} isBusy={isBusy} />,
      )}
    </ButtonRow>
  );
}
