const SERVICES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'mailbox',
  'gateway',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
];

/** Every local service sits at a fixed distance from the app's port, so one number places a whole stack. */
export const portsFrom = (appPort) =>
  Object.fromEntries(SERVICES.map((name, offset) => [name, Number(appPort) + offset]));
