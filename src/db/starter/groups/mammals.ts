export const MAMMALS = `
class|Mammalia|Mammals|Säugetiere|Mammifères|Mammiferi
  order|Carnivora|Carnivores|Raubtiere|Carnivores|Carnivori
    family|Canidae|Dogs and foxes|Hunde|Canidés|Canidi
      genus|Vulpes|Foxes|Füchse|Renards|Volpi
        species|Vulpes vulpes|Red fox|Rotfuchs|Renard roux|Volpe rossa
      genus|Canis||||
        species|Canis lupus|Grey wolf|Wolf|Loup gris|Lupo
        species|Canis aureus|Golden jackal|Goldschakal|Chacal doré|Sciacallo dorato
    family|Felidae|Cats|Katzen|Félidés|Felidi
      genus|Lynx||||
        species|Lynx lynx|Eurasian lynx|Eurasischer Luchs|Lynx boréal|Lince eurasiatica
      genus|Felis||||
        species|Felis silvestris|Wildcat|Wildkatze|Chat forestier|Gatto selvatico
    family|Mustelidae|Weasel family|Marder|Mustélidés|Mustelidi
      genus|Meles||||
        species|Meles meles|European badger|Dachs|Blaireau européen|Tasso
      genus|Martes||||
        species|Martes martes|Pine marten|Baummarder|Martre des pins|Martora
        species|Martes foina|Beech marten|Steinmarder|Fouine|Faina
      genus|Mustela||||
        species|Mustela erminea|Stoat|Hermelin|Hermine|Ermellino
        species|Mustela nivalis|Weasel|Mauswiesel|Belette|Donnola
        species|Mustela putorius|Polecat|Iltis|Putois|Puzzola
      genus|Lutra||||
        species|Lutra lutra|Eurasian otter|Fischotter|Loutre d’Europe|Lontra
    family|Ursidae|Bears|Bären|Ours|Orsi
      genus|Ursus||||
        species|Ursus arctos|Brown bear|Braunbär|Ours brun|Orso bruno
    family|Procyonidae||||
      genus|Procyon||||
        species|Procyon lotor|Raccoon|Waschbär|Raton laveur|Procione
  order|Artiodactyla|Even-toed ungulates|Paarhufer|Artiodactyles|Artiodattili
    family|Cervidae|Deer|Hirsche|Cervidés|Cervidi
      genus|Capreolus||||
        species|Capreolus capreolus|Roe deer|Reh|Chevreuil|Capriolo
      genus|Cervus||||
        species|Cervus elaphus|Red deer|Rothirsch|Cerf élaphe|Cervo
        species|Cervus nippon|Sika deer|Sikahirsch|Cerf sika|Cervo sika
      genus|Dama||||
        species|Dama dama|Fallow deer|Damhirsch|Daim|Daino
    family|Bovidae|Bovids|Hornträger|Bovidés|Bovidi
      genus|Rupicapra||||
        species|Rupicapra rupicapra|Chamois|Gämse|Chamois|Camoscio
      genus|Capra||||
        species|Capra ibex|Alpine ibex|Alpensteinbock|Bouquetin des Alpes|Stambecco
    family|Suidae|Pigs|Schweine|Suidés|Suidi
      genus|Sus||||
        species|Sus scrofa|Wild boar|Wildschwein|Sanglier|Cinghiale
  order|Rodentia|Rodents|Nagetiere|Rongeurs|Roditori
    family|Sciuridae|Squirrels and marmots|Hörnchen|Écureuils et marmottes|Scoiattoli e marmotte
      genus|Sciurus||||
        species|Sciurus vulgaris|Red squirrel|Eichhörnchen|Écureuil roux|Scoiattolo comune
      genus|Marmota||||
        species|Marmota marmota|Alpine marmot|Alpenmurmeltier|Marmotte des Alpes|Marmotta delle Alpi
    family|Castoridae|Beavers|Biber|Castors|Castori
      genus|Castor||||
        species|Castor fiber|Eurasian beaver|Europäischer Biber|Castor d’Europe|Castoro europeo
    family|Gliridae|Dormice|Bilche|Gliridés|Gliridi
      genus|Glis||||
        species|Glis glis|Edible dormouse|Siebenschläfer|Loir gris|Ghiro
      genus|Eliomys||||
        species|Eliomys quercinus|Garden dormouse|Gartenschläfer|Lérot|Quercino
      genus|Muscardinus||||
        species|Muscardinus avellanarius|Hazel dormouse|Haselmaus|Muscardin|Moscardino
    family|Muridae|Mice and rats|Langschwanzmäuse|Souris et rats|Topi e ratti
      genus|Apodemus||||
        species|Apodemus sylvaticus|Wood mouse|Waldmaus|Mulot sylvestre|Topo selvatico
        species|Apodemus flavicollis|Yellow-necked mouse|Gelbhalsmaus|Mulot à collier|Topo selvatico dal collo giallo
      genus|Micromys||||
        species|Micromys minutus|Harvest mouse|Zwergmaus|Rat des moissons|Topolino delle risaie
      genus|Mus||||
        species|Mus musculus|House mouse|Hausmaus|Souris domestique|Topolino domestico
      genus|Rattus||||
        species|Rattus norvegicus|Brown rat|Wanderratte|Rat surmulot|Surmolotto
        species|Rattus rattus|Black rat|Hausratte|Rat noir|Ratto nero
    family|Cricetidae|Voles and hamsters|Wühler|Campagnols et hamsters|Arvicole e criceti
      genus|Myodes||||
        species|Myodes glareolus|Bank vole|Rötelmaus|Campagnol roussâtre|Arvicola rossastra
      genus|Microtus||||
        species|Microtus arvalis|Common vole|Feldmaus|Campagnol des champs|Arvicola campestre
        species|Microtus agrestis|Field vole|Erdmaus|Campagnol agreste|Arvicola agreste
      genus|Chionomys||||
        species|Chionomys nivalis|Snow vole|Schneemaus|Campagnol des neiges|Arvicola delle nevi
      genus|Arvicola||||
        species|Arvicola amphibius|Water vole|Schermaus|Campagnol terrestre|Arvicola acquatica
      genus|Ondatra||||
        species|Ondatra zibethicus|Muskrat|Bisamratte|Rat musqué|Topo muschiato
    family|Myocastoridae||||
      genus|Myocastor||||
        species|Myocastor coypus|Coypu|Nutria|Ragondin|Nutria
  order|Lagomorpha|Lagomorphs|Hasenartige|Lagomorphes|Lagomorfi
    family|Leporidae|Hares and rabbits|Hasen|Lièvres et lapins|Lepri e conigli
      genus|Lepus||||
        species|Lepus europaeus|Brown hare|Feldhase|Lièvre d’Europe|Lepre comune
        species|Lepus timidus|Mountain hare|Schneehase|Lièvre variable|Lepre variabile
      genus|Oryctolagus||||
        species|Oryctolagus cuniculus|European rabbit|Wildkaninchen|Lapin de garenne|Coniglio selvatico
  order|Erinaceomorpha|Hedgehogs and allies|Igelartige|Érinacéomorphes|Erinaceomorfi
    family|Erinaceidae|Hedgehogs|Igel|Hérissons|Ricci
      genus|Erinaceus||||
        species|Erinaceus europaeus|European hedgehog|Braunbrustigel|Hérisson d’Europe|Riccio europeo
  order|Soricomorpha|Shrews and moles|Spitzmausartige|Musaraignes et taupes|Toporagni e talpe
    family|Talpidae|Moles|Maulwürfe|Taupes|Talpe
      genus|Talpa||||
        species|Talpa europaea|European mole|Europäischer Maulwurf|Taupe d’Europe|Talpa europea
    family|Soricidae|Shrews|Spitzmäuse|Musaraignes|Toporagni
      genus|Sorex||||
        species|Sorex araneus|Common shrew|Waldspitzmaus|Musaraigne carrelet|Toporagno comune
        species|Sorex minutus|Pygmy shrew|Zwergspitzmaus|Musaraigne pygmée|Toporagno nano
        species|Sorex alpinus|Alpine shrew|Alpenspitzmaus|Musaraigne alpine|Toporagno alpino
      genus|Neomys||||
        species|Neomys fodiens|Water shrew|Wasserspitzmaus|Musaraigne aquatique|Toporagno d’acqua
      genus|Crocidura||||
        species|Crocidura russula|Greater white-toothed shrew|Hausspitzmaus|Crocidure musette|Crocidura rossiccia
  order|Chiroptera|Bats|Fledermäuse|Chauves-souris|Pipistrelli
    family|Vespertilionidae|Vesper bats|Glattnasen|Vespertilionidés|Vespertilionidi
      genus|Pipistrellus||||
        species|Pipistrellus pipistrellus|Common pipistrelle|Zwergfledermaus|Pipistrelle commune|Pipistrello nano
        species|Pipistrellus kuhlii|Kuhl’s pipistrelle|Weissrandfledermaus|Pipistrelle de Kuhl|Pipistrello albolimbato
        species|Pipistrellus nathusii|Nathusius’s pipistrelle|Rauhautfledermaus|Pipistrelle de Nathusius|Pipistrello di Nathusius
      genus|Myotis||||
        species|Myotis myotis|Greater mouse-eared bat|Grosses Mausohr|Grand murin|Vespertilio maggiore
        species|Myotis daubentonii|Daubenton’s bat|Wasserfledermaus|Murin de Daubenton|Vespertilio di Daubenton
      genus|Nyctalus||||
        species|Nyctalus noctula|Noctule|Grosser Abendsegler|Noctule commune|Nottola comune
      genus|Eptesicus||||
        species|Eptesicus serotinus|Serotine|Breitflügelfledermaus|Sérotine commune|Serotino comune
      genus|Plecotus||||
        species|Plecotus auritus|Brown long-eared bat|Braunes Langohr|Oreillard roux|Orecchione bruno
    family|Rhinolophidae|Horseshoe bats|Hufeisennasen|Rhinolophes|Rinolofi
      genus|Rhinolophus||||
        species|Rhinolophus ferrumequinum|Greater horseshoe bat|Grosse Hufeisennase|Grand rhinolophe|Ferro di cavallo maggiore
        species|Rhinolophus hipposideros|Lesser horseshoe bat|Kleine Hufeisennase|Petit rhinolophe|Ferro di cavallo minore
`;
