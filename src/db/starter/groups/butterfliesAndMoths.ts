export const BUTTERFLIES_AND_MOTHS = `
order|Lepidoptera|Butterflies and moths|Schmetterlinge|Papillons|Farfalle e falene
  family|Papilionidae|Swallowtails and apollos|Ritterfalter|Papilionidés|Papilionidi
    genus|Papilio||||
      species|Papilio machaon|Swallowtail|Schwalbenschwanz|Machaon|Macaone
    genus|Iphiclides||||
      species|Iphiclides podalirius|Scarce swallowtail|Segelfalter|Flambé|Podalirio
    genus|Parnassius||||
      species|Parnassius apollo|Apollo|Apollofalter|Apollon|Apollo
      species|Parnassius phoebus|Small apollo|Hochalpen-Apollo|Petit apollon|Febo
      species|Parnassius mnemosyne|Clouded apollo|Schwarzer Apollo|Semi-apollon|Mnemosine
  family|Pieridae|Whites and yellows|Weisslinge|Piérides|Pieridi
    genus|Pieris||||
      species|Pieris brassicae|Large white|Grosser Kohlweissling|Piéride du chou|Cavolaia maggiore
      species|Pieris rapae|Small white|Kleiner Kohlweissling|Piéride de la rave|Cavolaia minore
      species|Pieris napi|Green-veined white|Grünaderweissling|Piéride du navet|Pieride del navone
      species|Pieris bryoniae|Mountain green-veined white|Bergweissling|Piéride de l’arabette|
      species|Pieris mannii|Southern small white|Karstweissling|Piéride de l’ibéride|
    genus|Aporia||||
      species|Aporia crataegi|Black-veined white|Baumweissling|Gazé|Pieride del biancospino
    genus|Anthocharis||||
      species|Anthocharis cardamines|Orange-tip|Aurorafalter|Aurore|Aurora
    genus|Leptidea||||
      species|Leptidea sinapis|Wood white|Senfweissling|Piéride de la moutarde|Pieride della senape
    genus|Gonepteryx||||
      species|Gonepteryx rhamni|Brimstone|Zitronenfalter|Citron|Cedronella
    genus|Colias||||
      species|Colias croceus|Clouded yellow|Postillon|Souci|Crocea
      species|Colias hyale|Pale clouded yellow|Goldene Acht|Soufré|
      species|Colias phicomone|Mountain clouded yellow|Alpengelbling|Candide|
      species|Colias palaeno|Moorland clouded yellow|Hochmoorgelbling|Solitaire|
  family|Nymphalidae|Brush-footed butterflies|Edelfalter|Nymphalidés|Ninfalidi
    genus|Aglais||||
      species|Aglais io|Peacock|Tagpfauenauge|Paon-du-jour|Occhio di pavone
      species|Aglais urticae|Small tortoiseshell|Kleiner Fuchs|Petite tortue|Vanessa dell’ortica
    genus|Vanessa||||
      species|Vanessa atalanta|Red admiral|Admiral|Vulcain|Vulcano
      species|Vanessa cardui|Painted lady|Distelfalter|Belle-dame|Vanessa del cardo
    genus|Polygonia||||
      species|Polygonia c-album|Comma|C-Falter|Robert-le-diable|Vanessa c-bianco
    genus|Nymphalis||||
      species|Nymphalis antiopa|Camberwell beauty|Trauermantel|Morio|Antiopa
      species|Nymphalis polychloros|Large tortoiseshell|Grosser Fuchs|Grande tortue|Vanessa multicolore
    genus|Araschnia||||
      species|Araschnia levana|Map butterfly|Landkärtchen|Carte géographique|
    genus|Apatura||||
      species|Apatura iris|Purple emperor|Grosser Schillerfalter|Grand mars changeant|Iride
      species|Apatura ilia|Lesser purple emperor|Kleiner Schillerfalter|Petit mars changeant|Ilia
    genus|Limenitis||||
      species|Limenitis camilla|White admiral|Kleiner Eisvogel|Petit sylvain|Camilla
      species|Limenitis populi|Poplar admiral|Grosser Eisvogel|Grand sylvain|Ninfa del pioppo
    genus|Argynnis||||
      species|Argynnis paphia|Silver-washed fritillary|Kaisermantel|Tabac d’Espagne|Pafia
    genus|Speyeria||||
      species|Speyeria aglaja|Dark green fritillary|Grosser Perlmutterfalter|Grand nacré|Aglaia
    genus|Fabriciana||||
      species|Fabriciana adippe|High brown fritillary|Märzveilchenfalter|Moyen nacré|Adippe
      species|Fabriciana niobe|Niobe fritillary|Stiefmütterchen-Perlmutterfalter|Chiffre|Niobe
    genus|Issoria||||
      species|Issoria lathonia|Queen of Spain fritillary|Kleiner Perlmutterfalter|Petit nacré|Latonia
    genus|Brenthis||||
      species|Brenthis daphne|Marbled fritillary|Brombeer-Perlmutterfalter|Nacré de la ronce|Dafne
      species|Brenthis ino|Lesser marbled fritillary|Mädesüss-Perlmutterfalter|Nacré de la sanguisorbe|
    genus|Boloria||||
      species|Boloria euphrosyne|Pearl-bordered fritillary|Veilchen-Perlmutterfalter|Grand collier argenté|Eufrosine
      species|Boloria selene|Small pearl-bordered fritillary|Braunfleckiger Perlmutterfalter|Petit collier argenté|Selene
      species|Boloria titania|Titania’s fritillary|Natterwurz-Perlmutterfalter|Nacré porphyrin|Titania
      species|Boloria dia|Weaver’s fritillary|Hainveilchen-Perlmutterfalter|Petite violette|
      species|Boloria pales|Shepherd’s fritillary|Hochalpen-Perlmutterfalter|Nacré subalpin|
    genus|Melitaea||||
      species|Melitaea athalia|Heath fritillary|Wachtelweizen-Scheckenfalter|Mélitée du mélampyre|Atalia
      species|Melitaea didyma|Spotted fritillary|Roter Scheckenfalter|Mélitée orangée|Didima
      species|Melitaea cinxia|Glanville fritillary|Wegerich-Scheckenfalter|Mélitée du plantain|Cinzia
      species|Melitaea diamina|False heath fritillary|Baldrian-Scheckenfalter|Mélitée noirâtre|
      species|Melitaea phoebe|Knapweed fritillary|Flockenblumen-Scheckenfalter|Mélitée des centaurées|Febe
    genus|Euphydryas||||
      species|Euphydryas aurinia|Marsh fritillary|Skabiosen-Scheckenfalter|Damier de la succise|Aurinia
    genus|Melanargia||||
      species|Melanargia galathea|Marbled white|Schachbrettfalter|Demi-deuil|Galatea
    genus|Maniola||||
      species|Maniola jurtina|Meadow brown|Grosses Ochsenauge|Myrtil|
    genus|Aphantopus||||
      species|Aphantopus hyperantus|Ringlet|Brauner Waldvogel|Tristan|Iperanto
    genus|Pararge||||
      species|Pararge aegeria|Speckled wood|Waldbrettspiel|Tircis|Egeria
    genus|Lasiommata||||
      species|Lasiommata megera|Wall brown|Mauerfuchs|Mégère|Megera
      species|Lasiommata maera|Large wall brown|Braunauge|Némusien|
    genus|Lopinga||||
      species|Lopinga achine|Woodland brown|Gelbringfalter|Bacchante|Baccante
    genus|Coenonympha||||
      species|Coenonympha pamphilus|Small heath|Kleines Wiesenvögelchen|Fadet commun|Panfilo
      species|Coenonympha arcania|Pearly heath|Perlgrasfalter|Céphale|Arcania
      species|Coenonympha gardetta|Alpine heath|Alpen-Wiesenvögelchen|Satyrion|
    genus|Erebia|Mountain ringlets|Mohrenfalter|Moirés|Erebie
      species|Erebia aethiops|Scotch argus|Waldteufel|Moiré sylvicole|Etiope
      species|Erebia ligea|Arran brown|Weissbindiger Mohrenfalter|Moiré blanc-fascié|Ligea
      species|Erebia medusa|Woodland ringlet|Rundaugen-Mohrenfalter|Moiré franconien|Medusa
      species|Erebia euryale|Large ringlet|Weissbindiger Bergwald-Mohrenfalter|Moiré frange-pie|
      species|Erebia tyndarus|Swiss brassy ringlet|Schweizer Schillernder Mohrenfalter|Moiré cuivré|
      species|Erebia melampus|Lesser mountain ringlet|Kleiner Mohrenfalter|Moiré des pâturins|
      species|Erebia alberganus|Almond-eyed ringlet|Mandeläugiger Mohrenfalter|Moiré lancéolé|
      species|Erebia pandrose|Dewy ringlet|Graubrauner Mohrenfalter|Moiré cendré|
    genus|Hipparchia||||
      species|Hipparchia semele|Grayling|Ockerbindiger Samtfalter|Agreste|Semele
    genus|Brintesia||||
      species|Brintesia circe|Great banded grayling|Weisser Waldportier|Silène|Circe
    genus|Minois||||
      species|Minois dryas|Dryad|Blauauge|Dryade|Driade
    genus|Satyrus||||
      species|Satyrus ferula|Great sooty satyr|Weisskernauge|Grande coronide|
  family|Lycaenidae|Blues, coppers and hairstreaks|Bläulinge|Lycènes|Licenidi
    genus|Polyommatus||||
      species|Polyommatus icarus|Common blue|Hauhechel-Bläuling|Azuré commun|Icaro
      species|Polyommatus damon|Damon blue|Grünblauer Bläuling|Sablé du sainfoin|
    genus|Lysandra||||
      species|Lysandra bellargus|Adonis blue|Himmelblauer Bläuling|Azuré bleu céleste|Bellargo
      species|Lysandra coridon|Chalkhill blue|Silbergrüner Bläuling|Argus bleu-nacré|Coridone
    genus|Cyaniris||||
      species|Cyaniris semiargus|Mazarine blue|Violetter Waldbläuling|Demi-argus|Semiargo
    genus|Celastrina||||
      species|Celastrina argiolus|Holly blue|Faulbaum-Bläuling|Azuré des nerpruns|Celastrina
    genus|Cupido||||
      species|Cupido minimus|Small blue|Zwerg-Bläuling|Argus frêle|
      species|Cupido argiades|Short-tailed blue|Kurzschwänziger Bläuling|Azuré du trèfle|
    genus|Plebejus||||
      species|Plebejus argus|Silver-studded blue|Argus-Bläuling|Azuré de l’ajonc|Argo
    genus|Aricia||||
      species|Aricia agestis|Brown argus|Kleiner Sonnenröschen-Bläuling|Collier-de-corail|
      species|Aricia artaxerxes|Northern brown argus|Grosser Sonnenröschen-Bläuling|Argus de l’hélianthème|
    genus|Phengaris||||
      species|Phengaris arion|Large blue|Schwarzgefleckter Bläuling|Azuré du serpolet|Arione
    genus|Lycaena||||
      species|Lycaena phlaeas|Small copper|Kleiner Feuerfalter|Cuivré commun|Argo bronzeo
      species|Lycaena virgaureae|Scarce copper|Dukatenfalter|Cuivré de la verge-d’or|Licena della verga d’oro
      species|Lycaena tityrus|Sooty copper|Brauner Feuerfalter|Cuivré fuligineux|
      species|Lycaena hippothoe|Purple-edged copper|Lilagold-Feuerfalter|Cuivré écarlate|
    genus|Callophrys||||
      species|Callophrys rubi|Green hairstreak|Grüner Zipfelfalter|Thécla de la ronce|Tecla del rovo
    genus|Thecla||||
      species|Thecla betulae|Brown hairstreak|Nierenfleck|Thécla du bouleau|Tecla della betulla
    genus|Favonius||||
      species|Favonius quercus|Purple hairstreak|Blauer Eichen-Zipfelfalter|Thécla du chêne|Tecla della quercia
    genus|Satyrium||||
      species|Satyrium w-album|White-letter hairstreak|Ulmen-Zipfelfalter|Thécla de l’orme|Tecla dell’olmo
    genus|Agriades||||
      species|Agriades glandon|Glandon blue|Dunkler Alpenbläuling|Azuré des soldanelles|
    genus|Cacyreus||||
      species|Cacyreus marshalli|Geranium bronze|Pelargonien-Bläuling|Brun des pélargoniums|Licenide dei gerani
  family|Riodinidae|Metalmarks|Würfelfalter|Riodinidés|Riodinidi
    genus|Hamearis||||
      species|Hamearis lucina|Duke of Burgundy|Schlüsselblumen-Würfelfalter|Lucine|Lucina
  family|Hesperiidae|Skippers|Dickkopffalter|Hespéries|Esperidi
    genus|Ochlodes||||
      species|Ochlodes sylvanus|Large skipper|Rostfarbiger Dickkopffalter|Sylvaine|Silvano
    genus|Hesperia||||
      species|Hesperia comma|Silver-spotted skipper|Kommafalter|Virgule|
    genus|Thymelicus||||
      species|Thymelicus sylvestris|Small skipper|Braunkolbiger Braun-Dickkopffalter|Hespérie de la houque|
    genus|Erynnis||||
      species|Erynnis tages|Dingy skipper|Dunkler Dickkopffalter|Point-de-Hongrie|Tagete
    genus|Pyrgus||||
      species|Pyrgus malvae|Grizzled skipper|Kleiner Würfel-Dickkopffalter|Hespérie de la mauve|Esperia della malva
    genus|Carcharodus||||
      species|Carcharodus alceae|Mallow skipper|Malven-Dickkopffalter|Hespérie de l’alcée|
    genus|Carterocephalus||||
      species|Carterocephalus palaemon|Chequered skipper|Gelbwürfeliger Dickkopffalter|Hespérie du brome|
  family|Sphingidae|Hawk-moths|Schwärmer|Sphinx|Sfingi
    genus|Macroglossum||||
      species|Macroglossum stellatarum|Humming-bird hawk-moth|Taubenschwänzchen|Moro-sphinx|Sfinge del galio
    genus|Deilephila||||
      species|Deilephila elpenor|Elephant hawk-moth|Mittlerer Weinschwärmer|Grand sphinx de la vigne|Sfinge della vite
      species|Deilephila porcellus|Small elephant hawk-moth|Kleiner Weinschwärmer|Petit sphinx de la vigne|Piccola sfinge della vite
    genus|Sphinx||||
      species|Sphinx ligustri|Privet hawk-moth|Ligusterschwärmer|Sphinx du troène|Sfinge del ligustro
      species|Sphinx pinastri|Pine hawk-moth|Kiefernschwärmer|Sphinx du pin|Sfinge del pino
    genus|Agrius||||
      species|Agrius convolvuli|Convolvulus hawk-moth|Windenschwärmer|Sphinx du liseron|Sfinge del convolvolo
    genus|Acherontia||||
      species|Acherontia atropos|Death’s-head hawk-moth|Totenkopfschwärmer|Sphinx tête-de-mort|Sfinge testa di morto
    genus|Mimas||||
      species|Mimas tiliae|Lime hawk-moth|Lindenschwärmer|Sphinx du tilleul|Sfinge del tiglio
    genus|Laothoe||||
      species|Laothoe populi|Poplar hawk-moth|Pappelschwärmer|Sphinx du peuplier|Sfinge del pioppo
    genus|Hyles||||
      species|Hyles euphorbiae|Spurge hawk-moth|Wolfsmilchschwärmer|Sphinx de l’euphorbe|Sfinge dell’euforbia
  family|Saturniidae|Emperor moths|Pfauenspinner|Saturniidés|Saturnidi
    genus|Saturnia||||
      species|Saturnia pavonia|Emperor moth|Kleines Nachtpfauenauge|Petit paon de nuit|Pavonia minore
      species|Saturnia pyri|Giant peacock moth|Wiener Nachtpfauenauge|Grand paon de nuit|Saturnia del pero
    genus|Aglia||||
      species|Aglia tau|Tau emperor|Nagelfleck|Hachette|
  family|Lasiocampidae|Eggars|Glucken|Lasiocampidés|Lasiocampidi
    genus|Lasiocampa||||
      species|Lasiocampa quercus|Oak eggar|Eichenspinner|Bombyx du chêne|Bombice della quercia
    genus|Macrothylacia||||
      species|Macrothylacia rubi|Fox moth|Brombeerspinner|Bombyx de la ronce|Bombice del rovo
  family|Zygaenidae|Burnets and foresters|Widderchen|Zygènes|Zigene
    genus|Zygaena||||
      species|Zygaena filipendulae|Six-spot burnet|Sechsfleck-Widderchen|Zygène de la filipendule|Zigena della filipendula
      species|Zygaena carniolica|Crepuscular burnet|Esparsetten-Widderchen|Zygène du sainfoin|Zigena della Carniola
      species|Zygaena exulans|Mountain burnet|Hochalpen-Widderchen|Zygène des sommets|
  family|Erebidae|Tiger moths and allies|Bärenspinner und Verwandte|Érébidés|Erebidi
    genus|Arctia||||
      species|Arctia caja|Garden tiger|Brauner Bär|Écaille martre|Caia
    genus|Euplagia||||
      species|Euplagia quadripunctaria|Jersey tiger|Russischer Bär|Écaille chinée|Falena dell’edera
    genus|Callimorpha||||
      species|Callimorpha dominula|Scarlet tiger|Schönbär|Écaille marbrée|
    genus|Tyria||||
      species|Tyria jacobaeae|Cinnabar|Jakobskrautbär|Goutte-de-sang|
    genus|Lymantria||||
      species|Lymantria dispar|Gypsy moth|Schwammspinner|Bombyx disparate|Bombice dispari
      species|Lymantria monacha|Black arches|Nonne|Nonne|Monaca
    genus|Calliteara||||
      species|Calliteara pudibunda|Pale tussock|Buchen-Streckfuss|Pudibonde|Pudibonda
    genus|Catocala||||
      species|Catocala nupta|Red underwing|Rotes Ordensband|Mariée|
    genus|Amata||||
      species|Amata phegea|Nine-spotted moth|Weissfleck-Widderchen|Sphinx du pissenlit|Fegea
    genus|Phragmatobia||||
      species|Phragmatobia fuliginosa|Ruby tiger|Zimtbär|Écaille cramoisie|
  family|Noctuidae|Owlet moths|Eulenfalter|Noctuelles|Nottue
    genus|Autographa||||
      species|Autographa gamma|Silver Y|Gammaeule|Gamma|Plusia gamma
    genus|Noctua||||
      species|Noctua pronuba|Large yellow underwing|Hausmutter|Hibou|
    genus|Acronicta||||
      species|Acronicta rumicis|Knot grass|Ampfer-Rindeneule|Noctuelle de la patience|
    genus|Agrotis||||
      species|Agrotis ipsilon|Dark sword-grass|Ypsiloneule|Noctuelle baignée|Nottua dei seminati
  family|Notodontidae|Prominents|Zahnspinner|Notodontidés|Notodontidi
    genus|Thaumetopoea||||
      species|Thaumetopoea pityocampa|Pine processionary|Pinien-Prozessionsspinner|Processionnaire du pin|Processionaria del pino
      species|Thaumetopoea processionea|Oak processionary|Eichen-Prozessionsspinner|Processionnaire du chêne|Processionaria della quercia
    genus|Phalera||||
      species|Phalera bucephala|Buff-tip|Mondvogel|Bucéphale|Bucefala
    genus|Cerura||||
      species|Cerura vinula|Puss moth|Grosser Gabelschwanz|Grande queue fourchue|Vinula
  family|Geometridae|Geometer moths|Spanner|Géomètres|Geometridi
    genus|Biston||||
      species|Biston betularia|Peppered moth|Birkenspanner|Phalène du bouleau|Falena delle betulle
    genus|Operophtera||||
      species|Operophtera brumata|Winter moth|Kleiner Frostspanner|Phalène brumeuse|Falena invernale
    genus|Chiasmia||||
      species|Chiasmia clathrata|Latticed heath|Gitterspanner|Géomètre à barreaux|
    genus|Odezia||||
      species|Odezia atrata|Chimney sweeper|Schwarzspanner|Ramoneur|
    genus|Opisthograptis||||
      species|Opisthograptis luteolata|Brimstone moth|Gelbspanner|Citronnelle rouillée|
    genus|Peribatodes||||
      species|Peribatodes rhomboidaria|Willow beauty|Rauten-Rindenspanner|Boarmie rhomboïdale|
  family|Cossidae|Goat and leopard moths|Holzbohrer|Cossidés|Cossidi
    genus|Cossus||||
      species|Cossus cossus|Goat moth|Weidenbohrer|Cossus gâte-bois|Rodilegno rosso
    genus|Zeuzera||||
      species|Zeuzera pyrina|Leopard moth|Blausieb|Zeuzère du poirier|Rodilegno giallo
  family|Crambidae|Grass moths|Rüsselzünsler|Crambidés|Crambidi
    genus|Cydalima||||
      species|Cydalima perspectalis|Box-tree moth|Buchsbaumzünsler|Pyrale du buis|Piralide del bosso
`;
