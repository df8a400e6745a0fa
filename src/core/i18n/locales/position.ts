import { defineMessages } from '../defineMessages';

export const position = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
