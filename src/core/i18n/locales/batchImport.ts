import { defineMessages } from '../defineMessages';

export const batchImport = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
