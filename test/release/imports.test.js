import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { ESLint } from 'eslint';

/** A folder, and what its files may not import: a package, or a file by its path from the root. */
const FORBIDDEN = {
  navigation: ['./App', './adapters/noPush'],
  screens: ['./navigation/areas', './functions/core/settings.js', './dev/install.js', 'firebase/auth'],
  'screens/shoots': ['./screens/staff/agency/AgencyScreen', './screens/calendar/CalendarFollower'],
  'screens/events': ['./screens/calendar/CalendarFollower'],
  components: ['./screens/perks/PerkScreen', '@adapter/media'],
  'src/hooks': ['./components/theme'],
  contexts: ['./src/hooks/useNow'],
  adapters: ['./contexts/AdaptersContext', 'firebase/auth'],
  'src/firebase': ['./adapters/noPush'],
  'src/device': ['./src/firebase/failures'],
  'src/storage': ['./src/device/network'],
  utils: ['./src/storage/savedCopy', 'date-fns'],
  'functions/shared': ['./utils/words.js', './functions/core/settings.js', 'react', 'node:fs'],
  'functions/core': ['./utils/words.js', './test/emulators/ports.js'],
  scripts: ['./test/emulators/ports.js'],
  '.': ['./dev/install.js', 'firebase/auth'],
};

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted-') });

async function isRefused(folder, target) {
  const source = target.startsWith('.') ? `./${path.relative(folder, target)}` : target;
  const [{ errorCount }] = await eslint.lintText(`import '${source}';`, { filePath: path.join(folder, 'index.js') });
  return errorCount > 0;
}

describe('lint holds the import direction', () => {
  for (const [folder, targets] of Object.entries(FORBIDDEN)) {
    test(`${folder} may use the shared rules, but not ${targets.join(', ')}`, async () => {
      assert.equal(await isRefused(folder, './functions/shared/limits.js'), false);
      for (const target of targets) assert.ok(await isRefused(folder, target), target);
    });
  }
});

describe('lint holds the words to the catalogues, and the app to what Hermes has', () => {
  const linter = new ESLint({ ruleFilter: ({ ruleId }) => /no-restricted-syntax|i18next/.test(ruleId) });
  const passes = async (code, filePath = 'screens/perks/index.js') =>
    (await linter.lintText(code, { filePath }))[0].errorCount === 0;
  const REFUSED = [
    '<Text>Hello</Text>',
    '<Button label="Save" />',
    '<Row title={isOn ? "Shown" : name} />',
    '({ female: "Female" })',
    'showToast(`Sent to ${name}`)',
    'const TITLE = t("perks.title")',
    'rows.toSorted()',
    'Object.groupBy(rows, pick)',
    'byId.values().map(pick)',
    'new Intl.PluralRules("tr")',
  ];

  test('in the app', async () => {
    assert.ok(
      await passes('() => <Row icon="gift-outline" title={t("perks.title")} onPress={() => navigate("Perks")} />'),
    );
    for (const code of REFUSED) assert.equal(await passes(code), false, code);
  });

  test('on the server', async () => {
    assert.ok(await passes('new Error("For an engineer")', 'functions/perks/index.js'));
    assert.equal(await passes('new Refusal("Not this way")', 'functions/perks/index.js'), false);
  });
});
