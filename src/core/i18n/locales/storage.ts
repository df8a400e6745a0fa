import { defineMessages } from '../defineMessages';

export const storage = defineMessages({
  en: {
    title: 'Storage',
    available: '%{size} free on this device',
    media: 'Photos and videos',
    records: 'Records and tree',
    maps: 'Saved maps',
    mapsHint:
      'Maps that you have viewed stay available offline, up to %{size}. After that, the least recently used make room.',
    clearMaps: 'Clear saved maps',
    clearTitle: 'Clear saved maps?',
    clearMessage:
      'Without a signal you will see a grey grid until you have viewed these maps online again. Your observations stay.',
    clear: 'Clear',
    unit: { kilobytes: '%{size} kB', megabytes: '%{size} MB', gigabytes: '%{size} GB' },
  },
  de: {
    title: 'Speicher',
    available: '%{size} frei auf diesem Gerät',
    media: 'Fotos und Videos',
    records: 'Daten und Baum',
    maps: 'Gespeicherte Karten',
    mapsHint:
      'Angesehene Karten bleiben offline verfügbar, bis zu %{size}. Danach werden die am längsten ungenutzten gelöscht.',
    clearMaps: 'Gespeicherte Karten löschen',
    clearTitle: 'Gespeicherte Karten löschen?',
    clearMessage:
      'Ohne Empfang siehst du ein graues Raster, bis du diese Karten wieder online angesehen hast. Deine Beobachtungen bleiben erhalten.',
    clear: 'Löschen',
    unit: { kilobytes: '%{size} kB', megabytes: '%{size} MB', gigabytes: '%{size} GB' },
  },
  fr: {
    title: 'Stockage',
    available: '%{size} d’espace libre sur cet appareil',
    media: 'Photos et vidéos',
    records: 'Données et arbre',
    maps: 'Cartes enregistrées',
    mapsHint:
      'Les cartes consultées restent disponibles hors ligne, jusqu’à %{size}. Au-delà, les moins récemment utilisées cèdent leur place.',
    clearMaps: 'Effacer les cartes enregistrées',
    clearTitle: 'Effacer les cartes enregistrées ?',
    clearMessage:
      'Sans réseau, vous verrez une grille grise tant que vous n’aurez pas revu ces cartes en ligne. Vos observations sont conservées.',
    clear: 'Effacer',
    unit: { kilobytes: '%{size} ko', megabytes: '%{size} Mo', gigabytes: '%{size} Go' },
  },
  it: {
    title: 'Spazio occupato',
    available: '%{size} liberi su questo dispositivo',
    media: 'Foto e video',
    records: 'Dati e albero',
    maps: 'Mappe salvate',
    mapsHint:
      'Le mappe che hai consultato restano disponibili offline, fino a %{size}. Poi quelle usate meno di recente lasciano il posto.',
    clearMaps: 'Cancella le mappe salvate',
    clearTitle: 'Cancellare le mappe salvate?',
    clearMessage:
      'Senza campo vedrai una griglia grigia finché non avrai consultato di nuovo queste mappe online. Le tue osservazioni restano.',
    clear: 'Cancella',
    unit: { kilobytes: '%{size} kB', megabytes: '%{size} MB', gigabytes: '%{size} GB' },
  },
});
