import { DayField } from '../../components/fields/DayField';
import { SelectField } from '../../components/fields/SelectField';
import { GENDERS } from '../../functions/shared/member.js';
import { showPhone } from '../../functions/shared/phone.js';
import { addressSchema, contactSchema, handlesSchema, personalSchema } from '../../functions/shared/profile.js';
import { PLATFORM_NAMES, PLATFORMS } from '../../functions/shared/socials.js';

/** Each section's form: its fields (text, unless `Field` says otherwise), and the way from and to a member document. */
export const SECTIONS = {
  personal: {
    title: 'Personal details',
    schema: personalSchema,
    fields: {
      fullName: { label: 'Full name', kind: 'name' },
      birthDate: { Field: DayField, label: 'Birth date', isOptional: true, openingDay: '2000-01-01' },
      gender: { Field: SelectField, label: 'Gender', options: GENDERS, emptyLabel: 'Not set' },
    },
    valuesOf: ({ fullName, birthDate, gender }) => ({ fullName, birthDate: birthDate ?? '', gender: gender ?? '' }),
    changesOf: ({ changed }) => changed,
  },
  contact: {
    title: 'Contact',
    schema: contactSchema,
    fields: {
      phone: { label: 'Phone', kind: 'phone', hint: 'Outside Turkey, start with + and the country code.' },
      email: {
        label: 'Email',
        kind: 'email',
        hint: 'Notices go here. It does not change the address used to sign in.',
      },
    },
    valuesOf: ({ phone, email }) => ({ phone: phone ? showPhone(phone) : '', email }),
    changesOf: ({ changed }) => changed,
  },
  address: {
    title: 'Address',
    schema: addressSchema,
    fields: {
      line: { label: 'Street address', kind: 'name' },
      district: { label: 'District', kind: 'name' },
      city: { label: 'City', kind: 'name' },
      postcode: { label: 'Postcode', kind: 'code' },
    },
    valuesOf: ({ address }) => address,
    changesOf: ({ changed }) => ({ address: changed }),
  },
  socials: {
    title: 'Social accounts',
    intro: 'Type a handle, or paste a link to the profile.',
    schema: handlesSchema,
    fields: Object.fromEntries(
      Object.entries(PLATFORM_NAMES).map(([platform, label]) => [platform, { label, kind: 'link' }]),
    ),
    valuesOf: ({ socials }) =>
      Object.fromEntries(
        Object.keys(PLATFORMS).map((name) => [name, socials.find(({ platform }) => platform === name)?.handle ?? '']),
      ),
    changesOf: ({ parsed }) => ({
      socials: Object.entries(parsed).flatMap(([platform, handle]) => (handle ? [{ platform, handle }] : [])),
    }),
  },
};
