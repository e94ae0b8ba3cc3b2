import * as z from 'zod';
import { optionalDay, optionalLine, requiredChoice, requiredLine, requiredNote } from './fields.js';
import { labelsOf } from './language.js';

const CODE_LENGTH = 60;

export const PERK_GROUPS = labelsOf('perks.group', ['service', 'partner']);

export const perkSchema = z.object({
  group: requiredChoice(PERK_GROUPS),
  title: requiredLine(),
  description: requiredNote(),
  code: optionalLine(CODE_LENGTH),
  validUntil: optionalDay,
});
