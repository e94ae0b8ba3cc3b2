import { Detail } from '../../components/Detail';
import { deletionDueAt } from '../../functions/shared/deletion.js';
import { localDay, showDay } from '../../utils/dates';

const ENDINGS = { pending: 'To be completed by', done: 'Erased on', rejected: 'Rejected on' };

export function RequestDates({ request: { status, requestedAt, closedAt } }) {
  return (
    <>
      <Detail label="Requested on" value={showDay(localDay(requestedAt))} />
      <Detail label={ENDINGS[status]} value={showDay(localDay(closedAt ?? deletionDueAt(requestedAt)))} />
    </>
  );
}
