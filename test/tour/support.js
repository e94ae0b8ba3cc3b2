const REPLY = 'Found it, thank you. It is in your payment history now.';

export default ({ threadId, supportImageKey }) => [
  { name: 'support', role: 'member', path: 'support', sees: 'Transfer without my reference code' },
  { name: 'new-request', role: 'member', path: 'new-request', sees: 'Send request' },
  { name: 'thread', role: 'member', path: `support/${threadId}`, sees: REPLY },
  {
    name: 'support-image',
    role: 'member',
    path: `support-images/${encodeURIComponent(supportImageKey)}`,
    sees: 'Image',
  },
  { name: 'support-inbox', role: 'staff', path: 'inbox', sees: 'Working abroad this summer' },
  { name: 'closed-requests', role: 'staff', path: 'closed-requests', sees: 'New hair colour on my setcard' },
  { name: 'staff-thread', role: 'staff', path: `support/${threadId}`, sees: REPLY },
];
