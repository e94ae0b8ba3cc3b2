import * as z from 'zod';
import { DAY_MS, readDay } from './days.js';
import { readEmail } from './email.js';
import {
  acceptReading,
  optionalChoice,
  optionalInput,
  optionalLine,
  optionalNote,
  recordId,
  requiredInput,
} from './fields.js';
import { guardianSchema } from './guardian.js';
import { t } from './language.js';
import { LIMITS } from './limits.js';
import { perMeasurement, SIZE_CHARTS } from './measurements/catalogue.js';
import { readMeasurement } from './measurements/read.js';
import { buildSizesUpdate } from './measurements/update.js';
import { GENDERS } from './member.js';
import { nameField, sortKeyOf } from './names.js';
import { readPhone } from './phone.js';
import { POLAROID_SLOTS } from './polaroids.js';
import { isKnownPlatform, PLATFORMS, readHandle } from './socials.js';
import { WORK_LISTS, workSchema } from './talents.js';

function readBirthDate(text) {
  const day = readDay(text);
  return Date.parse(day.value) > Date.now() + DAY_MS ? { error: t('profile.futureBirthDate') } : day;
}

export const personalSchema = z.object({
  fullName: nameField,
  birthDate: optionalInput(readBirthDate),
  gender: optionalChoice(GENDERS),
});

export const contactSchema = z.object({ phone: optionalInput(readPhone), email: requiredInput(readEmail) });

export const agencyContactSchema = z.object({
  phone: optionalInput(readPhone),
  whatsapp: optionalInput(readPhone),
  email: optionalInput(readEmail),
});

export const staffNoteSchema = z.object({ text: optionalNote() });

export const addressSchema = z.object({
  line: optionalLine(),
  district: optionalLine(LIMITS.nameLength),
  city: optionalLine(LIMITS.nameLength),
  postcode: optionalLine(12),
});

/** The socials form: one handle or pasted link for each platform. */
export const handlesSchema = z.object(
  Object.fromEntries(
    Object.keys(PLATFORMS).map((platform) => [platform, optionalInput((text) => readHandle(platform, text))]),
  ),
);

const social = z.object({ platform: z.string(), handle: z.string() }).transform(({ platform, handle }, context) => ({
  platform,
  handle: acceptReading(readHandle(platform, handle), context),
}));

const storedMeasurement = (field) =>
  z
    .union([z.string(), z.number(), z.null()])
    .transform((value, context) => acceptReading(readMeasurement(field, value, 'metric'), context));

/** With no `takenAt`, the save dates it. */
const polaroid = z.object({
  key: z.string(),
  takenAt: z
    .int()
    .positive()
    .refine((time) => time <= Date.now())
    .nullish(),
});

export const onlyWhenGiven = (shape) =>
  z.strictObject(
    Object.fromEntries(Object.entries(shape).map(([key, schema]) => [key, z.unknown().pipe(schema).optional()])),
  );

export const editMemberSchema = z.object({
  memberId: recordId,
  changes: onlyWhenGiven({
    ...personalSchema.shape,
    ...contactSchema.shape,
    ...workSchema.shape,
    ...perMeasurement(storedMeasurement),
    address: onlyWhenGiven(addressSchema.shape),
    socials: z.array(social).max(LIMITS.socials),
    guardian: guardianSchema.nullable(),
    photoKey: z.string().nullable(),
    polaroids: z.partialRecord(z.enum(Object.keys(POLAROID_SLOTS)), polaroid.nullable()),
    sizeChart: optionalChoice(SIZE_CHARTS),
  }),
  confirmsSizes: z.boolean().default(false),
});

/** A list is saved whole, so what a later release put in it is carried over. */
export function keepUnknownEntries(changes, member) {
  const isKnown = (field, entry) =>
    field === 'socials' ? isKnownPlatform(entry.platform) : Object.hasOwn(WORK_LISTS[field], entry);
  const withUnknown = (field) => [
    ...changes[field],
    ...(member[field] ?? []).filter((entry) => !isKnown(field, entry)),
  ];
  const lists = ['socials', ...Object.keys(WORK_LISTS)].filter((field) => field in changes);
  return { ...changes, ...Object.fromEntries(lists.map((field) => [field, withUnknown(field)])) };
}

/** Each part by its own path, so that two phones that change different parts both keep theirs. */
const byPath = (field, parts, toStored = (value) => value) =>
  Object.fromEntries(Object.entries(parts).map(([part, value]) => [`${field}.${part}`, toStored(value)]));

const dateOnSave = (serverTime) => (picture) =>
  picture && { key: picture.key, takenAt: picture.takenAt ? new Date(picture.takenAt) : serverTime };

/** The one update that saves `changes`, whether the member's SDK or the server writes it. */
export function buildProfileUpdate({ address = {}, polaroids = {}, ...changes }, { by, serverTime, confirmsSizes }) {
  return {
    ...changes,
    ...byPath('address', address),
    ...byPath('polaroids', polaroids, dateOnSave(serverTime)),
    ...('fullName' in changes && { sortKey: sortKeyOf(changes.fullName) }),
    ...buildSizesUpdate(changes, { by, serverTime, confirmsSizes }),
    updatedAt: serverTime,
  };
}
