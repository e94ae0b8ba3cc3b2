import { randomUUID } from 'expo-crypto';
import { isAnswerLost } from '../firebase/failures';

/** The attempts at one request. A slow one and its retries may be answered in any order, or never. */
export class Attempts {
  /** The unanswered ones, oldest first: `{ requestId, sent, isAwaited, isPreparing }`. */
  open = [];
  requestId = null;
  mayHaveLanded = false;

  get isBusy() {
    return Boolean(this.open.at(-1)?.isAwaited);
  }

  get delivery() {
    if (this.open.some(({ isPreparing }) => !isPreparing)) return 'onItsWay';
    return this.mayHaveLanded ? 'unknown' : null;
  }

  discardUnsent() {
    this.open = this.open.filter(({ isPreparing }) => !isPreparing);
  }

  begin(value) {
    this.discardUnsent();
    this.requestId ??= randomUUID();
    this.open.push({ requestId: this.requestId, sent: JSON.stringify(value), isAwaited: true });
    return this.open.at(-1);
  }

  /** A success also answers for earlier attempts, and for retries that changed nothing. Gives whether it is news. */
  succeed(attempt) {
    if (!this.open.includes(attempt)) return false;
    const later = this.open.slice(this.open.indexOf(attempt) + 1);
    this.open = later.every(({ sent }) => sent === attempt.sent) ? [] : later;
    this.mayHaveLanded = false;
    return true;
  }

  /** Gives whether the failure is news: a later attempt speaks for itself. */
  fail(attempt, error) {
    if (!this.open.includes(attempt)) return false;
    const isLatest = this.open.at(-1) === attempt;
    this.open = this.open.filter((other) => other !== attempt);
    if (error.reason === 'already-saved') this.mayHaveLanded = false;
    else this.mayHaveLanded ||= !attempt.isPreparing && isAnswerLost(error);
    return isLatest;
  }

  retire({ requestId }) {
    if (this.requestId === requestId) this.requestId = null;
  }
}
