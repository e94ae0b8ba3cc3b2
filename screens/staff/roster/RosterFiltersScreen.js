import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormPage } from '../../../components/FormPage';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import {
  readRosterFilters,
  ROSTER_FILTERS,
  rosterFilterSchema,
  writeRosterFilters,
} from '../../../functions/shared/roster/filters.js';
import { searchRoster } from '../../../functions/shared/roster/search.js';
import { countOf } from '../../../functions/shared/text.js';
import { useLeaveGuard } from '../../../src/hooks/useLeaveGuard';
import { useNow } from '../../../src/hooks/useNow';
import { useRoster } from '../../../src/hooks/useRoster';
import { useUnits } from '../../../src/hooks/useUnits';
import { localDay } from '../../../utils/dates';
import { FilterField } from './FilterField';

const NAMES = Object.keys(ROSTER_FILTERS);
const USUAL = ['gender', 'heightCm', 'age', 'size', 'shoeSize', 'city', 'hairColor', 'eyeColor'];
const UPKEEP = ['freshness', 'account'];
const WARDROBE = NAMES.filter((name) => !USUAL.includes(name) && !UPKEEP.includes(name));

export function RosterFiltersScreen({ navigation, route }) {
  const [units] = useUnits();
  const roster = useRoster();
  const now = useNow();
  const form = useForm({
    resolver: useMemo(() => zodResolver(rosterFilterSchema(units)), [units]),
    mode: 'onTouched',
    defaultValues: Object.fromEntries(NAMES.map((name) => [name, route.params?.[name] ?? ''])),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const draft = readRosterFilters(useWatch({ control: form.control }), units);
  const found = roster.isWhole && searchRoster(roster.data, { filters: draft }, { now, today: localDay(now) });
  const outcome = found ? countOf(found.length, draft.account ? 'account' : 'member') : 'members';

  // Nothing is written, so unlike other forms this one also works offline.
  const submit = form.handleSubmit((filters) => {
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Members', params: writeRosterFilters(filters) });
  });

  const fields = (names) => (
    <View style={styles.fields}>
      {names.map((name) => (
        <FilterField key={name} name={name} units={units} />
      ))}
    </View>
  );
  return (
    <FormPage
      title="Filters"
      editor={{ form, submit }}
      submitLabel={`Show ${Object.values(draft).some(Boolean) ? outcome : 'everyone'}`}
    >
      {fields(USUAL)}
      <SectionTitle title="Wardrobe" note={`Lengths in ${units === 'imperial' ? 'inches' : 'cm'}, one or a range`} />
      {fields(WARDROBE)}
      <SectionTitle title="Upkeep" />
      {fields(UPKEEP)}
      <Text variant="hint">A filter leaves out anyone who has not given that detail.</Text>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
