import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    sections: {
      display: 'Display',
      field: 'In the field',
      notebook: 'Your notebook',
      app: 'This app',
    },
    language: { label: 'Language', system: 'System' },
    theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    coordinates: 'Coordinates',
    swissMap: 'Swiss',
    saveToLibrary: {
      label: 'Also save to photo library',
      deniedTitle: 'Dryas cannot add to your photo library.',
      deniedMessage:
        'Allow it in the system settings. Your photos are still saved in your notebook.',
    },
    resetTree: {
      label: 'Reset starter tree',
      rule: 'Only while it holds no observations',
      confirmTitle: 'Reset the starter tree?',
      confirmMessage:
        'Groups and species that you added are removed. Everything you renamed, moved or deleted returns to how it was. This cannot be undone.',
      confirm: 'Reset tree',
      done: 'Starter tree reset',
      blockedTitle: 'Your tree holds observations',
      blockedMessage:
        'It can be reset only while no observation is placed in it. You can still add, rename, move and delete groups.',
      editTree: 'Edit tree',
    },
  },
  de: {
    sections: {
      display: 'Darstellung',
      field: 'Im Feld',
      notebook: 'Dein Feldbuch',
      app: 'Diese App',
    },
    language: { label: 'Sprache', system: 'System' },
    theme: { label: 'Design', system: 'System', light: 'Hell', dark: 'Dunkel' },
    coordinates: 'Koordinaten',
    swissMap: 'Schweiz',
    saveToLibrary: {
      label: 'Auch in der Mediathek speichern',
      deniedTitle: 'Dryas darf nichts in deiner Mediathek speichern.',
      deniedMessage:
        'Erlaube es in den Systemeinstellungen. Deine Fotos werden weiterhin im Feldbuch gespeichert.',
    },
    resetTree: {
      label: 'Startbaum zurücksetzen',
      rule: 'Nur solange er keine Beobachtungen enthält',
      confirmTitle: 'Startbaum zurücksetzen?',
      confirmMessage:
        'Selbst hinzugefügte Gruppen und Arten werden entfernt. Was du umbenannt, verschoben oder gelöscht hast, wird wiederhergestellt. Das lässt sich nicht rückgängig machen.',
      confirm: 'Baum zurücksetzen',
      done: 'Startbaum zurückgesetzt',
      blockedTitle: 'Dein Baum enthält Beobachtungen',
      blockedMessage:
        'Er lässt sich nur zurücksetzen, solange keine Beobachtung darin eingeordnet ist. Gruppen kannst du weiterhin hinzufügen, umbenennen, verschieben und löschen.',
      editTree: 'Baum bearbeiten',
    },
  },
  fr: {
    sections: {
      display: 'Affichage',
      field: 'Sur le terrain',
      notebook: 'Votre carnet',
      app: 'Cette app',
    },
    language: { label: 'Langue', system: 'Système' },
    theme: { label: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
    coordinates: 'Coordonnées',
    swissMap: 'Suisse',
    saveToLibrary: {
      label: 'Enregistrer aussi dans la photothèque',
      deniedTitle: 'Dryas ne peut rien ajouter à votre photothèque.',
      deniedMessage:
        'Autorisez l’accès dans les réglages du système. Vos photos restent enregistrées dans votre carnet.',
    },
    resetTree: {
      label: 'Rétablir l’arbre de départ',
      rule: 'Tant qu’il ne contient aucune observation',
      confirmTitle: 'Rétablir l’arbre de départ ?',
      confirmMessage:
        'Les groupes et espèces que vous avez ajoutés seront retirés. Tout ce que vous avez renommé, déplacé ou supprimé sera rétabli. Cette action est irréversible.',
      confirm: 'Rétablir l’arbre',
      done: 'Arbre de départ rétabli',
      blockedTitle: 'Votre arbre contient des observations',
      blockedMessage:
        'Il ne peut être rétabli que si aucune observation n’y est classée. Vous pouvez toujours ajouter, renommer, déplacer et supprimer des groupes.',
      editTree: 'Modifier l’arbre',
    },
  },
  it: {
    sections: {
      display: 'Aspetto',
      field: 'Sul campo',
      notebook: 'Il tuo taccuino',
      app: 'Questa app',
    },
    language: { label: 'Lingua', system: 'Sistema' },
    theme: { label: 'Tema', system: 'Sistema', light: 'Chiaro', dark: 'Scuro' },
    coordinates: 'Coordinate',
    swissMap: 'Svizzera',
    saveToLibrary: {
      label: 'Salva anche nella libreria foto',
      deniedTitle: 'Dryas non può salvare nella tua libreria foto.',
      deniedMessage:
        'Consentilo nelle impostazioni di sistema. Le tue foto vengono comunque salvate nel taccuino.',
    },
    resetTree: {
      label: 'Ripristina l’albero iniziale',
      rule: 'Solo finché non contiene osservazioni',
      confirmTitle: 'Ripristinare l’albero iniziale?',
      confirmMessage:
        'I gruppi e le specie che hai aggiunto saranno rimossi. Tutto ciò che hai rinominato, spostato o eliminato tornerà com’era. L’operazione è irreversibile.',
      confirm: 'Ripristina l’albero',
      done: 'Albero iniziale ripristinato',
      blockedTitle: 'Il tuo albero contiene osservazioni',
      blockedMessage:
        'Si può ripristinare solo finché non vi è classificata alcuna osservazione. Puoi comunque aggiungere, rinominare, spostare ed eliminare gruppi.',
      editTree: 'Modifica l’albero',
    },
  },
});
