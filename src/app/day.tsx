export { DayScreen as default } from '@/features/trip/presentation/planner/DayScreen';
