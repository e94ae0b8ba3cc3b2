/** The zones that an editor offers, each named for the city where this trade works in it. */
const TIME_ZONES = {
  'Europe/Istanbul': 'Istanbul',
  'Europe/Amsterdam': 'Amsterdam',
  'Europe/Athens': 'Athens',
  'Asia/Baku': 'Baku',
  'Asia/Bangkok': 'Bangkok',
  'Europe/Berlin': 'Berlin',
  'Africa/Cairo': 'Cairo',
  'Africa/Johannesburg': 'Cape Town',
  'America/Chicago': 'Chicago',
  'Asia/Dubai': 'Dubai',
  'Europe/Lisbon': 'Lisbon',
  'Europe/London': 'London',
  'America/Los_Angeles': 'Los Angeles',
  'Europe/Madrid': 'Madrid',
  'Africa/Casablanca': 'Marrakesh',
  'America/Mexico_City': 'Mexico City',
  'Europe/Rome': 'Milan',
  'Europe/Moscow': 'Moscow',
  'Asia/Kolkata': 'Mumbai',
  'America/New_York': 'New York',
  'Asia/Nicosia': 'Nicosia',
  'Europe/Paris': 'Paris',
  'Asia/Riyadh': 'Riyadh',
  'America/Sao_Paulo': 'São Paulo',
  'Asia/Seoul': 'Seoul',
  'Asia/Shanghai': 'Shanghai',
  'Australia/Sydney': 'Sydney',
  'Asia/Tashkent': 'Tashkent',
  'Asia/Tokyo': 'Tokyo',
};

export const nameZone = (timeZone) => TIME_ZONES[timeZone] ?? timeZone.split('/').at(-1).replace(/_/g, ' ');

/** A select's options, led by the agency's own zone, which is a setting and may be any. */
export const zoneChoices = (agencyZone) => ({ [agencyZone]: nameZone(agencyZone), ...TIME_ZONES });
