import { requireMembers, requireRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { agencyTimeZone } from '../core/settings.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { idOfFurtherDay } from '../shared/shoots/draft.js';
import { shootSchema } from '../shared/shoots/schemas.js';
import { zoneChoices } from '../shared/timeZones.js';
import { standingOf, withCast } from './cast.js';
import { instantsOf } from './instants.js';
import { requireJobOf } from './records.js';
import { storeJob } from './storeJob.js';
import { projectNamed } from './storeProject.js';

/**
 * A new status in the editor is everyone's. Otherwise each keeps the one that they have in `cast`, and a newcomer
 * joins as `joinAs` says.
 */
function optionRuleOf(cast, { status, joinAs }) {
  const standing = standingOf(cast);
  const chosen = status === 'cancelled' ? standing : status;
  return (memberId) => {
    if (!cast.memberIds.includes(memberId)) return (joinAs ?? chosen) === 'option';
    return chosen === standing ? cast.optionIds.includes(memberId) : chosen === 'option';
  };
}

/** What sets each further day apart from the first. */
function furtherDaysOf({ id, requestId, date: firstDate, moreDays }, days) {
  const dates = [...new Set(moreDays.map(({ date }) => date))].filter((date) => date !== firstDate);
  return dates.map((date) => {
    // A save that is corrected and sent again meets the copies that its first attempt made.
    const made = days.find((day) => day.id === idOfFurtherDay(id, date) && day.date === date);
    const { id: dayId = idOfFurtherDay(requestId, date), revision = 0, photoLinks = [] } = made ?? {};
    return { id: dayId, revision: revision + 1, date, photoLinks };
  });
}

async function findProject({ projectId, newTitle, newClient, requestId }, before, transaction) {
  // An editor that stayed open after its first save still names the project that the save made.
  const id = projectId ?? (before?.projectTitle === newTitle ? before.projectId : null);
  if (id) return { project: await requireRecord(`projects/${id}`, 'project', transaction) };
  const project = projectNamed(requestId, newTitle, newClient);
  return { project, newProject: project };
}

/** The shoot as it was `before`, the `days` of its job, and the `cast` whose statuses the editor started from. */
async function readStored({ id, besideId, projectId }, transaction) {
  if (!id && !besideId) return { before: null, days: [], cast: { memberIds: [], optionIds: [] } };
  const { shoot, days } = await requireJobOf(id ?? besideId, transaction);
  if (id) return { before: shoot, days, cast: shoot };
  return { before: null, days: shoot.projectId === projectId ? days : [], cast: shoot };
}

/**
 * Creates a shoot, in the job of the day `besideId` if given, or with `id` replaces the `revision` that the editor started
 * from. Each of `moreDays` gets a copy of it. A job is in one project, so its other days follow this one's.
 */
export const saveShoot = {
  schema: shootSchema.safeExtend({ ...SAVE_FIELDS, besideId: recordId.nullish() }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { input } = request;
      const { id, revision, requestId, besideId, newTitle, newClient, joinAs, moreDays, ...fields } = input;
      const { before, days, cast } = await readStored(input, transaction);
      const next = nextRevision(before, revision);
      const { project, newProject } = await findProject(input, before, transaction);
      await requireMembers(fields.memberIds, transaction);
      if (!Object.hasOwn(zoneChoices(agencyTimeZone()), fields.timeZone)) {
        throw new Refusal(t('shoots.refusal.chooseZone'), { field: 'timeZone' });
      }

      const job = { jobId: days[0]?.jobId ?? requestId, projectId: project.id, projectTitle: project.title };
      const sheet = withCast({ ...fields, ...job }, fields.memberIds, optionRuleOf(cast, input));
      const dayWith = (own) => ({ ...sheet, ...own, ...instantsOf({ ...sheet, ...own }) });
      const shoot = dayWith({ id: id ?? requestId, revision: next });
      const further = furtherDaysOf(input, days).map(dayWith);
      const isRewritten = (day) => [shoot, ...further].some((other) => other.id === day.id);
      const after = [shoot, ...further, ...days.filter((day) => !isRewritten(day)).map((day) => ({ ...day, ...job }))];
      await storeJob(transaction, { before: days, after, newProject }, request);
      return { id: shoot.id, revision: shoot.revision };
    }),
};
