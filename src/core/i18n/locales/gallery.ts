import { defineMessages } from '../defineMessages';

export const gallery = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
