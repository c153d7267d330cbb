export { LanguageScreen as default } from '@/features/settings/presentation/LanguageScreen';
