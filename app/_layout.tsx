export { RootNavigator as default } from '@/components/root/RootNavigator';
