import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Select } from '../../../components/fields/Select';
import { Notice } from '../../../components/Notice';
import { CheckRow, Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { describeDateOrder, keyOfOrder } from '../../../functions/shared/importing/birthDates.js';
import { assignColumn, nameFields } from '../../../functions/shared/importing/columns.js';
import { dateOrderOf } from '../../../functions/shared/importing/preview.js';
import { labelsOf, t } from '../../../functions/shared/language.js';

const DATE_ORDERS = labelsOf('importing.dateOrder.choice', ['dayFirst', 'monthFirst']);
const LONGEST_SAMPLE = 60;

const nameColumn = ({ heading }) => heading.slice(0, LONGEST_SAMPLE) || t('importing.columns.noHeading');

/** Says how many columns were understood and names the rest, so that nothing is dropped unseen. */
export function ColumnsSummary({ name, sheets, rows, onOpen }) {
  const columns = sheets.flatMap((sheet) => (sheet.isUsed ? sheet.columns : []));
  const count = new Set(columns.map(({ field }) => field).filter(Boolean)).size;
  const leftOut = new Set([
    ...columns.filter(({ field }) => !field).map(nameColumn),
    ...sheets.filter(({ isUsed }) => !isUsed).map((sheet) => t('importing.columns.sheet', { name: sheet.name })),
  ]);
  const doubted = rows.find(({ dateOrder }) => dateOrder.isDoubtful)?.dateOrder;
  return (
    <>
      <Row icon="grid-outline" title={t('importing.columns.matched', { count })} subtitle={name} onPress={onOpen}>
        {leftOut.size > 0 && (
          <Text variant="hint" numberOfLines={4}>
            {t('importing.columns.leftOut', { names: [...leftOut].join(', ') })}
          </Text>
        )}
      </Row>
      {doubted && (
        <Notice
          icon="calendar-outline"
          message={describeDateOrder(doubted)}
          action={{ label: t('importing.dateOrder.change'), onPress: onOpen }}
        />
      )}
    </>
  );
}

export function ColumnsSheet({ preview: { sheets, changeSheet }, onClose }) {
  return (
    <Sheet title={t('importing.columns.title')} onClose={onClose} isTall>
      <ScrollView tabIndex={0} contentContainerStyle={styles.fields}>
        <Text variant="hint">{t('importing.columns.hint')}</Text>
        {sheets.map((sheet, place) => (
          <Fragment key={place}>
            {sheets.length > 1 && (
              <CheckRow
                icon="albums-outline"
                title={t('importing.columns.sheet', { name: sheet.name })}
                isChecked={sheet.isUsed}
                onChange={(isUsed) => changeSheet(place, { isUsed })}
              />
            )}
            {sheet.isUsed && <ColumnChoices sheet={sheet} onChange={(changes) => changeSheet(place, changes)} />}
          </Fragment>
        ))}
      </ScrollView>
    </Sheet>
  );
}

function ColumnChoices({ sheet, onChange }) {
  const fields = nameFields();
  const sampleOf = (place) => sheet.lines.find(({ cells }) => cells[place]).cells[place].slice(0, LONGEST_SAMPLE);
  return sheet.columns.map((column, place) => (
    <Fragment key={place}>
      <Select
        label={nameColumn(column)}
        hint={t('importing.columns.sample', { text: sampleOf(place) })}
        options={fields}
        emptyLabel={t('importing.columns.none')}
        value={column.field}
        onChange={(field) => onChange({ columns: assignColumn(sheet.columns, place, field || null) })}
      />
      {column.field === 'birthDate' && (
        <Select
          label={t('importing.dateOrder.label')}
          options={DATE_ORDERS}
          value={keyOfOrder(dateOrderOf(sheet))}
          onChange={(order) => onChange({ isMonthFirst: order === 'monthFirst' })}
        />
      )}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});
