import { defineMessages } from '../defineMessages';

export const editor = defineMessages({
  en: {
    newTitle: 'New observation',
    editTitle: 'Edit observation',
    saveObservation: 'Save observation',
    saveChanges: 'Save changes',
    saved: 'Observation saved',
    keepAsDraft: 'Keep as draft',
    keptAsDraft: 'Kept as a draft',
    unreadableDraft:
      'This version of Dryas cannot open this draft. It is kept; try updating the app.',
    missing: {
      title: 'Nothing to edit',
      message: 'This draft or observation no longer exists.',
    },
    autosave: {
      title: 'The draft is not stored yet.',
      storageFull: 'Free up some storage, and leave Dryas running meanwhile.',
      failed: 'Leave Dryas running and try again.',
    },
    exit: {
      newTitle: 'Finish later?',
      newMessage:
        'A draft waits for you at the top of the gallery. Discarding deletes its photos and notes from Dryas.',
      editTitle: 'Keep your changes?',
      editMessage:
        'A draft waits for you at the top of the gallery. Discarding leaves the observation as it was.',
    },
    existing: {
      action: 'Add to existing observation',
      title: 'Add to which observation?',
      explanation: 'It gets this sighting, with its photos, names and notes.',
      added: 'Added to the observation',
      tooManyMedia:
        'That would make %{total} photos and videos, and an observation holds %{max}. Remove some, or save a new observation.',
    },
    media: {
      add: 'Add photo or video',
      count: '%{total} of %{max} added',
      limit: 'An observation holds up to %{max} photos and videos.',
      photo: 'Photo %{number}',
      video: 'Video %{number}',
      cover: 'Cover',
      hint: 'Opens options to reorder or remove',
      pending: 'Adding',
      makeCover: 'Use as cover',
      moveLeft: 'Move left',
      moveRight: 'Move right',
      remove: 'Remove',
      photoRemoved: 'Photo removed',
      videoRemoved: 'Video removed',
    },
    import: {
      tooLong: {
        one: '%{names} is longer than %{seconds} seconds. Trim it, then import it again.',
        other: '%{names} are longer than %{seconds} seconds. Trim them, then import them again.',
      },
      unreadable: {
        one: '%{names} could not be read.',
        other: '%{names} could not be read.',
      },
      limitExceeded: 'There was room for %{max} of the selected items; the rest were left out.',
      positionRedacted:
        'Android hides where photos were taken until you allow Dryas access to photos.',
      failed: 'The selection could not be loaded. Items stored in the cloud need internet.',
    },
    names: {
      title: 'Common names',
      add: 'Add common name',
      label: 'Common name',
      placeholder: 'What you call it',
    },
    notes: {
      title: 'Field notes',
      placeholder: 'Habitat, behaviour, features…',
      hint: 'Markdown: **bold**, *italic*, - list',
      preview: 'Preview',
      write: 'Write',
    },
  },
  de: {
    newTitle: 'Neue Beobachtung',
    editTitle: 'Beobachtung bearbeiten',
    saveObservation: 'Beobachtung speichern',
    saveChanges: 'Änderungen speichern',
    saved: 'Beobachtung gespeichert',
    keepAsDraft: 'Als Entwurf behalten',
    keptAsDraft: 'Entwurf behalten',
    unreadableDraft:
      'Diese Version von Dryas kann den Entwurf nicht öffnen. Er bleibt erhalten; aktualisiere die App.',
    missing: {
      title: 'Nichts zu bearbeiten',
      message: 'Diesen Entwurf oder diese Beobachtung gibt es nicht mehr.',
    },
    autosave: {
      title: 'Der Entwurf ist noch nicht gespeichert.',
      storageFull: 'Gib Speicherplatz frei, ohne Dryas zu beenden.',
      failed: 'Lass Dryas geöffnet und versuche es erneut.',
    },
    exit: {
      newTitle: 'Später fertigstellen?',
      newMessage:
        'Den Entwurf findest du oben in der Galerie. Verwerfen löscht seine Fotos und Notizen aus Dryas.',
      editTitle: 'Änderungen behalten?',
      editMessage:
        'Den Entwurf findest du oben in der Galerie. Beim Verwerfen bleibt die Beobachtung, wie sie war.',
    },
    existing: {
      action: 'Zu bestehender Beobachtung hinzufügen',
      title: 'Zu welcher Beobachtung?',
      explanation: 'Sie erhält diese Sichtung samt Fotos, Namen und Notizen.',
      added: 'Zur Beobachtung hinzugefügt',
      tooManyMedia:
        'Das wären %{total} Fotos und Videos; eine Beobachtung fasst %{max}. Entferne einige oder speichere eine neue Beobachtung.',
    },
    media: {
      add: 'Foto oder Video hinzufügen',
      count: '%{total} von %{max} hinzugefügt',
      limit: 'Eine Beobachtung fasst höchstens %{max} Fotos und Videos.',
      photo: 'Foto %{number}',
      video: 'Video %{number}',
      cover: 'Titelbild',
      hint: 'Öffnet Optionen zum Verschieben oder Entfernen',
      pending: 'Wird hinzugefügt',
      makeCover: 'Als Titelbild verwenden',
      moveLeft: 'Nach links',
      moveRight: 'Nach rechts',
      remove: 'Entfernen',
      photoRemoved: 'Foto entfernt',
      videoRemoved: 'Video entfernt',
    },
    import: {
      tooLong: {
        one: '%{names} ist länger als %{seconds} Sekunden. Kürze das Video und importiere es erneut.',
        other:
          '%{names} sind länger als %{seconds} Sekunden. Kürze die Videos und importiere sie erneut.',
      },
      unreadable: {
        one: '%{names} konnte nicht gelesen werden.',
        other: '%{names} konnten nicht gelesen werden.',
      },
      limitExceeded: 'Von der Auswahl hatten nur %{max} Platz; der Rest wurde nicht importiert.',
      positionRedacted:
        'Android verbirgt den Aufnahmeort, bis du Dryas den Zugriff auf Fotos erlaubst.',
      failed:
        'Die Auswahl konnte nicht geladen werden. Für Dateien in der Cloud brauchst du Internet.',
    },
    names: {
      title: 'Trivialnamen',
      add: 'Trivialnamen hinzufügen',
      label: 'Trivialname',
      placeholder: 'Wie du es nennst',
    },
    notes: {
      title: 'Feldnotizen',
      placeholder: 'Lebensraum, Verhalten, Merkmale…',
      hint: 'Markdown: **fett**, *kursiv*, - Liste',
      preview: 'Vorschau',
      write: 'Schreiben',
    },
  },
  fr: {
    newTitle: 'Nouvelle observation',
    editTitle: 'Modifier l’observation',
    saveObservation: 'Enregistrer l’observation',
    saveChanges: 'Enregistrer les modifications',
    saved: 'Observation enregistrée',
    keepAsDraft: 'Garder en brouillon',
    keptAsDraft: 'Brouillon conservé',
    unreadableDraft:
      'Cette version de Dryas ne peut pas ouvrir ce brouillon. Il est conservé ; mettez l’app à jour.',
    missing: {
      title: 'Rien à modifier',
      message: 'Ce brouillon ou cette observation n’existe plus.',
    },
    autosave: {
      title: 'Le brouillon n’est pas encore enregistré.',
      storageFull: 'Libérez de l’espace sans quitter Dryas.',
      failed: 'Laissez Dryas ouvert et réessayez.',
    },
    exit: {
      newTitle: 'Terminer plus tard ?',
      newMessage:
        'Le brouillon vous attend en haut de la galerie. L’abandonner supprime ses photos et ses notes de Dryas.',
      editTitle: 'Garder vos modifications ?',
      editMessage:
        'Le brouillon vous attend en haut de la galerie. L’abandonner laisse l’observation inchangée.',
    },
    existing: {
      action: 'Ajouter à une observation existante',
      title: 'À quelle observation ?',
      explanation: 'Elle reçoit ce relevé, avec ses photos, noms et notes.',
      added: 'Ajouté à l’observation',
      tooManyMedia:
        'Cela ferait %{total} photos et vidéos, pour un maximum de %{max}. Retirez-en ou enregistrez une nouvelle observation.',
    },
    media: {
      add: 'Ajouter une photo ou une vidéo',
      count: '%{total} sur %{max}',
      limit: 'Une observation contient au plus %{max} photos et vidéos.',
      photo: 'Photo %{number}',
      video: 'Vidéo %{number}',
      cover: 'Vignette',
      hint: 'Ouvre les options pour déplacer ou retirer',
      pending: 'Ajout en cours',
      makeCover: 'Utiliser comme vignette',
      moveLeft: 'Déplacer à gauche',
      moveRight: 'Déplacer à droite',
      remove: 'Retirer',
      photoRemoved: 'Photo retirée',
      videoRemoved: 'Vidéo retirée',
    },
    import: {
      tooLong: {
        one: '%{names} dure plus de %{seconds} secondes. Raccourcissez la vidéo, puis réimportez-la.',
        other:
          '%{names} durent plus de %{seconds} secondes. Raccourcissez les vidéos, puis réimportez-les.',
      },
      unreadable: {
        one: 'Impossible de lire %{names}.',
        other: 'Impossible de lire %{names}.',
      },
      limitExceeded:
        'Il ne restait de la place que pour %{max} des éléments choisis ; les autres n’ont pas été importés.',
      positionRedacted:
        'Android masque le lieu des photos tant que Dryas n’a pas accès aux photos.',
      failed:
        'La sélection n’a pas pu être chargée. Les éléments stockés dans le cloud nécessitent Internet.',
    },
    names: {
      title: 'Noms communs',
      add: 'Ajouter un nom commun',
      label: 'Nom commun',
      placeholder: 'Le nom que vous lui donnez',
    },
    notes: {
      title: 'Notes de terrain',
      placeholder: 'Habitat, comportement, caractères…',
      hint: 'Markdown : **gras**, *italique*, - liste',
      preview: 'Aperçu',
      write: 'Écrire',
    },
  },
  it: {
    newTitle: 'Nuova osservazione',
    editTitle: 'Modifica osservazione',
    saveObservation: 'Salva osservazione',
    saveChanges: 'Salva le modifiche',
    saved: 'Osservazione salvata',
    keepAsDraft: 'Tieni come bozza',
    keptAsDraft: 'Bozza conservata',
    unreadableDraft:
      'Questa versione di Dryas non può aprire la bozza. Resta conservata; aggiorna l’app.',
    missing: {
      title: 'Niente da modificare',
      message: 'Questa bozza o osservazione non esiste più.',
    },
    autosave: {
      title: 'La bozza non è ancora salvata.',
      storageFull: 'Libera spazio senza chiudere Dryas.',
      failed: 'Lascia Dryas aperto e riprova.',
    },
    exit: {
      newTitle: 'Finire più tardi?',
      newMessage:
        'La bozza ti aspetta in cima alla galleria. Scartandola, le sue foto e note vengono eliminate da Dryas.',
      editTitle: 'Tenere le modifiche?',
      editMessage:
        'La bozza ti aspetta in cima alla galleria. Scartandola, l’osservazione resta com’era.',
    },
    existing: {
      action: 'Aggiungi a un’osservazione esistente',
      title: 'A quale osservazione?',
      explanation: 'Riceve questo avvistamento, con foto, nomi e note.',
      added: 'Aggiunto all’osservazione',
      tooManyMedia:
        'Sarebbero %{total} foto e video, ma il massimo è %{max}. Rimuovine alcuni o salva una nuova osservazione.',
    },
    media: {
      add: 'Aggiungi foto o video',
      count: '%{total} su %{max}',
      limit: 'Un’osservazione contiene al massimo %{max} foto e video.',
      photo: 'Foto %{number}',
      video: 'Video %{number}',
      cover: 'Copertina',
      hint: 'Apre le opzioni per spostare o rimuovere',
      pending: 'Aggiunta in corso',
      makeCover: 'Usa come copertina',
      moveLeft: 'Sposta a sinistra',
      moveRight: 'Sposta a destra',
      remove: 'Rimuovi',
      photoRemoved: 'Foto rimossa',
      videoRemoved: 'Video rimosso',
    },
    import: {
      tooLong: {
        one: '%{names} dura più di %{seconds} secondi. Accorcia il video e importalo di nuovo.',
        other: '%{names} durano più di %{seconds} secondi. Accorcia i video e importali di nuovo.',
      },
      unreadable: {
        one: 'Impossibile leggere %{names}.',
        other: 'Impossibile leggere %{names}.',
      },
      limitExceeded:
        'C’era posto solo per %{max} degli elementi scelti; gli altri non sono stati importati.',
      positionRedacted:
        'Android nasconde il luogo delle foto finché non consenti a Dryas l’accesso alle foto.',
      failed: 'Impossibile caricare la selezione. Per gli elementi nel cloud serve Internet.',
    },
    names: {
      title: 'Nomi comuni',
      add: 'Aggiungi nome comune',
      label: 'Nome comune',
      placeholder: 'Come lo chiami',
    },
    notes: {
      title: 'Note di campo',
      placeholder: 'Habitat, comportamento, caratteri…',
      hint: 'Markdown: **grassetto**, *corsivo*, - elenco',
      preview: 'Anteprima',
      write: 'Scrivi',
    },
  },
});
