import { defineMessages } from '../defineMessages';

export const importRecords = defineMessages({
  en: {
    title: 'Import records',
    reading: 'Reading the file',
    importing: 'Importing',
    cancelHint: 'If you cancel, your notebook stays as it is.',
    ownSheet: 'Your own spreadsheet',
    choose: {
      title: 'Bring your records along',
      message: 'Choose a CSV or TSV file. You see a preview before anything is added.',
      limits: 'UTF-8 text, up to %{megabytes} MB. Importing a file again adds only its new rows.',
      action: 'Choose a file',
    },
    sources: {
      inaturalist: 'The export of your observations',
      ebird: 'MyEBirdData.csv, from “Download my data”',
      observationOrg: 'The CSV export, in English',
      ornitho: 'The text export, in German',
      darwinCore: 'GBIF downloads and Dryas exports',
      sheet: 'Any table with dates and coordinates',
    },
    errors: {
      tooLarge:
        'This file is larger than %{megabytes} MB. Split it, for example by year, and import each part.',
      tooManyRows:
        'This file has more than %{rowCount} rows. Split it, for example by year, and import each part.',
      notUtf8:
        'This file is not UTF-8 text. In your spreadsheet app, choose Save As and then “CSV UTF-8”. If it is a ZIP file, unzip it first.',
      noHeader:
        'No column names were found. The file needs a row such as “Species, Date, Latitude, Longitude” above its records.',
      noRows: 'This file has column names but no records. Choose another file.',
      missingColumns: 'This file needs columns for the date and the position.',
      unreadable: 'This file could not be read. Save it on this device, then try again.',
    },
    mapping: {
      title: 'Match the columns',
      message: 'Check which column holds what. Date and position are required.',
      nameSection: 'Species',
      timeSection: 'Date and time',
      positionSection: 'Position',
      detailSection: 'Details',
      noColumn: 'None',
      emptyColumn: 'Empty in the first rows',
      pairHint: 'If one column holds both coordinates, choose it twice.',
      missing: 'Choose a column for: %{fields}',
      action: 'Show preview',
    },
    fields: {
      scientificName: 'Scientific name',
      commonName: 'Common name',
      date: 'Date',
      day: 'Day',
      month: 'Month',
      year: 'Year',
      time: 'Time',
      accuracy: 'Accuracy (m)',
      count: 'Count',
      note: 'Note',
    },
    coordinates: {
      wgs84: {
        name: 'WGS84',
        north: 'Latitude',
        east: 'Longitude',
      },
      lv95: {
        name: 'Swiss LV95 / LV03',
        north: 'North (N)',
        east: 'East (E)',
      },
    },
    dateOrder: {
      title: 'Day or month first?',
      message:
        'Line %{line} has the date “%{value}”. Which day is that? Your answer applies to the whole file.',
      dayFirst: 'Day, then month',
      monthFirst: 'Month, then day',
    },
    hemisphere: {
      title: 'East or west?',
      message:
        'Line %{line} has the longitude “%{value}”. O means east in German, and west in French and Italian. Which is it in this file?',
      west: { title: 'West', example: 'As in Brittany, Portugal or the Americas' },
      east: { title: 'East', example: 'As in Switzerland, Germany or Italy' },
    },
    preview: {
      title: {
        one: '%{count} new sighting',
        other: '%{count} new sightings',
      },
      emptyTitle: 'Nothing new to import',
      noMedia: 'Photos and sounds that the file links to are not downloaded.',
      obscured: {
        one: 'iNaturalist has obscured %{count} position by up to 30 km. For exact ones, first export again with private_latitude and private_longitude.',
        other:
          'iNaturalist has obscured %{count} positions by up to 30 km. For exact ones, first export again with private_latitude and private_longitude.',
      },
      skipped: {
        one: '%{count} row will be skipped',
        other: '%{count} rows will be skipped',
      },
      skippedHint: 'You can correct the file and import it again later.',
      line: 'Line %{line}',
      action: {
        one: 'Import %{count} sighting',
        other: 'Import %{count} sightings',
      },
      goBack: 'Go back',
    },
    counts: {
      species: 'Species',
      observations: 'New observations',
      unidentified: 'Of these, to identify',
      taxa: 'New entries in your tree',
      unplaced: 'Names under “Unplaced”',
      skipped: 'Skipped rows',
      duplicates: 'Already in your notebook',
    },
    skipReasons: {
      missingDate: 'No date',
      invalidDate: 'Not a full, valid date',
      serialDate: 'Date saved as a number. Format the column as dates.',
      futureDate: 'Date in the future',
      missingPosition: 'No position',
      invalidPosition: 'Unreadable coordinates',
      positionOutOfRange: 'Coordinates out of range',
      absence: 'Recorded as absent',
      strayQuote: 'Unmatched quotation mark',
      extraCells: 'More cells than column names',
      rowTooLong: 'More than a million characters',
    },
    result: {
      title: {
        one: '%{count} sighting imported',
        other: '%{count} sightings imported',
      },
      message: 'Your gallery, album and maps are up to date.',
      unplaced: {
        one: '%{count} name is under “Unplaced” in the Album. Edit the tree to move it to its group.',
        other:
          '%{count} names are under “Unplaced” in the Album. Edit the tree to move them to their groups.',
      },
      showGallery: 'Open gallery',
      importAnother: 'Import another file',
    },
  },
  de: {
    title: 'Daten importieren',
    reading: 'Datei wird gelesen',
    importing: 'Import läuft',
    cancelHint: 'Wenn du abbrichst, bleibt dein Feldbuch unverändert.',
    ownSheet: 'Deine eigene Tabelle',
    choose: {
      title: 'Bring deine Daten mit',
      message:
        'Wähle eine CSV- oder TSV-Datei. Bevor etwas hinzugefügt wird, siehst du eine Vorschau.',
      limits: 'UTF-8-Text bis %{megabytes} MB. Ein erneuter Import fügt nur neue Zeilen hinzu.',
      action: 'Datei auswählen',
    },
    sources: {
      inaturalist: 'Der Export deiner Beobachtungen',
      ebird: 'MyEBirdData.csv aus deinem Daten-Download',
      observationOrg: 'Der CSV-Export auf Englisch',
      ornitho: 'Der Text-Export auf Deutsch',
      darwinCore: 'GBIF-Downloads und Dryas-Exporte',
      sheet: 'Jede Tabelle mit Datum und Koordinaten',
    },
    errors: {
      tooLarge:
        'Diese Datei ist grösser als %{megabytes} MB. Teile sie auf, etwa nach Jahren, und importiere die Teile einzeln.',
      tooManyRows:
        'Diese Datei hat mehr als %{rowCount} Zeilen. Teile sie auf, etwa nach Jahren, und importiere die Teile einzeln.',
      notUtf8:
        'Diese Datei ist kein UTF-8-Text. Wähle in deiner Tabellen-App «Speichern unter» und dann «CSV UTF-8». Entpacke eine ZIP-Datei zuerst.',
      noHeader:
        'Keine Spaltennamen gefunden. Über den Daten braucht es eine Zeile wie «Art, Datum, Breite, Länge».',
      noRows: 'Diese Datei hat Spaltennamen, aber keine Daten. Wähle eine andere Datei.',
      missingColumns: 'Diese Datei braucht Spalten für Datum und Position.',
      unreadable:
        'Diese Datei konnte nicht gelesen werden. Speichere sie auf diesem Gerät und versuche es erneut.',
    },
    mapping: {
      title: 'Spalten zuordnen',
      message: 'Prüfe, welche Spalte was enthält. Datum und Position sind nötig.',
      nameSection: 'Art',
      timeSection: 'Datum und Uhrzeit',
      positionSection: 'Position',
      detailSection: 'Details',
      noColumn: 'Keine',
      emptyColumn: 'In den ersten Zeilen leer',
      pairHint: 'Stehen beide Koordinaten in einer Spalte, wähle sie zweimal.',
      missing: 'Wähle eine Spalte für: %{fields}',
      action: 'Vorschau anzeigen',
    },
    fields: {
      scientificName: 'Wiss. Name',
      commonName: 'Trivialname',
      date: 'Datum',
      day: 'Tag',
      month: 'Monat',
      year: 'Jahr',
      time: 'Uhrzeit',
      accuracy: 'Genauigkeit (m)',
      count: 'Anzahl',
      note: 'Notiz',
    },
    coordinates: {
      wgs84: {
        name: 'WGS84',
        north: 'Breitengrad',
        east: 'Längengrad',
      },
      lv95: {
        name: 'LV95 / LV03',
        north: 'Nord (N)',
        east: 'Ost (E)',
      },
    },
    dateOrder: {
      title: 'Tag oder Monat zuerst?',
      message:
        'In Zeile %{line} steht «%{value}». Welcher Tag ist gemeint? Deine Antwort gilt für die ganze Datei.',
      dayFirst: 'Tag, dann Monat',
      monthFirst: 'Monat, dann Tag',
    },
    hemisphere: {
      title: 'Ost oder West?',
      message:
        'In Zeile %{line} steht «%{value}». O heisst auf Deutsch Ost, auf Französisch und Italienisch aber West. Was gilt in dieser Datei?',
      west: { title: 'West', example: 'Etwa Bretagne, Portugal oder Amerika' },
      east: { title: 'Ost', example: 'Etwa Schweiz, Deutschland oder Italien' },
    },
    preview: {
      title: {
        one: '%{count} neue Sichtung',
        other: '%{count} neue Sichtungen',
      },
      emptyTitle: 'Nichts Neues zu importieren',
      noMedia: 'In der Datei verlinkte Fotos und Töne werden nicht heruntergeladen.',
      obscured: {
        one: 'iNaturalist hat %{count} Position um bis zu 30 km verschleiert. Für genaue Fundorte exportiere zuerst neu, mit private_latitude und private_longitude.',
        other:
          'iNaturalist hat %{count} Positionen um bis zu 30 km verschleiert. Für genaue Fundorte exportiere zuerst neu, mit private_latitude und private_longitude.',
      },
      skipped: {
        one: '%{count} Zeile wird übersprungen',
        other: '%{count} Zeilen werden übersprungen',
      },
      skippedHint: 'Du kannst die Datei korrigieren und später erneut importieren.',
      line: 'Zeile %{line}',
      action: {
        one: '%{count} Sichtung importieren',
        other: '%{count} Sichtungen importieren',
      },
      goBack: 'Zurück',
    },
    counts: {
      species: 'Arten',
      observations: 'Neue Beobachtungen',
      unidentified: 'Davon zu bestimmen',
      taxa: 'Neue Einträge im Baum',
      unplaced: 'Namen unter «Nicht eingeordnet»',
      skipped: 'Übersprungene Zeilen',
      duplicates: 'Schon im Feldbuch',
    },
    skipReasons: {
      missingDate: 'Kein Datum',
      invalidDate: 'Datum unvollständig oder ungültig',
      serialDate: 'Datum als Zahl gespeichert. Formatiere die Spalte als Datum.',
      futureDate: 'Datum in der Zukunft',
      missingPosition: 'Keine Position',
      invalidPosition: 'Koordinaten unlesbar',
      positionOutOfRange: 'Koordinaten ausserhalb des Bereichs',
      absence: 'Als nicht gefunden erfasst',
      strayQuote: 'Einzelnes Anführungszeichen',
      extraCells: 'Mehr Zellen als Spaltennamen',
      rowTooLong: 'Mehr als eine Million Zeichen',
    },
    result: {
      title: {
        one: '%{count} Sichtung importiert',
        other: '%{count} Sichtungen importiert',
      },
      message: 'Galerie, Album und Karten sind auf dem neuesten Stand.',
      unplaced: {
        one: '%{count} Name steht im Album unter «Nicht eingeordnet». Bearbeite den Baum, um ihn einzuordnen.',
        other:
          '%{count} Namen stehen im Album unter «Nicht eingeordnet». Bearbeite den Baum, um sie einzuordnen.',
      },
      showGallery: 'Galerie öffnen',
      importAnother: 'Weitere Datei importieren',
    },
  },
  fr: {
    title: 'Importer des données',
    reading: 'Lecture du fichier',
    importing: 'Import en cours',
    cancelHint: 'Si vous annulez, votre carnet reste inchangé.',
    ownSheet: 'Votre propre tableau',
    choose: {
      title: 'Reprenez vos données',
      message: 'Choisissez un fichier CSV ou TSV. Un aperçu s’affiche avant tout ajout.',
      limits:
        'Texte UTF-8, jusqu’à %{megabytes} Mo. Réimporter un fichier n’ajoute que ses nouvelles lignes.',
      action: 'Choisir un fichier',
    },
    sources: {
      inaturalist: 'L’export de vos observations',
      ebird: 'MyEBirdData.csv, issu du téléchargement de vos données',
      observationOrg: 'L’export CSV en anglais',
      ornitho: 'L’export texte en allemand',
      darwinCore: 'Téléchargements GBIF et exports Dryas',
      sheet: 'Tout tableau avec dates et coordonnées',
    },
    errors: {
      tooLarge:
        'Ce fichier dépasse %{megabytes} Mo. Scindez-le, par exemple par année, et importez chaque partie.',
      tooManyRows:
        'Ce fichier compte plus de %{rowCount} lignes. Scindez-le, par exemple par année, et importez chaque partie.',
      notUtf8:
        'Ce fichier n’est pas du texte UTF-8. Dans votre tableur, choisissez Enregistrer sous, puis « CSV UTF-8 ». S’il s’agit d’un ZIP, décompressez-le d’abord.',
      noHeader:
        'Aucun nom de colonne trouvé. Il faut une ligne comme « Espèce, Date, Latitude, Longitude » au-dessus des données.',
      noRows: 'Ce fichier a des noms de colonnes, mais aucune donnée. Choisissez-en un autre.',
      missingColumns: 'Ce fichier doit avoir des colonnes pour la date et la position.',
      unreadable: 'Ce fichier n’a pas pu être lu. Enregistrez-le sur cet appareil, puis réessayez.',
    },
    mapping: {
      title: 'Associez les colonnes',
      message: 'Vérifiez ce que contient chaque colonne. La date et la position sont requises.',
      nameSection: 'Espèce',
      timeSection: 'Date et heure',
      positionSection: 'Position',
      detailSection: 'Détails',
      noColumn: 'Aucune',
      emptyColumn: 'Vide dans les premières lignes',
      pairHint: 'Si une colonne contient les deux coordonnées, choisissez-la deux fois.',
      missing: 'Choisissez une colonne pour : %{fields}',
      action: 'Afficher l’aperçu',
    },
    fields: {
      scientificName: 'Nom scientifique',
      commonName: 'Nom commun',
      date: 'Date',
      day: 'Jour',
      month: 'Mois',
      year: 'Année',
      time: 'Heure',
      accuracy: 'Précision (m)',
      count: 'Nombre',
      note: 'Note',
    },
    coordinates: {
      wgs84: {
        name: 'WGS84',
        north: 'Latitude',
        east: 'Longitude',
      },
      lv95: {
        name: 'MN95 / MN03',
        north: 'Nord (N)',
        east: 'Est (E)',
      },
    },
    dateOrder: {
      title: 'Jour ou mois en premier ?',
      message:
        'La ligne %{line} porte la date « %{value} ». De quel jour s’agit-il ? Votre réponse vaut pour tout le fichier.',
      dayFirst: 'Jour, puis mois',
      monthFirst: 'Mois, puis jour',
    },
    hemisphere: {
      title: 'Est ou ouest ?',
      message:
        'La ligne %{line} porte la longitude « %{value} ». O signifie « ouest » en français, mais « est » en allemand. Que signifie-t-il dans ce fichier ?',
      west: { title: 'Ouest', example: 'Comme en Bretagne, au Portugal ou en Amérique' },
      east: { title: 'Est', example: 'Comme en Suisse, en Allemagne ou en Italie' },
    },
    preview: {
      title: {
        one: '%{count} nouveau relevé',
        other: '%{count} nouveaux relevés',
      },
      emptyTitle: 'Rien de nouveau à importer',
      noMedia: 'Les photos et les sons liés dans le fichier ne sont pas téléchargés.',
      obscured: {
        one: 'iNaturalist a déplacé %{count} position, jusqu’à 30 km. Pour les lieux exacts, refaites d’abord l’export avec private_latitude et private_longitude.',
        other:
          'iNaturalist a déplacé %{count} positions, jusqu’à 30 km. Pour les lieux exacts, refaites d’abord l’export avec private_latitude et private_longitude.',
      },
      skipped: {
        one: '%{count} ligne sera ignorée',
        other: '%{count} lignes seront ignorées',
      },
      skippedHint: 'Vous pouvez corriger le fichier et le réimporter plus tard.',
      line: 'Ligne %{line}',
      action: {
        one: 'Importer %{count} relevé',
        other: 'Importer %{count} relevés',
      },
      goBack: 'Retour',
    },
    counts: {
      species: 'Espèces',
      observations: 'Nouvelles observations',
      unidentified: 'Dont à identifier',
      taxa: 'Nouvelles entrées dans l’arbre',
      unplaced: 'Noms sous « Non classés »',
      skipped: 'Lignes ignorées',
      duplicates: 'Déjà dans votre carnet',
    },
    skipReasons: {
      missingDate: 'Pas de date',
      invalidDate: 'Date incomplète ou non valide',
      serialDate: 'Date enregistrée comme nombre. Mettez la colonne au format date.',
      futureDate: 'Date dans le futur',
      missingPosition: 'Pas de position',
      invalidPosition: 'Coordonnées illisibles',
      positionOutOfRange: 'Coordonnées hors limites',
      absence: 'Donnée d’absence',
      strayQuote: 'Guillemet isolé',
      extraCells: 'Plus de cellules que de colonnes',
      rowTooLong: 'Plus d’un million de caractères',
    },
    result: {
      title: {
        one: '%{count} relevé importé',
        other: '%{count} relevés importés',
      },
      message: 'Votre galerie, votre album et vos cartes sont à jour.',
      unplaced: {
        one: '%{count} nom se trouve sous « Non classés » dans l’album. Modifiez l’arbre pour le classer.',
        other:
          '%{count} noms se trouvent sous « Non classés » dans l’album. Modifiez l’arbre pour les classer.',
      },
      showGallery: 'Ouvrir la galerie',
      importAnother: 'Importer un autre fichier',
    },
  },
  it: {
    title: 'Importa dati',
    reading: 'Lettura del file',
    importing: 'Importazione in corso',
    cancelHint: 'Se annulli, il taccuino resta com’è.',
    ownSheet: 'Una tua tabella',
    choose: {
      title: 'Porta con te i tuoi dati',
      message: 'Scegli un file CSV o TSV. Vedrai un’anteprima prima che venga aggiunto qualcosa.',
      limits:
        'Testo UTF-8, fino a %{megabytes} MB. Reimportando un file si aggiungono solo le righe nuove.',
      action: 'Scegli un file',
    },
    sources: {
      inaturalist: 'L’esportazione delle tue osservazioni',
      ebird: 'MyEBirdData.csv, dal download dei tuoi dati',
      observationOrg: 'L’esportazione CSV in inglese',
      ornitho: 'L’esportazione di testo in tedesco',
      darwinCore: 'Download da GBIF ed esportazioni di Dryas',
      sheet: 'Qualsiasi tabella con date e coordinate',
    },
    errors: {
      tooLarge:
        'Questo file supera i %{megabytes} MB. Dividilo, ad esempio per anno, e importa ogni parte.',
      tooManyRows:
        'Questo file ha più di %{rowCount} righe. Dividilo, ad esempio per anno, e importa ogni parte.',
      notUtf8:
        'Questo file non è testo UTF-8. Nel foglio di calcolo scegli Salva con nome e poi «CSV UTF-8». Se è un file ZIP, prima estrailo.',
      noHeader:
        'Nessun nome di colonna trovato. Sopra i dati serve una riga come «Specie, Data, Latitudine, Longitudine».',
      noRows: 'Questo file ha i nomi delle colonne ma nessun dato. Scegline un altro.',
      missingColumns: 'Questo file deve avere colonne per la data e la posizione.',
      unreadable: 'Impossibile leggere il file. Salvalo su questo dispositivo e riprova.',
    },
    mapping: {
      title: 'Abbina le colonne',
      message: 'Controlla che cosa contiene ogni colonna. Data e posizione sono obbligatorie.',
      nameSection: 'Specie',
      timeSection: 'Data e ora',
      positionSection: 'Posizione',
      detailSection: 'Dettagli',
      noColumn: 'Nessuna',
      emptyColumn: 'Vuota nelle prime righe',
      pairHint: 'Se una colonna contiene entrambe le coordinate, sceglila due volte.',
      missing: 'Scegli una colonna per: %{fields}',
      action: 'Mostra l’anteprima',
    },
    fields: {
      scientificName: 'Nome scientifico',
      commonName: 'Nome comune',
      date: 'Data',
      day: 'Giorno',
      month: 'Mese',
      year: 'Anno',
      time: 'Ora',
      accuracy: 'Precisione (m)',
      count: 'Numero',
      note: 'Nota',
    },
    coordinates: {
      wgs84: {
        name: 'WGS84',
        north: 'Latitudine',
        east: 'Longitudine',
      },
      lv95: {
        name: 'MN95 / MN03',
        north: 'Nord (N)',
        east: 'Est (E)',
      },
    },
    dateOrder: {
      title: 'Prima il giorno o il mese?',
      message:
        'La riga %{line} ha la data «%{value}». Di che giorno si tratta? La risposta vale per tutto il file.',
      dayFirst: 'Giorno, poi mese',
      monthFirst: 'Mese, poi giorno',
    },
    hemisphere: {
      title: 'Est o ovest?',
      message:
        'La riga %{line} ha la longitudine «%{value}». O significa ovest in italiano, ma est in tedesco. Che cosa significa in questo file?',
      west: { title: 'Ovest', example: 'Come in Bretagna, Portogallo o America' },
      east: { title: 'Est', example: 'Come in Svizzera, Germania o Italia' },
    },
    preview: {
      title: {
        one: '%{count} nuovo avvistamento',
        other: '%{count} nuovi avvistamenti',
      },
      emptyTitle: 'Niente di nuovo da importare',
      noMedia: 'Le foto e i suoni collegati nel file non vengono scaricati.',
      obscured: {
        one: 'iNaturalist ha spostato %{count} posizione fino a 30 km. Per i luoghi esatti, prima esporta di nuovo con private_latitude e private_longitude.',
        other:
          'iNaturalist ha spostato %{count} posizioni fino a 30 km. Per i luoghi esatti, prima esporta di nuovo con private_latitude e private_longitude.',
      },
      skipped: {
        one: '%{count} riga verrà saltata',
        other: '%{count} righe verranno saltate',
      },
      skippedHint: 'Puoi correggere il file e reimportarlo più tardi.',
      line: 'Riga %{line}',
      action: {
        one: 'Importa %{count} avvistamento',
        other: 'Importa %{count} avvistamenti',
      },
      goBack: 'Torna indietro',
    },
    counts: {
      species: 'Specie',
      observations: 'Nuove osservazioni',
      unidentified: 'Di cui da identificare',
      taxa: 'Nuove voci nell’albero',
      unplaced: 'Nomi sotto «Non classificati»',
      skipped: 'Righe saltate',
      duplicates: 'Già nel taccuino',
    },
    skipReasons: {
      missingDate: 'Nessuna data',
      invalidDate: 'Data incompleta o non valida',
      serialDate: 'Data salvata come numero. Formatta la colonna come data.',
      futureDate: 'Data nel futuro',
      missingPosition: 'Nessuna posizione',
      invalidPosition: 'Coordinate illeggibili',
      positionOutOfRange: 'Coordinate fuori intervallo',
      absence: 'Registrato come assente',
      strayQuote: 'Virgolette non chiuse',
      extraCells: 'Più celle che colonne',
      rowTooLong: 'Più di un milione di caratteri',
    },
    result: {
      title: {
        one: '%{count} avvistamento importato',
        other: '%{count} avvistamenti importati',
      },
      message: 'Galleria, album e mappe sono aggiornati.',
      unplaced: {
        one: '%{count} nome si trova sotto «Non classificati» nell’album. Modifica l’albero per collocarlo.',
        other:
          '%{count} nomi si trovano sotto «Non classificati» nell’album. Modifica l’albero per collocarli.',
      },
      showGallery: 'Apri la galleria',
      importAnother: 'Importa un altro file',
    },
  },
});
