import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { PickedContact, PickResult } from '@/operations/services';

export async function pickContact(): Promise<PickResult<PickedContact>> {
  // The picker returns only an id; reading the contact's fields needs the permission on both platforms.
  if (!(await requestPermissionsAsync()).granted) return { status: 'denied' };
  const contact = await Contact.presentPicker();
  if (!contact) return { status: 'cancelled' };

  const [fullName, company, [phone], [email], [address]] = await Promise.all([
    contact.getFullName(),
    contact.getCompany(),
    contact.getPhones(),
    contact.getEmails(),
    contact.getAddresses(),
  ]);
  return {
    status: 'picked',
    value: {
      name: fullName || (company ?? ''),
      phone: phone?.number ?? '',
      email: email?.address ?? '',
      address: {
        street: address?.street ?? '',
        city: address?.city ?? '',
        state: address?.state ?? address?.region ?? '',
        postalCode: address?.postcode ?? '',
      },
    },
  };
}
