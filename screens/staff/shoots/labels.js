/** What the editor calls each field of a draft. */
export const SHOOT_LABELS = {
  projectId: 'Project',
  status: 'Status',
  date: 'Day',
  callTime: 'Call time',
  timeZone: 'Time zone',
  location: 'Place',
  directions: 'On arrival',
  contactName: 'On-set contact',
  contactPhone: "Contact's phone",
  memberIds: 'Cast',
  ownCalls: 'Own call times',
  schedule: 'Schedule',
  prepNotes: 'Preparation',
  costumeNotes: 'Costume',
  photoLinks: 'Photo links',
  photoCredit: 'Photo credit',
  embargoDate: 'Do not post before',
};

export const shootField = (name) => ({ name, label: SHOOT_LABELS[name] });
