import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { searchRoster } from '../../functions/shared/roster/search.js';
import { countOf } from '../../functions/shared/text.js';
import { useMemberLookup } from '../../src/hooks/useMemberLookup';
import { useRoster } from '../../src/hooks/useRoster';
import { Button } from '../Button';
import { CheckRow } from '../CheckRow';
import { LiveList } from '../LiveList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ChoiceButton } from './ChoiceButton';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const NAMED = 6;

const countPeople = (count) => countOf(count, 'person', 'people');

function namePeople(ids, findMember) {
  const names = ids.slice(0, NAMED).flatMap((id) => findMember(id)?.fullName ?? []);
  const unnamed = ids.length - names.length;
  return names.length > 0 && names.join(', ') + (unnamed > 0 ? ` and ${unnamed} more` : '');
}

/** A form field holding an array of member ids, chosen by search in a sheet. */
export function MemberPickerField({ name, label, hint }) {
  const {
    field: { ref, value: ids, onChange },
    fieldState,
  } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const hints = [namePeople(ids, useMemberLookup(ids.slice(0, NAMED))), hint].filter(Boolean);
  return (
    <FieldFrame ref={ref} label={label} hint={hints.join('\n')} error={fieldState.error?.message}>
      <ChoiceButton
        label={label}
        shown={ids.length > 0 && countPeople(ids.length)}
        placeholder="Choose people"
        icon="people-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet title={label} ids={ids} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

function PickerSheet({ title, ids, onChange, onClose }) {
  const roster = useRoster();
  const [search, setSearch] = useState('');
  // Fixed when the sheet opens, so a row does not jump from under the finger.
  const [listedFirst] = useState(() => new Set(ids));
  const candidates = useMemo(
    () =>
      (roster.data ?? [])
        .filter(({ id, role, status }) => listedFirst.has(id) || (role === 'member' && status === 'active'))
        .sort((a, b) => listedFirst.has(b.id) - listedFirst.has(a.id)),
    [roster.data, listedFirst],
  );

  const found = searchRoster(candidates, { name: search, filters: {} });
  const chosen = new Set(ids);
  const unchosen = found.map(({ id }) => id).filter((id) => !chosen.has(id));
  const chooseAll = unchosen.length > 1 && (
    <Button
      variant="link"
      label={`Choose all ${countPeople(found.length)}`}
      onPress={() => onChange([...ids, ...unchosen])}
    />
  );
  const chooseNone = ids.length > 1 && <Button variant="link" label="Choose nobody" onPress={() => onChange([])} />;

  return (
    <Sheet title={title} onClose={onClose} doneLabel={`Done, ${countPeople(ids.length)}`} isTall>
      <Input
        label="Search by name"
        hidesLabel
        placeholder="Search by name"
        kind="search"
        value={search}
        onChangeText={setSearch}
      />
      <LiveList
        live={roster}
        scrollKey={search}
        arrange={() => found}
        header={roster.isWhole ? chooseAll || chooseNone : <Text variant="hint">Loading the rest of the members…</Text>}
        empty={{ icon: 'search-outline', title: 'Nobody found', message: 'Only active members can be chosen.' }}
        renderRow={({ id, fullName, address }) => (
          <CheckRow
            title={fullName}
            subtitle={address.city}
            isChecked={chosen.has(id)}
            onChange={(isOn) => onChange(isOn ? [...ids, id] : ids.filter((other) => other !== id))}
          />
        )}
      />
    </Sheet>
  );
}
