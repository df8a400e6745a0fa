import { defineMessages } from '../defineMessages';

export const exportRecords = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
