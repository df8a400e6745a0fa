export { BatchImportScreen as default } from '@/features/capture/batchImport/BatchImportScreen';
