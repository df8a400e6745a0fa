import { defineMessages } from '../defineMessages';

export const backup = defineMessages({
  en: {
    title: 'Back up and restore',
    withMedia: 'With photos and videos',
    status: {
      never: 'No backup yet',
      onlyCopy: 'This device holds the only copy of your notebook.',
      last: 'Last backup: %{day}',
      current: 'No new sightings since then',
      newerSightings: {
        one: '%{count} sighting since the last backup',
        other: '%{count} sightings since the last backup',
      },
      newerMedia: {
        one: '%{count} photo or video to back up',
        other: '%{count} photos or videos to back up',
      },
    },
    scopes: {
      everything: {
        title: 'Everything',
        description: 'Records, tree, photos and videos\nAbout %{size}',
      },
      recordsOnly: {
        title: 'Records only',
        description: 'Without photos and videos\nAbout %{size}',
      },
    },
    form: {
      scopeLabel: 'What to back up',
      privacy: 'A backup is one ZIP file. It is not encrypted and holds your exact positions.',
      draftsTitle: {
        one: '%{count} draft is not included.',
        other: '%{count} drafts are not included.',
      },
      draftsMessage: 'To back up a draft and its photos, save it in the gallery first.',
      lowSpaceTitle: 'Only %{size} is free on this device.',
      lowSpaceMessage: 'Choose a folder on an SD card or USB drive, or back up records only.',
      saveToDirectory: 'Save to a folder',
      share: 'Share backup',
      restoreLabel: 'Restore',
      restore: 'Restore from a backup',
      restoreHint: 'You see what changes first.',
    },
    empty: {
      title: 'Bring back your notebook',
      message: 'Choose a Dryas backup to restore your observations, photos and tree.',
      chooseFile: 'Choose a backup',
      backUpTree: 'Back up my tree instead',
    },
    progress: {
      backup: 'Backing up',
      preview: 'Checking the backup',
      restore: 'Restoring',
      message: 'Keep this screen open. With many photos it can take several minutes.',
    },
    result: {
      directory: {
        title: 'Backup saved',
        message:
          'Keep a copy away from this device, for example on a computer or in cloud storage.',
      },
      shareSheet: {
        title: 'Did the backup arrive?',
        message: 'Dryas cannot see whether the file was saved or sent. Check where you shared it.',
      },
      confirm: 'Yes, it is saved',
      deny: 'No, or not sure',
      missingMedia: {
        one: '%{count} photo or video is missing on this device, so it is not in the backup.',
        other:
          '%{count} photos or videos are missing on this device, so they are not in the backup.',
      },
    },
    preview: {
      replace: {
        title: 'Ready to restore',
        message: 'Your notebook is empty, so the backup replaces it, tree included.',
      },
      merge: {
        title: 'Add to your notebook',
        message:
          'Nothing is deleted, and the newer edit wins. Records you deleted since this backup come back.',
      },
      unchanged: {
        title: 'Nothing to restore',
        message: 'This backup adds nothing to your notebook.',
      },
      updated: '%{total} updated',
      missingMedia: {
        one: '%{count} photo or video is not in this backup. It shows as a placeholder until you restore a backup that has it.',
        other:
          '%{count} photos or videos are not in this backup. They show as placeholders until you restore a backup that has them.',
      },
      skipped: { one: '%{count} change is skipped', other: '%{count} changes are skipped' },
      restore: 'Restore',
      restoreIntact: 'Restore the rest',
    },
    recordTypes: {
      observations: 'Observations',
      sightings: 'Sightings',
      media: 'Photos and videos',
      taxa: 'Tree entries',
    },
    skipReasons: {
      duplicateName: 'Not renamed or moved: two entries in one group would share a name.',
      invalidParent:
        'Its place in the backup does not fit your tree: it would be under itself or a lower rank.',
      lastSighting: 'A sighting stays here, because this observation has no other.',
      noSighting:
        'No second observation is added: this one has its sightings and gets its notes and photos.',
      mediaLimit: 'A photo or video is left out, because this observation is full.',
    },
    restored: {
      title: 'Notebook restored',
      message: 'Your backup file is unchanged. Keep it in a safe place.',
      corruptFiles: {
        one: '%{count} damaged file was left out. Another backup can still add it.',
        other: '%{count} damaged files were left out. Another backup can still add them.',
      },
      openGallery: 'Open gallery',
    },
    failure: {
      backup: {
        title: 'The backup did not finish.',
        message: 'Try again, or choose another folder.',
      },
      restore: {
        title: 'Nothing was changed.',
        message: 'The backup could not be restored. Please try again.',
      },
    },
    errors: {
      foreign:
        'This file is not a Dryas backup. Choose the ZIP file just as Dryas saved it; its name starts with “dryas-backup”.',
      truncated: 'This file is incomplete. Download or copy it again.',
      corrupt: 'This backup is damaged. Try another copy of it, or an earlier backup.',
      corruptMedia:
        'A photo or video in this backup is damaged. Try another copy, or restore everything that is intact.',
      newerVersion: 'This backup is from a newer version of Dryas. Update the app, then try again.',
      unsafePath:
        'This backup was altered: it has files outside its media folder. Choose the file just as Dryas saved it.',
      tooLarge:
        'A backup can hold up to %{fileCount} files and %{recordSize} of records, with no record over %{entrySize}.',
      noSpace: 'This device needs %{size} more free space.',
      storageFull: 'The storage is full. Free up some space, then try again.',
    },
  },
  de: {
    title: 'Datensicherung',
    withMedia: 'Mit Fotos und Videos',
    status: {
      never: 'Noch keine Sicherung',
      onlyCopy: 'Dein Feldbuch gibt es nur auf diesem Gerät.',
      last: 'Letzte Sicherung: %{day}',
      current: 'Seither keine neuen Sichtungen',
      newerSightings: {
        one: '%{count} Sichtung seit der letzten Sicherung',
        other: '%{count} Sichtungen seit der letzten Sicherung',
      },
      newerMedia: {
        one: '%{count} Foto oder Video zu sichern',
        other: '%{count} Fotos oder Videos zu sichern',
      },
    },
    scopes: {
      everything: {
        title: 'Alles',
        description: 'Daten, Baum, Fotos und Videos\nEtwa %{size}',
      },
      recordsOnly: { title: 'Nur Daten', description: 'Ohne Fotos und Videos\nEtwa %{size}' },
    },
    form: {
      scopeLabel: 'Was gesichert wird',
      privacy:
        'Eine Sicherung ist eine ZIP-Datei. Sie ist nicht verschlüsselt und enthält deine genauen Positionen.',
      draftsTitle: {
        one: '%{count} Entwurf wird nicht gesichert.',
        other: '%{count} Entwürfe werden nicht gesichert.',
      },
      draftsMessage:
        'Speichere Entwürfe zuerst in der Galerie, damit sie samt Fotos gesichert werden.',
      lowSpaceTitle: 'Auf diesem Gerät sind nur %{size} frei.',
      lowSpaceMessage:
        'Wähle einen Ordner auf einer SD-Karte oder einem USB-Speicher, oder sichere nur die Daten.',
      saveToDirectory: 'In Ordner speichern',
      share: 'Sicherung teilen',
      restoreLabel: 'Wiederherstellen',
      restore: 'Sicherung auswählen',
      restoreHint: 'Du siehst zuerst, was sich ändert.',
    },
    empty: {
      title: 'Hol dein Feldbuch zurück',
      message: 'Wähle eine Dryas-Sicherung, um Beobachtungen, Fotos und Baum wiederherzustellen.',
      chooseFile: 'Sicherung auswählen',
      backUpTree: 'Meinen Baum sichern',
    },
    progress: {
      backup: 'Sicherung läuft',
      preview: 'Sicherung wird geprüft',
      restore: 'Wiederherstellung läuft',
      message: 'Lass diese Ansicht offen. Mit vielen Fotos kann es einige Minuten dauern.',
    },
    result: {
      directory: {
        title: 'Sicherung gespeichert',
        message:
          'Bewahre eine Kopie ausserhalb dieses Geräts auf, etwa auf einem Computer oder in der Cloud.',
      },
      shareSheet: {
        title: 'Ist die Sicherung angekommen?',
        message:
          'Dryas sieht nicht, ob die Datei gespeichert oder gesendet wurde. Schau am Zielort nach.',
      },
      confirm: 'Ja, sie ist gespeichert',
      deny: 'Nein oder unsicher',
      missingMedia: {
        one: '%{count} Foto oder Video fehlt auf diesem Gerät und ist deshalb nicht in der Sicherung.',
        other:
          '%{count} Fotos oder Videos fehlen auf diesem Gerät und sind deshalb nicht in der Sicherung.',
      },
    },
    preview: {
      replace: {
        title: 'Alles bereit',
        message: 'Dein Feldbuch ist leer. Die Sicherung ersetzt es samt Baum.',
      },
      merge: {
        title: 'Feldbuch ergänzen',
        message:
          'Nichts wird gelöscht, und die neuere Änderung gilt. Was du seit dieser Sicherung gelöscht hast, kommt zurück.',
      },
      unchanged: {
        title: 'Nichts zu ergänzen',
        message: 'Diese Sicherung fügt deinem Feldbuch nichts hinzu.',
      },
      updated: '%{total} aktualisiert',
      missingMedia: {
        one: '%{count} Foto oder Video ist nicht in dieser Sicherung. Es erscheint als Platzhalter, bis du eine Sicherung wiederherstellst, die es enthält.',
        other:
          '%{count} Fotos oder Videos sind nicht in dieser Sicherung. Sie erscheinen als Platzhalter, bis du eine Sicherung wiederherstellst, die sie enthält.',
      },
      skipped: {
        one: '%{count} Änderung wird übersprungen',
        other: '%{count} Änderungen werden übersprungen',
      },
      restore: 'Wiederherstellen',
      restoreIntact: 'Den Rest wiederherstellen',
    },
    recordTypes: {
      observations: 'Beobachtungen',
      sightings: 'Sichtungen',
      media: 'Fotos und Videos',
      taxa: 'Einträge im Baum',
    },
    skipReasons: {
      duplicateName:
        'Nicht umbenannt oder verschoben: Zwei Einträge einer Gruppe hiessen sonst gleich.',
      invalidParent:
        'Der Platz aus der Sicherung passt nicht in deinen Baum: Der Eintrag stünde unter sich selbst oder einem tieferen Rang.',
      lastSighting: 'Eine Sichtung bleibt hier, weil diese Beobachtung keine andere hat.',
      noSighting:
        'Es entsteht keine zweite Beobachtung: Diese hat schon ihre Sichtungen und erhält ihre Notizen und Fotos.',
      mediaLimit: 'Ein Foto oder Video wird ausgelassen, weil diese Beobachtung voll ist.',
    },
    restored: {
      title: 'Feldbuch wiederhergestellt',
      message: 'Deine Sicherungsdatei ist unverändert. Bewahre sie gut auf.',
      corruptFiles: {
        one: '%{count} beschädigte Datei wurde ausgelassen. Eine andere Sicherung kann sie noch ergänzen.',
        other:
          '%{count} beschädigte Dateien wurden ausgelassen. Eine andere Sicherung kann sie noch ergänzen.',
      },
      openGallery: 'Galerie öffnen',
    },
    failure: {
      backup: {
        title: 'Die Sicherung wurde nicht abgeschlossen.',
        message: 'Versuche es erneut oder wähle einen anderen Ordner.',
      },
      restore: {
        title: 'Es wurde nichts geändert.',
        message: 'Die Sicherung konnte nicht wiederhergestellt werden. Bitte versuche es erneut.',
      },
    },
    errors: {
      foreign:
        'Diese Datei ist keine Dryas-Sicherung. Wähle die ZIP-Datei so, wie Dryas sie gespeichert hat; ihr Name beginnt mit «dryas-backup».',
      truncated:
        'Diese Datei ist unvollständig. Lade sie erneut herunter oder kopiere sie noch einmal.',
      corrupt:
        'Diese Sicherung ist beschädigt. Versuche eine andere Kopie oder eine frühere Sicherung.',
      corruptMedia:
        'Ein Foto oder Video in dieser Sicherung ist beschädigt. Versuche eine andere Kopie oder stelle alles Unbeschädigte wieder her.',
      newerVersion:
        'Diese Sicherung stammt aus einer neueren Version von Dryas. Aktualisiere die App und versuche es erneut.',
      unsafePath:
        'Diese Sicherung wurde verändert: Sie enthält Dateien ausserhalb ihres Medienordners. Wähle die Datei so, wie Dryas sie gespeichert hat.',
      tooLarge:
        'Eine Sicherung fasst höchstens %{fileCount} Dateien und %{recordSize} an Daten, keinen Datensatz über %{entrySize}.',
      noSpace: 'Dieses Gerät braucht %{size} mehr freien Speicher.',
      storageFull: 'Der Speicher ist voll. Gib Speicherplatz frei und versuche es erneut.',
    },
  },
  fr: {
    title: 'Sauvegardes',
    withMedia: 'Avec photos et vidéos',
    status: {
      never: 'Aucune sauvegarde',
      onlyCopy: 'Votre carnet n’existe que sur cet appareil.',
      last: 'Dernière sauvegarde : %{day}',
      current: 'Aucun nouveau relevé depuis',
      newerSightings: {
        one: '%{count} relevé depuis la dernière sauvegarde',
        other: '%{count} relevés depuis la dernière sauvegarde',
      },
      newerMedia: {
        one: '%{count} photo ou vidéo à sauvegarder',
        other: '%{count} photos ou vidéos à sauvegarder',
      },
    },
    scopes: {
      everything: {
        title: 'Tout',
        description: 'Données, arbre, photos et vidéos\nEnviron %{size}',
      },
      recordsOnly: {
        title: 'Données seules',
        description: 'Sans photos ni vidéos\nEnviron %{size}',
      },
    },
    form: {
      scopeLabel: 'Contenu de la sauvegarde',
      privacy:
        'Une sauvegarde est un fichier ZIP. Elle n’est pas chiffrée et contient vos positions exactes.',
      draftsTitle: {
        one: '%{count} brouillon n’est pas inclus.',
        other: '%{count} brouillons ne sont pas inclus.',
      },
      draftsMessage:
        'Pour sauvegarder un brouillon et ses photos, enregistrez-le d’abord dans la galerie.',
      lowSpaceTitle: 'Il ne reste que %{size} sur cet appareil.',
      lowSpaceMessage:
        'Choisissez un dossier sur une carte SD ou une clé USB, ou ne sauvegardez que les données.',
      saveToDirectory: 'Enregistrer dans un dossier',
      share: 'Partager la sauvegarde',
      restoreLabel: 'Restauration',
      restore: 'Restaurer une sauvegarde',
      restoreHint: 'Vous voyez d’abord ce qui change.',
    },
    empty: {
      title: 'Retrouvez votre carnet',
      message:
        'Choisissez une sauvegarde Dryas pour restaurer vos observations, vos photos et votre arbre.',
      chooseFile: 'Choisir une sauvegarde',
      backUpTree: 'Sauvegarder mon arbre',
    },
    progress: {
      backup: 'Sauvegarde en cours',
      preview: 'Vérification de la sauvegarde',
      restore: 'Restauration en cours',
      message:
        'Gardez cet écran ouvert. Avec beaucoup de photos, cela peut prendre plusieurs minutes.',
    },
    result: {
      directory: {
        title: 'Sauvegarde enregistrée',
        message:
          'Gardez une copie hors de cet appareil, par exemple sur un ordinateur ou dans le cloud.',
      },
      shareSheet: {
        title: 'La sauvegarde est-elle arrivée ?',
        message:
          'Dryas ne peut pas savoir si le fichier a été enregistré ou envoyé. Vérifiez à destination.',
      },
      confirm: 'Oui, elle est enregistrée',
      deny: 'Non, ou je ne sais pas',
      missingMedia: {
        one: '%{count} photo ou vidéo manque sur cet appareil et n’est donc pas dans la sauvegarde.',
        other:
          '%{count} photos ou vidéos manquent sur cet appareil et ne sont donc pas dans la sauvegarde.',
      },
    },
    preview: {
      replace: {
        title: 'Prêt à restaurer',
        message: 'Votre carnet est vide : la sauvegarde le remplace, arbre compris.',
      },
      merge: {
        title: 'Compléter votre carnet',
        message:
          'Rien n’est supprimé et la modification la plus récente l’emporte. Ce que vous avez supprimé depuis cette sauvegarde revient.',
      },
      unchanged: {
        title: 'Rien à restaurer',
        message: 'Cette sauvegarde n’ajoute rien à votre carnet.',
      },
      updated: 'Mises à jour : %{total}',
      missingMedia: {
        one: '%{count} photo ou vidéo n’est pas dans cette sauvegarde. Sa place reste vide jusqu’à la restauration d’une sauvegarde qui la contient.',
        other:
          '%{count} photos ou vidéos ne sont pas dans cette sauvegarde. Leur place reste vide jusqu’à la restauration d’une sauvegarde qui les contient.',
      },
      skipped: {
        one: '%{count} modification est ignorée',
        other: '%{count} modifications sont ignorées',
      },
      restore: 'Restaurer',
      restoreIntact: 'Restaurer le reste',
    },
    recordTypes: {
      observations: 'Observations',
      sightings: 'Relevés',
      media: 'Photos et vidéos',
      taxa: 'Entrées de l’arbre',
    },
    skipReasons: {
      duplicateName:
        'Entrée ni renommée ni déplacée : deux entrées d’un groupe auraient le même nom.',
      invalidParent:
        'Sa place dans la sauvegarde ne convient pas à votre arbre : l’entrée serait sous elle-même ou sous un rang inférieur.',
      lastSighting: 'Un relevé reste ici, car cette observation n’en a pas d’autre.',
      noSighting:
        'Pas de seconde observation : celle-ci a déjà ses relevés et reçoit ses notes et ses photos.',
      mediaLimit: 'Une photo ou vidéo est ignorée, car cette observation est pleine.',
    },
    restored: {
      title: 'Carnet restauré',
      message: 'Votre fichier de sauvegarde est intact. Gardez-le en lieu sûr.',
      corruptFiles: {
        one: '%{count} fichier endommagé a été ignoré. Une autre sauvegarde peut encore l’ajouter.',
        other:
          '%{count} fichiers endommagés ont été ignorés. Une autre sauvegarde peut encore les ajouter.',
      },
      openGallery: 'Ouvrir la galerie',
    },
    failure: {
      backup: {
        title: 'La sauvegarde n’a pas abouti.',
        message: 'Réessayez ou choisissez un autre dossier.',
      },
      restore: {
        title: 'Rien n’a été modifié.',
        message: 'La sauvegarde n’a pas pu être restaurée. Veuillez réessayer.',
      },
    },
    errors: {
      foreign:
        'Ce fichier n’est pas une sauvegarde Dryas. Choisissez le fichier ZIP tel que Dryas l’a enregistré ; son nom commence par « dryas-backup ».',
      truncated: 'Ce fichier est incomplet. Téléchargez-le ou copiez-le à nouveau.',
      corrupt:
        'Cette sauvegarde est endommagée. Essayez une autre copie ou une sauvegarde antérieure.',
      corruptMedia:
        'Une photo ou vidéo de cette sauvegarde est endommagée. Essayez une autre copie ou restaurez tout ce qui est intact.',
      newerVersion:
        'Cette sauvegarde provient d’une version plus récente de Dryas. Mettez l’app à jour, puis réessayez.',
      unsafePath:
        'Cette sauvegarde a été modifiée : elle contient des fichiers hors de son dossier de médias. Choisissez le fichier tel que Dryas l’a enregistré.',
      tooLarge:
        'Une sauvegarde contient au plus %{fileCount} fichiers et %{recordSize} de données, sans entrée de plus de %{entrySize}.',
      noSpace: 'Il manque %{size} d’espace libre sur cet appareil.',
      storageFull: 'Le stockage est plein. Libérez de l’espace, puis réessayez.',
    },
  },
  it: {
    title: 'Backup e ripristino',
    withMedia: 'Con foto e video',
    status: {
      never: 'Ancora nessun backup',
      onlyCopy: 'Il tuo taccuino esiste solo su questo dispositivo.',
      last: 'Ultimo backup: %{day}',
      current: 'Nessun nuovo avvistamento da allora',
      newerSightings: {
        one: '%{count} avvistamento dall’ultimo backup',
        other: '%{count} avvistamenti dall’ultimo backup',
      },
      newerMedia: {
        one: '%{count} foto o video senza backup',
        other: '%{count} foto o video senza backup',
      },
    },
    scopes: {
      everything: { title: 'Tutto', description: 'Dati, albero, foto e video\nCirca %{size}' },
      recordsOnly: { title: 'Solo dati', description: 'Senza foto e video\nCirca %{size}' },
    },
    form: {
      scopeLabel: 'Contenuto del backup',
      privacy: 'Un backup è un file ZIP. Non è cifrato e contiene le tue posizioni esatte.',
      draftsTitle: {
        one: '%{count} bozza non è inclusa.',
        other: '%{count} bozze non sono incluse.',
      },
      draftsMessage: 'Per includere una bozza e le sue foto, salvala prima nella galleria.',
      lowSpaceTitle: 'Su questo dispositivo restano solo %{size}.',
      lowSpaceMessage:
        'Scegli una cartella su una scheda SD o un’unità USB, oppure fai il backup dei soli dati.',
      saveToDirectory: 'Salva in una cartella',
      share: 'Condividi il backup',
      restoreLabel: 'Ripristino',
      restore: 'Ripristina da un backup',
      restoreHint: 'Prima vedi che cosa cambia.',
    },
    empty: {
      title: 'Recupera il tuo taccuino',
      message: 'Scegli un backup di Dryas per ripristinare osservazioni, foto e albero.',
      chooseFile: 'Scegli un backup',
      backUpTree: 'Fai il backup del mio albero',
    },
    progress: {
      backup: 'Backup in corso',
      preview: 'Verifica del backup',
      restore: 'Ripristino in corso',
      message: 'Lascia aperta questa schermata. Con molte foto possono servire diversi minuti.',
    },
    result: {
      directory: {
        title: 'Backup salvato',
        message:
          'Conserva una copia fuori da questo dispositivo, per esempio su un computer o nel cloud.',
      },
      shareSheet: {
        title: 'Il backup è arrivato?',
        message:
          'Dryas non può sapere se il file è stato salvato o inviato. Controlla la destinazione.',
      },
      confirm: 'Sì, è salvato',
      deny: 'No, o non lo so',
      missingMedia: {
        one: '%{count} foto o video manca su questo dispositivo, quindi non è nel backup.',
        other: '%{count} foto o video mancano su questo dispositivo, quindi non sono nel backup.',
      },
    },
    preview: {
      replace: {
        title: 'Pronto per il ripristino',
        message: 'Il tuo taccuino è vuoto: il backup lo sostituisce, albero compreso.',
      },
      merge: {
        title: 'Aggiungi al tuo taccuino',
        message:
          'Nulla viene eliminato e vale la modifica più recente. Ciò che hai eliminato dopo questo backup ritorna.',
      },
      unchanged: {
        title: 'Niente da ripristinare',
        message: 'Questo backup non aggiunge nulla al tuo taccuino.',
      },
      updated: 'Aggiornamenti: %{total}',
      missingMedia: {
        one: '%{count} foto o video non è in questo backup. Resta un segnaposto finché non ripristini un backup che contiene il file.',
        other:
          '%{count} foto o video non sono in questo backup. Restano dei segnaposto finché non ripristini un backup che contiene i file.',
      },
      skipped: {
        one: '%{count} modifica viene saltata',
        other: '%{count} modifiche vengono saltate',
      },
      restore: 'Ripristina',
      restoreIntact: 'Ripristina il resto',
    },
    recordTypes: {
      observations: 'Osservazioni',
      sightings: 'Avvistamenti',
      media: 'Foto e video',
      taxa: 'Voci dell’albero',
    },
    skipReasons: {
      duplicateName:
        'Voce non rinominata né spostata: due voci di un gruppo avrebbero lo stesso nome.',
      invalidParent:
        'Il suo posto nel backup non si adatta al tuo albero: la voce finirebbe sotto sé stessa o sotto un rango inferiore.',
      lastSighting: 'Un avvistamento resta qui, perché questa osservazione non ne ha altri.',
      noSighting:
        'Nessuna seconda osservazione: questa ha già i suoi avvistamenti e ne riceve note e foto.',
      mediaLimit: 'Una foto o un video resta fuori, perché questa osservazione è piena.',
    },
    restored: {
      title: 'Taccuino ripristinato',
      message: 'Il file di backup è invariato. Conservalo in un luogo sicuro.',
      corruptFiles: {
        one: '%{count} file danneggiato è stato escluso. Un altro backup può ancora aggiungerlo.',
        other:
          '%{count} file danneggiati sono stati esclusi. Un altro backup può ancora aggiungerli.',
      },
      openGallery: 'Apri la galleria',
    },
    failure: {
      backup: {
        title: 'Il backup non è stato completato.',
        message: 'Riprova o scegli un’altra cartella.',
      },
      restore: {
        title: 'Nulla è stato modificato.',
        message: 'Non è stato possibile ripristinare il backup. Riprova.',
      },
    },
    errors: {
      foreign:
        'Questo file non è un backup di Dryas. Scegli il file ZIP così come Dryas lo ha salvato; il nome inizia con «dryas-backup».',
      truncated: 'Questo file è incompleto. Scaricalo o copialo di nuovo.',
      corrupt: 'Questo backup è danneggiato. Prova un’altra copia o un backup precedente.',
      corruptMedia:
        'Una foto o un video di questo backup è danneggiato. Prova un’altra copia o ripristina tutto ciò che è integro.',
      newerVersion:
        'Questo backup proviene da una versione più recente di Dryas. Aggiorna l’app e riprova.',
      unsafePath:
        'Questo backup è stato alterato: contiene file fuori dalla cartella dei media. Scegli il file così come Dryas lo ha salvato.',
      tooLarge:
        'Un backup contiene al massimo %{fileCount} file e %{recordSize} di dati, senza voci oltre %{entrySize}.',
      noSpace: 'Su questo dispositivo servono altri %{size} di spazio libero.',
      storageFull: 'La memoria è piena. Libera spazio e riprova.',
    },
  },
});
