import * as z from 'zod';
import { requiredDay, requiredLine, requiredNote } from './fields.js';

export const contractSchema = z
  .object({ title: requiredLine(), startDate: requiredDay, endDate: requiredDay, feeTerms: requiredNote() })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'A contract cannot end before it starts.',
  });
