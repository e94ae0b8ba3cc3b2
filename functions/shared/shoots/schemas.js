import * as z from 'zod';
import { readClock } from '../clock.js';
import {
  optionalChoice,
  optionalDay,
  optionalInput,
  optionalLine,
  optionalNote,
  recordId,
  requiredChoice,
  requiredDay,
  requiredInput,
  requiredLine,
} from '../fields.js';
import { labelsOf, saying, t } from '../language.js';
import { LIMITS } from '../limits.js';
import { readLink } from '../link.js';
import { readPhone } from '../phone.js';
import { isBlank } from '../text.js';
import { BOOKING_STATUSES, SHOOT_KINDS, SHOOT_STATUSES } from './terms.js';

export const CAST_STATUSES = labelsOf('shoots.status', ['option', 'confirmed']);

const clock = requiredInput(readClock, saying('shoots.refusal.enterTime'));

export const castIds = z
  .array(recordId)
  .max(LIMITS.cast, { error: saying('shoots.refusal.tooManyPeople', { max: LIMITS.cast }) })
  .transform((ids) => [...new Set(ids)]);

const isBlankRow = (row) => Object.values(row ?? {}).every((text) => typeof text === 'string' && isBlank(text));

/** Rows of a form. One left wholly empty is dropped, but only after the others' errors have their places. */
const rowsOf = (name, shape, max) =>
  z
    .array(z.preprocess((row) => (isBlankRow(row) ? null : row), z.object(shape).nullable()))
    .max(max, { error: saying(`shoots.tooMany.${name}`, { max }) })
    .default([]);
const withoutBlanks = (rows) => rows.filter(Boolean);

const someoneCast = z
  .string()
  .min(1, { error: saying('shoots.refusal.chooseFromCast') })
  .pipe(recordId);

const ownCalls = rowsOf('ownCalls', { memberId: someoneCast, time: clock }, LIMITS.cast)
  .superRefine((rows, context) =>
    rows.forEach((row, place) => {
      if (!row || rows.findIndex((other) => other?.memberId === row.memberId) === place) return;
      context.addIssue({ code: 'custom', path: [place, 'memberId'], message: t('shoots.refusal.secondOwnCall') });
    }),
  )
  .transform(withoutBlanks);

export const photoLinkSchema = z.object({
  url: requiredInput(readLink, saying('shoots.refusal.pasteLink')),
  label: optionalLine(LIMITS.nameLength),
});

const scheduleLine = { time: clock, label: requiredLine(LIMITS.nameLength) };

/** A time or place left empty is to be confirmed. */
export const callTermsSchema = z.object({
  status: requiredChoice(BOOKING_STATUSES),
  date: requiredDay,
  callTime: optionalInput(readClock),
  endTime: optionalInput(readClock),
  timeZone: requiredLine(),
  location: optionalLine(),
  schedule: rowsOf('schedule', scheduleLine, LIMITS.scheduleLines).transform(withoutBlanks),
});

/** With no `projectId`, a project is made from `newTitle`. `joinAs` is the status of those added to a stored cast. */
export const shootSchema = callTermsSchema
  .extend({
    projectId: z.preprocess((id) => id || null, recordId.nullable()),
    newTitle: optionalLine(LIMITS.nameLength),
    newClient: optionalLine(LIMITS.nameLength),
    kind: requiredChoice(SHOOT_KINDS).prefault('shoot'),
    status: requiredChoice(SHOOT_STATUSES),
    joinAs: optionalChoice(CAST_STATUSES),
    moreDays: rowsOf('moreDays', { date: requiredDay }, LIMITS.jobDays - 1).transform(withoutBlanks),
    memberIds: castIds,
    ownCalls,
    directions: optionalNote(),
    contactName: optionalLine(LIMITS.nameLength),
    contactPhone: optionalInput(readPhone),
    prepNotes: optionalNote(),
    costumeNotes: optionalNote(),
    photoLinks: rowsOf('photoLinks', photoLinkSchema.shape, LIMITS.photoLinks).transform(withoutBlanks),
    photoCredit: optionalLine(),
    embargoDate: optionalDay,
  })
  .refine(({ projectId, newTitle }) => projectId || newTitle, {
    path: ['newTitle'],
    error: saying('shoots.refusal.nameTheJob'),
  })
  .refine(({ callTime, endTime }) => !endTime || (callTime && callTime !== endTime), {
    path: ['endTime'],
    error: saying('shoots.refusal.endWithoutCall'),
  });

export const projectSchema = z
  .object({
    title: requiredLine(LIMITS.nameLength),
    client: optionalLine(LIMITS.nameLength),
    role: optionalLine(LIMITS.nameLength),
    startDate: requiredDay,
    endDate: optionalDay,
    memberIds: castIds,
  })
  .refine(({ startDate, endDate }) => !(endDate < startDate), {
    path: ['endDate'],
    error: saying('shoots.refusal.lastDayFirst'),
  });

export const declineSchema = z.object({ reason: optionalLine() });
