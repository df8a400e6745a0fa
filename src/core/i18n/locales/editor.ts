import { defineMessages } from '../defineMessages';

export const editor = defineMessages({
  en: { notes: { linkFailed: 'No app on this device can open that link.' } },
  de: { notes: { linkFailed: 'Keine App auf diesem Gerät kann den Link öffnen.' } },
  fr: { notes: { linkFailed: 'Aucune app de cet appareil ne peut ouvrir ce lien.' } },
  it: { notes: { linkFailed: 'Nessuna app su questo dispositivo può aprire il link.' } },
});
