export { TermDaysScreen as default } from '@/components/settings/TermDaysScreen';
