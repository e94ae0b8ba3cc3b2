import { foldName } from '../names.js';

export const signInOf = ({ signInEmail, email }) => signInEmail ?? email;

const agree = (one, other) => Boolean(one) && one === other;
const differ = (one, other) => Boolean(one && other) && one !== other;

/** A middle or married name comes and goes. A sibling has a name that the other lacks. */
function isSameName(one, other) {
  const [shorter, longer] = [one, other].map((name) => name.split(' ')).sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.includes(word));
}

/** Tells who among `accounts`, and those added later, a row is about. The preview and the import both ask it. */
export function openRegister(accounts) {
  const [byAddress, byName, bySignIn] = [new Map(), new Map(), new Map()];
  const shelf = (index, key) => index.get(key) ?? index.set(key, []).get(key);

  function add(account) {
    const entry = { account, name: foldName(account.fullName), phone: account.phone, birthDate: account.birthDate };
    for (const address of new Set([account.email, signInOf(account)])) shelf(byAddress, address).push(entry);
    shelf(byName, entry.name).push(entry);
    bySignIn.set(signInOf(account), account);
  }

  /** Gives the account of the `same` person, or else the `holder` of the sign-in address that they want, or neither. */
  function find(person) {
    const name = foldName(person.fullName);
    const housemates = [person.email, signInOf(person)].flatMap((address) => byAddress.get(address) ?? []);
    const mayBe = ({ birthDate }) => !differ(birthDate, person.birthDate);
    const sharesDetail = ({ phone, birthDate }) => agree(phone, person.phone) || agree(birthDate, person.birthDate);
    const same =
      housemates.find((entry) => entry.name === name) ??
      housemates.find((entry) => mayBe(entry) && isSameName(entry.name, name)) ??
      byName.get(name)?.find((entry) => mayBe(entry) && sharesDetail(entry));
    return same ? { same: same.account } : { holder: bySignIn.get(signInOf(person)) };
  }

  accounts.forEach(add);
  return { add, find };
}
