/** A Badge's props for each status of a thread. */
export const THREAD_BADGES = {
  open: { label: 'Open', tone: 'info' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'raised' },
};
