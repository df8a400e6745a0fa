import { defineMessages } from '../defineMessages';

export const exportRecords = defineMessages({
  en: {
    title: 'Export',
    wholeNotebook: 'Your whole notebook',
    selection: 'Your selection',
    precisionLabel: 'Positions',
    precisions: {
      exact: { title: 'Exact', description: 'As recorded, with your notes.' },
      grid: {
        title: 'Rounded to a 5 km grid',
        description:
          'For sensitive finds. Leaves out your notes and the names you gave observations.',
      },
    },
    formatLabel: 'Format',
    formats: {
      csv: {
        title: 'Darwin Core CSV',
        description: 'For data centres, GIS and Excel in the UK or US.',
      },
      semicolonCsv: {
        title: 'CSV with semicolons',
        description: 'The same columns, for Excel in continental Europe.',
      },
      gpx: { title: 'GPX waypoints', description: 'For map apps and GPS devices.' },
    },
    precisionMissing: 'First choose exact or rounded positions.',
    noMedia: 'An export has no photos or videos. To keep everything, make a backup.',
    share: 'Share file',
    saveToDirectory: 'Save to a folder',
    exporting: 'Exporting',
    saved: 'Saved as %{fileName}',
    failed: 'The file could not be written. Try again, or choose another folder.',
    emptyTitle: 'Nothing to export',
    emptyNotebook: 'Record your first observation, then come back here.',
    emptySelection: 'This selection has no sightings. Go back and change the filters.',
    goBack: 'Go back',
  },
  de: {
    title: 'Exportieren',
    wholeNotebook: 'Dein ganzes Feldbuch',
    selection: 'Deine Auswahl',
    precisionLabel: 'Positionen',
    precisions: {
      exact: { title: 'Genau', description: 'Wie erfasst, mit deinen Notizen.' },
      grid: {
        title: 'Auf ein 5-km-Raster gerundet',
        description: 'Für sensible Funde. Ohne Notizen und selbst vergebene Namen.',
      },
    },
    formatLabel: 'Format',
    formats: {
      csv: { title: 'Darwin-Core-CSV', description: 'Für Datenzentren, GIS und englisches Excel.' },
      semicolonCsv: {
        title: 'CSV mit Semikolons',
        description: 'Dieselben Spalten, für Excel in Kontinentaleuropa.',
      },
      gpx: { title: 'GPX-Wegpunkte', description: 'Für Karten-Apps und GPS-Geräte.' },
    },
    precisionMissing: 'Wähle zuerst genaue oder gerundete Positionen.',
    noMedia:
      'Ein Export enthält keine Fotos und Videos. Um alles aufzubewahren, erstelle eine Sicherung.',
    share: 'Datei teilen',
    saveToDirectory: 'In Ordner speichern',
    exporting: 'Export läuft',
    saved: 'Gespeichert als %{fileName}',
    failed:
      'Die Datei konnte nicht geschrieben werden. Versuche es erneut oder wähle einen anderen Ordner.',
    emptyTitle: 'Nichts zu exportieren',
    emptyNotebook: 'Erfasse deine erste Beobachtung und komm dann hierher zurück.',
    emptySelection: 'Diese Auswahl enthält keine Sichtungen. Geh zurück und ändere die Filter.',
    goBack: 'Zurück',
  },
  fr: {
    title: 'Exporter',
    wholeNotebook: 'Tout votre carnet',
    selection: 'Votre sélection',
    precisionLabel: 'Positions',
    precisions: {
      exact: { title: 'Exactes', description: 'Telles que relevées, avec vos notes.' },
      grid: {
        title: 'Arrondies à une maille de 5 km',
        description:
          'Pour les données sensibles. Sans vos notes ni les noms donnés aux observations.',
      },
    },
    formatLabel: 'Format',
    formats: {
      csv: {
        title: 'CSV Darwin Core',
        description: 'Pour les centres de données, les SIG et Excel en anglais.',
      },
      semicolonCsv: {
        title: 'CSV à points-virgules',
        description: 'Les mêmes colonnes, pour Excel en Europe continentale.',
      },
      gpx: { title: 'Points GPX', description: 'Pour les apps de cartes et les GPS.' },
    },
    precisionMissing: 'Choisissez d’abord des positions exactes ou arrondies.',
    noMedia:
      'Un export ne contient ni photos ni vidéos. Pour tout conserver, faites une sauvegarde.',
    share: 'Partager le fichier',
    saveToDirectory: 'Enregistrer dans un dossier',
    exporting: 'Export en cours',
    saved: 'Enregistré sous %{fileName}',
    failed: 'Le fichier n’a pas pu être écrit. Réessayez ou choisissez un autre dossier.',
    emptyTitle: 'Rien à exporter',
    emptyNotebook: 'Notez votre première observation, puis revenez ici.',
    emptySelection:
      'Cette sélection ne contient aucun relevé. Revenez en arrière et modifiez les filtres.',
    goBack: 'Retour',
  },
  it: {
    title: 'Esporta',
    wholeNotebook: 'Tutto il tuo taccuino',
    selection: 'La tua selezione',
    precisionLabel: 'Posizioni',
    precisions: {
      exact: { title: 'Esatte', description: 'Come registrate, con le tue note.' },
      grid: {
        title: 'Arrotondate a una griglia di 5 km',
        description:
          'Per i ritrovamenti sensibili. Senza le note e i nomi che hai dato alle osservazioni.',
      },
    },
    formatLabel: 'Formato',
    formats: {
      csv: { title: 'CSV Darwin Core', description: 'Per centri dati, GIS ed Excel in inglese.' },
      semicolonCsv: {
        title: 'CSV con punto e virgola',
        description: 'Le stesse colonne, per Excel nell’Europa continentale.',
      },
      gpx: { title: 'Punti GPX', description: 'Per app di mappe e dispositivi GPS.' },
    },
    precisionMissing: 'Prima scegli tra posizioni esatte e arrotondate.',
    noMedia: 'Un’esportazione non contiene foto né video. Per conservare tutto, crea un backup.',
    share: 'Condividi il file',
    saveToDirectory: 'Salva in una cartella',
    exporting: 'Esportazione in corso',
    saved: 'Salvato come %{fileName}',
    failed: 'Impossibile scrivere il file. Riprova o scegli un’altra cartella.',
    emptyTitle: 'Niente da esportare',
    emptyNotebook: 'Registra la tua prima osservazione, poi torna qui.',
    emptySelection: 'Questa selezione non contiene avvistamenti. Torna indietro e cambia i filtri.',
    goBack: 'Torna indietro',
  },
});
