import { formatAddress } from 'localized-address-format';

import type { Locale } from '@/domain/locale';
import { getCountryName } from '@/domain/parties/country';
import { isAddressEmpty, type Address } from '@/domain/parties/party';

const NUMBER_FIRST_COUNTRIES = [
  'AU',
  'CA',
  'FR',
  'GB',
  'IE',
  'IN',
  'LU',
  'MY',
  'NG',
  'NZ',
  'PH',
  'PR',
  'SG',
  'US',
  'ZA',
];

/** Orders the parts as the address's country does, and names the country only when it is foreign. */
function formatAddressLines(address: Address, { language, region }: Locale): string[] {
  if (isAddressEmpty(address)) return [];
  const { country, district, city, state, postalCode } = address;

  // A postal format omits the parts that its country does not use; what the user typed still prints.
  const isOmitted = (part: 'dependentLocality' | 'locality' | 'administrativeArea' | 'postalCode'): boolean =>
    !formatAddress({ postalCountry: country, [part]: '#' })
      .join()
      .includes('#');

  return [
    ...formatAddress({
      postalCountry: country,
      addressLines: [formatStreetLine(address), isOmitted('dependentLocality') ? district : ''].filter(
        Boolean,
      ),
      dependentLocality: district,
      locality: city,
      administrativeArea: state,
      postalCode,
    }),
    isOmitted('locality') ? city : '',
    isOmitted('administrativeArea') ? state : '',
    isOmitted('postalCode') ? postalCode : '',
    country === region ? '' : getCountryName(country, language),
  ].filter(Boolean);
}

/** One line, for headers and list rows. */
export function formatAddressLine(address: Address, locale: Locale): string {
  return formatAddressLines(address, locale).join(
    NUMBER_FIRST_COUNTRIES.includes(address.country) ? ', ' : ' · ',
  );
}

function formatStreetLine({ street, number, complement, country }: Address): string {
  const parts = NUMBER_FIRST_COUNTRIES.includes(country) ? [`${number} ${street}`.trim()] : [street, number];
  return [...parts, complement].filter(Boolean).join(', ');
}
