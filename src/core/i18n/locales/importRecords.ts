import { defineMessages } from '../defineMessages';

export const importRecords = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
