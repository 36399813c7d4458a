import { buildEmailUrl, buildWhatsAppUrl } from '@/domain/parties/contactUrls';

describe('buildWhatsAppUrl', () => {
  it.each([
    ['(19) 95550-0142', 'BR', '5519955500142'],
    ['55 19 95550-0142', 'BR', '5519955500142'],
    ['(55) 95550-0142', 'BR', '5555955500142'],
    ['(19) 95550-0142 / 5550-0143', 'BR', '5519955500142'],
    ['(415) 555-0100 x12', 'US', '14155550100'],
    ['95550-0142', 'BR', ''],
    ['+49 (0)7121/123456', 'DE', '497121123456'],
    ['0043 664/1234567', 'DE', '436641234567'],
    ['(19) 95550-0142 / +55 19 5550-0143', 'BR', '5519955500142'],
    ['07700 900123', 'GB', '447700900123'],
    ['+44 (0)7700 900123', 'US', '447700900123'],
    ['0034 555 010 142', 'DE', '34555010142'],
  ])('dials %s in %s as %s', (phone, country, expectedDigits) => {
    expect(buildWhatsAppUrl(phone, country)).toBe(`https://wa.me/${expectedDigits}`);
  });
});

describe('buildEmailUrl', () => {
  it('keeps an ampersand and a line break in the body', () => {
    expect(buildEmailUrl('a@example.com', { subject: 'S', body: 'A & B\nC' })).toBe(
      'mailto:a@example.com?subject=S&body=A%20%26%20B%0AC',
    );
  });
});
