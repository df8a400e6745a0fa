import { defineMessages } from '../defineMessages';

export const sighting = defineMessages({
  en: {
    addTitle: 'Add sighting',
    editTitle: 'Edit sighting',
    lastSeen: 'last seen %{date}',
    dateTime: 'Date and time',
    count: 'Count',
    note: 'Note (optional)',
    noPhotoDate: 'No date in this photo, so the time of import is used',
    noVideoDate: 'Videos are imported without their date, so check this time',
    save: 'Save sighting',
    saved: 'Sighting saved',
    errors: {
      positionRequired: 'A sighting needs a position. Without GPS, enter it by hand.',
      futureTime: 'This time is in the future. Choose an earlier one.',
    },
    wereYouHere: {
      title: 'Were you here?',
      message:
        'The GPS position is from a different time than the sighting. Where were you on %{date}?',
      keep: 'Yes, keep this position',
      previous: 'Same as the previous sighting',
      map: 'Choose on the map',
    },
  },
  de: {
    addTitle: 'Sichtung erfassen',
    editTitle: 'Sichtung bearbeiten',
    lastSeen: 'zuletzt gesehen: %{date}',
    dateTime: 'Datum und Uhrzeit',
    count: 'Anzahl',
    note: 'Notiz (optional)',
    noPhotoDate: 'Kein Datum in diesem Foto, daher gilt die Zeit des Imports',
    noVideoDate: 'Videos werden ohne ihr Datum importiert, prüfe daher diese Zeit',
    save: 'Sichtung speichern',
    saved: 'Sichtung gespeichert',
    errors: {
      positionRequired:
        'Eine Sichtung braucht eine Position. Gib sie von Hand ein, wenn das GPS keine liefert.',
      futureTime: 'Dieser Zeitpunkt liegt in der Zukunft. Wähle einen früheren.',
    },
    wereYouHere: {
      title: 'Warst du hier?',
      message:
        'Die Position wurde nicht zur Zeit der Sichtung (%{date}) erfasst. Wo warst du damals?',
      keep: 'Ja, Position behalten',
      previous: 'Wie bei der vorherigen Sichtung',
      map: 'Auf der Karte wählen',
    },
  },
  fr: {
    addTitle: 'Ajouter un relevé',
    editTitle: 'Modifier le relevé',
    lastSeen: 'dernier relevé : %{date}',
    dateTime: 'Date et heure',
    count: 'Nombre',
    note: 'Note (facultative)',
    noPhotoDate: 'Aucune date dans cette photo : l’heure de l’import est utilisée',
    noVideoDate: 'Les vidéos sont importées sans leur date : vérifiez celle-ci',
    save: 'Enregistrer le relevé',
    saved: 'Relevé enregistré',
    errors: {
      positionRequired: 'Un relevé nécessite une position. Sans GPS, saisissez-la à la main.',
      futureTime: 'Ce moment est dans le futur. Choisissez un moment antérieur.',
    },
    wereYouHere: {
      title: 'Étiez-vous ici ?',
      message:
        'La position n’a pas été enregistrée au moment du relevé (%{date}). Où étiez-vous alors ?',
      keep: 'Oui, garder cette position',
      previous: 'Comme le relevé précédent',
      map: 'Choisir sur la carte',
    },
  },
  it: {
    addTitle: 'Aggiungi avvistamento',
    editTitle: 'Modifica avvistamento',
    lastSeen: 'ultima volta: %{date}',
    dateTime: 'Data e ora',
    count: 'Numero',
    note: 'Nota (facoltativa)',
    noPhotoDate: 'Nessuna data in questa foto: vale l’ora dell’importazione',
    noVideoDate: 'I video vengono importati senza data: controlla quella indicata',
    save: 'Salva avvistamento',
    saved: 'Avvistamento salvato',
    errors: {
      positionRequired: 'Un avvistamento richiede una posizione. Senza GPS, inseriscila a mano.',
      futureTime: 'Questo momento è nel futuro. Scegline uno precedente.',
    },
    wereYouHere: {
      title: 'Eri qui?',
      message:
        'La posizione non è stata registrata al momento dell’avvistamento (%{date}). Dov’eri allora?',
      keep: 'Sì, mantieni questa posizione',
      previous: 'Come l’avvistamento precedente',
      map: 'Scegli sulla mappa',
    },
  },
});
