export { TaxRatesScreen as default } from '@/components/settings/TaxRatesScreen';
