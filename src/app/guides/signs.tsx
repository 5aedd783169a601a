export { SignsScreen as default } from '@/features/guides/screens/SignsScreen';
