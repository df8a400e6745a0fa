import { defineMessages } from '../defineMessages';

export const lookup = defineMessages({
  en: {
    title: 'Look up online',
    privacyHint: 'Sends only this name to GBIF',
    loading: 'Looking up “%{name}”…',
    relation: {
      exact: 'Found in GBIF',
      fuzzy: 'Closest spelling in GBIF',
      synonym: 'Accepted name for %{name}',
      infraspecific: '%{name} belongs to the species',
    },
    cached: 'GBIF could not be reached. This is the answer from an earlier look-up.',
    newEntry: 'New',
    existingEntry: 'In your tree',
    newEntryCount: {
      one: '%{count} entry will be added to your tree.',
      other: '%{count} entries will be added to your tree.',
    },
    alreadyInTree: 'Already in your tree as %{name}.',
    addManually: 'Add manually',
    noMatch: {
      title: 'No confident match',
      message:
        'GBIF looks for scientific names only. Check the spelling of “%{name}”, or add it yourself.',
    },
    higherRank:
      'GBIF knows the group %{groupName}, but not “%{name}”. Check the spelling, or add it yourself.',
    homonym: { title: 'Which kingdom?', message: 'Several organisms are called “%{name}”.' },
    offline: {
      title: 'Needs internet',
      message: 'You can add “%{name}” yourself now and look it up later.',
    },
    unavailable: {
      title: 'GBIF did not answer',
      message:
        'The connection is slow or the service is busy. Try again, or add “%{name}” yourself.',
    },
    kingdom: {
      Animalia: 'Animals',
      Plantae: 'Plants',
      Fungi: 'Fungi',
      Chromista: 'Chromists',
      Protozoa: 'Protozoans',
      Bacteria: 'Bacteria',
    },
  },
  de: {
    title: 'Online nachschlagen',
    privacyHint: 'Sendet nur diesen Namen an GBIF',
    loading: '«%{name}» wird nachgeschlagen…',
    relation: {
      exact: 'In GBIF gefunden',
      fuzzy: 'Ähnlichste Schreibweise in GBIF',
      synonym: 'Gültiger Name für %{name}',
      infraspecific: '%{name} gehört zur Art',
    },
    cached: 'GBIF war nicht erreichbar. Das ist die Antwort einer früheren Abfrage.',
    newEntry: 'Neu',
    existingEntry: 'In deinem Baum',
    newEntryCount: {
      one: '%{count} Eintrag wird deinem Baum hinzugefügt.',
      other: '%{count} Einträge werden deinem Baum hinzugefügt.',
    },
    alreadyInTree: 'Schon als %{name} in deinem Baum.',
    addManually: 'Von Hand hinzufügen',
    noMatch: {
      title: 'Kein sicherer Treffer',
      message:
        'GBIF sucht nur wissenschaftliche Namen. Prüfe die Schreibweise von «%{name}» oder füge den Namen selbst hinzu.',
    },
    higherRank:
      'GBIF kennt die Gruppe %{groupName}, aber nicht «%{name}». Prüfe die Schreibweise oder füge den Namen selbst hinzu.',
    homonym: { title: 'Welches Reich?', message: 'Mehrere Lebewesen heissen «%{name}».' },
    offline: {
      title: 'Keine Verbindung',
      message: 'Du kannst «%{name}» jetzt selbst hinzufügen und später nachschlagen.',
    },
    unavailable: {
      title: 'GBIF hat nicht geantwortet',
      message:
        'Die Verbindung ist langsam oder der Dienst ausgelastet. Versuche es erneut oder füge «%{name}» selbst hinzu.',
    },
    kingdom: {
      Animalia: 'Tiere',
      Plantae: 'Pflanzen',
      Fungi: 'Pilze',
      Chromista: 'Chromisten',
      Protozoa: 'Protozoen',
      Bacteria: 'Bakterien',
    },
  },
  fr: {
    title: 'Rechercher en ligne',
    privacyHint: 'N’envoie que ce nom au GBIF',
    loading: 'Recherche de « %{name} »…',
    relation: {
      exact: 'Trouvé dans le GBIF',
      fuzzy: 'Orthographe la plus proche dans le GBIF',
      synonym: 'Nom accepté pour %{name}',
      infraspecific: '%{name} appartient à l’espèce',
    },
    cached: 'Le GBIF est injoignable. Voici la réponse d’une recherche précédente.',
    newEntry: 'Nouveau',
    existingEntry: 'Dans votre arbre',
    newEntryCount: {
      one: '%{count} entrée sera ajoutée à votre arbre.',
      other: '%{count} entrées seront ajoutées à votre arbre.',
    },
    alreadyInTree: 'Déjà dans votre arbre sous le nom %{name}.',
    addManually: 'Ajouter à la main',
    noMatch: {
      title: 'Aucune correspondance fiable',
      message:
        'Le GBIF ne cherche que des noms scientifiques. Vérifiez l’orthographe de « %{name} » ou ajoutez-le vous-même.',
    },
    higherRank:
      'Le GBIF connaît le groupe %{groupName}, mais pas « %{name} ». Vérifiez l’orthographe ou ajoutez-le vous-même.',
    homonym: { title: 'Quel règne ?', message: 'Plusieurs organismes s’appellent « %{name} ».' },
    offline: {
      title: 'Connexion Internet requise',
      message: 'Vous pouvez ajouter « %{name} » vous-même et le rechercher plus tard.',
    },
    unavailable: {
      title: 'Le GBIF n’a pas répondu',
      message:
        'La connexion est lente ou le service est surchargé. Réessayez ou ajoutez « %{name} » vous-même.',
    },
    kingdom: {
      Animalia: 'Animaux',
      Plantae: 'Plantes',
      Fungi: 'Champignons',
      Chromista: 'Chromistes',
      Protozoa: 'Protozoaires',
      Bacteria: 'Bactéries',
    },
  },
  it: {
    title: 'Cerca online',
    privacyHint: 'Invia solo questo nome a GBIF',
    loading: 'Ricerca di «%{name}»…',
    relation: {
      exact: 'Trovato in GBIF',
      fuzzy: 'Grafia più simile in GBIF',
      synonym: 'Nome accettato per %{name}',
      infraspecific: '%{name} appartiene alla specie',
    },
    cached: 'GBIF non è raggiungibile. Questa è la risposta di una ricerca precedente.',
    newEntry: 'Nuovo',
    existingEntry: 'Nel tuo albero',
    newEntryCount: {
      one: '%{count} voce sarà aggiunta al tuo albero.',
      other: '%{count} voci saranno aggiunte al tuo albero.',
    },
    alreadyInTree: 'Già nel tuo albero come %{name}.',
    addManually: 'Aggiungi a mano',
    noMatch: {
      title: 'Nessuna corrispondenza sicura',
      message:
        'GBIF cerca solo nomi scientifici. Controlla l’ortografia di «%{name}» o aggiungilo tu.',
    },
    higherRank:
      'GBIF conosce il gruppo %{groupName}, ma non «%{name}». Controlla l’ortografia o aggiungilo tu.',
    homonym: { title: 'Quale regno?', message: 'Più organismi si chiamano «%{name}».' },
    offline: {
      title: 'Serve Internet',
      message: 'Puoi aggiungere tu «%{name}» adesso e cercarlo più tardi.',
    },
    unavailable: {
      title: 'GBIF non ha risposto',
      message:
        'La connessione è lenta o il servizio è sovraccarico. Riprova o aggiungi tu «%{name}».',
    },
    kingdom: {
      Animalia: 'Animali',
      Plantae: 'Piante',
      Fungi: 'Funghi',
      Chromista: 'Cromisti',
      Protozoa: 'Protozoi',
      Bacteria: 'Batteri',
    },
  },
});
