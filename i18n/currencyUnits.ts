import type { Language } from '@/domain/locale';

export type Gender = 'masculine' | 'feminine';

export interface UnitName {
  singular: string;
  plural: string;
  gender: Gender;
}

type Unit = Record<Language, UnitName>;

function defineName(singular: string, plural = `${singular}s`, gender: Gender = 'masculine'): UnitName {
  return { singular, plural, gender };
}

function defineUnit(en: UnitName, portuguese: UnitName, es: UnitName): Unit {
  return { en, 'pt-BR': portuguese, es };
}

const DOLLAR = defineUnit(
  defineName('dollar'),
  defineName('dólar', 'dólares'),
  defineName('dólar', 'dólares'),
);
const EURO = defineUnit(defineName('euro'), defineName('euro'), defineName('euro'));
const REAL = defineUnit(
  defineName('real', 'reais'),
  defineName('real', 'reais'),
  defineName('real', 'reales'),
);
const PESO = defineUnit(defineName('peso'), defineName('peso'), defineName('peso'));
const POUND = defineUnit(
  defineName('pound'),
  defineName('libra', 'libras', 'feminine'),
  defineName('libra', 'libras', 'feminine'),
);
const FRANC = defineUnit(defineName('franc'), defineName('franco'), defineName('franco'));
const SOL = defineUnit(defineName('sol', 'soles'), defineName('sol', 'sóis'), defineName('sol', 'soles'));
const YEN = defineUnit(defineName('yen', 'yen'), defineName('iene'), defineName('yen', 'yenes'));
const DINAR = defineUnit(defineName('dinar'), defineName('dinar', 'dinares'), defineName('dinar', 'dinares'));
const GUARANI = defineUnit(defineName('guarani'), defineName('guarani'), defineName('guaraní', 'guaraníes'));
const BOLIVIANO = defineUnit(defineName('boliviano'), defineName('boliviano'), defineName('boliviano'));
const QUETZAL = defineUnit(
  defineName('quetzal'),
  defineName('quetzal', 'quetzais'),
  defineName('quetzal', 'quetzales'),
);

const CENT = defineUnit(defineName('cent'), defineName('centavo'), defineName('centavo'));
const CENTAVO = defineUnit(defineName('centavo'), defineName('centavo'), defineName('centavo'));
const CENTIMO = defineUnit(defineName('cent'), defineName('centavo'), defineName('céntimo'));
const PENNY = defineUnit(defineName('penny', 'pence'), defineName('pêni', 'pence'), defineName('penique'));
const FILS = defineUnit(defineName('fils', 'fils'), defineName('fils', 'fils'), defineName('fils', 'fils'));

/** A currency that is not listed prints its ISO code. */
export const CURRENCY_UNITS: Record<string, { major: Unit; minor?: Unit }> = {
  ARS: { major: PESO, minor: CENTAVO },
  AUD: { major: DOLLAR, minor: CENT },
  BOB: { major: BOLIVIANO, minor: CENTAVO },
  BRL: { major: REAL, minor: CENTAVO },
  CAD: { major: DOLLAR, minor: CENT },
  CHF: { major: FRANC, minor: CENTIMO },
  CLP: { major: PESO },
  COP: { major: PESO, minor: CENTAVO },
  DOP: { major: PESO, minor: CENTAVO },
  EUR: { major: EURO, minor: CENTIMO },
  GBP: { major: POUND, minor: PENNY },
  GTQ: { major: QUETZAL, minor: CENTAVO },
  JPY: { major: YEN },
  KWD: { major: DINAR, minor: FILS },
  MXN: { major: PESO, minor: CENTAVO },
  NZD: { major: DOLLAR, minor: CENT },
  PEN: { major: SOL, minor: CENTIMO },
  PHP: { major: PESO, minor: CENTAVO },
  PYG: { major: GUARANI },
  SGD: { major: DOLLAR, minor: CENT },
  USD: { major: DOLLAR, minor: CENT },
};
