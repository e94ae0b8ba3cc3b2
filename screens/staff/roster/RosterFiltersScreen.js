import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormPage, SubmitButton } from '../../../components/FormPage';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { t } from '../../../functions/shared/language.js';
import {
  readRosterFilters,
  ROSTER_FILTERS,
  rosterFilterSchema,
  writeRosterFilters,
} from '../../../functions/shared/roster/filters.js';
import { searchRoster } from '../../../functions/shared/roster/search.js';
import { useLeaveGuard } from '../../../src/hooks/useLeaveGuard';
import { useUnits } from '../../../src/hooks/usePreference';
import { useRoster } from '../../../src/hooks/useRoster';
import { BriefAtHand } from './BriefCard';
import { FilterField } from './FilterField';
import { countFound } from './RosterSummary';
import { useBriefInForce } from './useBrief';
import { useFilterClock } from './useRosterSearch';

const NAMES = Object.keys(ROSTER_FILTERS);
const USUAL = ['gender', 'heightCm', 'age', 'size', 'shoeSize', 'city', 'freeOn', 'hairColor', 'eyeColor'];
const WORK = ['talents', 'spokenLanguages', 'skills', 'showreel'];
const UPKEEP = ['freshness', 'account'];
const WARDROBE = NAMES.filter((name) => ![...USUAL, ...WORK, ...UPKEEP].includes(name));

function useSubmitLabel(filters) {
  const roster = useRoster();
  const { clock } = useFilterClock(filters);
  if (!Object.values(filters).some(Boolean)) return t('roster.filters.showEveryone');
  if (!roster.isWhole || (filters.freeOn && !clock.commitments)) return t('roster.filters.showMembers');
  const { exact } = searchRoster(roster.data, { filters }, clock);
  return t('roster.filters.show', { counted: countFound(exact.length, filters) });
}

/** Its parameters are the roster's, and the name of the filter to `focus`. */
export function RosterFiltersScreen({ navigation, route }) {
  const { focus, ...params } = route.params ?? {};
  const [units] = useUnits();
  const brief = useBriefInForce(params);
  const form = useForm({
    resolver: useMemo(() => zodResolver(rosterFilterSchema(units)), [units]),
    mode: 'onTouched',
    defaultValues: Object.fromEntries(NAMES.map((name) => [name, params[name] ?? ''])),
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const submitLabel = useSubmitLabel(readRosterFilters(useWatch({ control: form.control }), units));
  useEffect(() => {
    if (NAMES.includes(focus)) form.setFocus(focus);
  }, [form, focus]);

  // Nothing is written, so unlike other forms this one also works offline.
  const submit = form.handleSubmit((filters) => {
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Members', params: { ...params, ...writeRosterFilters(filters) } });
  });

  const fields = (names) => (
    <View style={styles.fields}>
      {names.map((name) => (
        <FilterField key={name} name={name} units={units} />
      ))}
    </View>
  );
  const footer = (
    <>
      {brief && <BriefAtHand brief={brief} />}
      <SubmitButton editor={{ submit }} label={submitLabel} />
    </>
  );
  return (
    <FormPage title={t('roster.filters.title')} editor={{ form }} footer={footer}>
      {fields(USUAL)}
      <SectionTitle title={t('roster.filters.work')} />
      {fields(WORK)}
      <SectionTitle title={t('roster.filters.wardrobe')} note={t(`roster.filters.lengthsIn.${units}`)} />
      {fields(WARDROBE)}
      <SectionTitle title={t('roster.filters.upkeep')} />
      {fields(UPKEEP)}
      <Text variant="hint">{t('roster.filters.nearHint')}</Text>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
