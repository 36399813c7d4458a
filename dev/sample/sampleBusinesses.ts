import type { Language } from '@/domain/locale';
import { createEmptyAddress, type Address, type Party } from '@/domain/parties/party';
import type { PaymentInstructions, TaxRate } from '@/domain/settings';

type SampleItem = [description: string, quantity: number, unit: string, unitPriceCents: number];

export interface SampleBusiness {
  profile: Party;
  clients: Party[];
  /** The items of each kind of job. */
  jobs: SampleItem[][];
  notes: string;
  paymentInstructions: Partial<PaymentInstructions>;
  taxRate: TaxRate | null;
}

function buildParties(names: string[], phonePrefix: string, address: Address): Party[] {
  return names.map((name, index) => ({
    name,
    taxId: '',
    phone: `${phonePrefix}${170 + index}`,
    email: `office${index + 1}@example.com`,
    address: { ...address, number: String(402 - index * 65) },
  }));
}

const SPRINGFIELD = { ...createEmptyAddress('US'), city: 'Springfield', state: 'IL', postalCode: '62701' };
const CAMPINAS = {
  ...createEmptyAddress('BR'),
  district: 'Centro',
  city: 'Campinas',
  state: 'SP',
  postalCode: '13010-000',
};
const VALENCIA = { ...createEmptyAddress('ES'), city: 'Valencia', postalCode: '46001' };

/** Invented businesses, one per language. */
export const SAMPLE_BUSINESSES: Record<Language, SampleBusiness> = {
  en: {
    profile: {
      name: 'Brightline Electric',
      taxId: '',
      phone: '(555) 010-0142',
      email: 'hello@example.com',
      address: { ...SPRINGFIELD, street: 'Foundry Street', number: '18' },
    },
    clients: buildParties(
      ['Corner Bakery', 'Maple Dental', 'Riverside Condos', 'Hilltop Gym', 'Oak Street Books'],
      '(555) 010-0',
      { ...SPRINGFIELD, street: 'Market Avenue' },
    ),
    jobs: [
      [
        ['Install ceiling fan', 2, 'un', 15_000],
        ['Replace circuit breaker', 1, 'un', 8_050],
      ],
      [
        ['Replace breaker panel\n24 circuits, with surge protection', 1, 'un', 145_000],
        ['Copper cable', 62.5, 'ft', 560],
        ['Labor', 6, 'h', 10_000],
      ],
      [
        ['Install LED panel', 24, 'un', 7_000],
        ['Install outlet', 12, 'un', 4_500],
      ],
      [['Rewire locker room', 1, 'job', 124_000]],
    ],
    notes: 'Materials included. 90-day warranty.',
    paymentInstructions: { freeText: 'Make checks payable to Brightline Electric.' },
    taxRate: null,
  },
  'pt-BR': {
    profile: {
      name: 'Luz Viva Elétrica',
      taxId: '12.ABC.345/01DE-35',
      phone: '(19) 5550-0142',
      email: 'contato@example.com',
      address: { ...CAMPINAS, street: 'Rua das Acácias', number: '120' },
    },
    clients: buildParties(
      ['Padaria da Esquina', 'Clínica Ipê', 'Condomínio Beira-Rio', 'Academia Mirante', 'Livraria Jatobá'],
      '(19) 5550-0',
      { ...CAMPINAS, street: 'Av. dos Ipês' },
    ),
    jobs: [
      [
        ['Instalação de ventilador', 2, 'un', 15_000],
        ['Troca de disjuntor', 1, 'un', 8_050],
      ],
      [
        ['Troca do quadro de distribuição\n24 circuitos, com DR e DPS', 1, 'un', 145_000],
        ['Cabo flexível 4 mm²', 62.5, 'm', 560],
        ['Mão de obra', 6, 'h', 10_000],
      ],
      [
        ['Instalação de painel de LED', 24, 'un', 7_000],
        ['Instalação de tomada', 12, 'ponto', 4_500],
      ],
      [['Fiação nova do vestiário', 1, 'serviço', 124_000]],
    ],
    notes: 'Material incluso. Garantia de 90 dias.',
    paymentInstructions: { pixKeyType: 'email', pixKey: 'contato@example.com', pixCity: 'Campinas' },
    taxRate: null,
  },
  es: {
    profile: {
      name: 'Estudio Faro',
      taxId: 'B00000000',
      phone: '555 010 142',
      email: 'hola@example.com',
      address: { ...VALENCIA, street: 'Calle del Puerto', number: '18' },
    },
    clients: buildParties(
      ['Horno de la Plaza', 'Clínica Almendro', 'Hotel Ribera', 'Gimnasio Mirador', 'Librería Encina'],
      '555 010 ',
      { ...VALENCIA, street: 'Avenida del Mercado' },
    ),
    jobs: [
      [
        ['Diseño de cartel', 2, 'ud', 15_000],
        ['Tarjetas de visita', 1, 'ud', 8_050],
      ],
      [
        ['Diseño del sitio web\nSeis páginas, adaptadas a móvil', 1, 'ud', 145_000],
        ['Retoque de fotos', 12.5, 'h', 2_800],
        ['Formación', 6, 'h', 10_000],
      ],
      [
        ['Señalética interior', 24, 'ud', 7_000],
        ['Ilustración', 12, 'ud', 4_500],
      ],
      [['Identidad de marca', 1, 'servicio', 124_000]],
    ],
    notes: 'Incluye dos rondas de cambios.',
    paymentInstructions: { iban: 'ES9121000418450200051332' },
    taxRate: { name: 'IVA', percentThousandths: 21_000 },
  },
};
