import { defineMessages } from '../defineMessages';

export const lookup = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
