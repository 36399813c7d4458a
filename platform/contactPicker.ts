import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { removeInvisibleCharacters } from '@/domain/forms/invisibleCharacters';
import type { PickedContact, PickResult } from '@/operations/services';

export async function pickContact(): Promise<PickResult<PickedContact>> {
  // The picker returns only an id; reading the contact's fields needs the permission on both platforms.
  const permission = await requestPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  const contact = await Contact.presentPicker();
  if (!contact) return { status: 'cancelled' };

  try {
    return { status: 'picked', value: await readContact(contact) };
  } catch (error) {
    // With limited access, iOS lists every contact in the picker but lets the app read only the shared ones.
    if (permission.accessPrivileges === 'limited') return { status: 'denied' };
    throw error;
  }
}

async function readContact(contact: Contact): Promise<PickedContact> {
  const [fullName, company, [phone], [email], [address]] = await Promise.all([
    contact.getFullName(),
    contact.getCompany(),
    contact.getPhones(),
    contact.getEmails(),
    contact.getAddresses(),
  ]);
  return {
    name: fullName || (company ?? ''),
    phone: removeInvisibleCharacters(phone?.number ?? ''),
    email: email?.address ?? '',
    address: {
      street: address?.street ?? '',
      city: address?.city ?? '',
      state: address?.state ?? address?.region ?? '',
      postalCode: address?.postcode ?? '',
    },
  };
}
