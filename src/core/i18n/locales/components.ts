import { defineMessages } from '../defineMessages';

export const components = defineMessages({
  en: {
    remove: 'Remove %{label}',
    increase: 'Increase %{label}',
    decrease: 'Decrease %{label}',
    clear: 'Clear',
    errorTitle: 'This could not be loaded',
    errorMessage: 'Try again. If it keeps happening, close Dryas and open it again.',
  },
  de: {
    remove: '%{label} entfernen',
    increase: '%{label} erhöhen',
    decrease: '%{label} verringern',
    clear: 'Leeren',
    errorTitle: 'Das Laden hat nicht geklappt',
    errorMessage: 'Versuche es erneut. Hilft das nicht, schliesse Dryas und öffne es wieder.',
  },
  fr: {
    remove: 'Retirer %{label}',
    increase: 'Augmenter : %{label}',
    decrease: 'Diminuer : %{label}',
    clear: 'Effacer',
    errorTitle: 'Le chargement a échoué',
    errorMessage: 'Réessayez. Si le problème persiste, fermez Dryas puis rouvrez-le.',
  },
  it: {
    remove: 'Rimuovi %{label}',
    increase: 'Aumenta: %{label}',
    decrease: 'Diminuisci: %{label}',
    clear: 'Cancella',
    errorTitle: 'Caricamento non riuscito',
    errorMessage: 'Riprova. Se succede ancora, chiudi Dryas e riaprilo.',
  },
});
