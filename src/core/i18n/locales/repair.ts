import { defineMessages } from '../defineMessages';

export const repair = defineMessages({
  en: {
    picker: {
      search: 'Search your observations',
      sameTaxon: 'Same species or group',
      others: 'Other observations',
      emptyTitle: 'No other observations',
      emptyMessage: 'This is the only observation in your notebook so far.',
      noMatchTitle: 'No matching observation',
      noMatchMessage: 'Check the spelling, or try the scientific name.',
    },
    merge: {
      action: 'Merge into another observation',
      description: 'For the same find recorded twice',
      pickerTitle: 'Merge into…',
      title: 'Merge “%{source}” into “%{target}”?',
      message: 'The two become one observation. This cannot be undone, but everything is kept:',
      taxonChange: 'It will be identified as “%{target}”, no longer as “%{source}”.',
      confirm: 'Merge',
      done: 'Observations merged',
      mediaLimitTitle: 'Too many photos and videos',
      mediaLimitMessage:
        'Together they have %{total}, and an observation holds %{limit} at most. Remove %{excess} first, then merge again.',
      draftTitle: 'Finish editing first',
      draftMessage: '“%{name}” has unsaved changes. Save or discard them, then merge again.',
      openDraft: 'Open draft',
      editSource: 'Edit this observation',
    },
    move: {
      action: 'Move to another observation',
      pickerTitle: 'Move sighting to…',
      newObservation: 'New observation',
      newObservationHint: 'With the same species or group. Photos and field notes stay here.',
      onlySighting:
        'This is the only sighting, so moving it merges the whole observation into the one you choose.',
      done: 'Sighting moved to %{name}',
      doneNew: 'Sighting moved to a new observation',
      open: 'Open',
    },
  },
  de: {
    picker: {
      search: 'Beobachtungen suchen',
      sameTaxon: 'Gleiche Art oder Gruppe',
      others: 'Andere Beobachtungen',
      emptyTitle: 'Keine anderen Beobachtungen',
      emptyMessage: 'Das ist bisher die einzige Beobachtung in deinem Feldbuch.',
      noMatchTitle: 'Keine passende Beobachtung',
      noMatchMessage: 'Prüfe die Schreibweise oder versuche den wissenschaftlichen Namen.',
    },
    merge: {
      action: 'Mit anderer Beobachtung zusammenführen',
      description: 'Wenn derselbe Fund doppelt erfasst ist',
      pickerTitle: 'Zusammenführen mit…',
      title: '«%{source}» mit «%{target}» zusammenführen?',
      message:
        'Aus beiden wird eine Beobachtung. Das lässt sich nicht rückgängig machen, aber alles bleibt erhalten:',
      taxonChange: 'Sie ist danach als «%{target}» bestimmt, nicht mehr als «%{source}».',
      confirm: 'Zusammenführen',
      done: 'Beobachtungen zusammengeführt',
      mediaLimitTitle: 'Zu viele Fotos und Videos',
      mediaLimitMessage:
        'Zusammen sind es %{total}, eine Beobachtung fasst aber höchstens %{limit}. Entferne zuerst %{excess} und versuche es dann erneut.',
      draftTitle: 'Zuerst fertig bearbeiten',
      draftMessage:
        '«%{name}» hat nicht gespeicherte Änderungen. Speichere oder verwirf sie und versuche es dann erneut.',
      openDraft: 'Entwurf öffnen',
      editSource: 'Diese Beobachtung bearbeiten',
    },
    move: {
      action: 'In andere Beobachtung verschieben',
      pickerTitle: 'Sichtung verschieben',
      newObservation: 'Neue Beobachtung',
      newObservationHint: 'Mit derselben Art oder Gruppe. Fotos und Feldnotizen bleiben hier.',
      onlySighting:
        'Das ist die einzige Sichtung. Deshalb wird die ganze Beobachtung mit der gewählten zusammengeführt.',
      done: 'Sichtung zu %{name} verschoben',
      doneNew: 'Sichtung in neue Beobachtung verschoben',
      open: 'Öffnen',
    },
  },
  fr: {
    picker: {
      search: 'Rechercher une observation',
      sameTaxon: 'Même espèce ou groupe',
      others: 'Autres observations',
      emptyTitle: 'Aucune autre observation',
      emptyMessage: 'C’est pour l’instant la seule observation de votre carnet.',
      noMatchTitle: 'Aucune observation trouvée',
      noMatchMessage: 'Vérifiez l’orthographe ou essayez le nom scientifique.',
    },
    merge: {
      action: 'Fusionner avec une autre observation',
      description: 'Pour une même trouvaille notée deux fois',
      pickerTitle: 'Fusionner avec…',
      title: 'Fusionner « %{source} » avec « %{target} » ?',
      message:
        'Les deux ne formeront qu’une observation. Cette action est irréversible, mais tout est conservé :',
      taxonChange: 'Elle sera identifiée comme « %{target} », et non plus comme « %{source} ».',
      confirm: 'Fusionner',
      done: 'Observations fusionnées',
      mediaLimitTitle: 'Trop de photos et de vidéos',
      mediaLimitMessage:
        'Elles en comptent %{total} ensemble, pour un maximum de %{limit} par observation. Retirez-en d’abord %{excess}, puis réessayez.',
      draftTitle: 'Terminez d’abord la modification',
      draftMessage:
        '« %{name} » a des modifications non enregistrées. Enregistrez-les ou abandonnez-les, puis réessayez.',
      openDraft: 'Ouvrir le brouillon',
      editSource: 'Modifier cette observation',
    },
    move: {
      action: 'Déplacer vers une autre observation',
      pickerTitle: 'Déplacer le relevé vers…',
      newObservation: 'Nouvelle observation',
      newObservationHint: 'Même espèce ou groupe. Les photos et les notes de terrain restent ici.',
      onlySighting:
        'C’est le seul relevé : le déplacer fusionne toute l’observation avec celle que vous choisissez.',
      done: 'Relevé déplacé vers %{name}',
      doneNew: 'Relevé déplacé vers une nouvelle observation',
      open: 'Ouvrir',
    },
  },
  it: {
    picker: {
      search: 'Cerca un’osservazione',
      sameTaxon: 'Stessa specie o gruppo',
      others: 'Altre osservazioni',
      emptyTitle: 'Nessun’altra osservazione',
      emptyMessage: 'Per ora è l’unica osservazione del tuo taccuino.',
      noMatchTitle: 'Nessuna osservazione trovata',
      noMatchMessage: 'Controlla l’ortografia o prova con il nome scientifico.',
    },
    merge: {
      action: 'Unisci a un’altra osservazione',
      description: 'Per lo stesso ritrovamento registrato due volte',
      pickerTitle: 'Unisci a…',
      title: 'Unire «%{source}» a «%{target}»?',
      message:
        'Le due diventano una sola osservazione. L’operazione è irreversibile, ma si conserva tutto:',
      taxonChange: 'Sarà identificata come «%{target}», non più come «%{source}».',
      confirm: 'Unisci',
      done: 'Osservazioni unite',
      mediaLimitTitle: 'Troppe foto e troppi video',
      mediaLimitMessage:
        'Insieme ne hanno %{total}, ma un’osservazione ne contiene al massimo %{limit}. Rimuovine prima %{excess}, poi riprova.',
      draftTitle: 'Prima termina la modifica',
      draftMessage: '«%{name}» ha modifiche non salvate. Salvale o scartale, poi riprova.',
      openDraft: 'Apri la bozza',
      editSource: 'Modifica questa osservazione',
    },
    move: {
      action: 'Sposta in un’altra osservazione',
      pickerTitle: 'Sposta l’avvistamento in…',
      newObservation: 'Nuova osservazione',
      newObservationHint: 'Stessa specie o gruppo. Foto e note di campo restano qui.',
      onlySighting:
        'È l’unico avvistamento: spostandolo, l’intera osservazione viene unita a quella che scegli.',
      done: 'Avvistamento spostato in %{name}',
      doneNew: 'Avvistamento spostato in una nuova osservazione',
      open: 'Apri',
    },
  },
});
