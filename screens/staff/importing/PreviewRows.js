import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckRow, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { showDay } from '../../../functions/shared/days.js';
import { nameFields } from '../../../functions/shared/importing/columns.js';
import { mayLeaveOut, showPlace, suggestedTexts } from '../../../functions/shared/importing/preview.js';
import { signInOf } from '../../../functions/shared/importing/register.js';
import { t } from '../../../functions/shared/language.js';
import { summariseSizes } from '../../../functions/shared/measurements/show.js';

/** A row as Kulis understood it, or what stands in its way. */
export function PreviewRow({ row, onPress }) {
  const { member, knownAs } = row;
  const facts = [
    knownAs && knownAs !== member.fullName && t('importing.knownAs', { name: knownAs }),
    member.birthDate && showDay(member.birthDate, { year: true }),
    summariseSizes(member, 'metric'),
  ].filter(Boolean);
  return (
    <Row
      title={member.fullName ?? t('importing.noName')}
      subtitle={[showPlace(row), signInOf(member)].filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      {row.standing === 'problem' ? (
        <Problems row={row} />
      ) : (
        facts.length > 0 && <Text variant="hint">{facts.join(' · ')}</Text>
      )}
    </Row>
  );
}

function Problems({ row: { problems, texts } }) {
  const labels = nameFields();
  return problems.map(({ field, message, isQuestion }) => (
    <View key={field} style={styles.problem}>
      {Boolean(texts[field]) && (
        <Text numberOfLines={2}>
          {labels[field]}: {texts[field]}
        </Text>
      )}
      <Text variant="hint" tone={isQuestion ? 'accent' : 'danger'} numberOfLines={8}>
        {message}
      </Text>
    </View>
  ));
}

/** Settles many of the problem `rows` at once. */
export function ProblemTools({ preview, rows }) {
  const mends = rows.map((row) => [row.id, { texts: suggestedTexts(row) }]).filter(([, { texts }]) => texts);
  return (
    <>
      {mends.length > 0 && (
        <Button
          compact
          label={t('importing.useSuggestions', { count: mends.length })}
          onPress={() => preview.mendRows(mends)}
        />
      )}
      {(preview.dropsProblemCells || rows.some(({ problems }) => problems.some(mayLeaveOut))) && (
        <CheckRow
          title={t('importing.dropCells')}
          subtitle={t('importing.dropCellsHint')}
          isChecked={preview.dropsProblemCells}
          onChange={preview.setDropsProblemCells}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginTop: space.xs },
});
