import { t } from '../../functions/shared/language.js';

const LINK_IN_REPLY = 'example.com/makbuz';

export default ({ threadId, supportImageKey }) => [
  { name: 'support', role: 'member', path: 'support', sees: 'Referans kodsuz havale' },
  { name: 'new-request', role: 'member', path: 'new-request', sees: t('support.request.send') },
  { name: 'thread', role: 'member', path: `support/${threadId}`, sees: LINK_IN_REPLY },
  {
    name: 'support-image',
    role: 'member',
    path: `support-images/${encodeURIComponent(supportImageKey)}`,
    sees: t('support.image.title'),
  },
  { name: 'support-inbox', role: 'staff', path: 'inbox', sees: 'Yazın yurt dışında çalışmak' },
  { name: 'closed-requests', role: 'staff', path: 'closed-requests', sees: 'Set kartımdaki saç rengi' },
  { name: 'staff-thread', role: 'staff', path: `support/${threadId}`, sees: LINK_IN_REPLY },
];
