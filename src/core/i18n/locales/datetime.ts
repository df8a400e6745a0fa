import { defineMessages } from '../defineMessages';

export const datetime = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
