// A project lists its members, which would show who was released. So each of them reads a copy without the list.
import { isDeepStrictEqual } from 'node:util';
import { db } from '../core/admin.js';
import { recordsOf, requireRecord } from '../core/records.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { shootsOfProject } from './records.js';

export const ownProjectRef = (memberId, projectId) => db.doc(`members/${memberId}/ownProjects/${projectId}`);

export const outlineOf = ({ title, client, role, startDate, endDate }) => ({ title, client, role, startDate, endDate });

/** Replaces the project `before` (null if it is new) with `after` (null to delete it), and its members' copies too. */
export function storeProject(transaction, before, after) {
  const { id, ...project } = after ?? before;
  if (after) transaction.set(db.doc(`projects/${id}`), project);
  else transaction.delete(db.doc(`projects/${id}`));

  const copyOf = (of, memberId) => (of?.memberIds.includes(memberId) ? outlineOf(of) : null);
  for (const memberId of new Set([before, after].flatMap((each) => each?.memberIds ?? []))) {
    const copy = copyOf(after, memberId);
    if (!copy) transaction.delete(ownProjectRef(memberId, id));
    else if (!isDeepStrictEqual(copy, copyOf(before, memberId))) transaction.set(ownProjectRef(memberId, id), copy);
  }
}

export async function readCasts(projectId, transaction) {
  return recordsOf(await transaction.get(shootsOfProject(projectId).select('memberIds', 'jobId', 'date')));
}

/** A project is open to those whom staff listed on it, and to the cast of each of its shoots. */
export function membersOfProject(listedIds, shoots) {
  const memberIds = [...new Set([...listedIds, ...shoots.flatMap((shoot) => shoot.memberIds)])];
  if (memberIds.length <= LIMITS.cast) return memberIds;
  throw new Refusal(t('shoots.refusal.projectFull', { max: LIMITS.cast, total: memberIds.length }), {
    field: 'memberIds',
  });
}

/** A project that the shoot editor made takes its dates from its shoots, until staff edit it. */
export const projectNamed = (id, title, client) => ({
  id,
  title,
  client,
  role: '',
  listedIds: [],
  revision: 1,
  followsShoots: true,
});

/**
 * Reads what it means for a project that the job `jobId` has just these `days` in it, and gives the write, to run
 * after the transaction's other reads. `unsaved` is the project if it is new.
 */
export async function prepareRecast(transaction, { projectId, jobId, days, unsaved }) {
  const project = unsaved ?? (await requireRecord(`projects/${projectId}`, 'project', transaction));
  const shoots = [...(await readCasts(projectId, transaction)).filter((shoot) => shoot.jobId !== jobId), ...days];
  const dates = shoots.map(({ date }) => date).sort();
  const period = project.followsShoots && dates.length > 0 && { startDate: dates[0], endDate: dates.at(-1) };
  const recast = { ...project, ...period, memberIds: membersOfProject(project.listedIds, shoots) };
  return () => storeProject(transaction, unsaved ? null : project, recast);
}
