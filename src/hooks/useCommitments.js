import { useMemo } from 'react';
import { findCommitments } from '../../functions/shared/shoots/clashes.js';
import { daysOffDuringSource, guestsDuringSource, shootsDuringSource } from '../firebase/diary';
import { useLive } from './useLive';

/** For staff: a live read of the agency's diary around `days`, less the shoots `exceptShootIds`. It is whole or absent. */
export function useDiary(days, exceptShootIds = []) {
  const sorted = [...(days ?? [])].sort();
  const during = (sourceOf) => sorted.length > 0 && sourceOf(sorted[0], sorted.at(-1));
  const reads = [
    useLive(during(shootsDuringSource)),
    useLive(during(guestsDuringSource)),
    useLive(during(daysOffDuringSource)),
  ];
  const [{ data: shoots }, { data: invitations }, { data: daysOff }] = reads;
  const excepted = exceptShootIds.join();

  const data = useMemo(() => {
    if (!shoots || !invitations || !daysOff) return undefined;
    return { shoots: shoots.filter(({ id }) => !excepted.split(',').includes(id)), invitations, daysOff };
  }, [shoots, invitations, daysOff, excepted]);
  const failed = reads.filter(({ error }) => error);
  return { data, error: failed[0]?.error, retry: () => failed.forEach((read) => read.retry()) };
}

/** For staff: a live read of `findCommitments` on `days`. With no days it reads nothing. */
export function useCommitments(days, exceptShootIds) {
  const { data: diary, ...read } = useDiary(days, exceptShootIds);
  const wanted = days?.join();
  return { ...read, data: useMemo(() => diary && findCommitments(diary, wanted.split(',')), [diary, wanted]) };
}
