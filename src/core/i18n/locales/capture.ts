import { defineMessages } from '../defineMessages';

export const capture = defineMessages({
  en: {
    title: 'New observation',
    photo: 'Camera photo',
    video: 'Camera video',
    library: 'Import from library',
    positionOnly: 'Position only',
    denied: {
      camera:
        'Camera access is off for Dryas. Allow it in the system settings to take photos and videos.',
      library: 'Photo library access is off for Dryas. Allow it in the system settings to import.',
      both: 'Camera and photo library access are off for Dryas. Allow them in the system settings.',
      microphone: 'Microphone access is off, so videos have no sound.',
    },
    camera: {
      mode: 'Camera mode',
      photo: 'Photo',
      video: 'Video',
      shutter: {
        photo: 'Take photo',
        video: 'Start recording',
        stop: 'Stop recording',
      },
      flash: {
        off: 'Flash: off',
        auto: 'Flash: automatic',
        on: 'Flash: on',
      },
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      next: 'Next',
      reviewShots: {
        one: 'Review %{count} shot',
        other: 'Review %{count} shots',
      },
      identifyLater: 'Identify later',
      saveAs: 'Save as %{name}',
      saved: 'Saved: %{name}',
      savedUnidentified: 'Saved under “To identify”',
      keptWithoutPosition: 'No position for this shot, so it is kept as a draft in the gallery.',
      shotFailed: 'That shot did not work. Please try again.',
      libraryFailed:
        'The shot is safe in Dryas, but was not copied to your photo library. Check photo access in the system settings.',
      deniedTitle: 'No camera access',
      unavailableTitle: 'The camera did not start',
      unavailableMessage: 'Close other apps that use it, then try again.',
    },
    drafts: {
      title: 'Drafts',
      showAll: 'Show all %{total} drafts',
      resume: 'Continue draft: %{name}',
      unsavedChanges: 'Unsaved changes',
      noPosition: 'Needs a position',
      loadFailed: 'Your drafts could not be loaded.',
      discard: 'Discard draft',
      discardTitle: 'Discard this draft?',
      discardMessage: 'Its photos, videos and notes are deleted from Dryas. This cannot be undone.',
      discardEditMessage:
        'Your changes and the photos that you added are deleted. The saved observation stays as it is.',
    },
  },
  de: {
    title: 'Neue Beobachtung',
    photo: 'Foto aufnehmen',
    video: 'Video aufnehmen',
    library: 'Aus Mediathek',
    positionOnly: 'Nur Position',
    denied: {
      camera:
        'Dryas hat keinen Zugriff auf die Kamera. Erlaube ihn in den Systemeinstellungen, um Fotos und Videos aufzunehmen.',
      library:
        'Dryas hat keinen Zugriff auf die Mediathek. Erlaube ihn in den Systemeinstellungen, um zu importieren.',
      both: 'Dryas hat keinen Zugriff auf Kamera und Mediathek. Erlaube ihn in den Systemeinstellungen.',
      microphone: 'Ohne Zugriff auf das Mikrofon haben Videos keinen Ton.',
    },
    camera: {
      mode: 'Kameramodus',
      photo: 'Foto',
      video: 'Video',
      shutter: {
        photo: 'Auslösen',
        video: 'Aufnahme starten',
        stop: 'Aufnahme beenden',
      },
      flash: {
        off: 'Blitz: aus',
        auto: 'Blitz: automatisch',
        on: 'Blitz: ein',
      },
      zoomIn: 'Vergrössern',
      zoomOut: 'Verkleinern',
      next: 'Weiter',
      reviewShots: {
        one: '%{count} Aufnahme ansehen',
        other: '%{count} Aufnahmen ansehen',
      },
      identifyLater: 'Später bestimmen',
      saveAs: 'Als %{name} speichern',
      saved: 'Gespeichert: %{name}',
      savedUnidentified: 'Unter «Zu bestimmen» gespeichert',
      keptWithoutPosition:
        'Keine Position für diese Aufnahme. Sie bleibt als Entwurf in der Galerie.',
      shotFailed: 'Die Aufnahme hat nicht geklappt. Bitte versuche es erneut.',
      libraryFailed:
        'Die Aufnahme ist in Dryas gespeichert, aber nicht in deiner Mediathek. Prüfe den Fotozugriff in den Systemeinstellungen.',
      deniedTitle: 'Kein Kamerazugriff',
      unavailableTitle: 'Die Kamera startet nicht',
      unavailableMessage: 'Schliesse andere Apps, die sie verwenden, und versuche es erneut.',
    },
    drafts: {
      title: 'Entwürfe',
      showAll: 'Alle %{total} Entwürfe anzeigen',
      resume: 'Entwurf fortsetzen: %{name}',
      unsavedChanges: 'Ungespeicherte Änderungen',
      noPosition: 'Position fehlt',
      loadFailed: 'Deine Entwürfe konnten nicht geladen werden.',
      discard: 'Entwurf verwerfen',
      discardTitle: 'Diesen Entwurf verwerfen?',
      discardMessage: 'Seine Fotos, Videos und Notizen werden endgültig aus Dryas gelöscht.',
      discardEditMessage:
        'Deine Änderungen und die hinzugefügten Fotos werden gelöscht. Die gespeicherte Beobachtung bleibt unverändert.',
    },
  },
  fr: {
    title: 'Nouvelle observation',
    photo: 'Prendre une photo',
    video: 'Filmer une vidéo',
    library: 'Depuis la photothèque',
    positionOnly: 'Position seule',
    denied: {
      camera:
        'Dryas n’a pas accès à l’appareil photo. Autorisez-le dans les réglages pour photographier et filmer.',
      library:
        'Dryas n’a pas accès à la photothèque. Autorisez-le dans les réglages pour importer.',
      both: 'Dryas n’a accès ni à l’appareil photo ni à la photothèque. Autorisez-les dans les réglages.',
      microphone: 'Sans accès au micro, les vidéos n’ont pas de son.',
    },
    camera: {
      mode: 'Mode de prise de vue',
      photo: 'Photo',
      video: 'Vidéo',
      shutter: {
        photo: 'Déclencher',
        video: 'Démarrer l’enregistrement',
        stop: 'Arrêter l’enregistrement',
      },
      flash: {
        off: 'Flash : désactivé',
        auto: 'Flash : automatique',
        on: 'Flash : activé',
      },
      zoomIn: 'Zoom avant',
      zoomOut: 'Zoom arrière',
      next: 'Suivant',
      reviewShots: {
        one: 'Voir %{count} prise de vue',
        other: 'Voir %{count} prises de vue',
      },
      identifyLater: 'Identifier plus tard',
      saveAs: 'Enregistrer comme %{name}',
      saved: 'Enregistré : %{name}',
      savedUnidentified: 'Enregistré sous « À identifier »',
      keptWithoutPosition:
        'Pas de position pour cette prise de vue : elle reste en brouillon dans la galerie.',
      shotFailed: 'La prise de vue a échoué. Veuillez réessayer.',
      libraryFailed:
        'La prise de vue est dans Dryas, mais pas dans votre photothèque. Vérifiez l’accès aux photos dans les réglages.',
      deniedTitle: 'Pas d’accès à l’appareil photo',
      unavailableTitle: 'L’appareil photo ne démarre pas',
      unavailableMessage: 'Fermez les autres apps qui l’utilisent, puis réessayez.',
    },
    drafts: {
      title: 'Brouillons',
      showAll: 'Afficher les %{total} brouillons',
      resume: 'Reprendre le brouillon : %{name}',
      unsavedChanges: 'Modifications non enregistrées',
      noPosition: 'Position manquante',
      loadFailed: 'Vos brouillons n’ont pas pu être chargés.',
      discard: 'Abandonner le brouillon',
      discardTitle: 'Abandonner ce brouillon ?',
      discardMessage: 'Ses photos, vidéos et notes seront définitivement supprimées de Dryas.',
      discardEditMessage:
        'Vos modifications et les photos ajoutées seront supprimées. L’observation enregistrée reste inchangée.',
    },
  },
  it: {
    title: 'Nuova osservazione',
    photo: 'Scatta una foto',
    video: 'Gira un video',
    library: 'Importa dalla libreria',
    positionOnly: 'Solo posizione',
    denied: {
      camera:
        'Dryas non ha accesso alla fotocamera. Consentilo nelle impostazioni di sistema per fare foto e video.',
      library:
        'Dryas non ha accesso alla libreria foto. Consentilo nelle impostazioni di sistema per importare.',
      both: 'Dryas non ha accesso alla fotocamera e alla libreria foto. Consentilo nelle impostazioni di sistema.',
      microphone: 'Senza accesso al microfono i video non hanno audio.',
    },
    camera: {
      mode: 'Modalità fotocamera',
      photo: 'Foto',
      video: 'Video',
      shutter: {
        photo: 'Scatta',
        video: 'Avvia la registrazione',
        stop: 'Ferma la registrazione',
      },
      flash: {
        off: 'Flash: spento',
        auto: 'Flash: automatico',
        on: 'Flash: acceso',
      },
      zoomIn: 'Ingrandisci',
      zoomOut: 'Riduci',
      next: 'Avanti',
      reviewShots: {
        one: 'Rivedi %{count} scatto',
        other: 'Rivedi %{count} scatti',
      },
      identifyLater: 'Identifica dopo',
      saveAs: 'Salva come %{name}',
      saved: 'Salvato: %{name}',
      savedUnidentified: 'Salvato in «Da identificare»',
      keptWithoutPosition: 'Nessuna posizione per questo scatto: resta come bozza nella galleria.',
      shotFailed: 'Lo scatto non è riuscito. Riprova.',
      libraryFailed:
        'Lo scatto è salvato in Dryas, ma non nella libreria foto. Controlla l’accesso alle foto nelle impostazioni di sistema.',
      deniedTitle: 'Nessun accesso alla fotocamera',
      unavailableTitle: 'La fotocamera non si avvia',
      unavailableMessage: 'Chiudi le altre app che la usano e riprova.',
    },
    drafts: {
      title: 'Bozze',
      showAll: 'Mostra tutte le %{total} bozze',
      resume: 'Riprendi la bozza: %{name}',
      unsavedChanges: 'Modifiche non salvate',
      noPosition: 'Manca la posizione',
      loadFailed: 'Impossibile caricare le bozze.',
      discard: 'Scarta la bozza',
      discardTitle: 'Scartare questa bozza?',
      discardMessage: 'Le sue foto, i video e le note saranno eliminati definitivamente da Dryas.',
      discardEditMessage:
        'Le modifiche e le foto aggiunte saranno eliminate. L’osservazione salvata resta invariata.',
    },
  },
});
