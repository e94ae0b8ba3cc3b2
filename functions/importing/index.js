import { onDocumentCreated } from 'firebase-functions/firestore';
import * as z from 'zod';
import { FORMATS } from '../roster/exportRoster.js';
import { JOINT_COLUMNS, nameFields } from '../shared/importing/columns.js';
import { t } from '../shared/language.js';
import { listAccounts, resumeImports, runImport } from './runImport.js';
import { startImport } from './startImport.js';

/** Formatted as text, so that Excel leaves phones and sizes as they are typed. */
const TEMPLATE_ROWS = 500;
const NOT_IN_TEMPLATE = ['middleName', 'lastName', 'signInEmail', ...Object.keys(JOINT_COLUMNS)];

/** Gives what the preview needs, and keeps nothing. */
const openImportFile = {
  schema: z.object({ base64: z.string() }),
  async run({ input }) {
    // Loaded only now, so that no other action waits for the spreadsheet libraries.
    const { readSheets } = await import('./readRosterFile.js');
    return { sheets: await readSheets(Buffer.from(input.base64, 'base64')), accounts: await listAccounts() };
  },
};

const makeImportTemplate = {
  schema: z.object({}),
  async run() {
    const headings = Object.entries(nameFields()).flatMap(([field, label]) =>
      NOT_IN_TEMPLATE.includes(field) ? [] : label,
    );
    const { type, write } = FORMATS.xlsx;
    const bytes = await write([headings, ...Array(TEMPLATE_ROWS).fill(headings.map(() => ''))]);
    return { base64: bytes.toString('base64'), type, name: `${t('importing.templateName')}.xlsx` };
  },
};

export const importMembers = onDocumentCreated(
  { document: 'imports/{id}', timeoutSeconds: 290, memory: '512MiB' },
  ({ data }) => runImport(data),
);

export default { staffActions: { openImportFile, makeImportTemplate, startImport }, sweepSteps: [resumeImports] };
