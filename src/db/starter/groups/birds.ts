export const BIRDS = `
class|Aves|Birds|Vögel|Oiseaux|Uccelli
  order|Anseriformes|Waterfowl|Gänsevögel|Ansériformes|Anseriformi
    family|Anatidae|Ducks, geese and swans|Entenvögel|Canards, oies et cygnes|Anatre, oche e cigni
      genus|Cygnus|Swans|Schwäne|Cygnes|Cigni
        species|Cygnus olor|Mute swan|Höckerschwan|Cygne tuberculé|Cigno reale
        species|Cygnus cygnus|Whooper swan|Singschwan|Cygne chanteur|Cigno selvatico
      genus|Anser||||
        species|Anser anser|Greylag goose|Graugans|Oie cendrée|Oca selvatica
        species|Anser fabalis|Bean goose|Saatgans|Oie des moissons|Oca granaiola
        species|Anser albifrons|White-fronted goose|Blässgans|Oie rieuse|Oca lombardella
      genus|Branta||||
        species|Branta canadensis|Canada goose|Kanadagans|Bernache du Canada|Oca del Canada
      genus|Alopochen||||
        species|Alopochen aegyptiaca|Egyptian goose|Nilgans|Ouette d’Égypte|Oca egiziana
      genus|Tadorna||||
        species|Tadorna ferruginea|Ruddy shelduck|Rostgans|Tadorne casarca|Casarca
        species|Tadorna tadorna|Common shelduck|Brandgans|Tadorne de Belon|Volpoca
      genus|Aix||||
        species|Aix galericulata|Mandarin duck|Mandarinente|Canard mandarin|Anatra mandarina
      genus|Anas||||
        species|Anas platyrhynchos|Mallard|Stockente|Canard colvert|Germano reale
        species|Anas crecca|Eurasian teal|Krickente|Sarcelle d’hiver|Alzavola
        species|Anas acuta|Northern pintail|Spiessente|Canard pilet|Codone
      genus|Mareca||||
        species|Mareca penelope|Eurasian wigeon|Pfeifente|Canard siffleur|Fischione
        species|Mareca strepera|Gadwall|Schnatterente|Canard chipeau|Canapiglia
      genus|Spatula||||
        species|Spatula clypeata|Northern shoveler|Löffelente|Canard souchet|Mestolone
        species|Spatula querquedula|Garganey|Knäkente|Sarcelle d’été|Marzaiola
      genus|Netta||||
        species|Netta rufina|Red-crested pochard|Kolbenente|Nette rousse|Fistione turco
      genus|Aythya||||
        species|Aythya ferina|Common pochard|Tafelente|Fuligule milouin|Moriglione
        species|Aythya fuligula|Tufted duck|Reiherente|Fuligule morillon|Moretta
        species|Aythya nyroca|Ferruginous duck|Moorente|Fuligule nyroca|Moretta tabaccata
        species|Aythya marila|Greater scaup|Bergente|Fuligule milouinan|Moretta grigia
      genus|Somateria||||
        species|Somateria mollissima|Common eider|Eiderente|Eider à duvet|Edredone
      genus|Melanitta||||
        species|Melanitta fusca|Velvet scoter|Samtente|Macreuse brune|Orco marino
        species|Melanitta nigra|Common scoter|Trauerente|Macreuse noire|Orchetto marino
      genus|Bucephala||||
        species|Bucephala clangula|Common goldeneye|Schellente|Garrot à œil d’or|Quattrocchi
      genus|Mergellus||||
        species|Mergellus albellus|Smew|Zwergsäger|Harle piette|Pesciaiola
      genus|Mergus||||
        species|Mergus merganser|Goosander|Gänsesäger|Harle bièvre|Smergo maggiore
        species|Mergus serrator|Red-breasted merganser|Mittelsäger|Harle huppé|Smergo minore
      genus|Clangula||||
        species|Clangula hyemalis|Long-tailed duck|Eisente|Harelde boréale|Moretta codona
  order|Galliformes|Gamebirds|Hühnervögel|Galliformes|Galliformi
    family|Phasianidae|Pheasants and grouse|Fasanenartige|Phasianidés|Fasianidi
      genus|Tetrastes||||
        species|Tetrastes bonasia|Hazel grouse|Haselhuhn|Gélinotte des bois|Francolino di monte
      genus|Lagopus||||
        species|Lagopus muta|Rock ptarmigan|Alpenschneehuhn|Lagopède alpin|Pernice bianca
      genus|Lyrurus||||
        species|Lyrurus tetrix|Black grouse|Birkhuhn|Tétras lyre|Fagiano di monte
      genus|Tetrao||||
        species|Tetrao urogallus|Western capercaillie|Auerhuhn|Grand tétras|Gallo cedrone
      genus|Alectoris||||
        species|Alectoris graeca|Rock partridge|Steinhuhn|Perdrix bartavelle|Coturnice
      genus|Perdix||||
        species|Perdix perdix|Grey partridge|Rebhuhn|Perdrix grise|Starna
      genus|Coturnix||||
        species|Coturnix coturnix|Common quail|Wachtel|Caille des blés|Quaglia
      genus|Phasianus||||
        species|Phasianus colchicus|Common pheasant|Jagdfasan|Faisan de Colchide|Fagiano comune
  order|Gaviiformes|Divers|Seetaucher|Plongeons|Strolaghe
    family|Gaviidae||||
      genus|Gavia||||
        species|Gavia arctica|Black-throated diver|Prachttaucher|Plongeon arctique|Strolaga mezzana
        species|Gavia stellata|Red-throated diver|Sterntaucher|Plongeon catmarin|Strolaga minore
        species|Gavia immer|Great northern diver|Eistaucher|Plongeon imbrin|Strolaga maggiore
  order|Podicipediformes|Grebes|Lappentaucher|Grèbes|Svassi
    family|Podicipedidae||||
      genus|Tachybaptus||||
        species|Tachybaptus ruficollis|Little grebe|Zwergtaucher|Grèbe castagneux|Tuffetto
      genus|Podiceps||||
        species|Podiceps cristatus|Great crested grebe|Haubentaucher|Grèbe huppé|Svasso maggiore
        species|Podiceps nigricollis|Black-necked grebe|Schwarzhalstaucher|Grèbe à cou noir|Svasso piccolo
        species|Podiceps grisegena|Red-necked grebe|Rothalstaucher|Grèbe jougris|Svasso collorosso
        species|Podiceps auritus|Slavonian grebe|Ohrentaucher|Grèbe esclavon|Svasso cornuto
  order|Suliformes|Cormorants and allies|Ruderfüsser|Suliformes|Suliformi
    family|Phalacrocoracidae|Cormorants|Kormorane|Cormorans|Cormorani
      genus|Phalacrocorax||||
        species|Phalacrocorax carbo|Great cormorant|Kormoran|Grand cormoran|Cormorano
  order|Pelecaniformes|Herons and allies|Pelikanvögel|Pélécaniformes|Pelecaniformi
    family|Ardeidae|Herons|Reiher|Hérons|Aironi
      genus|Ardea||||
        species|Ardea cinerea|Grey heron|Graureiher|Héron cendré|Airone cenerino
        species|Ardea purpurea|Purple heron|Purpurreiher|Héron pourpré|Airone rosso
        species|Ardea alba|Great white egret|Silberreiher|Grande aigrette|Airone bianco maggiore
      genus|Egretta||||
        species|Egretta garzetta|Little egret|Seidenreiher|Aigrette garzette|Garzetta
      genus|Bubulcus||||
        species|Bubulcus ibis|Cattle egret|Kuhreiher|Héron garde-bœufs|Airone guardabuoi
      genus|Nycticorax||||
        species|Nycticorax nycticorax|Night heron|Nachtreiher|Bihoreau gris|Nitticora
      genus|Botaurus||||
        species|Botaurus stellaris|Eurasian bittern|Rohrdommel|Butor étoilé|Tarabuso
      genus|Ixobrychus||||
        species|Ixobrychus minutus|Little bittern|Zwergdommel|Blongios nain|Tarabusino
      genus|Ardeola||||
        species|Ardeola ralloides|Squacco heron|Rallenreiher|Crabier chevelu|Sgarza ciuffetto
    family|Threskiornithidae|Ibises and spoonbills|Ibisse und Löffler|Ibis et spatules|Ibis e spatole
      genus|Platalea||||
        species|Platalea leucorodia|Eurasian spoonbill|Löffler|Spatule blanche|Spatola
  order|Ciconiiformes|Storks|Störche|Cigognes|Cicogne
    family|Ciconiidae||||
      genus|Ciconia||||
        species|Ciconia ciconia|White stork|Weissstorch|Cigogne blanche|Cicogna bianca
        species|Ciconia nigra|Black stork|Schwarzstorch|Cigogne noire|Cicogna nera
  order|Accipitriformes|Birds of prey|Greifvögel|Rapaces diurnes|Rapaci diurni
    family|Accipitridae|Hawks, eagles and vultures|Habichtartige|Accipitridés|Accipitridi
      genus|Pernis||||
        species|Pernis apivorus|European honey buzzard|Wespenbussard|Bondrée apivore|Falco pecchiaiolo
      genus|Milvus|Kites|Milane|Milans|Nibbi
        species|Milvus milvus|Red kite|Rotmilan|Milan royal|Nibbio reale
        species|Milvus migrans|Black kite|Schwarzmilan|Milan noir|Nibbio bruno
      genus|Gypaetus||||
        species|Gypaetus barbatus|Bearded vulture|Bartgeier|Gypaète barbu|Gipeto
      genus|Gyps||||
        species|Gyps fulvus|Griffon vulture|Gänsegeier|Vautour fauve|Grifone
      genus|Circaetus||||
        species|Circaetus gallicus|Short-toed snake eagle|Schlangenadler|Circaète Jean-le-Blanc|Biancone
      genus|Circus|Harriers|Weihen|Busards|Albanelle
        species|Circus aeruginosus|Western marsh harrier|Rohrweihe|Busard des roseaux|Falco di palude
        species|Circus cyaneus|Hen harrier|Kornweihe|Busard Saint-Martin|Albanella reale
        species|Circus pygargus|Montagu’s harrier|Wiesenweihe|Busard cendré|Albanella minore
      genus|Accipiter||||
        species|Accipiter gentilis|Northern goshawk|Habicht|Autour des palombes|Astore
        species|Accipiter nisus|Eurasian sparrowhawk|Sperber|Épervier d’Europe|Sparviere
      genus|Buteo|Buzzards|Bussarde|Buses|Poiane
        species|Buteo buteo|Common buzzard|Mäusebussard|Buse variable|Poiana
      genus|Aquila||||
        species|Aquila chrysaetos|Golden eagle|Steinadler|Aigle royal|Aquila reale
      genus|Haliaeetus||||
        species|Haliaeetus albicilla|White-tailed eagle|Seeadler|Pygargue à queue blanche|Aquila di mare
    family|Pandionidae||||
      genus|Pandion||||
        species|Pandion haliaetus|Osprey|Fischadler|Balbuzard pêcheur|Falco pescatore
  order|Falconiformes|Falcons and allies|Falkenartige|Falconiformes|Falconiformi
    family|Falconidae||||
      genus|Falco|Falcons|Falken|Faucons|Falchi
        species|Falco tinnunculus|Common kestrel|Turmfalke|Faucon crécerelle|Gheppio
        species|Falco subbuteo|Eurasian hobby|Baumfalke|Faucon hobereau|Lodolaio
        species|Falco peregrinus|Peregrine falcon|Wanderfalke|Faucon pèlerin|Falco pellegrino
        species|Falco columbarius|Merlin|Merlin|Faucon émerillon|Smeriglio
        species|Falco vespertinus|Red-footed falcon|Rotfussfalke|Faucon kobez|Falco cuculo
  order|Gruiformes|Cranes and rails|Kranichvögel|Gruiformes|Gruiformi
    family|Rallidae|Rails|Rallen|Rallidés|Rallidi
      genus|Rallus||||
        species|Rallus aquaticus|Water rail|Wasserralle|Râle d’eau|Porciglione
      genus|Porzana||||
        species|Porzana porzana|Spotted crake|Tüpfelsumpfhuhn|Marouette ponctuée|Voltolino
      genus|Crex||||
        species|Crex crex|Corncrake|Wachtelkönig|Râle des genêts|Re di quaglie
      genus|Gallinula||||
        species|Gallinula chloropus|Common moorhen|Teichhuhn|Gallinule poule-d’eau|Gallinella d’acqua
      genus|Fulica||||
        species|Fulica atra|Eurasian coot|Blässhuhn|Foulque macroule|Folaga
    family|Gruidae|Cranes|Kraniche|Grues|Gru
      genus|Grus||||
        species|Grus grus|Common crane|Kranich|Grue cendrée|Gru cenerina
  order|Charadriiformes|Waders and gulls|Regenpfeiferartige|Limicoles et laridés|Limicoli e gabbiani
    family|Recurvirostridae||||
      genus|Himantopus||||
        species|Himantopus himantopus|Black-winged stilt|Stelzenläufer|Échasse blanche|Cavaliere d’Italia
      genus|Recurvirostra||||
        species|Recurvirostra avosetta|Pied avocet|Säbelschnäbler|Avocette élégante|Avocetta
    family|Charadriidae|Plovers|Regenpfeifer|Pluviers et vanneaux|Caradridi
      genus|Vanellus||||
        species|Vanellus vanellus|Northern lapwing|Kiebitz|Vanneau huppé|Pavoncella
      genus|Charadrius||||
        species|Charadrius dubius|Little ringed plover|Flussregenpfeifer|Petit gravelot|Corriere piccolo
        species|Charadrius hiaticula|Common ringed plover|Sandregenpfeifer|Grand gravelot|Corriere grosso
        species|Charadrius morinellus|Eurasian dotterel|Mornellregenpfeifer|Pluvier guignard|Piviere tortolino
      genus|Pluvialis||||
        species|Pluvialis apricaria|European golden plover|Goldregenpfeifer|Pluvier doré|Piviere dorato
        species|Pluvialis squatarola|Grey plover|Kiebitzregenpfeifer|Pluvier argenté|Pivieressa
    family|Haematopodidae||||
      genus|Haematopus||||
        species|Haematopus ostralegus|Eurasian oystercatcher|Austernfischer|Huîtrier pie|Beccaccia di mare
    family|Scolopacidae|Sandpipers and snipes|Schnepfenvögel|Scolopacidés|Scolopacidi
      genus|Scolopax||||
        species|Scolopax rusticola|Eurasian woodcock|Waldschnepfe|Bécasse des bois|Beccaccia
      genus|Gallinago||||
        species|Gallinago gallinago|Common snipe|Bekassine|Bécassine des marais|Beccaccino
      genus|Numenius||||
        species|Numenius arquata|Eurasian curlew|Grosser Brachvogel|Courlis cendré|Chiurlo maggiore
        species|Numenius phaeopus|Whimbrel|Regenbrachvogel|Courlis corlieu|Chiurlo piccolo
      genus|Limosa||||
        species|Limosa limosa|Black-tailed godwit|Uferschnepfe|Barge à queue noire|Pittima reale
        species|Limosa lapponica|Bar-tailed godwit|Pfuhlschnepfe|Barge rousse|Pittima minore
      genus|Actitis||||
        species|Actitis hypoleucos|Common sandpiper|Flussuferläufer|Chevalier guignette|Piro piro piccolo
      genus|Tringa||||
        species|Tringa ochropus|Green sandpiper|Waldwasserläufer|Chevalier culblanc|Piro piro culbianco
        species|Tringa glareola|Wood sandpiper|Bruchwasserläufer|Chevalier sylvain|Piro piro boschereccio
        species|Tringa nebularia|Common greenshank|Grünschenkel|Chevalier aboyeur|Pantana
        species|Tringa totanus|Common redshank|Rotschenkel|Chevalier gambette|Pettegola
        species|Tringa erythropus|Spotted redshank|Dunkler Wasserläufer|Chevalier arlequin|Totano moro
      genus|Calidris||||
        species|Calidris alpina|Dunlin|Alpenstrandläufer|Bécasseau variable|Piovanello pancianera
        species|Calidris minuta|Little stint|Zwergstrandläufer|Bécasseau minute|Gambecchio comune
        species|Calidris pugnax|Ruff|Kampfläufer|Combattant varié|Combattente
        species|Calidris alba|Sanderling|Sanderling|Bécasseau sanderling|Piovanello tridattilo
        species|Calidris canutus|Red knot|Knutt|Bécasseau maubèche|Piovanello maggiore
        species|Calidris ferruginea|Curlew sandpiper|Sichelstrandläufer|Bécasseau cocorli|Piovanello comune
        species|Calidris temminckii|Temminck’s stint|Temminckstrandläufer|Bécasseau de Temminck|Gambecchio nano
      genus|Arenaria||||
        species|Arenaria interpres|Ruddy turnstone|Steinwälzer|Tournepierre à collier|Voltapietre
      genus|Lymnocryptes||||
        species|Lymnocryptes minimus|Jack snipe|Zwergschnepfe|Bécassine sourde|Frullino
    family|Laridae|Gulls and terns|Möwen und Seeschwalben|Mouettes, goélands et sternes|Gabbiani e sterne
      genus|Chroicocephalus||||
        species|Chroicocephalus ridibundus|Black-headed gull|Lachmöwe|Mouette rieuse|Gabbiano comune
      genus|Hydrocoloeus||||
        species|Hydrocoloeus minutus|Little gull|Zwergmöwe|Mouette pygmée|Gabbianello
      genus|Ichthyaetus||||
        species|Ichthyaetus melanocephalus|Mediterranean gull|Schwarzkopfmöwe|Mouette mélanocéphale|Gabbiano corallino
      genus|Larus||||
        species|Larus michahellis|Yellow-legged gull|Mittelmeermöwe|Goéland leucophée|Gabbiano reale
        species|Larus canus|Common gull|Sturmmöwe|Goéland cendré|Gavina
        species|Larus fuscus|Lesser black-backed gull|Heringsmöwe|Goéland brun|Zafferano
        species|Larus cachinnans|Caspian gull|Steppenmöwe|Goéland pontique|Gabbiano reale pontico
        species|Larus argentatus|Herring gull|Silbermöwe|Goéland argenté|Gabbiano reale nordico
        species|Larus marinus|Great black-backed gull|Mantelmöwe|Goéland marin|Mugnaiaccio
      genus|Sterna||||
        species|Sterna hirundo|Common tern|Flussseeschwalbe|Sterne pierregarin|Sterna comune
      genus|Chlidonias||||
        species|Chlidonias niger|Black tern|Trauerseeschwalbe|Guifette noire|Mignattino comune
        species|Chlidonias hybrida|Whiskered tern|Weissbartseeschwalbe|Guifette moustac|Mignattino piombato
        species|Chlidonias leucopterus|White-winged tern|Weissflügelseeschwalbe|Guifette leucoptère|Mignattino alibianche
      genus|Hydroprogne||||
        species|Hydroprogne caspia|Caspian tern|Raubseeschwalbe|Sterne caspienne|Sterna maggiore
  order|Columbiformes|Pigeons and doves|Tauben|Pigeons et tourterelles|Colombi e tortore
    family|Columbidae||||
      genus|Columba||||
        species|Columba palumbus|Common wood pigeon|Ringeltaube|Pigeon ramier|Colombaccio
        species|Columba oenas|Stock dove|Hohltaube|Pigeon colombin|Colombella
        species|Columba livia|Feral pigeon|Strassentaube|Pigeon biset|Piccione domestico
      genus|Streptopelia||||
        species|Streptopelia decaocto|Eurasian collared dove|Türkentaube|Tourterelle turque|Tortora dal collare
        species|Streptopelia turtur|European turtle dove|Turteltaube|Tourterelle des bois|Tortora selvatica
  order|Cuculiformes|Cuckoos|Kuckucksvögel|Coucous|Cuculi
    family|Cuculidae||||
      genus|Cuculus||||
        species|Cuculus canorus|Common cuckoo|Kuckuck|Coucou gris|Cuculo
  order|Strigiformes|Owls|Eulen|Rapaces nocturnes|Rapaci notturni
    family|Tytonidae|Barn owls|Schleiereulen|Effraies|Titonidi
      genus|Tyto||||
        species|Tyto alba|Barn owl|Schleiereule|Effraie des clochers|Barbagianni
    family|Strigidae|Typical owls|Eigentliche Eulen|Chouettes et hiboux|Gufi e civette
      genus|Strix||||
        species|Strix aluco|Tawny owl|Waldkauz|Chouette hulotte|Allocco
      genus|Bubo||||
        species|Bubo bubo|Eurasian eagle-owl|Uhu|Grand-duc d’Europe|Gufo reale
      genus|Asio||||
        species|Asio otus|Long-eared owl|Waldohreule|Hibou moyen-duc|Gufo comune
        species|Asio flammeus|Short-eared owl|Sumpfohreule|Hibou des marais|Gufo di palude
      genus|Athene||||
        species|Athene noctua|Little owl|Steinkauz|Chevêche d’Athéna|Civetta
      genus|Aegolius||||
        species|Aegolius funereus|Tengmalm’s owl|Raufusskauz|Chouette de Tengmalm|Civetta capogrosso
      genus|Glaucidium||||
        species|Glaucidium passerinum|Eurasian pygmy owl|Sperlingskauz|Chevêchette d’Europe|Civetta nana
      genus|Otus||||
        species|Otus scops|Eurasian scops owl|Zwergohreule|Petit-duc scops|Assiolo
  order|Caprimulgiformes|Nightjars|Nachtschwalben|Engoulevents|Caprimulgiformi
    family|Caprimulgidae||||
      genus|Caprimulgus||||
        species|Caprimulgus europaeus|European nightjar|Ziegenmelker|Engoulevent d’Europe|Succiacapre
  order|Apodiformes|Swifts and allies|Seglervögel|Apodiformes|Apodiformi
    family|Apodidae|Swifts|Segler|Martinets|Rondoni
      genus|Apus||||
        species|Apus apus|Common swift|Mauersegler|Martinet noir|Rondone comune
        species|Apus pallidus|Pallid swift|Fahlsegler|Martinet pâle|Rondone pallido
      genus|Tachymarptis||||
        species|Tachymarptis melba|Alpine swift|Alpensegler|Martinet à ventre blanc|Rondone maggiore
  order|Coraciiformes|Kingfishers and bee-eaters|Rackenvögel|Coraciiformes|Coraciformi
    family|Alcedinidae|Kingfishers|Eisvögel|Martins-pêcheurs|Martin pescatori
      genus|Alcedo||||
        species|Alcedo atthis|Common kingfisher|Eisvogel|Martin-pêcheur d’Europe|Martin pescatore
    family|Meropidae|Bee-eaters|Spinte|Guêpiers|Gruccioni
      genus|Merops||||
        species|Merops apiaster|European bee-eater|Bienenfresser|Guêpier d’Europe|Gruccione
    family|Coraciidae|Rollers|Racken|Rolliers|Ghiandaie marine
      genus|Coracias||||
        species|Coracias garrulus|European roller|Blauracke|Rollier d’Europe|Ghiandaia marina
  order|Bucerotiformes|Hoopoes and hornbills|Hornvögel und Hopfe|Bucérotiformes|Bucerotiformi
    family|Upupidae||||
      genus|Upupa||||
        species|Upupa epops|Eurasian hoopoe|Wiedehopf|Huppe fasciée|Upupa
  order|Piciformes|Woodpeckers and allies|Spechtvögel|Piciformes|Piciformi
    family|Picidae|Woodpeckers|Spechte|Pics|Picchi
      genus|Jynx||||
        species|Jynx torquilla|Eurasian wryneck|Wendehals|Torcol fourmilier|Torcicollo
      genus|Picus||||
        species|Picus viridis|European green woodpecker|Grünspecht|Pic vert|Picchio verde
        species|Picus canus|Grey-headed woodpecker|Grauspecht|Pic cendré|Picchio cenerino
      genus|Dryocopus||||
        species|Dryocopus martius|Black woodpecker|Schwarzspecht|Pic noir|Picchio nero
      genus|Dendrocopos||||
        species|Dendrocopos major|Great spotted woodpecker|Buntspecht|Pic épeiche|Picchio rosso maggiore
        species|Dendrocopos leucotos|White-backed woodpecker|Weissrückenspecht|Pic à dos blanc|Picchio dorsobianco
      genus|Dendrocoptes||||
        species|Dendrocoptes medius|Middle spotted woodpecker|Mittelspecht|Pic mar|Picchio rosso mezzano
      genus|Dryobates||||
        species|Dryobates minor|Lesser spotted woodpecker|Kleinspecht|Pic épeichette|Picchio rosso minore
      genus|Picoides||||
        species|Picoides tridactylus|Three-toed woodpecker|Dreizehenspecht|Pic tridactyle|Picchio tridattilo
  order|Passeriformes|Perching birds|Sperlingsvögel|Passereaux|Passeriformi
    family|Oriolidae||||
      genus|Oriolus||||
        species|Oriolus oriolus|Eurasian golden oriole|Pirol|Loriot d’Europe|Rigogolo
    family|Laniidae|Shrikes|Würger|Pies-grièches|Averle
      genus|Lanius||||
        species|Lanius collurio|Red-backed shrike|Neuntöter|Pie-grièche écorcheur|Averla piccola
        species|Lanius excubitor|Great grey shrike|Raubwürger|Pie-grièche grise|Averla maggiore
        species|Lanius senator|Woodchat shrike|Rotkopfwürger|Pie-grièche à tête rousse|Averla capirossa
    family|Corvidae|Crows and jays|Rabenvögel|Corvidés|Corvidi
      genus|Garrulus||||
        species|Garrulus glandarius|Eurasian jay|Eichelhäher|Geai des chênes|Ghiandaia
      genus|Pica||||
        species|Pica pica|Eurasian magpie|Elster|Pie bavarde|Gazza
      genus|Nucifraga||||
        species|Nucifraga caryocatactes|Spotted nutcracker|Tannenhäher|Cassenoix moucheté|Nocciolaia
      genus|Pyrrhocorax||||
        species|Pyrrhocorax graculus|Alpine chough|Alpendohle|Chocard à bec jaune|Gracchio alpino
        species|Pyrrhocorax pyrrhocorax|Red-billed chough|Alpenkrähe|Crave à bec rouge|Gracchio corallino
      genus|Coloeus||||
        species|Coloeus monedula|Western jackdaw|Dohle|Choucas des tours|Taccola
      genus|Corvus||||
        species|Corvus frugilegus|Rook|Saatkrähe|Corbeau freux|Corvo comune
        species|Corvus corone|Carrion crow|Rabenkrähe|Corneille noire|Cornacchia nera
        species|Corvus cornix|Hooded crow|Nebelkrähe|Corneille mantelée|Cornacchia grigia
        species|Corvus corax|Common raven|Kolkrabe|Grand corbeau|Corvo imperiale
    family|Bombycillidae||||
      genus|Bombycilla||||
        species|Bombycilla garrulus|Bohemian waxwing|Seidenschwanz|Jaseur boréal|Beccofrusone
    family|Paridae|Tits|Meisen|Mésanges|Cince
      genus|Parus||||
        species|Parus major|Great tit|Kohlmeise|Mésange charbonnière|Cinciallegra
      genus|Cyanistes||||
        species|Cyanistes caeruleus|Blue tit|Blaumeise|Mésange bleue|Cinciarella
      genus|Periparus||||
        species|Periparus ater|Coal tit|Tannenmeise|Mésange noire|Cincia mora
      genus|Lophophanes||||
        species|Lophophanes cristatus|Crested tit|Haubenmeise|Mésange huppée|Cincia dal ciuffo
      genus|Poecile||||
        species|Poecile palustris|Marsh tit|Sumpfmeise|Mésange nonnette|Cincia bigia
        species|Poecile montanus|Willow tit|Weidenmeise|Mésange boréale|Cincia alpestre
    family|Remizidae||||
      genus|Remiz||||
        species|Remiz pendulinus|Eurasian penduline tit|Beutelmeise|Rémiz penduline|Pendolino
    family|Panuridae||||
      genus|Panurus||||
        species|Panurus biarmicus|Bearded tit|Bartmeise|Panure à moustaches|Basettino
    family|Aegithalidae||||
      genus|Aegithalos||||
        species|Aegithalos caudatus|Long-tailed tit|Schwanzmeise|Mésange à longue queue|Codibugnolo
    family|Alaudidae|Larks|Lerchen|Alouettes|Allodole
      genus|Alauda||||
        species|Alauda arvensis|Eurasian skylark|Feldlerche|Alouette des champs|Allodola
      genus|Lullula||||
        species|Lullula arborea|Woodlark|Heidelerche|Alouette lulu|Tottavilla
    family|Hirundinidae|Swallows and martins|Schwalben|Hirondelles|Rondini
      genus|Hirundo||||
        species|Hirundo rustica|Barn swallow|Rauchschwalbe|Hirondelle rustique|Rondine
      genus|Delichon||||
        species|Delichon urbicum|House martin|Mehlschwalbe|Hirondelle de fenêtre|Balestruccio
      genus|Riparia||||
        species|Riparia riparia|Sand martin|Uferschwalbe|Hirondelle de rivage|Topino
      genus|Ptyonoprogne||||
        species|Ptyonoprogne rupestris|Eurasian crag martin|Felsenschwalbe|Hirondelle de rochers|Rondine montana
    family|Cettiidae||||
      genus|Cettia||||
        species|Cettia cetti|Cetti’s warbler|Seidensänger|Bouscarle de Cetti|Usignolo di fiume
    family|Phylloscopidae|Leaf warblers|Laubsänger|Pouillots|Luì
      genus|Phylloscopus||||
        species|Phylloscopus collybita|Common chiffchaff|Zilpzalp|Pouillot véloce|Luì piccolo
        species|Phylloscopus trochilus|Willow warbler|Fitis|Pouillot fitis|Luì grosso
        species|Phylloscopus sibilatrix|Wood warbler|Waldlaubsänger|Pouillot siffleur|Luì verde
        species|Phylloscopus bonelli|Western Bonelli’s warbler|Berglaubsänger|Pouillot de Bonelli|Luì bianco
    family|Acrocephalidae|Reed warblers|Rohrsängerartige|Rousserolles et hypolaïs|Acrocefalidi
      genus|Acrocephalus||||
        species|Acrocephalus scirpaceus|Common reed warbler|Teichrohrsänger|Rousserolle effarvatte|Cannaiola comune
        species|Acrocephalus palustris|Marsh warbler|Sumpfrohrsänger|Rousserolle verderolle|Cannaiola verdognola
        species|Acrocephalus arundinaceus|Great reed warbler|Drosselrohrsänger|Rousserolle turdoïde|Cannareccione
        species|Acrocephalus schoenobaenus|Sedge warbler|Schilfrohrsänger|Phragmite des joncs|Forapaglie comune
      genus|Hippolais||||
        species|Hippolais icterina|Icterine warbler|Gelbspötter|Hypolaïs ictérine|Canapino maggiore
        species|Hippolais polyglotta|Melodious warbler|Orpheusspötter|Hypolaïs polyglotte|Canapino comune
    family|Locustellidae|Grasshopper warblers|Schwirle|Locustelles|Locustellidi
      genus|Locustella||||
        species|Locustella naevia|Common grasshopper warbler|Feldschwirl|Locustelle tachetée|Forapaglie macchiettato
        species|Locustella luscinioides|Savi’s warbler|Rohrschwirl|Locustelle luscinioïde|Salciaiola
    family|Sylviidae|Typical warblers|Grasmücken|Fauvettes|Silvidi
      genus|Sylvia||||
        species|Sylvia atricapilla|Eurasian blackcap|Mönchsgrasmücke|Fauvette à tête noire|Capinera
        species|Sylvia borin|Garden warbler|Gartengrasmücke|Fauvette des jardins|Beccafico
        species|Sylvia communis|Common whitethroat|Dorngrasmücke|Fauvette grisette|Sterpazzola
        species|Sylvia curruca|Lesser whitethroat|Klappergrasmücke|Fauvette babillarde|Bigiarella
    family|Regulidae|Crests|Goldhähnchen|Roitelets|Regoli
      genus|Regulus||||
        species|Regulus regulus|Goldcrest|Wintergoldhähnchen|Roitelet huppé|Regolo
        species|Regulus ignicapilla|Common firecrest|Sommergoldhähnchen|Roitelet à triple bandeau|Fiorrancino
    family|Troglodytidae|Wrens|Zaunkönige|Troglodytes|Scriccioli
      genus|Troglodytes||||
        species|Troglodytes troglodytes|Eurasian wren|Zaunkönig|Troglodyte mignon|Scricciolo
    family|Sittidae|Nuthatches|Kleiber|Sittelles|Sittidi
      genus|Sitta||||
        species|Sitta europaea|Eurasian nuthatch|Kleiber|Sittelle torchepot|Picchio muratore
    family|Tichodromidae||||
      genus|Tichodroma||||
        species|Tichodroma muraria|Wallcreeper|Mauerläufer|Tichodrome échelette|Picchio muraiolo
    family|Certhiidae|Treecreepers|Baumläufer|Grimpereaux|Rampichini
      genus|Certhia||||
        species|Certhia familiaris|Eurasian treecreeper|Waldbaumläufer|Grimpereau des bois|Rampichino alpestre
        species|Certhia brachydactyla|Short-toed treecreeper|Gartenbaumläufer|Grimpereau des jardins|Rampichino comune
    family|Sturnidae|Starlings|Stare|Étourneaux|Storni
      genus|Sturnus||||
        species|Sturnus vulgaris|Common starling|Star|Étourneau sansonnet|Storno
    family|Turdidae|Thrushes|Drosseln|Grives et merles|Tordi e merli
      genus|Turdus||||
        species|Turdus merula|Common blackbird|Amsel|Merle noir|Merlo
        species|Turdus torquatus|Ring ouzel|Ringdrossel|Merle à plastron|Merlo dal collare
        species|Turdus pilaris|Fieldfare|Wacholderdrossel|Grive litorne|Cesena
        species|Turdus philomelos|Song thrush|Singdrossel|Grive musicienne|Tordo bottaccio
        species|Turdus iliacus|Redwing|Rotdrossel|Grive mauvis|Tordo sassello
        species|Turdus viscivorus|Mistle thrush|Misteldrossel|Grive draine|Tordela
    family|Muscicapidae|Chats and flycatchers|Fliegenschnäpper|Muscicapidés|Muscicapidi
      genus|Muscicapa||||
        species|Muscicapa striata|Spotted flycatcher|Grauschnäpper|Gobemouche gris|Pigliamosche
      genus|Ficedula||||
        species|Ficedula hypoleuca|European pied flycatcher|Trauerschnäpper|Gobemouche noir|Balia nera
        species|Ficedula albicollis|Collared flycatcher|Halsbandschnäpper|Gobemouche à collier|Balia dal collare
      genus|Erithacus||||
        species|Erithacus rubecula|European robin|Rotkehlchen|Rougegorge familier|Pettirosso
      genus|Luscinia||||
        species|Luscinia megarhynchos|Common nightingale|Nachtigall|Rossignol philomèle|Usignolo
        species|Luscinia svecica|Bluethroat|Blaukehlchen|Gorgebleue à miroir|Pettazzurro
      genus|Phoenicurus||||
        species|Phoenicurus ochruros|Black redstart|Hausrotschwanz|Rougequeue noir|Codirosso spazzacamino
        species|Phoenicurus phoenicurus|Common redstart|Gartenrotschwanz|Rougequeue à front blanc|Codirosso comune
      genus|Monticola||||
        species|Monticola saxatilis|Common rock thrush|Steinrötel|Monticole de roche|Codirossone
        species|Monticola solitarius|Blue rock thrush|Blaumerle|Monticole bleu|Passero solitario
      genus|Saxicola||||
        species|Saxicola rubetra|Whinchat|Braunkehlchen|Tarier des prés|Stiaccino
        species|Saxicola rubicola|European stonechat|Schwarzkehlchen|Tarier pâtre|Saltimpalo
      genus|Oenanthe|Wheatears|Steinschmätzer|Traquets|Culbianchi e monachelle
        species|Oenanthe oenanthe|Northern wheatear|Steinschmätzer|Traquet motteux|Culbianco
    family|Cinclidae|Dippers|Wasseramseln|Cincles|Merli acquaioli
      genus|Cinclus||||
        species|Cinclus cinclus|White-throated dipper|Wasseramsel|Cincle plongeur|Merlo acquaiolo
    family|Passeridae|Sparrows|Sperlinge|Moineaux|Passeri
      genus|Passer||||
        species|Passer domesticus|House sparrow|Haussperling|Moineau domestique|Passera europea
        species|Passer italiae|Italian sparrow|Italiensperling|Moineau cisalpin|Passera d’Italia
        species|Passer montanus|Eurasian tree sparrow|Feldsperling|Moineau friquet|Passera mattugia
      genus|Montifringilla||||
        species|Montifringilla nivalis|White-winged snowfinch|Schneesperling|Niverolle alpine|Fringuello alpino
    family|Prunellidae||||
      genus|Prunella|Accentors|Braunellen|Accenteurs|Passere scopaiole
        species|Prunella modularis|Dunnock|Heckenbraunelle|Accenteur mouchet|Passera scopaiola
        species|Prunella collaris|Alpine accentor|Alpenbraunelle|Accenteur alpin|Sordone
    family|Motacillidae|Wagtails and pipits|Stelzen und Pieper|Bergeronnettes et pipits|Motacillidi
      genus|Motacilla||||
        species|Motacilla alba|White wagtail|Bachstelze|Bergeronnette grise|Ballerina bianca
        species|Motacilla cinerea|Grey wagtail|Gebirgsstelze|Bergeronnette des ruisseaux|Ballerina gialla
        species|Motacilla flava|Western yellow wagtail|Schafstelze|Bergeronnette printanière|Cutrettola
      genus|Anthus||||
        species|Anthus trivialis|Tree pipit|Baumpieper|Pipit des arbres|Prispolone
        species|Anthus pratensis|Meadow pipit|Wiesenpieper|Pipit farlouse|Pispola
        species|Anthus spinoletta|Water pipit|Bergpieper|Pipit spioncelle|Spioncello
        species|Anthus campestris|Tawny pipit|Brachpieper|Pipit rousseline|Calandro
    family|Fringillidae|Finches|Finken|Fringilles|Fringillidi
      genus|Fringilla||||
        species|Fringilla coelebs|Common chaffinch|Buchfink|Pinson des arbres|Fringuello
        species|Fringilla montifringilla|Brambling|Bergfink|Pinson du Nord|Peppola
      genus|Coccothraustes||||
        species|Coccothraustes coccothraustes|Hawfinch|Kernbeisser|Grosbec casse-noyaux|Frosone
      genus|Pyrrhula||||
        species|Pyrrhula pyrrhula|Eurasian bullfinch|Gimpel|Bouvreuil pivoine|Ciuffolotto
      genus|Carpodacus||||
        species|Carpodacus erythrinus|Common rosefinch|Karmingimpel|Roselin cramoisi|Ciuffolotto scarlatto
      genus|Chloris||||
        species|Chloris chloris|European greenfinch|Grünfink|Verdier d’Europe|Verdone
      genus|Linaria||||
        species|Linaria cannabina|Common linnet|Bluthänfling|Linotte mélodieuse|Fanello
      genus|Acanthis||||
        species|Acanthis flammea|Redpoll|Birkenzeisig|Sizerin flammé|Organetto
      genus|Loxia||||
        species|Loxia curvirostra|Common crossbill|Fichtenkreuzschnabel|Bec-croisé des sapins|Crociere
      genus|Carduelis||||
        species|Carduelis carduelis|European goldfinch|Stieglitz|Chardonneret élégant|Cardellino
        species|Carduelis citrinella|Citril finch|Zitronenzeisig|Venturon montagnard|Venturone alpino
      genus|Serinus||||
        species|Serinus serinus|European serin|Girlitz|Serin cini|Verzellino
      genus|Spinus||||
        species|Spinus spinus|Eurasian siskin|Erlenzeisig|Tarin des aulnes|Lucherino
    family|Emberizidae|Buntings|Ammern|Bruants|Zigoli
      genus|Emberiza||||
        species|Emberiza citrinella|Yellowhammer|Goldammer|Bruant jaune|Zigolo giallo
        species|Emberiza cirlus|Cirl bunting|Zaunammer|Bruant zizi|Zigolo nero
        species|Emberiza cia|Rock bunting|Zippammer|Bruant fou|Zigolo muciatto
        species|Emberiza hortulana|Ortolan bunting|Ortolan|Bruant ortolan|Ortolano
        species|Emberiza schoeniclus|Common reed bunting|Rohrammer|Bruant des roseaux|Migliarino di palude
        species|Emberiza calandra|Corn bunting|Grauammer|Bruant proyer|Strillozzo
`;
