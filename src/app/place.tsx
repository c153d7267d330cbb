export { PlaceEditorScreen as default } from '@/features/places/presentation/PlaceEditorScreen';
