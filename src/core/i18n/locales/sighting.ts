import { defineMessages } from '../defineMessages';

export const sighting = defineMessages({ en: {}, de: {}, fr: {}, it: {} });
