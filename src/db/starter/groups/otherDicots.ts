export const OTHER_DICOTS = `
order|Nymphaeales||||
  family|Nymphaeaceae|Water-lily family|Seerosengewächse|Nymphéacées|Ninfeacee
    genus|Nymphaea||||
      species|Nymphaea alba|White water-lily|Weisse Seerose|Nénuphar blanc|Ninfea comune
    genus|Nuphar||||
      species|Nuphar lutea|Yellow water-lily|Gelbe Teichrose|Nénuphar jaune|Nannufaro
order|Piperales||||
  family|Aristolochiaceae|Birthwort family|Osterluzeigewächse|Aristolochiacées|Aristolochiacee
    genus|Asarum||||
      species|Asarum europaeum|Asarabacca|Haselwurz|Asaret d’Europe|Baccaro comune
order|Ranunculales|Buttercups and allies|Hahnenfussartige||
  family|Ranunculaceae|Buttercup family|Hahnenfussgewächse|Renonculacées|Ranuncolacee
    genus|Ranunculus|Buttercups|Hahnenfuss|Renoncules|Ranuncoli
      species|Ranunculus acris|Meadow buttercup|Scharfer Hahnenfuss|Renoncule âcre|Ranuncolo comune
      species|Ranunculus repens|Creeping buttercup|Kriechender Hahnenfuss|Renoncule rampante|Ranuncolo strisciante
      species|Ranunculus bulbosus|Bulbous buttercup|Knolliger Hahnenfuss|Renoncule bulbeuse|Ranuncolo bulboso
      species|Ranunculus glacialis|Glacier buttercup|Gletscher-Hahnenfuss|Renoncule des glaciers|Ranuncolo glaciale
      species|Ranunculus alpestris|Alpine buttercup|Alpen-Hahnenfuss|Renoncule alpestre|Ranuncolo alpestre
      species|Ranunculus aconitifolius|Aconite-leaved buttercup|Eisenhutblättriger Hahnenfuss|Renoncule à feuilles d’aconit|Ranuncolo a foglie d’aconito
      species|Ranunculus montanus|Mountain buttercup|Berg-Hahnenfuss|Renoncule des montagnes|Ranuncolo montano
      species|Ranunculus platanifolius|Large white buttercup|Platanenblättriger Hahnenfuss|Renoncule à feuilles de platane|Ranuncolo a foglie di platano
      species|Ranunculus lanuginosus|Woolly buttercup|Wolliger Hahnenfuss|Renoncule laineuse|Ranuncolo lanuto
    genus|Ficaria||||
      species|Ficaria verna|Lesser celandine|Scharbockskraut|Ficaire printanière|Favagello
    genus|Anemone||||
      species|Anemone nemorosa|Wood anemone|Busch-Windröschen|Anémone des bois|Anemone dei boschi
      species|Anemone ranunculoides|Yellow anemone|Gelbes Windröschen|Anémone fausse renoncule|Anemone gialla
    genus|Anemonastrum||||
      species|Anemonastrum narcissiflorum|Narcissus-flowered anemone|Narzissen-Windröschen|Anémone à fleurs de narcisse|Anemone narcissino
    genus|Hepatica||||
      species|Hepatica nobilis|Liverleaf|Leberblümchen|Hépatique à trois lobes|Erba trinità
    genus|Pulsatilla|Pasqueflowers|Küchenschellen|Pulsatilles|Pulsatille
      species|Pulsatilla alpina|Alpine pasqueflower|Alpen-Anemone|Pulsatille des Alpes|Anemone alpino
      species|Pulsatilla vernalis|Spring pasqueflower|Frühlings-Anemone|Pulsatille printanière|Anemone primaverile
      species|Pulsatilla vulgaris|Pasqueflower|Gewöhnliche Küchenschelle|Pulsatille commune|Pulsatilla comune
      species|Pulsatilla montana|Mountain pasqueflower|Berg-Anemone|Pulsatille des montagnes|Anemone montana
    genus|Caltha||||
      species|Caltha palustris|Marsh-marigold|Sumpfdotterblume|Populage des marais|Calta palustre
    genus|Trollius||||
      species|Trollius europaeus|Globeflower|Trollblume|Trolle d’Europe|Botton d’oro
    genus|Aconitum||||
      species|Aconitum napellus|Monk’s-hood|Blauer Eisenhut|Aconit napel|Aconito napello
      species|Aconitum lycoctonum|Wolf’s-bane|Gelber Eisenhut|Aconit tue-loup|Aconito strozzalupo
    genus|Aquilegia|Columbines|Akeleien|Ancolies|Aquilegie
      species|Aquilegia vulgaris|Columbine|Gemeine Akelei|Ancolie commune|Aquilegia comune
      species|Aquilegia alpina|Alpine columbine|Alpen-Akelei|Ancolie des Alpes|Aquilegia maggiore
      species|Aquilegia atrata|Dark columbine|Dunkle Akelei|Ancolie noirâtre|Aquilegia scura
    genus|Clematis||||
      species|Clematis vitalba|Traveller’s-joy|Gewöhnliche Waldrebe|Clématite des haies|Vitalba
      species|Clematis alpina|Alpine clematis|Alpen-Waldrebe|Clématite des Alpes|Clematide alpina
    genus|Helleborus||||
      species|Helleborus foetidus|Stinking hellebore|Stinkende Nieswurz|Hellébore fétide|Elleboro puzzolente
      species|Helleborus niger|Christmas rose|Christrose|Rose de Noël|Rosa di Natale
    genus|Eranthis||||
      species|Eranthis hyemalis|Winter aconite|Winterling|Éranthe d’hiver|Piè di gallo
    genus|Thalictrum||||
      species|Thalictrum aquilegiifolium|French meadow-rue|Akeleiblättrige Wiesenraute|Pigamon à feuilles d’ancolie|Pigamo colombino
    genus|Actaea||||
      species|Actaea spicata|Baneberry|Christophskraut|Actée en épi|Actea
    genus|Adonis||||
      species|Adonis vernalis|Yellow pheasant’s-eye|Frühlings-Adonis|Adonis de printemps|Adonide gialla
  family|Papaveraceae|Poppy family|Mohngewächse|Papavéracées|Papaveracee
    genus|Papaver||||
      species|Papaver rhoeas|Common poppy|Klatsch-Mohn|Coquelicot|Papavero comune
      species|Papaver alpinum|Alpine poppy|Alpen-Mohn|Pavot des Alpes|Papavero alpino
    genus|Chelidonium||||
      species|Chelidonium majus|Greater celandine|Schöllkraut|Grande chélidoine|Celidonia
    genus|Corydalis||||
      species|Corydalis cava|Hollowroot|Hohler Lerchensporn|Corydale creuse|Colombina cava
    genus|Fumaria||||
      species|Fumaria officinalis|Common fumitory|Gewöhnlicher Erdrauch|Fumeterre officinale|Fumaria comune
  family|Berberidaceae|Barberry family|Berberitzengewächse|Berbéridacées|Berberidacee
    genus|Berberis||||
      species|Berberis vulgaris|Barberry|Berberitze|Épine-vinette|Crespino comune
order|Buxales||||
  family|Buxaceae|Box family|Buchsbaumgewächse|Buxacées|Buxacee
    genus|Buxus||||
      species|Buxus sempervirens|Box|Buchsbaum|Buis|Bosso
order|Saxifragales|Saxifrages and allies|Steinbrechartige||
  family|Saxifragaceae|Saxifrage family|Steinbrechgewächse|Saxifragacées|Sassifragacee
    genus|Saxifraga|Saxifrages|Steinbrech|Saxifrages|Sassifraghe
      species|Saxifraga oppositifolia|Purple saxifrage|Gegenblättriger Steinbrech|Saxifrage à feuilles opposées|Sassifraga a foglie opposte
      species|Saxifraga paniculata|Livelong saxifrage|Trauben-Steinbrech|Saxifrage paniculée|Sassifraga alpina
      species|Saxifraga aizoides|Yellow saxifrage|Bach-Steinbrech|Saxifrage faux aïzoon|Sassifraga gialla
      species|Saxifraga bryoides|Moss saxifrage|Moos-Steinbrech|Saxifrage faux bryum|Sassifraga brioide
      species|Saxifraga rotundifolia|Round-leaved saxifrage|Rundblättriger Steinbrech|Saxifrage à feuilles rondes|Sassifraga a foglie rotonde
      species|Saxifraga caesia|Blue-green saxifrage|Blaugrüner Steinbrech|Saxifrage bleuâtre|Sassifraga verdazzurra
      species|Saxifraga exarata|Furrowed saxifrage|Gefurchter Steinbrech|Saxifrage sillonnée|Sassifraga solcata
      species|Saxifraga cotyledon|Pyramidal saxifrage|Strauss-Steinbrech|Saxifrage cotylédon|Sassifraga dei graniti
    genus|Micranthes||||
      species|Micranthes stellaris|Starry saxifrage|Stern-Steinbrech|Saxifrage étoilée|Sassifraga stellata
    genus|Chrysosplenium||||
      species|Chrysosplenium alternifolium|Alternate-leaved golden-saxifrage|Wechselblättriges Milzkraut|Dorine à feuilles alternes|Erba milza comune
  family|Grossulariaceae|Currant family|Stachelbeergewächse|Grossulariacées|Grossulariacee
    genus|Ribes||||
      species|Ribes alpinum|Mountain currant|Alpen-Johannisbeere|Groseillier des Alpes|Ribes alpino
      species|Ribes uva-crispa|Gooseberry|Stachelbeere|Groseillier à maquereau|Uva spina
  family|Crassulaceae|Stonecrop family|Dickblattgewächse|Crassulacées|Crassulacee
    genus|Sempervivum|House-leeks|Hauswurzen|Joubarbes|Semprevivi
      species|Sempervivum arachnoideum|Cobweb house-leek|Spinnweb-Hauswurz|Joubarbe aranéeuse|Semprevivo ragnateloso
      species|Sempervivum montanum|Mountain house-leek|Berg-Hauswurz|Joubarbe des montagnes|Semprevivo montano
      species|Sempervivum tectorum|House-leek|Dach-Hauswurz|Joubarbe des toits|Semprevivo maggiore
    genus|Sedum|Stonecrops|Mauerpfeffer|Orpins|Borracine
      species|Sedum acre|Biting stonecrop|Scharfer Mauerpfeffer|Orpin âcre|Borracina acre
      species|Sedum album|White stonecrop|Weisser Mauerpfeffer|Orpin blanc|Borracina bianca
      species|Sedum dasyphyllum|Thick-leaved stonecrop|Dickblättriger Mauerpfeffer|Orpin à feuilles épaisses|Borracina cinerea
    genus|Rhodiola||||
      species|Rhodiola rosea|Roseroot|Rosenwurz|Orpin rose|Rodiola rosea
order|Santalales||||
  family|Viscaceae|Mistletoe family|Mistelgewächse|Viscacées|Viscacee
    genus|Viscum||||
      species|Viscum album|Mistletoe|Mistel|Gui|Vischio comune
order|Caryophyllales|Pinks and allies|Nelkenartige||
  family|Caryophyllaceae|Pink family|Nelkengewächse|Caryophyllacées|Cariofillacee
    genus|Silene|Campions|Leimkräuter|Silènes|Sileni
      species|Silene acaulis|Moss campion|Stängelloses Leimkraut|Silène acaule|Silene a cuscinetto
      species|Silene vulgaris|Bladder campion|Klatschnelke|Silène enflé|Silene rigonfia
      species|Silene dioica|Red campion|Rote Waldnelke|Compagnon rouge|Silene dioica
      species|Silene latifolia|White campion|Weisse Waldnelke|Compagnon blanc|Silene bianca
      species|Silene nutans|Nottingham catchfly|Nickendes Leimkraut|Silène penché|Silene ciondola
      species|Silene flos-cuculi|Ragged-Robin|Kuckucks-Lichtnelke|Silène fleur de coucou|Fior di cuculo
    genus|Dianthus|Pinks|Nelken|Œillets|Garofani
      species|Dianthus carthusianorum|Carthusian pink|Kartäuser-Nelke|Œillet des Chartreux|Garofano dei Certosini
      species|Dianthus superbus|Large pink|Pracht-Nelke|Œillet superbe|Garofano a pennacchio
      species|Dianthus sylvestris|Wood pink|Stein-Nelke|Œillet des rochers|Garofano selvatico
      species|Dianthus armeria|Deptford pink|Raue Nelke|Œillet arméria|Garofano a mazzetti
    genus|Saponaria||||
      species|Saponaria officinalis|Soapwort|Echtes Seifenkraut|Saponaire officinale|Saponaria comune
      species|Saponaria ocymoides|Rock soapwort|Rotes Seifenkraut|Saponaire rose|Saponaria rossa
    genus|Gypsophila||||
      species|Gypsophila repens|Alpine gypsophila|Kriechendes Gipskraut|Gypsophile rampante|Gipsofila strisciante
    genus|Stellaria||||
      species|Stellaria media|Common chickweed|Vogelmiere|Mouron des oiseaux|Centocchio comune
      species|Stellaria graminea|Lesser stitchwort|Gras-Sternmiere|Stellaire graminée|Centocchio gramignola
      species|Stellaria nemorum|Wood stitchwort|Hain-Sternmiere|Stellaire des bois|Centocchio dei boschi
    genus|Cerastium||||
      species|Cerastium fontanum|Common mouse-ear|Gewöhnliches Hornkraut|Céraiste commun|Peverina fontana
      species|Cerastium arvense|Field mouse-ear|Acker-Hornkraut|Céraiste des champs|Peverina dei campi
    genus|Agrostemma||||
      species|Agrostemma githago|Corncockle|Kornrade|Nielle des blés|Gittaione comune
  family|Phytolaccaceae||||
    genus|Phytolacca||||
      species|Phytolacca americana|American pokeweed|Amerikanische Kermesbeere|Raisin d’Amérique|Fitolacca americana
  family|Portulacaceae||||
    genus|Portulaca||||
      species|Portulaca oleracea|Common purslane|Portulak|Pourpier potager|Porcellana comune
  family|Plumbaginaceae||||
    genus|Armeria||||
      species|Armeria alpina|Alpine thrift|Alpen-Grasnelke|Armérie des Alpes|Spillone alpino
  family|Polygonaceae|Knotweed family|Knöterichgewächse|Polygonacées|Poligonacee
    genus|Rumex|Docks and sorrels|Ampfer|Oseilles et patiences|Romici
      species|Rumex acetosa|Common sorrel|Wiesen-Sauerampfer|Oseille des prés|Acetosa
      species|Rumex acetosella|Sheep’s sorrel|Kleiner Sauerampfer|Petite oseille|Romice acetosella
      species|Rumex obtusifolius|Broad-leaved dock|Stumpfblättriger Ampfer|Patience à feuilles obtuses|Romice comune
      species|Rumex alpinus|Monk’s-rhubarb|Alpen-Ampfer|Rumex des Alpes|Rabarbaro alpino
    genus|Bistorta||||
      species|Bistorta officinalis|Common bistort|Schlangen-Knöterich|Renouée bistorte|Bistorta
      species|Bistorta vivipara|Alpine bistort|Knöllchen-Knöterich|Renouée vivipare|Poligono viviparo
    genus|Persicaria||||
      species|Persicaria maculosa|Redshank|Floh-Knöterich|Renouée persicaire|Poligono persicaria
    genus|Polygonum||||
      species|Polygonum aviculare|Knotgrass|Vogel-Knöterich|Renouée des oiseaux|Centinodia
    genus|Reynoutria||||
      species|Reynoutria japonica|Japanese knotweed|Japanischer Staudenknöterich|Renouée du Japon|Poligono del Giappone
    genus|Oxyria||||
      species|Oxyria digyna|Mountain sorrel|Säuerling|Oxyria à deux styles|Acetosa soldanella
  family|Amaranthaceae|Goosefoot family|Fuchsschwanzgewächse|Amaranthacées|Amarantacee
    genus|Chenopodium||||
      species|Chenopodium album|Fat-hen|Weisser Gänsefuss|Chénopode blanc|Farinello comune
    genus|Blitum||||
      species|Blitum bonus-henricus|Good-King-Henry|Guter Heinrich|Chénopode bon-Henri|Buon Enrico
  family|Droseraceae|Sundew family|Sonnentaugewächse|Droséracées|Droseracee
    genus|Drosera||||
      species|Drosera rotundifolia|Round-leaved sundew|Rundblättriger Sonnentau|Rossolis à feuilles rondes|Drosera a foglie rotonde
`;
