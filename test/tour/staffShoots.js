import { t } from '../../functions/shared/language.js';

export default ({ shootId, optionShootId, pastShootId, projectId }) =>
  [
    { name: 'staff-shoots', path: 'work?part=shoots', sees: 'İlkbahar triko kataloğu' },
    { name: 'staff-past-shoots', path: 'work?part=shoots&shoots=past', sees: 'Balat denim editoryali' },
    { name: 'staff-shoot', path: `shoots/${shootId}`, sees: t('booking.unanswered.callTime') },
    { name: 'staff-option', path: `shoots/${optionShootId}`, sees: t('booking.unanswered.released') },
    { name: 'staff-past-shoot', path: `shoots/${pastShootId}`, sees: 'Rötuşlu kareler' },
    { name: 'add-photo-link', path: `shoots/${pastShootId}/photo-link`, sees: t('booking.photo.paste') },
    { name: 'new-shoot', path: 'edit-shoot', sees: t('shoots.field.newTitle') },
    { name: 'edit-shoot', path: `edit-shoot/${shootId}`, sees: t('booking.add.ownCalls') },
    { name: 'staff-projects', path: 'work?part=projects', sees: 'Boğaz gece filmi' },
    { name: 'staff-project', path: `projects/${projectId}`, sees: 'Ana model' },
    { name: 'edit-project', path: `edit-project/${projectId}`, sees: t('common.save') },
  ].map((stop) => ({ ...stop, role: 'staff' }));
