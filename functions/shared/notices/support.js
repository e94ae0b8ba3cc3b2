import { saying } from '../language.js';

const OF_THREAD = { kind: 'other', screen: 'SupportThread', body: ({ subject }) => subject };

export default {
  threadOpened: { ...OF_THREAD, title: saying('support.notice.opened') },
  threadMessage: { ...OF_THREAD, title: saying('support.notice.message') },
  threadAnswered: { ...OF_THREAD, mailTopic: 'thread', title: saying('support.notice.answered') },
  threadClosed: { ...OF_THREAD, title: saying('support.notice.closed') },
  threadAnsweredAndClosed: { ...OF_THREAD, title: saying('support.notice.answeredAndClosed') },
};
