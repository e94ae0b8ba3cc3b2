export default ({ shootId, optionShootId, pastShootId, projectId }) =>
  [
    { name: 'home', path: '', sees: 'See what changed' },
    { name: 'shoot', path: `shoots/${shootId}`, sees: "Got it, I'll be there" },
    { name: 'shoot-option', path: `shoots/${optionShootId}`, sees: 'The agency knows you have seen this' },
    { name: 'shoot-photos', path: `shoots/${pastShootId}`, sees: 'Retouched finals' },
    { name: 'shoots', path: 'work', sees: 'Bosphorus night film' },
    { name: 'past-shoots', path: 'work?part=shoots&shoots=past', sees: 'Balat denim editorial' },
    { name: 'projects', path: 'work?part=projects', sees: 'Bosphorus night film' },
    { name: 'project', path: `projects/${projectId}`, sees: 'Time changed' },
  ].map((stop) => ({ ...stop, role: 'member' }));
