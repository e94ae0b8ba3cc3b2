import * as z from 'zod';
import { optionalDay, optionalLine, requiredChoice, requiredLine, requiredNote } from './fields.js';

const CODE_LENGTH = 60;

export const PERK_GROUPS = { service: 'Services', partner: 'Partner perks' };

export const perkSchema = z.object({
  group: requiredChoice(PERK_GROUPS),
  title: requiredLine(),
  description: requiredNote(),
  code: optionalLine(CODE_LENGTH),
  validUntil: optionalDay,
});
