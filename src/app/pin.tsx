export { PinScreen as default } from '@/features/places/presentation/PinScreen';
