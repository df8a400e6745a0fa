import { defineMessages } from '../defineMessages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy',
    headline: 'Your notebook stays with you',
    introduction:
      'Dryas has no account, advertising or tracking. Observations, photos and positions are stored on this device.',
    network: 'What uses the internet',
    sharing: 'What you can pass on',
    device: 'What your device does',
    tiles: {
      title: 'Maps',
      text: 'Maps come from swisstopo or OpenStreetMap. They see your internet address and the area on screen, which can reveal where you are or where a sighting was. This includes the small maps in an observation.',
    },
    lookup: {
      title: 'Name look-up',
      text: 'When you look a name up online, GBIF sees that name and your internet address.',
    },
    openIn: {
      title: 'Open in…',
      text: 'The app or website that you choose receives the exact position, and some also receive the observation’s name.',
    },
    library: {
      title: 'Photo library',
      text: 'Copies saved to your library can contain their position. Other apps and your cloud photo service may read them.',
    },
    files: {
      title: 'Backups and exports',
      text: 'These files are not encrypted and can contain exact positions. Take care with the sites of rare species.',
    },
    deviceBackup: {
      title: 'Device backups',
      ios: 'An iCloud or computer backup of this device includes your notebook. You can leave Dryas out in the iCloud settings.',
      android:
        'Your notebook is left out of Google’s cloud backup, so make your own backups. A direct transfer to a new phone may include it.',
    },
  },
  de: {
    title: 'Datenschutz',
    headline: 'Dein Feldbuch bleibt bei dir',
    introduction:
      'Dryas kennt kein Konto, keine Werbung und kein Tracking. Beobachtungen, Fotos und Positionen sind auf diesem Gerät gespeichert.',
    network: 'Wofür Dryas das Internet nutzt',
    sharing: 'Was du weitergeben kannst',
    device: 'Was dein Gerät tut',
    tiles: {
      title: 'Karten',
      text: 'Die Karten stammen von swisstopo oder OpenStreetMap. Diese sehen deine Internetadresse und den gezeigten Ausschnitt, der deinen Standort oder einen Fundort verraten kann. Das gilt auch für die kleinen Karten in einer Beobachtung.',
    },
    lookup: {
      title: 'Online-Namenssuche',
      text: 'Wenn du einen Namen online nachschlägst, sieht GBIF diesen Namen und deine Internetadresse.',
    },
    openIn: {
      title: 'Öffnen in…',
      text: 'Die gewählte App oder Website erhält die genaue Position, manche auch den Namen der Beobachtung.',
    },
    library: {
      title: 'Mediathek',
      text: 'Kopien in deiner Mediathek können ihre Position enthalten. Andere Apps und dein Cloud-Fotodienst können sie unter Umständen lesen.',
    },
    files: {
      title: 'Sicherungen und Exporte',
      text: 'Diese Dateien sind unverschlüsselt und können genaue Positionen enthalten. Sei vorsichtig mit den Fundorten seltener Arten.',
    },
    deviceBackup: {
      title: 'Gerätesicherungen',
      ios: 'Eine Sicherung dieses Geräts in iCloud oder auf dem Computer enthält dein Feldbuch. In den iCloud-Einstellungen kannst du Dryas ausschliessen.',
      android:
        'Dein Feldbuch ist von Googles Cloud-Sicherung ausgenommen; erstelle deshalb eigene Sicherungen. Eine direkte Übertragung auf ein neues Telefon kann es enthalten.',
    },
  },
  fr: {
    title: 'Confidentialité',
    headline: 'Votre carnet reste chez vous',
    introduction:
      'Dryas fonctionne sans compte, sans publicité et sans suivi. Observations, photos et positions sont stockées sur cet appareil.',
    network: 'Ce qui utilise Internet',
    sharing: 'Ce que vous pouvez transmettre',
    device: 'Ce que fait votre appareil',
    tiles: {
      title: 'Cartes',
      text: 'Les cartes viennent de swisstopo ou d’OpenStreetMap. Ces services voient votre adresse Internet et la zone affichée, ce qui peut révéler votre position ou celle d’un relevé. Cela vaut aussi pour les petites cartes d’une observation.',
    },
    lookup: {
      title: 'Recherche de noms',
      text: 'Quand vous cherchez un nom en ligne, le GBIF voit ce nom et votre adresse Internet.',
    },
    openIn: {
      title: 'Ouvrir dans…',
      text: 'L’app ou le site choisi reçoit la position exacte, et parfois le nom de l’observation.',
    },
    library: {
      title: 'Photothèque',
      text: 'Les copies enregistrées dans votre photothèque peuvent contenir leur position. D’autres apps et votre service photo en ligne peuvent y avoir accès.',
    },
    files: {
      title: 'Sauvegardes et exports',
      text: 'Ces fichiers ne sont pas chiffrés et peuvent contenir des positions exactes. Prudence avec les stations d’espèces rares.',
    },
    deviceBackup: {
      title: 'Sauvegardes de l’appareil',
      ios: 'Une sauvegarde de cet appareil sur iCloud ou sur ordinateur inclut votre carnet. Vous pouvez exclure Dryas dans les réglages iCloud.',
      android:
        'Votre carnet est exclu de la sauvegarde en ligne de Google : faites vos propres sauvegardes. Un transfert direct vers un nouveau téléphone peut l’inclure.',
    },
  },
  it: {
    title: 'Privacy',
    headline: 'Il tuo taccuino resta con te',
    introduction:
      'Dryas non ha account, pubblicità né tracciamento. Osservazioni, foto e posizioni sono salvate su questo dispositivo.',
    network: 'Che cosa usa Internet',
    sharing: 'Che cosa puoi trasmettere',
    device: 'Che cosa fa il tuo dispositivo',
    tiles: {
      title: 'Mappe',
      text: 'Le mappe provengono da swisstopo o da OpenStreetMap. Questi servizi vedono il tuo indirizzo Internet e la zona mostrata, che può rivelare dove sei o il luogo di un avvistamento. Vale anche per le piccole mappe di un’osservazione.',
    },
    lookup: {
      title: 'Ricerca dei nomi',
      text: 'Quando cerchi un nome online, GBIF vede quel nome e il tuo indirizzo Internet.',
    },
    openIn: {
      title: 'Apri in…',
      text: 'L’app o il sito che scegli riceve la posizione esatta e talvolta il nome dell’osservazione.',
    },
    library: {
      title: 'Libreria foto',
      text: 'Le copie salvate nella libreria possono contenere la loro posizione. Altre app e il tuo servizio di foto nel cloud potrebbero leggerle.',
    },
    files: {
      title: 'Backup ed esportazioni',
      text: 'Questi file non sono cifrati e possono contenere posizioni esatte. Fai attenzione con le località delle specie rare.',
    },
    deviceBackup: {
      title: 'Backup del dispositivo',
      ios: 'Un backup di questo dispositivo su iCloud o sul computer include il tuo taccuino. Puoi escludere Dryas nelle impostazioni di iCloud.',
      android:
        'Il tuo taccuino è escluso dal backup nel cloud di Google, quindi crea i tuoi backup. Un trasferimento diretto a un nuovo telefono può includerlo.',
    },
  },
});
