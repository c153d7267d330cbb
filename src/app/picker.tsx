export { TripPickerScreen as default } from '@/features/trip/presentation/TripPickers';
