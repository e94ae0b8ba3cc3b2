import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Select } from '../../../components/fields/Select';
import { nameLanguages } from '../../../components/LanguageSwitch';
import { LiveList } from '../../../components/LiveList';
import { Spinner } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { CheckRow } from '../../../components/Row';
import { Chips } from '../../../components/Segments';
import { AGENCY_LANGUAGE, t } from '../../../functions/shared/language.js';
import { startImport, UPLOAD_PATIENCE_MS } from '../../../src/firebase/imports';
import { useLeaveGuard } from '../../../src/hooks/useLeaveGuard';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { ColumnsSheet, ColumnsSummary } from './Columns';
import { MendSheet } from './MendSheet';
import { PreviewRow, ProblemTools } from './PreviewRows';
import { usePreview } from './usePreview';

const STANDINGS = ['problem', 'new', 'known', 'leftOut'];

export function ImportPreview({ file, onClose }) {
  const preview = usePreview(file);
  const [chosenStanding, setStanding] = useState(null);
  const [openRowId, setOpenRowId] = useState(null);
  const [showsColumns, setShowsColumns] = useState(false);
  const [language, setLanguage] = useState(AGENCY_LANGUAGE);
  const [overwrites, setOverwrites] = useState(false);

  const rows = preview.rows ?? [];
  const rowsThatAre = (...wanted) => rows.filter((row) => wanted.includes(row.standing));
  const standings = STANDINGS.filter((name) => rowsThatAre(name).length > 0);
  const standing = standings.includes(chosenStanding) ? chosenStanding : standings[0];
  const nameStanding = (name) => [name, t(`importing.standing.${name}`, { count: rowsThatAre(name).length })];
  const [ready, unready] = [rowsThatAre('new', 'known'), rowsThatAre('problem')];
  const openRow = rows.find(({ id }) => id === openRowId);

  const importing = useSubmit((request, requestId) => startImport({ ...request, requestId }), {
    confirm: unready.length > 0 && {
      title: t('importing.confirm.title', { count: unready.length }),
      message: t('importing.confirm.message'),
      confirmLabel: t('importing.confirm.go'),
    },
    patienceMs: UPLOAD_PATIENCE_MS,
    onDone: onClose,
  });
  useLeaveGuard(preview.hasChanges, importing.delivery);

  const header = (
    <>
      <ColumnsSummary name={file.name} sheets={preview.sheets} rows={rows} onOpen={() => setShowsColumns(true)} />
      <Chips
        label={t('importing.rows')}
        options={Object.fromEntries(standings.map(nameStanding))}
        value={standing}
        onChange={setStanding}
      />
      {(standing === 'problem' || preview.dropsProblemCells) && <ProblemTools preview={preview} rows={unready} />}
      {standing === 'new' && (
        <Select label={t('importing.language')} options={nameLanguages()} value={language} onChange={setLanguage} />
      )}
      {standing === 'known' && (
        <CheckRow
          title={t('importing.overwrite')}
          subtitle={t('importing.overwriteHint')}
          isChecked={overwrites}
          onChange={setOverwrites}
        />
      )}
    </>
  );
  const button = (
    <Button
      variant="primary"
      label={t('importing.submit', { count: ready.length })}
      disabled={ready.length === 0}
      isBusy={importing.isBusy}
      onPress={() => importing.submit({ people: ready.map(({ member }) => member), language, overwrites })}
    />
  );
  return (
    <Page title={t('importing.preview')} scrolls={false} footer={preview.rows && button}>
      {preview.rows ? (
        <LiveList
          live={{ data: rowsThatAre(standing), isLive: true }}
          header={header}
          empty={{ icon: 'grid-outline', message: t('importing.noRows') }}
          renderRow={(row) => <PreviewRow row={row} onPress={() => setOpenRowId(row.id)} />}
        />
      ) : (
        <Spinner />
      )}
      {showsColumns && <ColumnsSheet preview={preview} onClose={() => setShowsColumns(false)} />}
      {openRow && <MendSheet row={openRow} preview={preview} onClose={() => setOpenRowId(null)} />}
    </Page>
  );
}
