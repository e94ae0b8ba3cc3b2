import { saying } from '../language.js';

const request = (type, screen, mailTopic) => ({
  kind: 'other',
  screen,
  mailTopic,
  title: saying(`freshness.notice.${type}.title`),
  body: saying(`freshness.notice.${type}.body`),
});

export default {
  sizesAsked: request('sizesAsked', 'Home', 'sizes'),
  sizesDue: request('sizesDue', 'Home', 'sizes'),
  polaroidsAsked: request('polaroidsAsked', 'Polaroids', 'polaroids'),
  polaroidsDue: request('polaroidsDue', 'Polaroids', 'polaroids'),
};
