export const BEETLES = `
order|Coleoptera|Beetles|Käfer|Coléoptères|Coleotteri
  family|Carabidae|Ground beetles|Laufkäfer|Carabes|Carabidi
    genus|Carabus||||
      species|Carabus auratus|Golden ground beetle|Goldlaufkäfer|Carabe doré|Carabo dorato
      species|Carabus coriaceus|Leather ground beetle|Lederlaufkäfer|Carabe chagriné|Carabo coriaceo
      species|Carabus violaceus|Violet ground beetle|Violetter Laufkäfer|Carabe violet|Carabo violaceo
      species|Carabus intricatus|Blue ground beetle|Blauer Laufkäfer|Carabe embrouillé|Carabo intricato
    genus|Cicindela||||
      species|Cicindela campestris|Green tiger beetle|Feld-Sandlaufkäfer|Cicindèle champêtre|Cicindela campestre
  family|Dytiscidae|Diving beetles|Schwimmkäfer|Dytiques|Ditiscidi
    genus|Dytiscus||||
      species|Dytiscus marginalis|Great diving beetle|Gelbrandkäfer|Dytique bordé|Ditisco marginato
  family|Lucanidae|Stag beetles|Schröter|Lucanes|Lucanidi
    genus|Lucanus||||
      species|Lucanus cervus|Stag beetle|Hirschkäfer|Lucane cerf-volant|Cervo volante
    genus|Dorcus||||
      species|Dorcus parallelipipedus|Lesser stag beetle|Balkenschröter|Petite biche|Dorco
  family|Scarabaeidae|Scarabs and chafers|Blatthornkäfer|Scarabées|Scarabei
    genus|Cetonia||||
      species|Cetonia aurata|Rose chafer|Goldglänzender Rosenkäfer|Cétoine dorée|Cetonia dorata
    genus|Oxythyrea||||
      species|Oxythyrea funesta|White-spotted rose beetle|Trauer-Rosenkäfer|Cétoine grise|Cetonia funesta
    genus|Trichius||||
      species|Trichius fasciatus|Bee beetle|Gebänderter Pinselkäfer|Trichie fasciée|Trichio fasciato
    genus|Melolontha||||
      species|Melolontha melolontha|Common cockchafer|Feldmaikäfer|Hanneton commun|Maggiolino
    genus|Amphimallon||||
      species|Amphimallon solstitiale|Summer chafer|Gerippter Brachkäfer|Hanneton de la Saint-Jean|Maggiolino di San Giovanni
    genus|Phyllopertha||||
      species|Phyllopertha horticola|Garden chafer|Gartenlaubkäfer|Hanneton des jardins|Maggiolino degli orti
    genus|Popillia||||
      species|Popillia japonica|Japanese beetle|Japankäfer|Scarabée japonais|Coleottero giapponese
    genus|Oryctes||||
      species|Oryctes nasicornis|European rhinoceros beetle|Nashornkäfer|Scarabée rhinocéros|Scarabeo rinoceronte
  family|Geotrupidae|Dor beetles|Mistkäfer|Géotrupes|Geotrupidi
    genus|Anoplotrupes||||
      species|Anoplotrupes stercorosus|Woodland dor beetle|Waldmistkäfer|Géotrupe des bois|
  family|Cerambycidae|Longhorn beetles|Bockkäfer|Longicornes|Cerambicidi
    genus|Cerambyx||||
      species|Cerambyx cerdo|Great capricorn beetle|Grosser Eichenbock|Grand capricorne|Cerambice della quercia
      species|Cerambyx scopolii|Lesser capricorn beetle|Kleiner Eichenbock|Petit capricorne|Cerambice di Scopoli
    genus|Aromia||||
      species|Aromia moschata|Musk beetle|Moschusbock|Aromie musquée|Cerambice muschiato
    genus|Hylotrupes||||
      species|Hylotrupes bajulus|House longhorn beetle|Hausbock|Capricorne des maisons|Capricorno delle case
    genus|Rutpela||||
      species|Rutpela maculata|Black-and-yellow longhorn beetle|Gefleckter Schmalbock|Lepture tachetée|
    genus|Stictoleptura||||
      species|Stictoleptura rubra|Red longhorn beetle|Rothalsbock|Lepture rouge|Leptura rossa
    genus|Clytus||||
      species|Clytus arietis|Wasp beetle|Echter Widderbock|Clyte bélier|
    genus|Prionus||||
      species|Prionus coriarius|Tanner beetle|Sägebock|Prione tanneur|
  family|Coccinellidae|Ladybirds|Marienkäfer|Coccinelles|Coccinelle
    genus|Coccinella||||
      species|Coccinella septempunctata|Seven-spot ladybird|Siebenpunkt-Marienkäfer|Coccinelle à sept points|Coccinella dai sette punti
    genus|Adalia||||
      species|Adalia bipunctata|Two-spot ladybird|Zweipunkt-Marienkäfer|Coccinelle à deux points|Coccinella dai due punti
    genus|Harmonia||||
      species|Harmonia axyridis|Harlequin ladybird|Asiatischer Marienkäfer|Coccinelle asiatique|Coccinella arlecchino
    genus|Psyllobora||||
      species|Psyllobora vigintiduopunctata|22-spot ladybird|Zweiundzwanzigpunkt-Marienkäfer|Coccinelle à vingt-deux points|Coccinella dai ventidue punti
    genus|Propylea||||
      species|Propylea quatuordecimpunctata|14-spot ladybird|Vierzehnpunkt-Marienkäfer|Coccinelle à damier|Coccinella dai quattordici punti
    genus|Anatis||||
      species|Anatis ocellata|Eyed ladybird|Augenmarienkäfer|Coccinelle ocellée|Coccinella ocellata
  family|Chrysomelidae|Leaf beetles|Blattkäfer|Chrysomèles|Crisomelidi
    genus|Leptinotarsa||||
      species|Leptinotarsa decemlineata|Colorado beetle|Kartoffelkäfer|Doryphore|Dorifora della patata
    genus|Chrysomela||||
      species|Chrysomela populi|Red poplar leaf beetle|Pappelblattkäfer|Chrysomèle du peuplier|Crisomela del pioppo
    genus|Chrysolina||||
      species|Chrysolina herbacea|Mint leaf beetle|Minzeblattkäfer|Chrysomèle de la menthe|Crisomela della menta
    genus|Agelastica||||
      species|Agelastica alni|Alder leaf beetle|Blauer Erlenblattkäfer|Galéruque de l’aulne|Crisomela dell’ontano
    genus|Lilioceris||||
      species|Lilioceris lilii|Lily beetle|Lilienhähnchen|Criocère du lis|Criocera del giglio
  family|Lampyridae|Glow-worms and fireflies|Leuchtkäfer|Lampyres et lucioles|Lucciole
    genus|Lampyris||||
      species|Lampyris noctiluca|Glow-worm|Grosses Glühwürmchen|Ver luisant|Lucciola comune
    genus|Luciola||||
      species|Luciola italica|Italian firefly|Italienischer Leuchtkäfer|Luciole d’Italie|Lucciola italiana
  family|Cantharidae|Soldier beetles|Weichkäfer|Cantharides|Cantaridi
    genus|Rhagonycha||||
      species|Rhagonycha fulva|Common red soldier beetle|Roter Weichkäfer|Téléphore fauve|
  family|Cleridae|Chequered beetles|Buntkäfer|Clairons|Cleridi
    genus|Trichodes||||
      species|Trichodes apiarius|Bee-eating beetle|Gemeiner Bienenkäfer|Clairon des abeilles|
  family|Pyrochroidae|Cardinal beetles|Feuerkäfer|Pyrochroïdés|Pirocroidi
    genus|Pyrochroa||||
      species|Pyrochroa coccinea|Black-headed cardinal beetle|Scharlachroter Feuerkäfer|Cardinal|Cardinale
  family|Meloidae|Oil beetles|Ölkäfer|Méloés|Meloidi
    genus|Meloe||||
      species|Meloe violaceus|Violet oil beetle|Violetter Ölkäfer|Méloé violet|Meloe violaceo
  family|Staphylinidae|Rove beetles|Kurzflügler|Staphylins|Stafilinidi
    genus|Ocypus||||
      species|Ocypus olens|Devil’s coach-horse|Schwarzer Moderkäfer|Staphylin odorant|Stafilino odoroso
  family|Curculionidae|Weevils and bark beetles|Rüsselkäfer|Charançons|Curculionidi
    genus|Curculio||||
      species|Curculio nucum|Nut weevil|Haselnussbohrer|Balanin des noisettes|Balanino del nocciolo
    genus|Hylobius||||
      species|Hylobius abietis|Large pine weevil|Fichtenrüsselkäfer|Grand charançon du pin|Ilobio dell’abete
    genus|Ips||||
      species|Ips typographus|European spruce bark beetle|Buchdrucker|Bostryche typographe|Bostrico tipografo
`;
