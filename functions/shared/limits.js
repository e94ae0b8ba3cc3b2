export const LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  nameLength: 100,
  lineLength: 200,
  noteLength: 5000,
  messageLength: 2000,
  linkLength: 2000,
  socials: 6,
  cast: 200,
  invitations: 1000,
  scheduleLines: 12,
  photoLinks: 6,
  installments: 60,
};
