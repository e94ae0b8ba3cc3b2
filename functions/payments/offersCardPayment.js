import * as z from 'zod';
import { hasGateway } from './gateway.js';

export const offersCardPayment = { schema: z.object({}), run: hasGateway };
