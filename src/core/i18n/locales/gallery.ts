import { defineMessages } from '../defineMessages';

export const gallery = defineMessages({
  en: {
    newObservation: 'New observation',
    showMap: 'Map of all sightings',
    empty: {
      title: 'No observations yet',
      message: 'Record what you see, with or without signal. No account needed.',
      capture: 'Capture',
      bringRecords: 'Restore a backup or import records',
    },
    existingRecords: {
      title: 'Bring your records',
      restore: 'Restore a backup',
      restoreHint: 'A ZIP file made by Dryas',
      import: 'Import records',
      importHint: 'From iNaturalist, eBird, ornitho or a spreadsheet',
    },
  },
  de: {
    newObservation: 'Neue Beobachtung',
    showMap: 'Karte aller Sichtungen',
    empty: {
      title: 'Noch keine Beobachtungen',
      message: 'Halte fest, was du siehst, auch ohne Empfang. Du brauchst kein Konto.',
      capture: 'Erfassen',
      bringRecords: 'Sicherung wiederherstellen oder Daten importieren',
    },
    existingRecords: {
      title: 'Bring deine Daten mit',
      restore: 'Sicherung wiederherstellen',
      restoreHint: 'Eine ZIP-Datei von Dryas',
      import: 'Daten importieren',
      importHint: 'Aus iNaturalist, eBird, ornitho oder einer Tabelle',
    },
  },
  fr: {
    newObservation: 'Nouvelle observation',
    showMap: 'Carte de tous les relevés',
    empty: {
      title: 'Pas encore d’observation',
      message: 'Notez ce que vous voyez, avec ou sans réseau. Aucun compte requis.',
      capture: 'Saisir',
      bringRecords: 'Restaurer une sauvegarde ou importer des données',
    },
    existingRecords: {
      title: 'Reprenez vos données',
      restore: 'Restaurer une sauvegarde',
      restoreHint: 'Un fichier ZIP créé par Dryas',
      import: 'Importer des données',
      importHint: 'Depuis iNaturalist, eBird, ornitho ou un tableur',
    },
  },
  it: {
    newObservation: 'Nuova osservazione',
    showMap: 'Mappa di tutti gli avvistamenti',
    empty: {
      title: 'Ancora nessuna osservazione',
      message: 'Annota ciò che vedi, con o senza campo. Non serve un account.',
      capture: 'Registra',
      bringRecords: 'Ripristina un backup o importa dati',
    },
    existingRecords: {
      title: 'Porta con te i tuoi dati',
      restore: 'Ripristina un backup',
      restoreHint: 'Un file ZIP creato da Dryas',
      import: 'Importa dati',
      importHint: 'Da iNaturalist, eBird, ornitho o un foglio di calcolo',
    },
  },
});
