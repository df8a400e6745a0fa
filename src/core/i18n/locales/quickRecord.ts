import { defineMessages } from '../defineMessages';

export const quickRecord = defineMessages({
  en: {
    recorded: 'Saved: %{name}',
    seenAgain: {
      title: 'Seen again',
      record: 'Seen again: %{name}',
      distanceAndDate: '%{distance} away · %{date}',
      hereAndDate: 'Here · %{date}',
      showNearest: 'Show nearest',
      findAnother: 'Find another…',
      findFirst: 'Find a species…',
      loadFailed: 'Your observations could not be loaded.',
    },
    list: {
      title: 'Quick list',
      emptyTitle: 'One tap per species',
      emptyMessage:
        'Type a name and tap it to save it, now and here. Tap it again to count one more.',
      savedCount: { one: '%{count} species saved', other: '%{count} species saved' },
      count: '%{name} count',
      remove: 'Remove %{name}',
    },
    position: {
      set: 'Set a position for this list',
      waiting: 'No precise GPS position yet. Dryas keeps searching.',
      fixed: 'Position for this list',
      previous: 'Same as previous',
      pending: '%{name} is saved as soon as the position is precise.',
      distant: 'You are %{distance} from the position set for this list.',
    },
  },
  de: {
    recorded: 'Gespeichert: %{name}',
    seenAgain: {
      title: 'Wieder gesehen',
      record: 'Wieder gesehen: %{name}',
      distanceAndDate: '%{distance} · %{date}',
      hereAndDate: 'Hier · %{date}',
      showNearest: 'In der Nähe',
      findAnother: 'Weitere Art suchen…',
      findFirst: 'Art suchen…',
      loadFailed: 'Deine Beobachtungen konnten nicht geladen werden.',
    },
    list: {
      title: 'Schnellliste',
      emptyTitle: 'Einmal tippen pro Art',
      emptyMessage:
        'Gib einen Namen ein und tippe ihn an, um ihn hier und jetzt zu speichern. Jedes weitere Antippen erhöht die Anzahl.',
      savedCount: { one: '%{count} Art erfasst', other: '%{count} Arten erfasst' },
      count: 'Anzahl %{name}',
      remove: '%{name} entfernen',
    },
    position: {
      set: 'Position für diese Liste setzen',
      waiting: 'Noch keine genaue GPS-Position. Dryas sucht weiter.',
      fixed: 'Position für diese Liste',
      previous: 'Wie die vorherige',
      pending: '%{name} wird gespeichert, sobald die Position genau ist.',
      distant: 'Du bist %{distance} von der Position dieser Liste entfernt.',
    },
  },
  fr: {
    recorded: 'Enregistré\u00a0: %{name}',
    seenAgain: {
      title: 'Revu',
      record: 'Revu\u00a0: %{name}',
      distanceAndDate: 'À %{distance} · %{date}',
      hereAndDate: 'Ici · %{date}',
      showNearest: 'À proximité',
      findAnother: 'Chercher une autre espèce…',
      findFirst: 'Chercher une espèce…',
      loadFailed: 'Vos observations n’ont pas pu être chargées.',
    },
    list: {
      title: 'Liste rapide',
      emptyTitle: 'Un geste par espèce',
      emptyMessage:
        'Saisissez un nom et touchez-le pour l’enregistrer, ici et maintenant. Touchez-le à nouveau pour compter un individu de plus.',
      savedCount: { one: '%{count} espèce notée', other: '%{count} espèces notées' },
      count: 'Nombre pour %{name}',
      remove: 'Retirer %{name}',
    },
    position: {
      set: 'Définir la position de cette liste',
      waiting: 'Pas encore de position GPS précise. Dryas continue de chercher.',
      fixed: 'Position de cette liste',
      previous: 'Comme le précédent',
      pending: '%{name}\u00a0: le relevé sera enregistré dès que la position sera précise.',
      distant: 'Vous êtes à %{distance} de la position de cette liste.',
    },
  },
  it: {
    recorded: 'Salvato: %{name}',
    seenAgain: {
      title: 'Visto di nuovo',
      record: 'Visto di nuovo: %{name}',
      distanceAndDate: 'A %{distance} · %{date}',
      hereAndDate: 'Qui · %{date}',
      showNearest: 'Qui vicino',
      findAnother: 'Cerca un’altra specie…',
      findFirst: 'Cerca una specie…',
      loadFailed: 'Non è stato possibile caricare le tue osservazioni.',
    },
    list: {
      title: 'Lista rapida',
      emptyTitle: 'Un tocco per specie',
      emptyMessage:
        'Scrivi un nome e toccalo per salvarlo, qui e ora. Toccalo di nuovo per contare un individuo in più.',
      savedCount: { one: '%{count} specie salvata', other: '%{count} specie salvate' },
      count: 'Numero per %{name}',
      remove: 'Rimuovi %{name}',
    },
    position: {
      set: 'Imposta la posizione della lista',
      waiting: 'Ancora nessuna posizione GPS precisa. Dryas continua a cercare.',
      fixed: 'Posizione di questa lista',
      previous: 'Come il precedente',
      pending: '%{name}: l’avvistamento sarà salvato appena la posizione è precisa.',
      distant: 'Sei a %{distance} dalla posizione di questa lista.',
    },
  },
});
