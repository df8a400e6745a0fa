import { defineMessages } from '../defineMessages';

export const datetime = defineMessages({
  en: { today: 'today', yesterday: 'yesterday' },
  de: { today: 'heute', yesterday: 'gestern' },
  fr: { today: 'aujourd’hui', yesterday: 'hier' },
  it: { today: 'oggi', yesterday: 'ieri' },
});
