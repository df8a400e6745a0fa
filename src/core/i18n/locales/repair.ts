import { defineMessages } from '../defineMessages';

export const repair = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
