import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { identifyCaller, requireRecentSignIn } from './caller.js';
import { httpsRefusal } from './httpsRefusal.js';
import { speaking } from './speaking.js';

function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const [{ message, path }] = error.issues;
  throw httpsRefusal('invalid-argument', { message, field: path.join('.'), reason: 'invalid' });
}

/**
 * The handler of a callable that takes `{ action, input, language }`. An action is
 * `{ schema, run({ caller, input, now, memberData }), needsRecentSignIn?(input), openDuringForcedChange? }`.
 */
export function routeActions(actions, { staffOnly, memberData }) {
  async function answer({ auth, data }) {
    const action =
      typeof data?.action === 'string' && Object.hasOwn(actions, data.action) ? actions[data.action] : null;
    const caller = await identifyCaller(auth?.token, {
      staffOnly,
      openDuringForcedChange: action?.openDuringForcedChange,
    });
    if (!action) throw httpsRefusal('not-found', { message: t('server.unknownAction'), reason: 'unknown-action' });

    const now = new Date();
    const input = parseInput(action.schema, data.input);
    if (action.needsRecentSignIn?.(input)) requireRecentSignIn(auth.token, now);
    try {
      return (await action.run({ caller, input, now, memberData })) ?? null;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      throw httpsRefusal('failed-precondition', {
        message: error.message,
        field: error.field,
        reason: error.reason ?? 'refused',
        result: error.result,
      });
    }
  }
  return (request) => speaking(request.data?.language, () => answer(request));
}
