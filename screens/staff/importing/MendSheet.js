import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Input } from '../../../components/fields/Input';
import { CheckRow } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Tag, TagRow } from '../../../components/Tag';
import { space } from '../../../components/theme';
import { nameFields } from '../../../functions/shared/importing/columns.js';
import { mayLeaveOut, showPlace } from '../../../functions/shared/importing/preview.js';
import { t } from '../../../functions/shared/language.js';

const KEYBOARDS = {
  fullName: 'name',
  email: 'email',
  signInEmail: 'email',
  guardianEmail: 'email',
  phone: 'phone',
  guardianPhone: 'phone',
};

/** One row's cells, to retype or leave out. Those that had a problem stay first while they are mended. */
export function MendSheet({ row, preview, onClose }) {
  const [firstFields] = useState(() => row.problems.map(({ field }) => field));
  const { texts: retyped, kept = [], isLeftOut = false } = preview.mends[row.id] ?? {};
  const texts = { ...row.texts, ...retyped };
  const fields = new Set([...firstFields, ...Object.keys(texts), ...row.problems.map(({ field }) => field)]);
  const labels = nameFields();
  const mend = (change) => preview.mendRows([[row.id, change]]);

  return (
    <Sheet title={row.member.fullName ?? showPlace(row)} onClose={onClose} isTall>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {[...fields].map((field) => {
          const problem = row.problems.find((found) => found.field === field);
          const retype = (text) => mend({ texts: { [field]: text }, kept: kept.filter((other) => other !== field) });
          return (
            <View key={field}>
              <Input
                label={labels[field]}
                kind={KEYBOARDS[field]}
                value={texts[field] ?? ''}
                onChangeText={retype}
                error={problem?.message}
              />
              {problem && (
                <TagRow>
                  {problem.fixes.map((fix) => (
                    <Tag key={fix.label} isOn label={fix.label} onPress={() => mend({ texts: fix.texts })} />
                  ))}
                  {problem.isQuestion && (
                    <Tag label={t('importing.keep')} onPress={() => mend({ kept: [...kept, field] })} />
                  )}
                  {mayLeaveOut(problem) && <Tag label={t('importing.dropCell')} onPress={() => retype('')} />}
                </TagRow>
              )}
            </View>
          );
        })}
        <CheckRow title={t('importing.dropRow')} isChecked={isLeftOut} onChange={(isOn) => mend({ isLeftOut: isOn })} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
});
