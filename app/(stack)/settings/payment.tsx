export { PaymentInstructionsScreen as default } from '@/components/settings/PaymentInstructionsScreen';
