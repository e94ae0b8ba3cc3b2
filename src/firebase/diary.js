// For staff: what anyone has on from `firstDay` to `lastDay`. The lists reach further, for nights and other zones.
import { orderBy } from 'firebase/firestore';
import { shiftDay } from '../../functions/shared/days.js';
import { listSource, where } from './sources';

export const shootsDuringSource = (firstDay, lastDay) =>
  listSource('shoots', `during=${firstDay}..${lastDay}`, [
    where('date', '>=', shiftDay(firstDay, -1)),
    where('date', '<=', shiftDay(lastDay, 1)),
  ]);

export const guestsDuringSource = (firstDay, lastDay) =>
  listSource('invitations', `during=${firstDay}..${lastDay}`, [
    where('rsvp', '==', 'confirmed'),
    where('event.endsAt', '>', new Date(shiftDay(firstDay, -1))),
    where('event.date', '<=', lastDay),
    orderBy('event.endsAt'),
    orderBy('event.date'),
  ]);

export const daysOffDuringSource = (firstDay, lastDay) =>
  listSource('daysOff', `during=${firstDay}..${lastDay}`, [
    where('lastDay', '>=', firstDay),
    where('firstDay', '<=', lastDay),
    orderBy('lastDay'),
    orderBy('firstDay'),
  ]);
