import { defineMessages } from '../defineMessages';

export const taxonomy = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
