export { TripTab as default } from '@/features/trip/presentation/TripTab';
