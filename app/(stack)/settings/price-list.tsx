export { PriceListScreen as default } from '@/components/settings/PriceListScreen';
