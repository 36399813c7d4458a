export { DocumentStyleScreen as default } from '@/components/settings/DocumentStyleScreen';
