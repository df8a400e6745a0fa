import { defineMessages } from '../defineMessages';

export const quickRecord = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
