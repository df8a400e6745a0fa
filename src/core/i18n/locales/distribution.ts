import { defineMessages } from '../defineMessages';

export const distribution = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
