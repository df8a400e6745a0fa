export { TreeEditorScreen as default } from '@/features/taxonomy/tree/TreeEditorScreen';
