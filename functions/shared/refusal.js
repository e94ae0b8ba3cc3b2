/** A "no" whose message is written for the user. `field` puts it beside an input; `reason` is for code to branch on. */
export class Refusal extends Error {
  constructor(message, { field, reason, result } = {}) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
    this.reason = reason;
    this.result = result;
  }
}
