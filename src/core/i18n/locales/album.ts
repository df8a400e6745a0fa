import { defineMessages } from '../defineMessages';

export const album = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
