import { defineMessages } from '../defineMessages';

export const capture = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
