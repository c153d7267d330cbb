export { CountdownLink as default } from '@/features/trip/presentation/CountdownLink';
