/** Read when used, because settings are not loaded yet while the CLI discovers the functions. */
export function requireSetting(name) {
  const value = process.env[name];
  if (!value) throw new Error(`The server setting ${name} is missing. See functions/.env.example.`);
  return value;
}

export const agencyName = () => requireSetting('KULIS_AGENCY_NAME');
export const agencyTimeZone = () => requireSetting('KULIS_TIME_ZONE');
