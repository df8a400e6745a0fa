export const ROSIDS = `
order|Rosales|Roses and allies|Rosenartige||
  family|Rosaceae|Rose family|Rosengewächse|Rosacées|Rosacee
    genus|Dryas||||
      species|Dryas octopetala|Mountain avens|Silberwurz|Dryade à huit pétales|Camedrio alpino
    genus|Rosa|Roses|Rosen|Rosiers|Rose
      species|Rosa canina|Dog-rose|Hunds-Rose|Églantier commun|Rosa canina
      species|Rosa pendulina|Alpine rose|Alpen-Hagrose|Rosier des Alpes|Rosa alpina
      species|Rosa arvensis|Field-rose|Feld-Rose|Rosier des champs|Rosa cavallina
    genus|Rubus|Brambles|Brombeeren und Himbeeren|Ronces|Rovi
      species|Rubus idaeus|Raspberry|Himbeere|Framboisier|Lampone
      species|Rubus fruticosus|Bramble|Echte Brombeere|Ronce commune|Rovo comune
      species|Rubus caesius|Dewberry|Kratzbeere|Ronce bleuâtre|Rovo bluastro
      species|Rubus saxatilis|Stone bramble|Steinbeere|Ronce des rochers|Rovo erbaiolo
    genus|Fragaria||||
      species|Fragaria vesca|Wild strawberry|Wald-Erdbeere|Fraisier des bois|Fragola di bosco
    genus|Potentilla|Cinquefoils|Fingerkräuter|Potentilles|Cinquefoglie
      species|Potentilla erecta|Tormentil|Blutwurz|Potentille dressée|Tormentilla
      species|Potentilla aurea|Golden cinquefoil|Gold-Fingerkraut|Potentille dorée|Cinquefoglia fior d’oro
      species|Potentilla reptans|Creeping cinquefoil|Kriechendes Fingerkraut|Potentille rampante|Cinquefoglia comune
      species|Potentilla sterilis|Barren strawberry|Erdbeer-Fingerkraut|Potentille stérile|Cinquefoglia fragola secca
      species|Potentilla recta|Sulphur cinquefoil|Hohes Fingerkraut|Potentille droite|Cinquefoglia diritta
      species|Potentilla verna|Spring cinquefoil|Frühlings-Fingerkraut|Potentille printanière|Cinquefoglia primaticcia
    genus|Argentina||||
      species|Argentina anserina|Silverweed|Gänse-Fingerkraut|Potentille ansérine|Cinquefoglia piè d’oca
    genus|Geum|Avens|Nelkenwurzen|Benoîtes|Cariofillate
      species|Geum urbanum|Wood avens|Echte Nelkenwurz|Benoîte commune|Cariofillata comune
      species|Geum rivale|Water avens|Bach-Nelkenwurz|Benoîte des ruisseaux|Cariofillata dei rivi
      species|Geum montanum|Alpine avens|Berg-Nelkenwurz|Benoîte des montagnes|Cariofillata montana
      species|Geum reptans|Creeping avens|Kriechende Nelkenwurz|Benoîte rampante|Cariofillata delle pietraie
    genus|Alchemilla||||
      species|Alchemilla vulgaris|Lady’s-mantle|Gemeiner Frauenmantel|Alchémille commune|Alchemilla comune
      species|Alchemilla alpina|Alpine lady’s-mantle|Alpen-Silbermantel|Alchémille des Alpes|Alchemilla alpina
    genus|Filipendula||||
      species|Filipendula ulmaria|Meadowsweet|Echtes Mädesüss|Reine-des-prés|Olmaria comune
    genus|Sanguisorba||||
      species|Sanguisorba officinalis|Great burnet|Grosser Wiesenknopf|Sanguisorbe officinale|Salvastrella maggiore
      species|Sanguisorba minor|Salad burnet|Kleiner Wiesenknopf|Petite pimprenelle|Salvastrella minore
    genus|Agrimonia||||
      species|Agrimonia eupatoria|Agrimony|Kleiner Odermennig|Aigremoine eupatoire|Agrimonia comune
    genus|Aruncus||||
      species|Aruncus dioicus|Buck’s-beard|Wald-Geissbart|Barbe-de-bouc|Barba di capra
    genus|Prunus||||
      species|Prunus avium|Wild cherry|Vogel-Kirsche|Merisier|Ciliegio selvatico
      species|Prunus spinosa|Blackthorn|Schwarzdorn|Prunellier|Prugnolo
      species|Prunus padus|Bird cherry|Traubenkirsche|Merisier à grappes|Pado
      species|Prunus laurocerasus|Cherry laurel|Kirschlorbeer|Laurier-cerise|Lauroceraso
      species|Prunus mahaleb|St Lucie cherry|Felsenkirsche|Bois de Sainte-Lucie|Ciliegio canino
    genus|Crataegus||||
      species|Crataegus monogyna|Hawthorn|Eingriffeliger Weissdorn|Aubépine à un style|Biancospino comune
      species|Crataegus laevigata|Midland hawthorn|Zweigriffeliger Weissdorn|Aubépine à deux styles|Biancospino selvatico
    genus|Sorbus||||
      species|Sorbus aucuparia|Rowan|Vogelbeere|Sorbier des oiseleurs|Sorbo degli uccellatori
      species|Sorbus aria|Common whitebeam|Echte Mehlbeere|Alisier blanc|Sorbo montano
    genus|Malus||||
      species|Malus sylvestris|Crab apple|Holz-Apfel|Pommier sauvage|Melo selvatico
    genus|Amelanchier||||
      species|Amelanchier ovalis|Snowy mespilus|Felsenmispel|Amélanchier à feuilles ovales|Pero corvino
    genus|Sibbaldia||||
      species|Sibbaldia procumbens|Sibbaldia|Alpen-Gelbling|Sibbaldie couchée|Sibbaldia
    genus|Comarum||||
      species|Comarum palustre|Marsh cinquefoil|Sumpf-Blutauge|Comaret des marais|Cinquefoglia delle paludi
    genus|Mespilus||||
      species|Mespilus germanica|Medlar|Echte Mispel|Néflier|Nespolo comune
  family|Urticaceae|Nettle family|Brennnesselgewächse|Urticacées|Urticacee
    genus|Urtica||||
      species|Urtica dioica|Common nettle|Grosse Brennnessel|Ortie dioïque|Ortica comune
    genus|Parietaria||||
      species|Parietaria judaica|Pellitory-of-the-wall|Mauer-Glaskraut|Pariétaire de Judée|Vetriola minore
  family|Moraceae|Mulberry family|Maulbeergewächse|Moracées|Moracee
    genus|Ficus||||
      species|Ficus carica|Fig|Echte Feige|Figuier commun|Fico comune
  family|Ulmaceae|Elm family|Ulmengewächse|Ulmacées|Ulmacee
    genus|Ulmus||||
      species|Ulmus glabra|Wych elm|Berg-Ulme|Orme de montagne|Olmo montano
  family|Cannabaceae|Hop family|Hanfgewächse|Cannabacées|Cannabacee
    genus|Humulus||||
      species|Humulus lupulus|Hop|Hopfen|Houblon|Luppolo
  family|Rhamnaceae|Buckthorn family|Kreuzdorngewächse|Rhamnacées|Ramnacee
    genus|Frangula||||
      species|Frangula alnus|Alder buckthorn|Faulbaum|Bourdaine|Frangola comune
    genus|Rhamnus||||
      species|Rhamnus cathartica|Buckthorn|Purgier-Kreuzdorn|Nerprun purgatif|Spino cervino
  family|Elaeagnaceae||||
    genus|Hippophae||||
      species|Hippophae rhamnoides|Sea-buckthorn|Sanddorn|Argousier|Olivello spinoso
order|Fagales|Beeches and allies|Buchenartige||
  family|Fagaceae|Beech family|Buchengewächse|Fagacées|Fagacee
    genus|Fagus||||
      species|Fagus sylvatica|Beech|Rotbuche|Hêtre|Faggio
    genus|Quercus|Oaks|Eichen|Chênes|Querce
      species|Quercus robur|Pedunculate oak|Stiel-Eiche|Chêne pédonculé|Farnia
      species|Quercus petraea|Sessile oak|Trauben-Eiche|Chêne sessile|Rovere
      species|Quercus pubescens|Downy oak|Flaum-Eiche|Chêne pubescent|Roverella
      species|Quercus rubra|Red oak|Rot-Eiche|Chêne rouge|Quercia rossa
    genus|Castanea||||
      species|Castanea sativa|Sweet chestnut|Edelkastanie|Châtaignier|Castagno
  family|Betulaceae|Birch family|Birkengewächse|Bétulacées|Betulacee
    genus|Betula||||
      species|Betula pendula|Silver birch|Hänge-Birke|Bouleau verruqueux|Betulla bianca
      species|Betula pubescens|Downy birch|Moor-Birke|Bouleau pubescent|Betulla pubescente
    genus|Alnus|Alders|Erlen|Aulnes|Ontani
      species|Alnus glutinosa|Alder|Schwarz-Erle|Aulne glutineux|Ontano nero
      species|Alnus incana|Grey alder|Grau-Erle|Aulne blanchâtre|Ontano bianco
      species|Alnus alnobetula|Green alder|Grün-Erle|Aulne vert|Ontano verde
    genus|Carpinus||||
      species|Carpinus betulus|Hornbeam|Hainbuche|Charme|Carpino bianco
    genus|Ostrya||||
      species|Ostrya carpinifolia|Hop-hornbeam|Hopfenbuche|Charme-houblon|Carpino nero
    genus|Corylus||||
      species|Corylus avellana|Hazel|Gemeine Hasel|Noisetier|Nocciolo
  family|Juglandaceae|Walnut family|Walnussgewächse|Juglandacées|Juglandacee
    genus|Juglans||||
      species|Juglans regia|Walnut|Echte Walnuss|Noyer commun|Noce comune
order|Fabales|Peas and allies|Schmetterlingsblütenartige||
  family|Fabaceae|Pea family|Hülsenfrüchtler|Légumineuses|Leguminose
    genus|Trifolium|Clovers|Klee|Trèfles|Trifogli
      species|Trifolium pratense|Red clover|Rot-Klee|Trèfle des prés|Trifoglio pratense
      species|Trifolium repens|White clover|Weiss-Klee|Trèfle rampant|Trifoglio bianco
      species|Trifolium alpinum|Alpine clover|Alpen-Klee|Trèfle des Alpes|Trifoglio alpino
      species|Trifolium badium|Brown clover|Braun-Klee|Trèfle brun|Trifoglio bruno
      species|Trifolium montanum|Mountain clover|Berg-Klee|Trèfle des montagnes|Trifoglio montano
      species|Trifolium campestre|Hop trefoil|Feld-Klee|Trèfle champêtre|Trifoglio campestre
    genus|Lotus||||
      species|Lotus corniculatus|Common bird’s-foot-trefoil|Gewöhnlicher Hornklee|Lotier corniculé|Ginestrino comune
    genus|Anthyllis||||
      species|Anthyllis vulneraria|Kidney vetch|Echter Wundklee|Anthyllide vulnéraire|Vulneraria comune
    genus|Hippocrepis||||
      species|Hippocrepis comosa|Horseshoe vetch|Hufeisenklee|Hippocrépide à toupet|Sferracavallo comune
      species|Hippocrepis emerus|Scorpion senna|Strauchwicke|Coronille arbrisseau|Cornetta dondolina
    genus|Securigera||||
      species|Securigera varia|Crown vetch|Bunte Kronwicke|Coronille bigarrée|Cornetta ginestrina
    genus|Onobrychis||||
      species|Onobrychis viciifolia|Sainfoin|Saat-Esparsette|Sainfoin à feuilles de vesce|Lupinella comune
    genus|Hedysarum||||
      species|Hedysarum hedysaroides|Alpine sainfoin|Alpen-Süssklee|Sainfoin des Alpes|Sulla alpina
    genus|Astragalus||||
      species|Astragalus alpinus|Alpine milk-vetch|Alpen-Tragant|Astragale des Alpes|Astragalo alpino
    genus|Oxytropis||||
      species|Oxytropis campestris|Yellow oxytropis|Alpen-Spitzkiel|Oxytropis champêtre|Astragalo villoso
    genus|Medicago||||
      species|Medicago lupulina|Black medick|Hopfenklee|Luzerne lupuline|Erba medica lupulina
      species|Medicago sativa|Lucerne|Saat-Luzerne|Luzerne cultivée|Erba medica
    genus|Melilotus||||
      species|Melilotus albus|White melilot|Weisser Honigklee|Mélilot blanc|Meliloto bianco
      species|Melilotus officinalis|Ribbed melilot|Echter Honigklee|Mélilot officinal|Meliloto comune
    genus|Vicia|Vetches|Wicken|Vesces|Vecce
      species|Vicia cracca|Tufted vetch|Vogel-Wicke|Vesce cracca|Veccia montanina
      species|Vicia sepium|Bush vetch|Zaun-Wicke|Vesce des haies|Veccia delle siepi
      species|Vicia sativa|Common vetch|Futter-Wicke|Vesce cultivée|Veccia comune
    genus|Lathyrus||||
      species|Lathyrus pratensis|Meadow vetchling|Wiesen-Platterbse|Gesse des prés|Cicerchia dei prati
      species|Lathyrus vernus|Spring pea|Frühlings-Platterbse|Gesse printanière|Cicerchia primaticcia
      species|Lathyrus sylvestris|Narrow-leaved everlasting-pea|Wald-Platterbse|Gesse des bois|Cicerchia silvestre
    genus|Ononis||||
      species|Ononis spinosa|Spiny restharrow|Dornige Hauhechel|Bugrane épineuse|Ononide spinosa
    genus|Cytisus||||
      species|Cytisus scoparius|Broom|Besenginster|Genêt à balais|Ginestra dei carbonai
    genus|Genista||||
      species|Genista tinctoria|Dyer’s greenweed|Färber-Ginster|Genêt des teinturiers|Ginestra minore
    genus|Robinia||||
      species|Robinia pseudoacacia|False acacia|Robinie|Robinier faux-acacia|Robinia
    genus|Laburnum||||
      species|Laburnum alpinum|Scottish laburnum|Alpen-Goldregen|Cytise des Alpes|Maggiociondolo di montagna
    genus|Lupinus||||
      species|Lupinus polyphyllus|Garden lupin|Vielblättrige Lupine|Lupin à folioles nombreuses|
  family|Polygalaceae|Milkwort family|Kreuzblumengewächse|Polygalacées|Poligalacee
    genus|Polygala||||
      species|Polygala vulgaris|Common milkwort|Gewöhnliche Kreuzblume|Polygale commun|Poligala comune
      species|Polygala chamaebuxus|Shrubby milkwort|Buchsblättrige Kreuzblume|Polygale petit-buis|Poligala falso bosso
order|Malpighiales|Willows, violets and spurges|Malpighienartige||
  family|Salicaceae|Willow family|Weidengewächse|Salicacées|Salicacee
    genus|Salix|Willows|Weiden|Saules|Salici
      species|Salix alba|White willow|Silber-Weide|Saule blanc|Salice bianco
      species|Salix caprea|Goat willow|Sal-Weide|Saule marsault|Salicone
      species|Salix purpurea|Purple willow|Purpur-Weide|Saule pourpre|Salice rosso
      species|Salix herbacea|Dwarf willow|Kraut-Weide|Saule herbacé|Salice erbaceo
      species|Salix reticulata|Net-leaved willow|Netz-Weide|Saule réticulé|Salice reticolato
      species|Salix retusa|Retuse-leaved willow|Stumpfblättrige Weide|Saule à feuilles émoussées|Salice retuso
    genus|Populus|Poplars|Pappeln|Peupliers|Pioppi
      species|Populus tremula|Aspen|Zitter-Pappel|Tremble|Pioppo tremulo
      species|Populus nigra|Black poplar|Schwarz-Pappel|Peuplier noir|Pioppo nero
      species|Populus alba|White poplar|Silber-Pappel|Peuplier blanc|Pioppo bianco
  family|Violaceae|Violet family|Veilchengewächse|Violacées|Violacee
    genus|Viola|Violets and pansies|Veilchen|Violettes et pensées|Viole
      species|Viola odorata|Sweet violet|Wohlriechendes Veilchen|Violette odorante|Viola mammola
      species|Viola reichenbachiana|Early dog-violet|Wald-Veilchen|Violette des forêts|Viola silvestre
      species|Viola biflora|Yellow wood violet|Gelbes Berg-Veilchen|Violette à deux fleurs|Viola montana gialla
      species|Viola calcarata|Long-spurred pansy|Langsporniges Stiefmütterchen|Pensée éperonnée|Viola con sperone
      species|Viola tricolor|Wild pansy|Wildes Stiefmütterchen|Pensée tricolore|Viola del pensiero
      species|Viola hirta|Hairy violet|Behaartes Veilchen|Violette hérissée|Viola irta
      species|Viola arvensis|Field pansy|Acker-Stiefmütterchen|Pensée des champs|Viola dei campi
      species|Viola lutea|Mountain pansy|Gelbes Alpen-Stiefmütterchen|Pensée jaune|Viola gialla
  family|Euphorbiaceae|Spurge family|Wolfsmilchgewächse|Euphorbiacées|Euforbiacee
    genus|Euphorbia||||
      species|Euphorbia cyparissias|Cypress spurge|Zypressen-Wolfsmilch|Euphorbe petit-cyprès|Euforbia cipressina
      species|Euphorbia helioscopia|Sun spurge|Sonnenwend-Wolfsmilch|Euphorbe réveille-matin|Euforbia calenzuola
      species|Euphorbia amygdaloides|Wood spurge|Mandelblättrige Wolfsmilch|Euphorbe des bois|Euforbia delle faggete
    genus|Mercurialis||||
      species|Mercurialis perennis|Dog’s mercury|Wald-Bingelkraut|Mercuriale vivace|Mercorella bastarda
      species|Mercurialis annua|Annual mercury|Einjähriges Bingelkraut|Mercuriale annuelle|Mercorella comune
  family|Hypericaceae|St John’s-wort family|Johanniskrautgewächse|Hypéricacées|Ipericacee
    genus|Hypericum||||
      species|Hypericum perforatum|Perforate St John’s-wort|Echtes Johanniskraut|Millepertuis perforé|Erba di San Giovanni comune
      species|Hypericum maculatum|Imperforate St John’s-wort|Geflecktes Johanniskraut|Millepertuis maculé|Erba di San Giovanni delle Alpi
  family|Linaceae|Flax family|Leingewächse|Linacées|Linacee
    genus|Linum||||
      species|Linum catharticum|Fairy flax|Purgier-Lein|Lin purgatif|Lino purgativo
      species|Linum alpinum|Alpine flax|Alpen-Lein|Lin des Alpes|Lino celeste
order|Oxalidales||||
  family|Oxalidaceae|Wood-sorrel family|Sauerkleegewächse|Oxalidacées|Ossalidacee
    genus|Oxalis||||
      species|Oxalis acetosella|Wood-sorrel|Wald-Sauerklee|Oxalis petite oseille|Acetosella dei boschi
      species|Oxalis corniculata|Procumbent yellow-sorrel|Gehörnter Sauerklee|Oxalis corniculé|Acetosella dei campi
order|Celastrales||||
  family|Celastraceae|Spindle family|Spindelbaumgewächse|Célastracées|Celastracee
    genus|Euonymus||||
      species|Euonymus europaeus|Spindle|Pfaffenhütchen|Fusain d’Europe|Berretta da prete
  family|Parnassiaceae||||
    genus|Parnassia||||
      species|Parnassia palustris|Grass-of-Parnassus|Sumpf-Herzblatt|Parnassie des marais|Parnassia
order|Geraniales||||
  family|Geraniaceae|Crane’s-bill family|Storchschnabelgewächse|Géraniacées|Geraniacee
    genus|Geranium|Crane’s-bills|Storchschnäbel|Géraniums|Gerani
      species|Geranium robertianum|Herb-Robert|Ruprechtskraut|Herbe à Robert|Geranio di San Roberto
      species|Geranium sylvaticum|Wood crane’s-bill|Wald-Storchschnabel|Géranium des bois|Geranio silvano
      species|Geranium sanguineum|Bloody crane’s-bill|Blutroter Storchschnabel|Géranium sanguin|Geranio sanguigno
      species|Geranium pyrenaicum|Hedgerow crane’s-bill|Pyrenäen-Storchschnabel|Géranium des Pyrénées|Geranio dei Pirenei
      species|Geranium pratense|Meadow crane’s-bill|Wiesen-Storchschnabel|Géranium des prés|Geranio dei prati
      species|Geranium molle|Dove’s-foot crane’s-bill|Weicher Storchschnabel|Géranium mou|Geranio volgare
      species|Geranium nodosum|Knotted crane’s-bill|Knotiger Storchschnabel|Géranium noueux|Geranio nodoso
    genus|Erodium||||
      species|Erodium cicutarium|Common stork’s-bill|Gewöhnlicher Reiherschnabel|Bec-de-grue commun|Becco di gru comune
order|Myrtales|Myrtles and allies|Myrtenartige||
  family|Onagraceae|Willowherb family|Nachtkerzengewächse|Onagracées|Onagracee
    genus|Chamaenerion||||
      species|Chamaenerion angustifolium|Rosebay willowherb|Wald-Weidenröschen|Épilobe en épi|Garofanino maggiore
      species|Chamaenerion fleischeri|Fleischer’s willowherb|Fleischers Weidenröschen|Épilobe de Fleischer|Garofanino di Fleischer
    genus|Epilobium||||
      species|Epilobium hirsutum|Great willowherb|Zottiges Weidenröschen|Épilobe hérissé|Garofanino d’acqua
      species|Epilobium montanum|Broad-leaved willowherb|Berg-Weidenröschen|Épilobe des montagnes|Garofanino di montagna
    genus|Oenothera||||
      species|Oenothera biennis|Common evening-primrose|Gemeine Nachtkerze|Onagre bisannuelle|Enagra comune
    genus|Circaea||||
      species|Circaea lutetiana|Enchanter’s-nightshade|Grosses Hexenkraut|Circée de Paris|Erba maga comune
  family|Lythraceae|Loosestrife family|Weiderichgewächse|Lythracées|Litracee
    genus|Lythrum||||
      species|Lythrum salicaria|Purple-loosestrife|Blut-Weiderich|Salicaire commune|Salcerella comune
order|Sapindales|Maples and allies|Seifenbaumartige||
  family|Sapindaceae|Maple family|Seifenbaumgewächse|Sapindacées|Sapindacee
    genus|Acer|Maples|Ahorne|Érables|Aceri
      species|Acer pseudoplatanus|Sycamore|Berg-Ahorn|Érable sycomore|Acero di monte
      species|Acer platanoides|Norway maple|Spitz-Ahorn|Érable plane|Acero riccio
      species|Acer campestre|Field maple|Feld-Ahorn|Érable champêtre|Acero campestre
    genus|Aesculus||||
      species|Aesculus hippocastanum|Horse-chestnut|Rosskastanie|Marronnier d’Inde|Ippocastano
  family|Simaroubaceae||||
    genus|Ailanthus||||
      species|Ailanthus altissima|Tree-of-heaven|Götterbaum|Ailante glanduleux|Ailanto
  family|Anacardiaceae|Sumach family|Sumachgewächse|Anacardiacées|Anacardiacee
    genus|Cotinus||||
      species|Cotinus coggygria|Smoke-tree|Perückenstrauch|Arbre à perruque|Scotano
order|Malvales|Mallows and allies|Malvenartige||
  family|Malvaceae|Mallow family|Malvengewächse|Malvacées|Malvacee
    genus|Tilia|Limes|Linden|Tilleuls|Tigli
      species|Tilia cordata|Small-leaved lime|Winter-Linde|Tilleul à petites feuilles|Tiglio selvatico
      species|Tilia platyphyllos|Large-leaved lime|Sommer-Linde|Tilleul à grandes feuilles|Tiglio nostrano
    genus|Malva||||
      species|Malva sylvestris|Common mallow|Wilde Malve|Mauve sauvage|Malva selvatica
      species|Malva moschata|Musk-mallow|Moschus-Malve|Mauve musquée|Malva moscata
      species|Malva neglecta|Dwarf mallow|Weg-Malve|Petite mauve|Malva domestica
  family|Cistaceae|Rock-rose family|Zistrosengewächse|Cistacées|Cistacee
    genus|Helianthemum||||
      species|Helianthemum nummularium|Common rock-rose|Gemeines Sonnenröschen|Hélianthème nummulaire|Eliantemo maggiore
  family|Thymelaeaceae|Mezereon family|Seidelbastgewächse|Thyméléacées|Timeleacee
    genus|Daphne||||
      species|Daphne mezereum|Mezereon|Echter Seidelbast|Bois-gentil|Fior di stecco
      species|Daphne laureola|Spurge-laurel|Lorbeer-Seidelbast|Daphné lauréole|Dafne laurella
      species|Daphne striata|Striped daphne|Gestreifter Seidelbast|Daphné strié|Dafne rosea
order|Brassicales|Cabbages and allies|Kreuzblütlerartige||
  family|Brassicaceae|Cabbage family|Kreuzblütler|Crucifères|Crucifere
    genus|Cardamine||||
      species|Cardamine pratensis|Cuckooflower|Wiesen-Schaumkraut|Cardamine des prés|Billeri dei prati
      species|Cardamine hirsuta|Hairy bitter-cress|Behaartes Schaumkraut|Cardamine hérissée|Billeri primaticcio
      species|Cardamine heptaphylla|Pinnate coralroot|Fieder-Zahnwurz|Dentaire pennée|Dentaria pennata
      species|Cardamine pentaphyllos|Five-leaved coralroot|Finger-Zahnwurz|Dentaire à cinq folioles|Dentaria a cinque foglie
    genus|Alliaria||||
      species|Alliaria petiolata|Garlic mustard|Knoblauchsrauke|Alliaire officinale|Alliaria comune
    genus|Capsella||||
      species|Capsella bursa-pastoris|Shepherd’s-purse|Hirtentäschel|Capselle bourse-à-pasteur|Borsa del pastore
    genus|Arabis||||
      species|Arabis alpina|Alpine rock-cress|Alpen-Gänsekresse|Arabette des Alpes|Arabetta alpina
    genus|Draba||||
      species|Draba aizoides|Yellow whitlowgrass|Immergrünes Felsenblümchen|Drave faux aïzoon|Draba aizoide
      species|Draba verna|Common whitlowgrass|Frühlings-Hungerblümchen|Drave printanière|Draba primaverile
    genus|Biscutella||||
      species|Biscutella laevigata|Buckler mustard|Glattes Brillenschötchen|Lunetière lisse|Biscutella montanina
    genus|Noccaea||||
      species|Noccaea rotundifolia|Round-leaved penny-cress|Rundblättriges Täschelkraut|Tabouret à feuilles rondes|Erba storna rotundifolia
    genus|Nasturtium||||
      species|Nasturtium officinale|Water-cress|Echte Brunnenkresse|Cresson de fontaine|Crescione d’acqua
    genus|Sinapis||||
      species|Sinapis arvensis|Charlock|Acker-Senf|Moutarde des champs|Senape selvatica
    genus|Lunaria||||
      species|Lunaria rediviva|Perennial honesty|Wilde Mondviole|Lunaire vivace|Lunaria comune
    genus|Sisymbrium||||
      species|Sisymbrium officinale|Hedge mustard|Weg-Rauke|Sisymbre officinal|Erba cornacchia comune
    genus|Thlaspi||||
      species|Thlaspi arvense|Field penny-cress|Acker-Täschelkraut|Tabouret des champs|Erba storna comune
    genus|Barbarea||||
      species|Barbarea vulgaris|Winter-cress|Gemeine Winterkresse|Barbarée commune|Erba di Santa Barbara comune
    genus|Arabidopsis||||
      species|Arabidopsis thaliana|Thale cress|Acker-Schmalwand|Arabette des dames|Arabetta comune
  family|Resedaceae|Mignonette family|Resedagewächse|Résédacées|Resedacee
    genus|Reseda||||
      species|Reseda lutea|Wild mignonette|Gelbe Reseda|Réséda jaune|Reseda comune
`;
