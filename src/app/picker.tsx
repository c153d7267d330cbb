export { PickerScreen as default } from '@/features/places/presentation/PickerScreen';
