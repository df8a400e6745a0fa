export { EditorScreen as default } from '@/features/observation/editor/EditorScreen';
