import { defineMessages } from '../defineMessages';

export const shell = defineMessages({
  en: {
    tabs: { gallery: 'Gallery', album: 'Album', search: 'Search', settings: 'Settings' },
    startup: {
      title: 'Your notebook could not be opened',
      message:
        'Nothing was deleted. Check that your device has free storage, then try again. Do not uninstall Dryas: that would erase your records.',
      newerVersion:
        'It was last used with a newer version of Dryas. Update the app to open it. Nothing was changed.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your saved observations and drafts are safe.',
    },
    notFound: {
      title: 'Nothing here',
      message: 'This link does not lead to a page of your notebook.',
      action: 'Go to the gallery',
    },
  },
  de: {
    tabs: { gallery: 'Galerie', album: 'Album', search: 'Suche', settings: 'Einstellungen' },
    startup: {
      title: 'Dein Feldbuch liess sich nicht öffnen',
      message:
        'Es wurde nichts gelöscht. Prüfe, ob dein Gerät freien Speicher hat, und versuche es erneut. Deinstalliere Dryas nicht: Das würde deine Daten löschen.',
      newerVersion:
        'Es wurde zuletzt mit einer neueren Version von Dryas verwendet. Aktualisiere die App, um es zu öffnen. Es wurde nichts geändert.',
    },
    crash: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Deine gespeicherten Beobachtungen und Entwürfe sind sicher.',
    },
    notFound: {
      title: 'Seite nicht gefunden',
      message: 'Dieser Link führt zu keiner Seite deines Feldbuchs.',
      action: 'Zur Galerie',
    },
  },
  fr: {
    tabs: { gallery: 'Galerie', album: 'Album', search: 'Recherche', settings: 'Réglages' },
    startup: {
      title: 'Impossible d’ouvrir votre carnet',
      message:
        'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur votre appareil, puis réessayez. Ne désinstallez pas Dryas : vos données seraient effacées.',
      newerVersion:
        'Il a été utilisé avec une version plus récente de Dryas. Mettez l’app à jour pour l’ouvrir. Rien n’a été modifié.',
    },
    crash: {
      title: 'Un problème est survenu',
      message: 'Vos observations enregistrées et vos brouillons sont intacts.',
    },
    notFound: {
      title: 'Page introuvable',
      message: 'Ce lien ne mène à aucune page de votre carnet.',
      action: 'Aller à la galerie',
    },
  },
  it: {
    tabs: { gallery: 'Galleria', album: 'Album', search: 'Cerca', settings: 'Impostazioni' },
    startup: {
      title: 'Impossibile aprire il tuo taccuino',
      message:
        'Non è stato eliminato nulla. Controlla che ci sia spazio libero sul dispositivo e riprova. Non disinstallare Dryas: perderesti i tuoi dati.',
      newerVersion:
        'È stato usato con una versione più recente di Dryas. Aggiorna l’app per aprirlo. Non è stato modificato nulla.',
    },
    crash: {
      title: 'Qualcosa è andato storto',
      message: 'Le osservazioni salvate e le bozze sono al sicuro.',
    },
    notFound: {
      title: 'Pagina non trovata',
      message: 'Questo link non porta a una pagina del tuo taccuino.',
      action: 'Vai alla galleria',
    },
  },
});
