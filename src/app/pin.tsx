export { TripPinScreen as default } from '@/features/trip/presentation/TripPickers';
