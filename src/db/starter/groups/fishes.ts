export const FISHES = `
class|Actinopterygii|Ray-finned fishes|Strahlenflosser|Poissons à nageoires rayonnées|Attinopterigi
  order|Salmoniformes|Salmon and allies|Lachsartige|Salmoniformes|Salmoniformi
    family|Salmonidae|Salmon and trout|Lachsfische|Salmonidés|Salmonidi
      genus|Salmo||||
        species|Salmo trutta|Brown trout|Forelle|Truite commune|Trota fario
        species|Salmo salar|Atlantic salmon|Atlantischer Lachs|Saumon atlantique|Salmone atlantico
      genus|Oncorhynchus||||
        species|Oncorhynchus mykiss|Rainbow trout|Regenbogenforelle|Truite arc-en-ciel|Trota iridea
      genus|Salvelinus||||
        species|Salvelinus umbla|Lake char|Seesaibling|Omble chevalier|Salmerino alpino
        species|Salvelinus fontinalis|Brook trout|Bachsaibling|Omble de fontaine|Salmerino di fonte
      genus|Thymallus||||
        species|Thymallus thymallus|Grayling|Äsche|Ombre commun|Temolo
      genus|Coregonus||||
        species|Coregonus lavaretus|European whitefish|Felchen|Lavaret|Lavarello
  order|Esociformes|Pikes|Hechtartige|Ésociformes|Esociformi
    family|Esocidae||||
      genus|Esox||||
        species|Esox lucius|Pike|Hecht|Brochet|Luccio
  order|Cypriniformes|Carps and loaches|Karpfenartige|Cypriniformes|Cipriniformi
    family|Cyprinidae|Carp family|Karpfenfische|Cyprinidés|Ciprinidi
      genus|Cyprinus||||
        species|Cyprinus carpio|Common carp|Karpfen|Carpe commune|Carpa
      genus|Carassius||||
        species|Carassius auratus|Goldfish|Goldfisch|Poisson rouge|Pesce rosso
      genus|Tinca||||
        species|Tinca tinca|Tench|Schleie|Tanche|Tinca
      genus|Barbus||||
        species|Barbus barbus|Barbel|Barbe|Barbeau fluviatile|Barbo europeo
      genus|Gobio||||
        species|Gobio gobio|Gudgeon|Gründling|Goujon|Gobione
      genus|Abramis||||
        species|Abramis brama|Common bream|Brachsmen|Brème commune|Abramide
      genus|Blicca||||
        species|Blicca bjoerkna|Silver bream|Blicke|Brème bordelière|Blicca
      genus|Alburnus||||
        species|Alburnus alburnus|Bleak|Laube|Ablette|Alburno
      genus|Alburnoides||||
        species|Alburnoides bipunctatus|Spirlin|Schneider|Spirlin|
      genus|Chondrostoma||||
        species|Chondrostoma nasus|Nase|Nase|Nase commun|Naso comune
      genus|Squalius||||
        species|Squalius cephalus|Chub|Alet|Chevaine|Cavedano europeo
      genus|Leuciscus||||
        species|Leuciscus leuciscus|Dace|Hasel|Vandoise|Leucisco
      genus|Phoxinus||||
        species|Phoxinus phoxinus|Minnow|Elritze|Vairon|Sanguinerola
      genus|Rutilus||||
        species|Rutilus rutilus|Roach|Rotauge|Gardon|Rutilo
      genus|Scardinius||||
        species|Scardinius erythrophthalmus|Rudd|Rotfeder|Rotengle|Scardola europea
      genus|Rhodeus||||
        species|Rhodeus amarus|Bitterling|Bitterling|Bouvière|Rodeo amaro
    family|Nemacheilidae||||
      genus|Barbatula||||
        species|Barbatula barbatula|Stone loach|Schmerle|Loche franche|Cobite barbatello
  order|Perciformes|Perch-like fishes|Barschartige|Perciformes|Perciformi
    family|Percidae|Perches|Echte Barsche|Percidés|Percidi
      genus|Perca||||
        species|Perca fluviatilis|Perch|Flussbarsch|Perche|Pesce persico
      genus|Sander||||
        species|Sander lucioperca|Zander|Zander|Sandre|Lucioperca
      genus|Gymnocephalus||||
        species|Gymnocephalus cernua|Ruffe|Kaulbarsch|Grémille|Acerina
    family|Centrarchidae||||
      genus|Lepomis||||
        species|Lepomis gibbosus|Pumpkinseed|Sonnenbarsch|Perche soleil|Persico sole
  order|Scorpaeniformes||||
    family|Cottidae|Sculpins|Groppen|Chabots|Cottidi
      genus|Cottus||||
        species|Cottus gobio|Bullhead|Groppe|Chabot|Scazzone
  order|Gasterosteiformes||||
    family|Gasterosteidae|Sticklebacks|Stichlinge|Épinoches|Spinarelli
      genus|Gasterosteus||||
        species|Gasterosteus aculeatus|Three-spined stickleback|Dreistachliger Stichling|Épinoche|Spinarello
  order|Gadiformes|Cods and allies|Dorschartige|Gadiformes|Gadiformi
    family|Lotidae||||
      genus|Lota||||
        species|Lota lota|Burbot|Trüsche|Lotte|Bottatrice
  order|Siluriformes|Catfishes|Welsartige|Poissons-chats|Pesci gatto
    family|Siluridae||||
      genus|Silurus||||
        species|Silurus glanis|Wels catfish|Wels|Silure glane|Siluro
  order|Anguilliformes|Eels|Aalartige|Anguilliformes|Anguilliformi
    family|Anguillidae||||
      genus|Anguilla||||
        species|Anguilla anguilla|European eel|Aal|Anguille|Anguilla
class|Petromyzonti|Lampreys|Neunaugen|Lamproies|Lamprede
  order|Petromyzontiformes||||
    family|Petromyzontidae||||
      genus|Lampetra||||
        species|Lampetra planeri|Brook lamprey|Bachneunauge|Petite lamproie|Lampreda di ruscello
`;
