import { db } from '../core/admin.js';
import { recordsOf, requireRecord } from '../core/records.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { shootsOfProject } from './records.js';

export async function readCasts(projectId, transaction) {
  return recordsOf(await transaction.get(shootsOfProject(projectId).select('memberIds')));
}

/** A project is open to those whom staff listed on it, and to the cast of each of its shoots. */
export function membersOfProject(listedIds, shoots) {
  const memberIds = [...new Set([...listedIds, ...shoots.flatMap((shoot) => shoot.memberIds)])];
  if (memberIds.length <= LIMITS.cast) return memberIds;
  throw new Refusal(
    `A project can have at most ${LIMITS.cast} people across its shoots. This would make ${memberIds.length}.`,
    { field: 'memberIds' },
  );
}

/** Reads what a shoot's new cast means for a project, and gives the write, to run after the transaction's other reads. */
export async function prepareRecast(transaction, { projectId, id, memberIds }) {
  const [project, casts] = await Promise.all([
    requireRecord(`projects/${projectId}`, 'project', transaction),
    readCasts(projectId, transaction),
  ]);
  const members = membersOfProject(project.listedIds, [...casts.filter((cast) => cast.id !== id), { memberIds }]);
  return () => transaction.update(db.doc(`projects/${projectId}`), { memberIds: members });
}
