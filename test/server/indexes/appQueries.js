import { readdirSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import { transformFileSync } from '@babel/core';

const FOLDER = 'src/firebase';

/** Stands in for every import of a collection's file, so that a list source gives the shape of its query. */
const DESCRIBERS = {
  where: (field, operator) => ({ field, operator }),
  orderBy: (field, direction = 'asc') => ({ field, direction }),
  listSource: (path, name, steps) => ({ collection: path.split('/').at(-1), steps: steps.filter(Boolean) }),
};
const anyImport = new Proxy(DESCRIBERS, { get: (known, name) => known[name] ?? (() => null) });

function exportsOf(file) {
  const { code } = transformFileSync(file, {
    configFile: false,
    plugins: ['@babel/plugin-transform-modules-commonjs'],
  });
  const exported = {};
  if (code.includes('.listSource)(')) compileFunction(code, ['exports', 'require'])(exported, () => anyImport);
  return exported;
}

/** Every `…Source`, called with all its arguments and with each left out: staff lists omit the member. */
export function listAppQueries() {
  const sources = readdirSync(FOLDER).flatMap((file) => Object.entries(exportsOf(`${FOLDER}/${file}`)));
  const argumentLists = [-1, 0, 1, 2].map((missing) =>
    [0, 1, 2].map((place) => (place === missing ? undefined : 'given')),
  );
  return sources
    .flatMap(([name, build]) => (name.endsWith('Source') ? argumentLists.map((list) => build(...list)) : []))
    .filter(Boolean);
}
