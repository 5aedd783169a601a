export { AboutScreen as default } from '@/features/more/screens/AboutScreen';
