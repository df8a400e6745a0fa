export const FUNGI = `
phylum|Basidiomycota|Club fungi|Ständerpilze|Basidiomycètes|Basidiomiceti
  class|Agaricomycetes|Mushrooms and brackets|Hutpilze und Verwandte|Agaricomycètes|Agaricomiceti
    order|Agaricales|Gilled mushrooms|Champignonartige|Champignons à lames|Funghi a lamelle
      family|Amanitaceae|Amanita family|Wulstlingsverwandte|Amanitacées|Amanitacee
        genus|Amanita|Amanitas|Wulstlinge|Amanites|Amanite
          species|Amanita muscaria|Fly agaric|Fliegenpilz|Amanite tue-mouches|Ovolo malefico
          species|Amanita phalloides|Deathcap|Grüner Knollenblätterpilz|Amanite phalloïde|Tignosa verdognola
          species|Amanita virosa|Destroying angel|Kegelhütiger Knollenblätterpilz|Amanite vireuse|Angelo distruttore
          species|Amanita pantherina|Panthercap|Pantherpilz|Amanite panthère|Tignosa bruna
          species|Amanita rubescens|Blusher|Perlpilz|Amanite rougissante|Tignosa vinata
          species|Amanita citrina|False deathcap|Gelber Knollenblätterpilz|Amanite citrine|Tignosa paglierina
          species|Amanita caesarea|Caesar’s mushroom|Kaiserling|Amanite des Césars|Ovolo buono
          species|Amanita vaginata|Grisette|Grauer Scheidenstreifling|Amanite vaginée|Bubbolina rigata
      family|Agaricaceae|Mushroom family|Champignonverwandte|Agaricacées|Agaricacee
        genus|Agaricus||||
          species|Agaricus campestris|Field mushroom|Wiesen-Champignon|Rosé des prés|Prataiolo
          species|Agaricus arvensis|Horse mushroom|Weisser Anis-Champignon|Agaric des jachères|Prataiolo maggiore
          species|Agaricus xanthodermus|Yellow stainer|Karbol-Champignon|Agaric jaunissant|Falso prataiolo
        genus|Macrolepiota||||
          species|Macrolepiota procera|Parasol|Parasol|Coulemelle|Mazza di tamburo
        genus|Coprinus||||
          species|Coprinus comatus|Shaggy inkcap|Schopf-Tintling|Coprin chevelu|Coprino chiomato
      family|Lycoperdaceae|Puffballs|Stäublinge|Vesses-de-loup|Vesce
        genus|Lycoperdon||||
          species|Lycoperdon perlatum|Common puffball|Flaschen-Stäubling|Vesse-de-loup perlée|Vescia gemmata
        genus|Apioperdon||||
          species|Apioperdon pyriforme|Stump puffball|Birnen-Stäubling|Vesse-de-loup en poire|Vescia piriforme
        genus|Calvatia||||
          species|Calvatia gigantea|Giant puffball|Riesenbovist|Vesse-de-loup géante|Vescia gigante
      family|Psathyrellaceae||||
        genus|Coprinopsis||||
          species|Coprinopsis atramentaria|Common inkcap|Falten-Tintling|Coprin noir d’encre|Fungo dell’inchiostro
          species|Coprinopsis picacea|Magpie inkcap|Specht-Tintling|Coprin pie|
        genus|Coprinellus||||
          species|Coprinellus micaceus|Glistening inkcap|Glimmer-Tintling|Coprin micacé|Coprino micaceo
          species|Coprinellus disseminatus|Fairy inkcap|Gesäter Tintling|Coprin disséminé|Coprino disseminato
      family|Physalacriaceae||||
        genus|Armillaria||||
          species|Armillaria mellea|Honey fungus|Honiggelber Hallimasch|Armillaire couleur de miel|Chiodino
        genus|Flammulina||||
          species|Flammulina velutipes|Velvet shank|Samtfussrübling|Collybie à pied velouté|Fungo dell’olmo
        genus|Mucidula||||
          species|Mucidula mucida|Porcelain fungus|Buchen-Schleimrübling|Mucidule visqueuse|
      family|Strophariaceae||||
        genus|Hypholoma||||
          species|Hypholoma fasciculare|Sulphur tuft|Grünblättriger Schwefelkopf|Hypholome en touffe|Falso chiodino
        genus|Kuehneromyces||||
          species|Kuehneromyces mutabilis|Sheathed woodtuft|Stockschwämmchen|Pholiote changeante|Famigliola gialla
        genus|Pholiota||||
          species|Pholiota squarrosa|Shaggy scalycap|Sparriger Schüppling|Pholiote écailleuse|
        genus|Stropharia||||
          species|Stropharia aeruginosa|Verdigris roundhead|Grünspan-Träuschling|Strophaire vert-de-gris|
      family|Tricholomataceae|Knights and funnels|Ritterlingsverwandte|Tricholomatacées|Tricolomatacee
        genus|Tricholoma||||
          species|Tricholoma terreum|Grey knight|Gemeiner Erdritterling|Tricholome couleur de terre|Moretta
          species|Tricholoma sulphureum|Sulphur knight|Schwefel-Ritterling|Tricholome soufré|Agarico zolfino
        genus|Lepista||||
          species|Lepista nuda|Wood blewit|Violetter Rötelritterling|Pied bleu|Agarico violetto
        genus|Clitocybe||||
          species|Clitocybe nebularis|Clouded funnel|Nebelkappe|Clitocybe nébuleux|Agarico nebbioso
          species|Clitocybe odora|Aniseed funnel|Grüner Anis-Trichterling|Clitocybe anisé|Agarico anisato
        genus|Infundibulicybe||||
          species|Infundibulicybe geotropa|Trooping funnel|Mönchskopf|Tête de moine|Agarico geotropo
          species|Infundibulicybe gibba|Common funnel|Ockerbrauner Trichterling|Clitocybe en entonnoir|Imbutino
      family|Lyophyllaceae||||
        genus|Calocybe||||
          species|Calocybe gambosa|St George’s mushroom|Maipilz|Tricholome de la Saint-Georges|Fungo di San Giorgio
      family|Marasmiaceae||||
        genus|Marasmius||||
          species|Marasmius oreades|Fairy ring champignon|Nelken-Schwindling|Faux mousseron|Gambesecche
      family|Mycenaceae|Bonnets|Helmlingsverwandte|Mycènes|Micene
        genus|Mycena||||
          species|Mycena pura|Lilac bonnet|Rettich-Helmling|Mycène pure|Micena pura
          species|Mycena galericulata|Common bonnet|Rosablättriger Helmling|Mycène en casque|
      family|Omphalotaceae||||
        genus|Omphalotus||||
          species|Omphalotus olearius|Jack-o’-lantern|Ölbaumtrichterling|Pleurote de l’olivier|Fungo dell’olivo
      family|Hydnangiaceae||||
        genus|Laccaria||||
          species|Laccaria amethystina|Amethyst deceiver|Violetter Lacktrichterling|Laccaire améthyste|Laccaria ametistina
          species|Laccaria laccata|Deceiver|Rötlicher Lacktrichterling|Laccaire laqué|Agarico laccato
      family|Hygrophoraceae|Waxcaps and woodwaxes|Schnecklingsverwandte|Hygrophores|Igrofori
        genus|Hygrocybe||||
          species|Hygrocybe conica|Blackening waxcap|Kegeliger Saftling|Hygrophore conique|Igroforo conico
          species|Hygrocybe coccinea|Scarlet waxcap|Kirschroter Saftling|Hygrophore écarlate|
        genus|Hygrophorus||||
          species|Hygrophorus marzuolus|March mushroom|März-Schneckling|Hygrophore de mars|Marzuolo
      family|Cortinariaceae|Webcaps|Schleierlingsverwandte|Cortinaires|Cortinari
        genus|Cortinarius||||
          species|Cortinarius violaceus|Violet webcap|Dunkelvioletter Schleierling|Cortinaire violet|Cortinario viola
          species|Cortinarius orellanus|Fool’s webcap|Orangefuchsiger Raukopf|Cortinaire couleur de rocou|Cortinario orellano
          species|Cortinarius caperatus|Gypsy mushroom|Reifpilz|Pholiote ridée|Foliota grinzosa
      family|Entolomataceae|Pinkgills|Rötlingsverwandte|Entolomatacées|Entolomatacee
        genus|Clitopilus||||
          species|Clitopilus prunulus|The miller|Mehl-Räsling|Meunier|Spia del porcino
        genus|Entoloma||||
          species|Entoloma sinuatum|Livid pinkgill|Riesen-Rötling|Entolome livide|Entoloma livido
      family|Pleurotaceae|Oyster mushrooms|Seitlingsverwandte|Pleurotes|Pleurotacee
        genus|Pleurotus||||
          species|Pleurotus ostreatus|Oyster mushroom|Austern-Seitling|Pleurote en huître|Orecchione
      family|Schizophyllaceae||||
        genus|Schizophyllum||||
          species|Schizophyllum commune|Splitgill|Spaltblättling|Schizophylle commun|Schizofillo comune
      family|Fistulinaceae||||
        genus|Fistulina||||
          species|Fistulina hepatica|Beefsteak fungus|Leberreischling|Langue-de-bœuf|Lingua di bue
    order|Boletales|Boletes and allies|Dickröhrlingsartige|Bolétales|Boletali
      family|Boletaceae|Boletes|Dickröhrlingsverwandte|Bolets|Boleti
        genus|Boletus|Ceps|Steinpilze|Cèpes|Porcini
          species|Boletus edulis|Penny bun|Steinpilz|Cèpe de Bordeaux|Porcino
          species|Boletus reticulatus|Summer bolete|Sommer-Steinpilz|Cèpe d’été|Porcino estivo
          species|Boletus aereus|Bronze bolete|Schwarzhütiger Steinpilz|Cèpe bronzé|Porcino nero
          species|Boletus pinophilus|Pine bolete|Kiefern-Steinpilz|Cèpe des pins|Porcino rosso
        genus|Imleria||||
          species|Imleria badia|Bay bolete|Maronen-Röhrling|Bolet bai|Boleto baio
        genus|Neoboletus||||
          species|Neoboletus erythropus|Scarletina bolete|Flockenstieliger Hexen-Röhrling|Bolet à pied rouge|Boleto dal piede rosso
        genus|Suillellus||||
          species|Suillellus luridus|Lurid bolete|Netzstieliger Hexen-Röhrling|Bolet blafard|Boleto lurido
        genus|Rubroboletus||||
          species|Rubroboletus satanas|Devil’s bolete|Satans-Röhrling|Bolet Satan|Porcino malefico
        genus|Caloboletus||||
          species|Caloboletus calopus|Bitter beech bolete|Schönfuss-Röhrling|Bolet à beau pied|Boleto dal bel piede
        genus|Tylopilus||||
          species|Tylopilus felleus|Bitter bolete|Gallenröhrling|Bolet amer|Porcino di fiele
        genus|Xerocomellus||||
          species|Xerocomellus chrysenteron|Red cracking bolete|Rotfuss-Röhrling|Bolet à chair jaune|Boleto dorato
        genus|Leccinum||||
          species|Leccinum scabrum|Brown birch bolete|Birkenpilz|Bolet rude|Porcinello grigio
          species|Leccinum aurantiacum|Orange bolete|Laubwald-Rotkappe|Bolet orangé|Porcinello rosso
        genus|Strobilomyces||||
          species|Strobilomyces strobilaceus|Old man of the woods|Strubbelkopf-Röhrling|Bolet pomme de pin|
      family|Suillaceae||||
        genus|Suillus||||
          species|Suillus luteus|Slippery jack|Butterpilz|Nonnette voilée|Boleto giallo
          species|Suillus grevillei|Larch bolete|Gold-Röhrling|Bolet élégant|Laricino
          species|Suillus granulatus|Weeping bolete|Körnchen-Röhrling|Bolet granulé|Pinarolo
      family|Gomphidiaceae||||
        genus|Gomphidius||||
          species|Gomphidius glutinosus|Slimy spike|Kuhmaul|Gomphide glutineux|Chiodello
      family|Paxillaceae||||
        genus|Paxillus||||
          species|Paxillus involutus|Brown rollrim|Kahler Krempling|Paxille enroulé|Paxillo involuto
      family|Hygrophoropsidaceae||||
        genus|Hygrophoropsis||||
          species|Hygrophoropsis aurantiaca|False chanterelle|Falscher Eierschwamm|Fausse girolle|Falso gallinaccio
      family|Sclerodermataceae|Earthballs|Hartboviste|Sclérodermes|Sclerodermatacee
        genus|Scleroderma||||
          species|Scleroderma citrinum|Common earthball|Dickschaliger Kartoffelbovist|Scléroderme commun|Falsa vescia
    order|Russulales|Brittlegills and allies|Täublingsartige||
      family|Russulaceae|Brittlegills and milkcaps|Täublingsverwandte|Russules et lactaires|Russule e lattari
        genus|Russula|Brittlegills|Täublinge|Russules|Colombine
          species|Russula cyanoxantha|Charcoal burner|Frauen-Täubling|Russule charbonnière|Colombina maggiore
          species|Russula virescens|Greencracked brittlegill|Grüngefelderter Täubling|Russule verdoyante|Colombina verde
          species|Russula emetica|Sickener|Spei-Täubling|Russule émétique|Colombina rossa
          species|Russula vesca|The flirt|Speise-Täubling|Russule comestible|Colombina rosa
          species|Russula ochroleuca|Ochre brittlegill|Ocker-Täubling|Russule ocre et blanche|
        genus|Lactarius|Milkcaps|Milchlinge|Lactaires|Lattari
          species|Lactarius deliciosus|Saffron milkcap|Edel-Reizker|Lactaire délicieux|Lattario delizioso
          species|Lactarius deterrimus|False saffron milkcap|Fichten-Reizker|Lactaire de l’épicéa|
          species|Lactarius torminosus|Woolly milkcap|Birken-Milchling|Lactaire à toison|Peveraccio delle coliche
        genus|Lactifluus||||
          species|Lactifluus piperatus|Peppery milkcap|Pfeffer-Milchling|Lactaire poivré|Lattario pepato
          species|Lactifluus volemus|Fishy milkcap|Brätling|Lactaire à lait abondant|Peveraccio giallo
      family|Hericiaceae||||
        genus|Hericium||||
          species|Hericium coralloides|Coral tooth|Ästiger Stachelbart|Hydne corail|
      family|Stereaceae||||
        genus|Stereum||||
          species|Stereum hirsutum|Hairy curtain crust|Striegeliger Schichtpilz|Stérée hirsute|
    order|Cantharellales|Chanterelles and allies|Pfifferlingsartige||
      family|Hydnaceae||||
        genus|Cantharellus||||
          species|Cantharellus cibarius|Chanterelle|Eierschwamm|Girolle|Gallinaccio
        genus|Craterellus||||
          species|Craterellus cornucopioides|Horn of plenty|Totentrompete|Trompette de la mort|Trombetta dei morti
          species|Craterellus tubaeformis|Trumpet chanterelle|Trompeten-Pfifferling|Chanterelle en tube|
          species|Craterellus lutescens|Golden chanterelle|Gelbe Kraterelle|Chanterelle jaunissante|Finferla
        genus|Hydnum||||
          species|Hydnum repandum|Wood hedgehog|Semmel-Stoppelpilz|Pied-de-mouton|Steccherino dorato
    order|Polyporales|Bracket fungi|Porlingsartige|Polypores|Polipori
      family|Polyporaceae||||
        genus|Fomes||||
          species|Fomes fomentarius|Hoof fungus|Zunderschwamm|Amadouvier|Fungo dell’esca
        genus|Trametes||||
          species|Trametes versicolor|Turkeytail|Schmetterlings-Tramete|Tramète versicolore|Coda di tacchino
          species|Trametes gibbosa|Lumpy bracket|Buckel-Tramete|Tramète bossue|
        genus|Cerioporus||||
          species|Cerioporus squamosus|Dryad’s saddle|Schuppiger Porling|Polypore écailleux|Poliporo squamoso
        genus|Ganoderma||||
          species|Ganoderma applanatum|Artist’s bracket|Flacher Lackporling|Ganoderme aplani|Fungo degli artisti
          species|Ganoderma lucidum|Lacquered bracket|Glänzender Lackporling|Ganoderme luisant|Ganoderma lucido
      family|Fomitopsidaceae||||
        genus|Fomitopsis||||
          species|Fomitopsis pinicola|Red-belted bracket|Rotrandiger Baumschwamm|Polypore marginé|Poliporo marginato
          species|Fomitopsis betulina|Birch polypore|Birkenporling|Polypore du bouleau|Poliporo della betulla
        genus|Daedalea||||
          species|Daedalea quercina|Oak mazegill|Eichen-Wirrling|Dédalée du chêne|
      family|Laetiporaceae||||
        genus|Laetiporus||||
          species|Laetiporus sulphureus|Chicken of the woods|Schwefelporling|Polypore soufré|Poliporo sulfureo
      family|Grifolaceae||||
        genus|Grifola||||
          species|Grifola frondosa|Hen of the woods|Klapperschwamm|Polypore en touffe|Grifone
      family|Meripilaceae||||
        genus|Meripilus||||
          species|Meripilus giganteus|Giant polypore|Riesenporling|Polypore géant|Poliporo gigante
      family|Sparassidaceae||||
        genus|Sparassis||||
          species|Sparassis crispa|Wood cauliflower|Krause Glucke|Sparassis crépu|Fungo cavolfiore
    order|Thelephorales||||
      family|Bankeraceae||||
        genus|Sarcodon||||
          species|Sarcodon imbricatus|Scaly tooth|Habichtspilz|Hydne imbriqué|Steccherino bruno
    order|Gomphales||||
      family|Gomphaceae||||
        genus|Ramaria||||
          species|Ramaria botrytis|Rosso coral|Hahnenkamm-Koralle|Clavaire chou-fleur|Ditola rossa
        genus|Gomphus||||
          species|Gomphus clavatus|Pig’s ear|Schweinsohr|Chanterelle violette|Cantarello violetto
    order|Phallales|Stinkhorns|Stinkmorchelartige||
      family|Phallaceae||||
        genus|Phallus||||
          species|Phallus impudicus|Stinkhorn|Stinkmorchel|Satyre puant|Satirione
        genus|Clathrus||||
          species|Clathrus archeri|Devil’s fingers|Tintenfischpilz|Anthurus d’Archer|Fungo polpo
          species|Clathrus ruber|Red cage|Roter Gitterling|Clathre rouge|Fungo lanterna
    order|Geastrales|Earthstars|Erdsterne|Géastres|Stelle di terra
      family|Geastraceae||||
        genus|Geastrum||||
          species|Geastrum triplex|Collared earthstar|Halskrausen-Erdstern|Géastre à trois enveloppes|Stella di terra
    order|Auriculariales||||
      family|Auriculariaceae||||
        genus|Auricularia||||
          species|Auricularia auricula-judae|Jelly ear|Judasohr|Oreille de Judas|Orecchio di Giuda
  class|Tremellomycetes|Jelly fungi|Zitterpilze|Trémelles|Tremellomiceti
    order|Tremellales||||
      family|Tremellaceae||||
        genus|Tremella||||
          species|Tremella mesenterica|Yellow brain|Goldgelber Zitterling|Trémelle mésentérique|
  class|Dacrymycetes|Stagshorns and jellyspots|Tränenpilze|Dacrymycètes|Dacrimiceti
    order|Dacrymycetales||||
      family|Dacrymycetaceae||||
        genus|Calocera||||
          species|Calocera viscosa|Yellow stagshorn|Klebriger Hörnling|Calocère visqueuse|
phylum|Ascomycota|Sac fungi|Schlauchpilze|Ascomycètes|Ascomiceti
  class|Pezizomycetes|Cup fungi, morels and truffles|Becherlinge, Morcheln und Trüffeln|Pézizes, morilles et truffes|Pezize, spugnole e tartufi
    order|Pezizales||||
      family|Morchellaceae|Morels|Morcheln|Morilles|Spugnole
        genus|Morchella||||
          species|Morchella esculenta|Morel|Speise-Morchel|Morille commune|Spugnola comune
          species|Morchella elata|Black morel|Spitz-Morchel|Morille élevée|Spugnola conica
      family|Discinaceae||||
        genus|Gyromitra||||
          species|Gyromitra esculenta|False morel|Frühjahrs-Lorchel|Fausse morille|Falsa spugnola
      family|Helvellaceae|Saddles|Lorcheln|Helvelles|Elvelle
        genus|Helvella||||
          species|Helvella crispa|White saddle|Herbst-Lorchel|Helvelle crépue|Spugnola d’autunno
      family|Tuberaceae|Truffles|Trüffeln|Truffes|Tartufi
        genus|Tuber||||
          species|Tuber aestivum|Summer truffle|Sommer-Trüffel|Truffe d’été|Scorzone
      family|Pyronemataceae||||
        genus|Aleuria||||
          species|Aleuria aurantia|Orange peel fungus|Orangebecherling|Pézize orangée|Peziza arancione
      family|Sarcoscyphaceae||||
        genus|Sarcoscypha||||
          species|Sarcoscypha coccinea|Ruby elfcup|Scharlachroter Kelchbecherling|Pézize écarlate|Peziza scarlatta
  class|Sordariomycetes|Flask fungi|Kernpilze|Sordariomycètes|Sordariomiceti
    order|Xylariales||||
      family|Xylariaceae||||
        genus|Xylaria||||
          species|Xylaria hypoxylon|Candlesnuff fungus|Geweihförmige Holzkeule|Xylaire du bois|
          species|Xylaria polymorpha|Dead man’s fingers|Vielgestaltige Holzkeule|Xylaire polymorphe|Dita di morto
    order|Hypocreales||||
      family|Clavicipitaceae||||
        genus|Claviceps||||
          species|Claviceps purpurea|Ergot|Mutterkornpilz|Ergot du seigle|Segale cornuta
  class|Lecanoromycetes|Lichens|Flechten|Lichens|Licheni
    order|Lecanorales||||
      family|Parmeliaceae|Shield and beard lichens|Schüsselflechten|Parméliacées|Parmeliacee
        genus|Cetraria||||
          species|Cetraria islandica|Iceland moss|Isländisches Moos|Lichen d’Islande|Lichene islandico
        genus|Evernia||||
          species|Evernia prunastri|Oakmoss|Eichenmoos|Mousse de chêne|Muschio di quercia
        genus|Pseudevernia||||
          species|Pseudevernia furfuracea|Treemoss|Baummoos|Mousse d’arbre|
        genus|Letharia||||
          species|Letharia vulpina|Wolf lichen|Wolfsflechte|Lichen des loups|Lichene dei lupi
        genus|Usnea||||
          species|Usnea dasopoga|Fishbone beard lichen|Gewöhnliche Bartflechte|Usnée barbue|Barba di bosco
        genus|Hypogymnia||||
          species|Hypogymnia physodes|Monk’s-hood lichen|Blasenflechte|Parmélie enflée|
        genus|Parmelia||||
          species|Parmelia sulcata|Hammered shield lichen|Furchen-Schüsselflechte|Parmélie sillonnée|
        genus|Flavoparmelia||||
          species|Flavoparmelia caperata|Common greenshield lichen|Caperatflechte|Parmélie froncée|
      family|Cladoniaceae|Cup and reindeer lichens|Becher- und Rentierflechten|Cladonies|Cladonie
        genus|Cladonia||||
          species|Cladonia rangiferina|Reindeer lichen|Echte Rentierflechte|Lichen des rennes|Lichene delle renne
          species|Cladonia fimbriata|Trumpet lichen|Trompetenflechte|Cladonie frangée|
    order|Teloschistales||||
      family|Teloschistaceae||||
        genus|Xanthoria||||
          species|Xanthoria parietina|Common orange lichen|Gewöhnliche Gelbflechte|Parmélie des murailles|Lichene dei muri
        genus|Rusavskia||||
          species|Rusavskia elegans|Elegant sunburst lichen|Zierliche Gelbflechte|Xanthorie élégante|
    order|Rhizocarpales||||
      family|Rhizocarpaceae||||
        genus|Rhizocarpon||||
          species|Rhizocarpon geographicum|Map lichen|Landkartenflechte|Lichen géographique|Lichene geografico
    order|Peltigerales||||
      family|Lobariaceae||||
        genus|Lobaria||||
          species|Lobaria pulmonaria|Tree lungwort|Echte Lungenflechte|Lichen pulmonaire|Lichene polmonario
      family|Peltigeraceae||||
        genus|Peltigera||||
          species|Peltigera canina|Dog lichen|Hundsflechte|Peltigère des chiens|Lichene canino
    order|Ostropales||||
      family|Graphidaceae||||
        genus|Graphis||||
          species|Graphis scripta|Script lichen|Schriftflechte|Lichen écriture|
`;
