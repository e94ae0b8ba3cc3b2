import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { MEGABYTE } from '../../../functions/shared/files.js';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { shareServerFile } from '../../../src/device/share';
import { pickSpreadsheet } from '../../../src/device/spreadsheetPicker';
import { describeFailure } from '../../../src/firebase/failures';
import {
  lastImportSource,
  makeImportTemplate,
  openImportFile,
  UPLOAD_PATIENCE_MS,
} from '../../../src/firebase/imports';
import { useLive } from '../../../src/hooks/useLive';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';

export function ImportMembersScreen() {
  const lastImport = useLive(lastImportSource());
  const [file, setFile] = useState(null);
  const [failure, setFailure] = useState(null);

  // A refusal says what to do with the file, which takes longer than a toast stays.
  function showFailure(error) {
    setFailure(describeFailure(error));
    return true;
  }
  const opening = useSubmit(async ({ name, base64 }) => ({ name, ...(await openImportFile(base64)) }), {
    patienceMs: UPLOAD_PATIENCE_MS,
    onDone: (opened) => setFile(opened),
    onFailure: showFailure,
  });
  const template = useSubmit(makeImportTemplate, { onDone: (made) => shareServerFile(made).catch(showFailure) });

  function chooseFile() {
    setFailure(null);
    pickSpreadsheet().then((picked) => picked && opening.submit(picked), showFailure);
  }

  if (file) return <ImportPreview file={file} onClose={() => setFile(null)} />;
  return (
    <Page title={t('importing.title')}>
      <Loaded live={lastImport}>
        {([job]) => (
          <>
            {job && <ImportProgress job={job} />}
            {job?.status !== 'running' && (
              <>
                <Card title={t('importing.start.title')}>
                  <Text>{t('importing.start.what')}</Text>
                  <Text>{t('importing.start.safe')}</Text>
                  <Text variant="hint">
                    {t('importing.start.limits', { rows: LIMITS.importRows, megabytes: LIMITS.fileBytes / MEGABYTE })}
                  </Text>
                </Card>
                {failure && <Notice icon="alert-circle-outline" message={failure} />}
                <Button
                  variant={job?.counts.created ? 'outline' : 'primary'}
                  icon="document-outline"
                  label={t('importing.start.choose')}
                  onPress={chooseFile}
                  isBusy={opening.isBusy}
                />
                <Button
                  icon="download-outline"
                  label={t('importing.start.template')}
                  onPress={() => template.submit()}
                  isBusy={template.isBusy}
                />
              </>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
