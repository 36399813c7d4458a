import { z } from 'zod/v3';

import {
  currencySchema,
  idSchema,
  imagePathSchema,
  nameSchema,
  notesSchema,
  regionSchema,
  timestampSchema,
} from '../fieldSchemas';

export const addressSchema = z.object({
  postalCode: nameSchema,
  street: nameSchema,
  number: nameSchema,
  complement: nameSchema,
  district: nameSchema,
  city: nameSchema,
  state: nameSchema,
  /** ISO 3166-1 alpha-2. */
  country: regionSchema,
});
export type Address = z.infer<typeof addressSchema>;

/** The contact details that a document prints for its issuer or its client. */
export const partySchema = z.object({
  name: nameSchema,
  taxId: nameSchema,
  phone: nameSchema,
  email: nameSchema,
  address: addressSchema,
});
export type Party = z.infer<typeof partySchema>;

export const issuerSchema = partySchema.extend({ logoPath: imagePathSchema.nullable() });
export type Issuer = z.infer<typeof issuerSchema>;

/** One row always exists; `name` is empty until the user enters it. */
export const businessProfileSchema = issuerSchema.extend({
  id: z.literal('profile'),
  signaturePath: imagePathSchema.nullable(),
  currency: currencySchema,
  updatedAt: timestampSchema,
});
export type BusinessProfile = z.infer<typeof businessProfileSchema>;

export const clientSchema = partySchema.extend({
  id: idSchema,
  name: nameSchema.min(1, 'nameRequired'),
  notes: notesSchema,
  archived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Client = z.infer<typeof clientSchema>;

export function createEmptyAddress(country: string): Address {
  return {
    postalCode: '',
    street: '',
    number: '',
    complement: '',
    district: '',
    city: '',
    state: '',
    country,
  };
}

/** `country` always has a default, so it does not count as entered data. */
export function isAddressEmpty({ country, ...parts }: Address): boolean {
  return Object.values(parts).every((part) => part.trim() === '');
}

export function createEmptyParty(country: string): Party {
  return { name: '', taxId: '', phone: '', email: '', address: createEmptyAddress(country) };
}

export function extractParty({ name, taxId, phone, email, address }: Party): Party {
  return { name, taxId, phone, email, address };
}

/** Returns `party` with each empty detail taken from `source`. */
export function fillEmptyDetails(party: Party, source: Party): Party {
  return {
    name: party.name,
    taxId: party.taxId || source.taxId,
    phone: party.phone || source.phone,
    email: party.email || source.email,
    address:
      isAddressEmpty(party.address) && !isAddressEmpty(source.address) ? source.address : party.address,
  };
}
