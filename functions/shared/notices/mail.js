import { saying } from '../language.js';

export default {
  mailBounced: { kind: 'other', screen: 'MemberFile', title: saying('mail.bounced'), body: saying('mail.bouncedBody') },
  mailStuck: { kind: 'other', screen: 'MailStatus', title: saying('mail.stuck'), body: saying('mail.stuckBody') },
};
