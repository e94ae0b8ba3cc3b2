import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { isMinor } from '../../functions/shared/days.js';
import { isBookable } from '../../functions/shared/freshness.js';
import { t } from '../../functions/shared/language.js';
import { summariseSizes } from '../../functions/shared/measurements/show.js';
import { searchRoster } from '../../functions/shared/roster/search.js';
import { useCommitments } from '../../src/hooks/useCommitments';
import { useUnits } from '../../src/hooks/usePreference';
import { useMemberLookup, useRoster } from '../../src/hooks/useRoster';
import { localDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { Avatar } from '../Avatar';
import { BusyNote } from '../BusyNote';
import { Button } from '../Button';
import { LiveList } from '../LiveList';
import { Notice } from '../Notice';
import { CheckRow } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ChoiceButton } from './ChoiceButton';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const NAMED = 6;

const countPeople = (count) => t('common.people', { count });

function namePeople(ids, findMember) {
  const named = ids.slice(0, NAMED).flatMap((id) => findMember(id)?.fullName ?? []);
  const [names, more] = [named.join(', '), ids.length - named.length];
  return names && more > 0 ? t('roster.picker.andMore', { names, more }) : names;
}

/**
 * A form field holding an array of member ids, chosen by search in a sheet.
 * With `days` it shows who is busy on them, apart from on the shoots `exceptShootIds`.
 */
export function MemberPickerField({ name, label, hint, days, exceptShootIds }) {
  const {
    field: { ref, value: ids, onChange },
    fieldState,
  } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const hints = [namePeople(ids, useMemberLookup(ids.slice(0, NAMED))), hint].filter(Boolean);
  const sheet = { title: label, ids, onChange, days, exceptShootIds };
  return (
    <FieldFrame ref={ref} label={label} hint={hints.join('\n')} error={fieldState.error?.message}>
      <ChoiceButton
        label={label}
        shown={ids.length > 0 && countPeople(ids.length)}
        placeholder={t('roster.picker.choose')}
        icon="people-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

/** Until the diary is known, an unmarked name must not pass for a free one. */
function DiaryState({ diary: { data, error, retry } }) {
  if (error)
    return <Notice message={t('roster.busy.unchecked')} action={{ label: t('common.tryAgain'), onPress: retry }} />;
  return !data && <Text variant="hint">{t('roster.busy.checking')}</Text>;
}

function PickerSheet({ title, ids, onChange, days, exceptShootIds, onClose }) {
  const roster = useRoster();
  const diary = useCommitments(days, exceptShootIds);
  const [units] = useUnits();
  const [search, setSearch] = useState('');
  // Fixed when the sheet opens, so a row does not jump from under the finger.
  const [listedFirst] = useState(() => new Set(ids));
  const candidates = useMemo(
    () =>
      (roster.data ?? [])
        .filter((member) => listedFirst.has(member.id) || isBookable(member))
        .sort((a, b) => listedFirst.has(b.id) - listedFirst.has(a.id)),
    [roster.data, listedFirst],
  );

  const found = searchRoster(candidates, { name: search }).exact;
  const chosen = new Set(ids);
  const unchosen = found.map(({ id }) => id).filter((id) => !chosen.has(id));
  const chooseAll = unchosen.length > 1 && (
    <Button
      variant="link"
      label={t('roster.picker.all', { people: countPeople(found.length) })}
      onPress={() => onChange([...ids, ...unchosen])}
    />
  );
  const chooseNone = ids.length > 1 && (
    <Button variant="link" label={t('roster.picker.none')} onPress={() => onChange([])} />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      doneLabel={t('roster.picker.done', { people: countPeople(ids.length) })}
      isTall
    >
      <Input
        label={t('roster.picker.search')}
        hidesLabel
        placeholder={t('roster.picker.search')}
        kind="search"
        value={search}
        onChangeText={setSearch}
      />
      {days?.length > 0 && <DiaryState diary={diary} />}
      <LiveList
        live={roster}
        scrollKey={search}
        arrange={() => found}
        header={roster.isWhole ? chooseAll || chooseNone : <Text variant="hint">{t('roster.picker.loading')}</Text>}
        empty={{ icon: 'search-outline', title: t('roster.nobody.title'), message: t('roster.picker.onlyActive') }}
        renderRow={(member) => (
          <CheckRow
            leading={<Avatar member={member} size={44} />}
            title={member.fullName}
            subtitle={joinFacts(
              isMinor(member, localDay()) && t('roster.minor'),
              summariseSizes(member, units),
              member.address?.city,
            )}
            isChecked={chosen.has(member.id)}
            onChange={(isOn) => onChange(isOn ? [...ids, member.id] : ids.filter((other) => other !== member.id))}
          >
            <BusyNote commitments={diary.data?.get(member.id)} />
          </CheckRow>
        )}
      />
    </Sheet>
  );
}
