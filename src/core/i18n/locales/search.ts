import { defineMessages } from '../defineMessages';

export const search = defineMessages({
  en: {
    placeholder: 'Common or scientific name',
    group: { label: 'Group', all: 'All groups', recorded: 'Groups you have recorded' },
    dates: { title: 'Dates', hint: 'The first and the last day are included.', any: 'Any' },
    fromDate: { label: 'From', value: 'From %{date}', title: 'First day' },
    toDate: { label: 'To', value: 'To %{date}', title: 'Last day' },
    presets: { today: 'Today', last7Days: 'Last 7 days', thisYear: 'This year' },
    lists: { title: 'Species lists', life: 'Life list' },
    views: { label: 'Show results as', gallery: 'Gallery', species: 'Species', map: 'Map' },
    species: {
      title: 'Species list',
      aboveSpecies: 'Not identified to species',
      quotedText: '“%{text}”',
    },
    export: { label: 'Export', description: 'Export these results' },
    share: {
      label: 'Share',
      description: 'Share this list',
      failed: 'The list could not be shared. Try again, or export it as a file.',
    },
    emptyNotebook: {
      title: 'Nothing to search yet',
      message:
        'Once you have recorded observations, you can find them here by name, group and date.',
      action: 'Go to the gallery',
    },
    noResults: {
      title: 'No observations found',
      textHint: 'Check the spelling, or type just a part of the name.',
      filterHint: 'Nothing matches these filters. Try other dates or a wider group.',
      keepTextOnly: 'Search without filters',
      reset: 'Clear search',
    },
    reversed: {
      title: 'The dates are reversed.',
      message: 'The first day comes after the last day.',
      swap: 'Swap dates',
    },
  },
  de: {
    placeholder: 'Nach Namen suchen',
    group: { label: 'Gruppe', all: 'Alle Gruppen', recorded: 'Deine erfassten Gruppen' },
    dates: {
      title: 'Zeitraum',
      hint: 'Der erste und der letzte Tag zählen dazu.',
      any: 'Beliebig',
    },
    fromDate: { label: 'Ab', value: 'Ab %{date}', title: 'Erster Tag' },
    toDate: { label: 'Bis', value: 'Bis %{date}', title: 'Letzter Tag' },
    presets: { today: 'Heute', last7Days: 'Letzte 7 Tage', thisYear: 'Dieses Jahr' },
    lists: { title: 'Artenlisten', life: 'Lebensliste' },
    views: { label: 'Ergebnisse anzeigen als', gallery: 'Galerie', species: 'Arten', map: 'Karte' },
    species: {
      title: 'Artenliste',
      aboveSpecies: 'Nicht bis zur Art bestimmt',
      quotedText: '«%{text}»',
    },
    export: { label: 'Export', description: 'Export dieser Ergebnisse' },
    share: {
      label: 'Teilen',
      description: 'Diese Liste teilen',
      failed:
        'Die Liste liess sich nicht teilen. Versuche es erneut oder exportiere sie als Datei.',
    },
    emptyNotebook: {
      title: 'Noch nichts zu finden',
      message:
        'Sobald du Beobachtungen erfasst hast, findest du sie hier nach Name, Gruppe und Datum.',
      action: 'Zur Galerie',
    },
    noResults: {
      title: 'Keine Treffer',
      textHint: 'Prüfe die Schreibweise oder gib nur einen Teil des Namens ein.',
      filterHint:
        'Nichts passt zu diesen Filtern. Versuche einen anderen Zeitraum oder eine grössere Gruppe.',
      keepTextOnly: 'Ohne Filter suchen',
      reset: 'Suche zurücksetzen',
    },
    reversed: {
      title: 'Der Zeitraum ist ungültig.',
      message: 'Der erste Tag liegt nach dem letzten.',
      swap: 'Tage tauschen',
    },
  },
  fr: {
    placeholder: 'Nom commun ou scientifique',
    group: { label: 'Groupe', all: 'Tous les groupes', recorded: 'Vos groupes observés' },
    dates: {
      title: 'Période',
      hint: 'Le premier et le dernier jour sont inclus.',
      any: 'Indifférent',
    },
    fromDate: { label: 'Du', value: 'Dès le %{date}', title: 'Premier jour' },
    toDate: { label: 'Au', value: 'Jusqu’au %{date}', title: 'Dernier jour' },
    presets: { today: 'Aujourd’hui', last7Days: '7 derniers jours', thisYear: 'Cette année' },
    lists: { title: 'Listes d’espèces', life: 'Depuis toujours' },
    views: {
      label: 'Affichage des résultats',
      gallery: 'Galerie',
      species: 'Espèces',
      map: 'Carte',
    },
    species: {
      title: 'Liste d’espèces',
      aboveSpecies: 'Espèce non identifiée',
      quotedText: '« %{text} »',
    },
    export: { label: 'Exporter', description: 'Exporter ces résultats' },
    share: {
      label: 'Partager',
      description: 'Partager cette liste',
      failed: 'Impossible de partager la liste. Réessayez ou exportez-la dans un fichier.',
    },
    emptyNotebook: {
      title: 'Rien à chercher pour l’instant',
      message:
        'Dès que vous aurez noté des observations, vous les retrouverez ici par nom, groupe et date.',
      action: 'Aller à la galerie',
    },
    noResults: {
      title: 'Aucune observation trouvée',
      textHint: 'Vérifiez l’orthographe ou ne saisissez qu’une partie du nom.',
      filterHint:
        'Rien ne correspond à ces filtres. Essayez d’autres dates ou un groupe plus large.',
      keepTextOnly: 'Chercher sans filtres',
      reset: 'Effacer la recherche',
    },
    reversed: {
      title: 'Les dates sont inversées.',
      message: 'Le premier jour vient après le dernier.',
      swap: 'Permuter les dates',
    },
  },
  it: {
    placeholder: 'Nome comune o scientifico',
    group: { label: 'Gruppo', all: 'Tutti i gruppi', recorded: 'I gruppi che hai osservato' },
    dates: { title: 'Periodo', hint: 'Il primo e l’ultimo giorno sono inclusi.', any: 'Qualsiasi' },
    fromDate: { label: 'Dal', value: 'Dal %{date}', title: 'Primo giorno' },
    toDate: { label: 'Al', value: 'Fino al %{date}', title: 'Ultimo giorno' },
    presets: { today: 'Oggi', last7Days: 'Ultimi 7 giorni', thisYear: 'Quest’anno' },
    lists: { title: 'Liste di specie', life: 'Da sempre' },
    views: {
      label: 'Mostra i risultati come',
      gallery: 'Galleria',
      species: 'Specie',
      map: 'Mappa',
    },
    species: {
      title: 'Lista di specie',
      aboveSpecies: 'Specie non identificata',
      quotedText: '«%{text}»',
    },
    export: { label: 'Esporta', description: 'Esporta questi risultati' },
    share: {
      label: 'Condividi',
      description: 'Condividi questa lista',
      failed: 'Impossibile condividere la lista. Riprova oppure esportala in un file.',
    },
    emptyNotebook: {
      title: 'Ancora nulla da cercare',
      message:
        'Quando avrai registrato delle osservazioni, le ritroverai qui per nome, gruppo e data.',
      action: 'Vai alla galleria',
    },
    noResults: {
      title: 'Nessuna osservazione trovata',
      textHint: 'Controlla l’ortografia o scrivi solo una parte del nome.',
      filterHint:
        'Nulla corrisponde a questi filtri. Prova con altre date o con un gruppo più ampio.',
      keepTextOnly: 'Cerca senza filtri',
      reset: 'Azzera la ricerca',
    },
    reversed: {
      title: 'Le date sono invertite.',
      message: 'Il primo giorno viene dopo l’ultimo.',
      swap: 'Scambia le date',
    },
  },
});
