export { DefaultNotesScreen as default } from '@/components/settings/DefaultNotesScreen';
