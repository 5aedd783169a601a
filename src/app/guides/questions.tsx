export { QuestionsScreen as default } from '@/features/guides/screens/QuestionsScreen';
