export default ({ shootId, projectId }) =>
  [
    { name: 'staff-shoots', path: 'work', sees: '2 of 4 acknowledged' },
    { name: 'staff-past-shoots', path: 'work?part=shoots&shoots=past', sees: 'Balat denim editorial' },
    { name: 'staff-shoot', path: `shoots/${shootId}`, sees: 'Has not acknowledged the new call time' },
    { name: 'new-shoot', path: 'edit-shoot', sees: 'New project' },
    { name: 'edit-shoot', path: `edit-shoot/${shootId}`, sees: 'Add own call time' },
    { name: 'staff-projects', path: 'work?part=projects', sees: 'Bosphorus night film' },
    { name: 'staff-project', path: `projects/${projectId}`, sees: 'Lead model' },
    { name: 'edit-project', path: `edit-project/${projectId}`, sees: 'Save' },
  ].map((stop) => ({ ...stop, role: 'staff' }));
