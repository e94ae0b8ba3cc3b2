import { saying } from '../language.js';

export default {
  newsWaiting: { kind: 'other', screen: 'Notifications', title: saying('mail.newsWaiting') },
  mailBounced: { kind: 'other', screen: 'MemberFile', title: saying('mail.bounced'), body: saying('mail.bouncedBody') },
  mailStuck: { kind: 'other', screen: 'MailStatus', title: saying('mail.stuck'), body: saying('mail.stuckBody') },
};
