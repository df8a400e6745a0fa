import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About Dryas',
    version: 'Version %{version}',
    tagline: 'An offline field notebook, named after the mountain avens.',
    starterTree: 'Starter tree',
    starterTreeText:
      'The starter tree was compiled by a language model and compared with public species lists. No taxonomist has proofread it, so check the names before you publish records.',
    data: 'Maps and names',
    software: 'Type, icons and software',
    usage: {
      swissMap: 'Swiss national map',
      worldMap: 'World map',
      lookup: 'Name look-up',
      font: 'Typeface',
      icons: 'Icons',
      mapDisplay: 'Map display',
    },
  },
  de: {
    title: 'Über Dryas',
    version: 'Version %{version}',
    tagline: 'Ein Offline-Feldbuch, benannt nach der Silberwurz.',
    starterTree: 'Startbaum',
    starterTreeText:
      'Der Startbaum wurde von einem Sprachmodell zusammengestellt und mit öffentlichen Artenlisten verglichen. Keine Fachperson hat ihn geprüft; kontrolliere deshalb die Namen, bevor du Funde veröffentlichst.',
    data: 'Karten und Namen',
    software: 'Schriften, Symbole und Software',
    usage: {
      swissMap: 'Schweizer Landeskarte',
      worldMap: 'Weltkarte',
      lookup: 'Online-Namenssuche',
      font: 'Schrift',
      icons: 'Symbole',
      mapDisplay: 'Kartenanzeige',
    },
  },
  fr: {
    title: 'À propos de Dryas',
    version: 'Version %{version}',
    tagline: 'Un carnet de terrain hors ligne, qui doit son nom à la dryade à huit pétales.',
    starterTree: 'Arbre de départ',
    starterTreeText:
      'L’arbre de départ a été compilé par un modèle de langage et comparé à des listes d’espèces publiques. Aucun taxonomiste ne l’a relu : vérifiez les noms avant de publier vos données.',
    data: 'Cartes et noms',
    software: 'Polices, icônes et logiciels',
    usage: {
      swissMap: 'Carte nationale suisse',
      worldMap: 'Carte du monde',
      lookup: 'Recherche de noms',
      font: 'Police',
      icons: 'Icônes',
      mapDisplay: 'Affichage des cartes',
    },
  },
  it: {
    title: 'Informazioni su Dryas',
    version: 'Versione %{version}',
    tagline: 'Un taccuino di campo offline, che prende il nome dal camedrio alpino.',
    starterTree: 'Albero iniziale',
    starterTreeText:
      'L’albero iniziale è stato compilato da un modello linguistico e confrontato con elenchi pubblici di specie. Nessun tassonomo lo ha rivisto, quindi controlla i nomi prima di pubblicare i tuoi dati.',
    data: 'Mappe e nomi',
    software: 'Caratteri, icone e software',
    usage: {
      swissMap: 'Carta nazionale svizzera',
      worldMap: 'Mappa del mondo',
      lookup: 'Ricerca dei nomi',
      font: 'Carattere',
      icons: 'Icone',
      mapDisplay: 'Visualizzazione delle mappe',
    },
  },
});
