import * as z from 'zod';
import { DAY_MS, readDay } from './days.js';
import { readEmail } from './email.js';
import {
  acceptReading,
  optionalChoice,
  optionalInput,
  optionalLine,
  recordId,
  requiredInput,
  requiredLine,
} from './fields.js';
import { LIMITS } from './limits.js';
import { MEASUREMENT_FIELDS, MEASUREMENTS, SIZE_CHARTS } from './measurements/catalogue.js';
import { readMeasurement } from './measurements/read.js';
import { GENDERS } from './member.js';
import { sortKeyOf } from './names.js';
import { readPhone } from './phone.js';
import { PLATFORMS, readHandle } from './socials.js';

function readBirthDate(text) {
  const day = readDay(text);
  return Date.parse(day.value) > Date.now() + DAY_MS ? { error: 'A birth date cannot be in the future.' } : day;
}

export const personalSchema = z.object({
  fullName: requiredLine(LIMITS.nameLength),
  birthDate: optionalInput(readBirthDate),
  gender: optionalChoice(GENDERS),
});

export const contactSchema = z.object({ phone: optionalInput(readPhone), email: requiredInput(readEmail) });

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

const onlyWhenGiven = (shape) =>
  z.strictObject(
    Object.fromEntries(Object.entries(shape).map(([key, schema]) => [key, z.unknown().pipe(schema).optional()])),
  );

export const editMemberSchema = z.object({
  memberId: recordId,
  changes: onlyWhenGiven({
    ...personalSchema.shape,
    ...contactSchema.shape,
    ...Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, storedMeasurement(field)])),
    address: onlyWhenGiven(addressSchema.shape),
    socials: z.array(social).max(LIMITS.socials, `List at most ${LIMITS.socials} social accounts.`),
    sizeChart: optionalChoice(SIZE_CHARTS),
  }),
  confirmsSizes: z.boolean().default(false),
});

/** The one update that saves `changes`, whether the member's SDK or the server writes it. */
export function buildProfileUpdate({ address = {}, ...changes }, { by, serverTime, confirmsSizes }) {
  const measured = MEASUREMENT_FIELDS.filter((field) => field in changes);
  const isFresh = confirmsSizes || measured.some((field) => MEASUREMENTS[field].refreshes);
  return {
    ...changes,
    ...Object.fromEntries(Object.entries(address).map(([part, value]) => [`address.${part}`, value])),
    ...('fullName' in changes && { sortKey: sortKeyOf(changes.fullName) }),
    ...((isFresh || measured.length > 0) && { measuredBy: by }),
    ...(isFresh && { measuredAt: serverTime }),
    updatedAt: serverTime,
  };
}
