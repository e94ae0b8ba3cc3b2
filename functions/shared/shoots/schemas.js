import * as z from 'zod';
import { readClock } from '../clock.js';
import {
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
import { LIMITS } from '../limits.js';
import { readLink } from '../link.js';
import { readPhone } from '../phone.js';
import { tidyLine } from '../text.js';
import { SHOOT_STATUSES } from './terms.js';

const clock = requiredInput(readClock, 'Enter a time such as 06:30.');
const chosenId = (whenEmpty) => z.string({ error: whenEmpty }).min(1, whenEmpty).pipe(recordId);

const people = z
  .array(recordId)
  .max(LIMITS.cast, `Choose at most ${LIMITS.cast} people.`)
  .transform((ids) => [...new Set(ids)]);

const isBlank = (row) => Object.values(row ?? {}).every((text) => typeof text === 'string' && !tidyLine(text));

/** Rows of a form. One left wholly empty is dropped, but only after the others' errors have their places. */
const rowsOf = (shape, max, plural) =>
  z
    .array(z.preprocess((row) => (isBlank(row) ? null : row), z.object(shape).nullable()))
    .max(max, `Add at most ${max} ${plural}.`)
    .default([]);
const withoutBlanks = (rows) => rows.filter(Boolean);

const schedule = rowsOf(
  { time: clock, label: requiredLine(LIMITS.nameLength) },
  LIMITS.scheduleLines,
  'schedule lines',
).transform(withoutBlanks);

const ownCalls = rowsOf({ memberId: chosenId('Choose someone from the cast.'), time: clock }, LIMITS.cast, 'call times')
  .superRefine((rows, context) =>
    rows.forEach((row, place) => {
      if (!row || rows.findIndex((other) => other?.memberId === row.memberId) === place) return;
      context.addIssue({ code: 'custom', path: [place, 'memberId'], message: 'They already have a call time above.' });
    }),
  )
  .transform(withoutBlanks);

const photoLinks = rowsOf(
  { url: requiredInput(readLink, 'Paste the link.'), label: optionalLine(LIMITS.nameLength) },
  LIMITS.photoLinks,
  'photo links',
).transform(withoutBlanks);

export const callTermsSchema = z.object({
  status: requiredChoice(SHOOT_STATUSES),
  date: requiredDay,
  callTime: clock,
  timeZone: requiredLine(),
  location: requiredLine(),
  schedule,
});

export const shootSchema = callTermsSchema.extend({
  projectId: chosenId('Choose a project.'),
  memberIds: people,
  ownCalls,
  directions: optionalNote(),
  contactName: optionalLine(LIMITS.nameLength),
  contactPhone: optionalInput(readPhone),
  prepNotes: optionalNote(),
  costumeNotes: optionalNote(),
  photoLinks,
  photoCredit: optionalLine(),
  embargoDate: optionalDay,
});

export const projectSchema = z
  .object({
    title: requiredLine(LIMITS.nameLength),
    client: requiredLine(LIMITS.nameLength),
    role: optionalLine(LIMITS.nameLength),
    startDate: requiredDay,
    endDate: optionalDay,
    memberIds: people,
  })
  .refine(({ startDate, endDate }) => !(endDate < startDate), {
    path: ['endDate'],
    error: 'The last day cannot be before the first.',
  });
