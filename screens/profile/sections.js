import { ChoicesField } from '../../components/fields/Choices';
import { DayField } from '../../components/fields/DayField';
import { SelectField } from '../../components/fields/Select';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/Text';
import { guardianFormSchema, guardianOf } from '../../functions/shared/guardian.js';
import { t } from '../../functions/shared/language.js';
import { GENDERS } from '../../functions/shared/member.js';
import { showPhone } from '../../functions/shared/phone.js';
import { addressSchema, contactSchema, handlesSchema, personalSchema } from '../../functions/shared/profile.js';
import { PLATFORM_NAMES } from '../../functions/shared/socials.js';
import { knownKeys, WORK_LISTS, workSchema } from '../../functions/shared/talents.js';

const named = (name) => ({ name, label: t(`profile.field.${name}`) });
const mapValues = (table, valueOf) => Object.fromEntries(Object.keys(table).map((name) => [name, valueOf(name)]));

/** Each section's form, and the way from a member document to its values and from its input back. */
export const SECTIONS = {
  personal: {
    schema: personalSchema,
    Fields: () => (
      <>
        <TextField {...named('fullName')} kind="name" />
        <DayField {...named('birthDate')} isOptional openingDay="2000-01-01" />
        <SelectField {...named('gender')} options={GENDERS} emptyLabel={t('profile.notSet')} />
      </>
    ),
    valuesOf: ({ fullName, birthDate, gender }) => ({ fullName, birthDate: birthDate ?? '', gender: gender ?? '' }),
    changesOf: ({ changed }) => changed,
  },
  contact: {
    schema: contactSchema,
    Fields: () => (
      <>
        <TextField {...named('phone')} kind="phone" hint={t('profile.hint.phone')} />
        <TextField {...named('email')} kind="email" hint={t('profile.hint.email')} />
      </>
    ),
    valuesOf: ({ phone, email }) => ({ phone: showPhone(phone), email }),
    changesOf: ({ changed }) => changed,
  },
  address: {
    schema: addressSchema,
    Fields: () => (
      <>
        <TextField {...named('line')} kind="name" />
        <TextField {...named('district')} kind="name" />
        <TextField {...named('city')} kind="name" />
        <TextField {...named('postcode')} kind="code" />
      </>
    ),
    valuesOf: ({ address }) => address,
    changesOf: ({ changed }) => ({ address: changed }),
  },
  socials: {
    schema: handlesSchema,
    Fields: () => (
      <>
        <Text>{t('profile.hint.socials')}</Text>
        {Object.entries(PLATFORM_NAMES).map(([platform, label]) => (
          <TextField key={platform} name={platform} label={label} kind="link" />
        ))}
      </>
    ),
    valuesOf: ({ socials }) =>
      mapValues(PLATFORM_NAMES, (name) => socials.find(({ platform }) => platform === name)?.handle ?? ''),
    changesOf: ({ parsed }) => ({
      socials: Object.entries(parsed).flatMap(([platform, handle]) => (handle ? [{ platform, handle }] : [])),
    }),
  },
  work: {
    schema: workSchema,
    Fields: () => (
      <>
        {Object.entries(WORK_LISTS).map(([field, options]) => (
          <ChoicesField key={field} {...named(field)} options={options} />
        ))}
        <TextField {...named('showreelUrl')} kind="link" hint={t('profile.hint.showreel')} />
      </>
    ),
    valuesOf: (member) => ({
      ...mapValues(WORK_LISTS, (field) => knownKeys(WORK_LISTS[field], member[field])),
      showreelUrl: member.showreelUrl ?? '',
    }),
    changesOf: ({ changed }) => changed,
  },
  guardian: {
    schema: guardianFormSchema,
    Fields: () => (
      <>
        <Text>{t('profile.hint.guardian')}</Text>
        <TextField {...named('name')} kind="name" />
        <TextField {...named('phone')} kind="phone" hint={t('profile.hint.phone')} />
        <TextField {...named('email')} kind="email" hint={t('profile.hint.guardianEmail')} />
      </>
    ),
    valuesOf: ({ guardian }) => ({
      name: guardian?.name ?? '',
      phone: showPhone(guardian?.phone),
      email: guardian?.email ?? '',
    }),
    changesOf: ({ parsed }) => ({ guardian: guardianOf(parsed) }),
  },
};
