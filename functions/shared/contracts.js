import * as z from 'zod';
import { requiredDay, requiredLine, requiredNote } from './fields.js';
import { saying } from './language.js';

export const contractSchema = z
  .object({ title: requiredLine(), startDate: requiredDay, endDate: requiredDay, feeTerms: requiredNote() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: saying('contracts.fault.endsBeforeStart'),
  });
