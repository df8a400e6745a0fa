export const ASTERIDS = `
order|Gentianales|Gentians and allies|Enzianartige||
  family|Gentianaceae|Gentian family|Enziangewächse|Gentianacées|Genzianacee
    genus|Gentiana|Gentians|Enziane|Gentianes|Genziane
      species|Gentiana verna|Spring gentian|Frühlings-Enzian|Gentiane printanière|Genziana primaticcia
      species|Gentiana acaulis|Trumpet gentian|Stängelloser Enzian|Gentiane acaule|Genziana di Koch
      species|Gentiana clusii|Clusius’s gentian|Clusius’ Enzian|Gentiane de Clusius|Genziana di Clusius
      species|Gentiana lutea|Great yellow gentian|Gelber Enzian|Gentiane jaune|Genziana maggiore
      species|Gentiana purpurea|Purple gentian|Purpur-Enzian|Gentiane pourpre|Genziana porporina
      species|Gentiana punctata|Spotted gentian|Getüpfelter Enzian|Gentiane ponctuée|Genziana punteggiata
      species|Gentiana asclepiadea|Willow gentian|Schwalbenwurz-Enzian|Gentiane à feuilles d’asclépiade|Genziana asclepiade
      species|Gentiana bavarica|Bavarian gentian|Bayerischer Enzian|Gentiane de Bavière|Genziana bavarese
      species|Gentiana nivalis|Alpine gentian|Schnee-Enzian|Gentiane des neiges|Genziana nivale
      species|Gentiana pneumonanthe|Marsh gentian|Lungen-Enzian|Gentiane pneumonanthe|Genziana mettimborsa
      species|Gentiana cruciata|Cross gentian|Kreuz-Enzian|Gentiane croisette|Genziana minore
      species|Gentiana brachyphylla|Short-leaved gentian|Kurzblättriger Enzian|Gentiane à feuilles courtes|Genziana a foglie corte
    genus|Gentianella||||
      species|Gentianella campestris|Field gentian|Feld-Enzian|Gentiane champêtre|Genziana campestre
      species|Gentianella germanica|Chiltern gentian|Deutscher Enzian|Gentiane d’Allemagne|Genziana germanica
    genus|Gentianopsis||||
      species|Gentianopsis ciliata|Fringed gentian|Gefranster Enzian|Gentiane ciliée|Genziana sfrangiata
    genus|Centaurium||||
      species|Centaurium erythraea|Common centaury|Echtes Tausendgüldenkraut|Petite centaurée commune|Centauro maggiore
    genus|Blackstonia||||
      species|Blackstonia perfoliata|Yellow-wort|Durchwachsener Bitterling|Chlore perfoliée|Centauro giallo
  family|Apocynaceae|Periwinkle family|Hundsgiftgewächse|Apocynacées|Apocinacee
    genus|Vinca||||
      species|Vinca minor|Lesser periwinkle|Kleines Immergrün|Petite pervenche|Pervinca minore
    genus|Vincetoxicum||||
      species|Vincetoxicum hirundinaria|White swallow-wort|Schwalbenwurz|Dompte-venin officinal|Vincetossico comune
  family|Rubiaceae|Bedstraw family|Rötegewächse|Rubiacées|Rubiacee
    genus|Galium|Bedstraws|Labkräuter|Gaillets|Cagli
      species|Galium odoratum|Woodruff|Waldmeister|Aspérule odorante|Stellina odorosa
      species|Galium verum|Lady’s bedstraw|Echtes Labkraut|Gaillet jaune|Caglio zolfino
      species|Galium aparine|Cleavers|Kletten-Labkraut|Gaillet gratteron|Attaccamani
      species|Galium album|Hedge bedstraw|Weisses Labkraut|Gaillet blanc|Caglio bianco
    genus|Cruciata||||
      species|Cruciata laevipes|Crosswort|Gewöhnliches Kreuzlabkraut|Gaillet croisette|Crocettona comune
order|Ericales|Heathers and allies|Heidekrautartige||
  family|Ericaceae|Heather family|Heidekrautgewächse|Éricacées|Ericacee
    genus|Rhododendron|Rhododendrons|Alpenrosen|Rhododendrons|Rododendri
      species|Rhododendron ferrugineum|Alpenrose|Rostblättrige Alpenrose|Rhododendron ferrugineux|Rododendro rosso
      species|Rhododendron hirsutum|Hairy alpenrose|Bewimperte Alpenrose|Rhododendron hirsute|Rododendro irsuto
    genus|Calluna||||
      species|Calluna vulgaris|Heather|Besenheide|Callune|Brugo
    genus|Erica||||
      species|Erica carnea|Winter heath|Schneeheide|Bruyère carnée|Erica carnicina
    genus|Vaccinium||||
      species|Vaccinium myrtillus|Bilberry|Heidelbeere|Myrtille|Mirtillo nero
      species|Vaccinium vitis-idaea|Cowberry|Preiselbeere|Airelle rouge|Mirtillo rosso
      species|Vaccinium uliginosum|Bog bilberry|Rauschbeere|Airelle des marais|Mirtillo falso
      species|Vaccinium oxycoccos|Cranberry|Gewöhnliche Moosbeere|Canneberge|Mirtillo palustre
    genus|Arctostaphylos||||
      species|Arctostaphylos uva-ursi|Bearberry|Immergrüne Bärentraube|Raisin d’ours|Uva ursina
    genus|Kalmia||||
      species|Kalmia procumbens|Trailing azalea|Alpenazalee|Azalée des Alpes|Azalea alpina
    genus|Empetrum||||
      species|Empetrum nigrum|Crowberry|Schwarze Krähenbeere|Camarine noire|Moretta comune
    genus|Andromeda||||
      species|Andromeda polifolia|Bog-rosemary|Rosmarinheide|Andromède|Andromeda
    genus|Pyrola||||
      species|Pyrola rotundifolia|Round-leaved wintergreen|Rundblättriges Wintergrün|Pyrole à feuilles rondes|Piroletta a foglie rotonde
    genus|Moneses||||
      species|Moneses uniflora|One-flowered wintergreen|Moosauge|Pyrole à une fleur|Piroletta soldanina
    genus|Orthilia||||
      species|Orthilia secunda|Serrated wintergreen|Birngrün|Pyrole unilatérale|Piroletta pendula
  family|Polemoniaceae||||
    genus|Polemonium||||
      species|Polemonium caeruleum|Jacob’s-ladder|Himmelsleiter|Polémoine bleue|Valeriana greca
  family|Primulaceae|Primrose family|Primelgewächse|Primulacées|Primulacee
    genus|Primula|Primroses|Primeln|Primevères|Primule
      species|Primula veris|Cowslip|Frühlings-Schlüsselblume|Primevère officinale|Primula odorosa
      species|Primula elatior|Oxlip|Wald-Schlüsselblume|Primevère élevée|Primula maggiore
      species|Primula vulgaris|Primrose|Stängellose Schlüsselblume|Primevère acaule|Primula comune
      species|Primula farinosa|Bird’s-eye primrose|Mehl-Primel|Primevère farineuse|Primula farinosa
      species|Primula auricula|Auricula|Aurikel|Primevère auricule|Primula orecchia d’orso
      species|Primula hirsuta|Hairy primrose|Rote Felsen-Primel|Primevère hérissée|Primula irsuta
      species|Primula integrifolia|Entire-leaved primrose|Ganzblättrige Primel|Primevère à feuilles entières|Primula a foglie intere
    genus|Soldanella|Snowbells|Soldanellen|Soldanelles|Soldanelle
      species|Soldanella alpina|Alpine snowbell|Grosse Soldanelle|Soldanelle des Alpes|Soldanella comune
      species|Soldanella pusilla|Dwarf snowbell|Kleine Soldanelle|Petite soldanelle|Soldanella della silice
    genus|Androsace||||
      species|Androsace alpina|Alpine rock-jasmine|Alpen-Mannsschild|Androsace des Alpes|Androsace dei ghiacciai
      species|Androsace helvetica|Swiss rock-jasmine|Schweizer Mannsschild|Androsace de Suisse|Androsace emisferica
      species|Androsace chamaejasme|Ciliate rock-jasmine|Bewimperter Mannsschild|Androsace petit jasmin|
    genus|Cyclamen||||
      species|Cyclamen purpurascens|Purple cyclamen|Europäisches Alpenveilchen|Cyclamen pourpre|Ciclamino delle Alpi
    genus|Lysimachia||||
      species|Lysimachia vulgaris|Yellow loosestrife|Gewöhnlicher Gilbweiderich|Lysimaque commune|Mazza d’oro comune
      species|Lysimachia nummularia|Creeping-Jenny|Pfennigkraut|Lysimaque nummulaire|Mazza d’oro minore
      species|Lysimachia nemorum|Yellow pimpernel|Hain-Gilbweiderich|Lysimaque des bois|Mazza d’oro boschiva
      species|Lysimachia arvensis|Scarlet pimpernel|Acker-Gauchheil|Mouron rouge|Centonchio dei campi
      species|Lysimachia punctata|Dotted loosestrife|Punktierter Gilbweiderich|Lysimaque ponctuée|Mazza d’oro punteggiata
  family|Balsaminaceae|Balsam family|Balsaminengewächse|Balsaminacées|Balsaminacee
    genus|Impatiens||||
      species|Impatiens noli-tangere|Touch-me-not balsam|Wald-Springkraut|Impatiente ne-me-touchez-pas|Balsamina gialla
      species|Impatiens glandulifera|Himalayan balsam|Drüsiges Springkraut|Impatiente glanduleuse|Balsamina ghiandolosa
      species|Impatiens parviflora|Small balsam|Kleines Springkraut|Impatiente à petites fleurs|Balsamina minore
order|Cornales|Dogwoods and allies|Hartriegelartige||
  family|Cornaceae|Dogwood family|Hartriegelgewächse|Cornacées|Cornacee
    genus|Cornus||||
      species|Cornus sanguinea|Dogwood|Roter Hartriegel|Cornouiller sanguin|Sanguinello
      species|Cornus mas|Cornelian cherry|Kornelkirsche|Cornouiller mâle|Corniolo
order|Asterales|Daisies and bellflowers|Asternartige||
  family|Asteraceae|Daisy family|Korbblütler|Astéracées|Asteracee
    genus|Leontopodium||||
      species|Leontopodium nivale|Edelweiss|Edelweiss|Edelweiss|Stella alpina
    genus|Arnica||||
      species|Arnica montana|Arnica|Arnika|Arnica des montagnes|Arnica
    genus|Aster||||
      species|Aster alpinus|Alpine aster|Alpen-Aster|Aster des Alpes|Astro alpino
      species|Aster amellus|European Michaelmas-daisy|Berg-Aster|Aster amelle|Astro di Virgilio
    genus|Bellidiastrum||||
      species|Bellidiastrum michelii|False aster|Alpenmasslieb|Fausse pâquerette|Astro falsa pratolina
    genus|Bellis||||
      species|Bellis perennis|Daisy|Gänseblümchen|Pâquerette|Pratolina comune
    genus|Leucanthemum||||
      species|Leucanthemum vulgare|Oxeye daisy|Wiesen-Margerite|Marguerite commune|Margherita comune
    genus|Leucanthemopsis||||
      species|Leucanthemopsis alpina|Alpine moon daisy|Alpenmargerite|Marguerite des Alpes|Margherita alpina
    genus|Achillea|Yarrows|Schafgarben|Achillées|Achillee
      species|Achillea millefolium|Yarrow|Gewöhnliche Schafgarbe|Achillée millefeuille|Achillea millefoglie
      species|Achillea atrata|Dark yarrow|Schwarze Schafgarbe|Achillée noirâtre|Millefoglio del calcare
      species|Achillea nana|Dwarf yarrow|Zwerg-Schafgarbe|Achillée naine|Millefoglio nano
      species|Achillea macrophylla|Large-leaved yarrow|Grossblättrige Schafgarbe|Achillée à grandes feuilles|Millefoglio delle radure
      species|Achillea erba-rotta|Musk yarrow|Moschus-Schafgarbe|Achillée musquée|Erba iva
    genus|Matricaria||||
      species|Matricaria chamomilla|Scented mayweed|Echte Kamille|Camomille vraie|Camomilla comune
      species|Matricaria discoidea|Pineappleweed|Strahlenlose Kamille|Matricaire sans ligules|Camomilla falsa
    genus|Tanacetum||||
      species|Tanacetum vulgare|Tansy|Rainfarn|Tanaisie commune|Tanaceto
      species|Tanacetum parthenium|Feverfew|Mutterkraut|Grande camomille|Partenio
    genus|Artemisia||||
      species|Artemisia vulgaris|Mugwort|Gemeiner Beifuss|Armoise commune|Assenzio selvatico
      species|Artemisia absinthium|Wormwood|Wermut|Absinthe|Assenzio vero
      species|Artemisia genipi|Black genipi|Schwarze Edelraute|Génépi noir|Genepì nero
    genus|Tussilago||||
      species|Tussilago farfara|Colt’s-foot|Huflattich|Tussilage|Farfara
    genus|Petasites||||
      species|Petasites hybridus|Butterbur|Gewöhnliche Pestwurz|Pétasite hybride|Farfaraccio maggiore
      species|Petasites albus|White butterbur|Weisse Pestwurz|Pétasite blanc|Farfaraccio bianco
    genus|Homogyne||||
      species|Homogyne alpina|Purple colt’s-foot|Grüner Alpenlattich|Homogyne des Alpes|Tossilaggine alpina
    genus|Adenostyles||||
      species|Adenostyles alliariae|Hedge-leaved adenostyles|Grauer Alpendost|Adénostyle à feuilles d’alliaire|Cavolaccio alpino
      species|Adenostyles alpina|Alpine adenostyles|Grüner Alpendost|Adénostyle des Alpes|Cavolaccio verde
    genus|Doronicum||||
      species|Doronicum grandiflorum|Large-flowered leopard’s-bane|Grossköpfige Gämswurz|Doronic à grandes fleurs|Doronico dei macereti
    genus|Senecio||||
      species|Senecio vulgaris|Groundsel|Gewöhnliches Greiskraut|Séneçon commun|Senecione comune
      species|Senecio ovatus|Wood ragwort|Fuchs’ Greiskraut|Séneçon de Fuchs|Senecione di Fuchs
      species|Senecio doronicum|Chamois ragwort|Gämswurz-Greiskraut|Séneçon doronic|Senecione mezzano
      species|Senecio inaequidens|Narrow-leaved ragwort|Schmalblättriges Greiskraut|Séneçon du Cap|Senecione sudafricano
    genus|Jacobaea||||
      species|Jacobaea vulgaris|Common ragwort|Jakobs-Greiskraut|Séneçon jacobée|Senecione di San Giacomo
    genus|Eupatorium||||
      species|Eupatorium cannabinum|Hemp-agrimony|Wasserdost|Eupatoire chanvrine|Canapa acquatica
    genus|Solidago||||
      species|Solidago virgaurea|Goldenrod|Echte Goldrute|Solidage verge d’or|Verga d’oro comune
      species|Solidago canadensis|Canadian goldenrod|Kanadische Goldrute|Solidage du Canada|Verga d’oro del Canada
      species|Solidago gigantea|Early goldenrod|Spätblühende Goldrute|Solidage géant|Verga d’oro maggiore
    genus|Erigeron||||
      species|Erigeron annuus|Tall fleabane|Einjähriges Berufkraut|Vergerette annuelle|Cespica annua
      species|Erigeron canadensis|Canadian fleabane|Kanadisches Berufkraut|Vergerette du Canada|Saeppola canadese
      species|Erigeron alpinus|Alpine fleabane|Alpen-Berufkraut|Vergerette des Alpes|Cespica alpina
      species|Erigeron karvinskianus|Mexican fleabane|Karvinskis Berufkraut|Vergerette de Karvinski|Cespica karvinskiana
    genus|Antennaria||||
      species|Antennaria dioica|Mountain everlasting|Gewöhnliches Katzenpfötchen|Pied-de-chat dioïque|Sempiterni di montagna
    genus|Buphthalmum||||
      species|Buphthalmum salicifolium|Yellow oxeye|Weidenblättriges Rindsauge|Buphtalme à feuilles de saule|Asteroide salicina
    genus|Carlina||||
      species|Carlina acaulis|Stemless carline thistle|Silberdistel|Carline acaule|Carlina bianca
      species|Carlina vulgaris|Carline thistle|Golddistel|Carline commune|Carlina comune
    genus|Arctium||||
      species|Arctium lappa|Greater burdock|Grosse Klette|Grande bardane|Bardana maggiore
    genus|Carduus||||
      species|Carduus defloratus|Alpine thistle|Berg-Distel|Chardon décapité|Cardo dentellato
      species|Carduus crispus|Welted thistle|Krause Distel|Chardon crépu|Cardo crespo
      species|Carduus nutans|Musk thistle|Nickende Distel|Chardon penché|Cardo rosso
      species|Carduus personata|Great marsh thistle|Kletten-Distel|Chardon bardane|Cardo personata
    genus|Cirsium|Plume thistles|Kratzdisteln|Cirses|Cirsi
      species|Cirsium arvense|Creeping thistle|Acker-Kratzdistel|Cirse des champs|Cardo campestre
      species|Cirsium vulgare|Spear thistle|Gewöhnliche Kratzdistel|Cirse commun|Cardo asinino
      species|Cirsium palustre|Marsh thistle|Sumpf-Kratzdistel|Cirse des marais|Cardo di palude
      species|Cirsium oleraceum|Cabbage thistle|Kohldistel|Cirse maraîcher|Cardo giallastro
      species|Cirsium spinosissimum|Spiniest thistle|Alpen-Kratzdistel|Cirse épineux|Cardo spinosissimo
      species|Cirsium eriophorum|Woolly thistle|Wollköpfige Kratzdistel|Cirse laineux|Cardo scardaccio
      species|Cirsium acaule|Dwarf thistle|Stängellose Kratzdistel|Cirse acaule|Cardo nano
    genus|Centaurea|Knapweeds|Flockenblumen|Centaurées|Fiordalisi
      species|Centaurea jacea|Brown knapweed|Wiesen-Flockenblume|Centaurée jacée|Fiordaliso stoppione
      species|Centaurea scabiosa|Greater knapweed|Skabiosen-Flockenblume|Centaurée scabieuse|Fiordaliso vedovino
      species|Centaurea montana|Perennial cornflower|Berg-Flockenblume|Centaurée des montagnes|Fiordaliso montano
      species|Centaurea cyanus|Cornflower|Kornblume|Bleuet|Fiordaliso vero
    genus|Cichorium||||
      species|Cichorium intybus|Chicory|Wegwarte|Chicorée sauvage|Cicoria comune
    genus|Taraxacum||||
      species|Taraxacum officinale|Dandelion|Gewöhnlicher Löwenzahn|Pissenlit officinal|Tarassaco comune
    genus|Tragopogon||||
      species|Tragopogon pratensis|Goat’s-beard|Wiesen-Bocksbart|Salsifis des prés|Barba di becco comune
    genus|Leontodon||||
      species|Leontodon hispidus|Rough hawkbit|Raues Milchkraut|Liondent hispide|Dente di leone comune
    genus|Hypochaeris||||
      species|Hypochaeris radicata|Cat’s-ear|Gewöhnliches Ferkelkraut|Porcelle enracinée|Costolina giuncolina
      species|Hypochaeris uniflora|Giant cat’s-ear|Einköpfiges Ferkelkraut|Porcelle à une tête|Costolina alpina
    genus|Crepis||||
      species|Crepis aurea|Golden hawk’s-beard|Gold-Pippau|Crépide dorée|Radicchiella aranciata
      species|Crepis biennis|Rough hawk’s-beard|Wiesen-Pippau|Crépide bisannuelle|Radicchiella dei prati
    genus|Pilosella||||
      species|Pilosella officinarum|Mouse-ear hawkweed|Kleines Habichtskraut|Épervière piloselle|Pelosella
      species|Pilosella aurantiaca|Fox-and-cubs|Orangerotes Habichtskraut|Épervière orangée|Sparviere aranciato
    genus|Hieracium||||
      species|Hieracium murorum|Wall hawkweed|Wald-Habichtskraut|Épervière des murs|Sparviere dei boschi
      species|Hieracium villosum|Shaggy hawkweed|Zottiges Habichtskraut|Épervière velue|Sparviere del calcare
    genus|Lapsana||||
      species|Lapsana communis|Nipplewort|Rainkohl|Lampsane commune|Lassana
    genus|Sonchus||||
      species|Sonchus oleraceus|Smooth sow-thistle|Kohl-Gänsedistel|Laiteron maraîcher|Grespino comune
      species|Sonchus asper|Prickly sow-thistle|Raue Gänsedistel|Laiteron rude|Grespino spinoso
    genus|Lactuca||||
      species|Lactuca serriola|Prickly lettuce|Kompass-Lattich|Laitue scariole|Lattuga selvatica
    genus|Cicerbita||||
      species|Cicerbita alpina|Alpine blue sow-thistle|Alpen-Milchlattich|Laitue des Alpes|Cicerbita violetta
    genus|Prenanthes||||
      species|Prenanthes purpurea|Purple lettuce|Hasenlattich|Prénanthe pourpre|Lattuga montana
    genus|Onopordum||||
      species|Onopordum acanthium|Cotton thistle|Eselsdistel|Chardon aux ânes|Onopordo tomentoso
  family|Campanulaceae|Bellflower family|Glockenblumengewächse|Campanulacées|Campanulacee
    genus|Campanula|Bellflowers|Glockenblumen|Campanules|Campanule
      species|Campanula rotundifolia|Harebell|Rundblättrige Glockenblume|Campanule à feuilles rondes|Campanula soldanella
      species|Campanula scheuchzeri|Scheuchzer’s bellflower|Scheuchzers Glockenblume|Campanule de Scheuchzer|Campanula di Scheuchzer
      species|Campanula barbata|Bearded bellflower|Bärtige Glockenblume|Campanule barbue|Campanula barbata
      species|Campanula cochleariifolia|Fairy’s thimble|Niedliche Glockenblume|Campanule naine|Campanula dei ghiaioni
      species|Campanula glomerata|Clustered bellflower|Knäuel-Glockenblume|Campanule agglomérée|Campanula agglomerata
      species|Campanula trachelium|Nettle-leaved bellflower|Nesselblättrige Glockenblume|Campanule gantelée|Campanula selvatica
      species|Campanula patula|Spreading bellflower|Wiesen-Glockenblume|Campanule étalée|Campanula bienne
      species|Campanula persicifolia|Peach-leaved bellflower|Pfirsichblättrige Glockenblume|Campanule à feuilles de pêcher|Campanula con foglie di pesco
      species|Campanula thyrsoides|Yellow bellflower|Strauss-Glockenblume|Campanule en thyrse|Campanula gialla
      species|Campanula rapunculoides|Creeping bellflower|Acker-Glockenblume|Campanule fausse raiponce|Campanula serpeggiante
      species|Campanula latifolia|Giant bellflower|Breitblättrige Glockenblume|Campanule à larges feuilles|Campanula maggiore
    genus|Phyteuma|Rampions|Teufelskrallen|Raiponces|Raponzoli
      species|Phyteuma spicatum|Spiked rampion|Ährige Teufelskralle|Raiponce en épi|Raponzolo giallo
      species|Phyteuma orbiculare|Round-headed rampion|Kugelige Teufelskralle|Raiponce orbiculaire|Raponzolo orbiculare
      species|Phyteuma hemisphaericum|Globe-headed rampion|Halbkugelige Teufelskralle|Raiponce hémisphérique|Raponzolo alpino
      species|Phyteuma betonicifolium|Betony-leaved rampion|Ziestblättrige Teufelskralle|Raiponce à feuilles de bétoine|Raponzolo montano
  family|Menyanthaceae||||
    genus|Menyanthes||||
      species|Menyanthes trifoliata|Bogbean|Fieberklee|Trèfle d’eau|Trifoglio fibrino
order|Apiales|Carrots and allies|Doldenblütlerartige||
  family|Apiaceae|Carrot family|Doldenblütler|Ombellifères|Ombrellifere
    genus|Daucus||||
      species|Daucus carota|Wild carrot|Wilde Möhre|Carotte sauvage|Carota selvatica
    genus|Anthriscus||||
      species|Anthriscus sylvestris|Cow parsley|Wiesen-Kerbel|Cerfeuil des prés|Cerfoglio selvatico
    genus|Heracleum||||
      species|Heracleum sphondylium|Hogweed|Wiesen-Bärenklau|Berce commune|Panace comune
      species|Heracleum mantegazzianum|Giant hogweed|Riesen-Bärenklau|Berce du Caucase|Panace di Mantegazza
    genus|Aegopodium||||
      species|Aegopodium podagraria|Ground-elder|Giersch|Herbe aux goutteux|Girardina silvestre
    genus|Angelica||||
      species|Angelica sylvestris|Wild angelica|Wald-Engelwurz|Angélique sauvage|Angelica selvatica
    genus|Astrantia||||
      species|Astrantia major|Great masterwort|Grosse Sterndolde|Grande astrance|Astranzia maggiore
      species|Astrantia minor|Lesser masterwort|Kleine Sterndolde|Petite astrance|Astranzia minore
    genus|Sanicula||||
      species|Sanicula europaea|Sanicle|Sanikel|Sanicle d’Europe|Erba fragolina
    genus|Eryngium||||
      species|Eryngium alpinum|Alpine sea holly|Alpen-Mannstreu|Panicaut des Alpes|Regina delle Alpi
    genus|Carum||||
      species|Carum carvi|Caraway|Kümmel|Cumin des prés|Cumino dei prati
    genus|Pimpinella||||
      species|Pimpinella major|Greater burnet-saxifrage|Grosse Bibernelle|Grand boucage|Tragoselino maggiore
    genus|Pastinaca||||
      species|Pastinaca sativa|Wild parsnip|Pastinak|Panais cultivé|Pastinaca comune
    genus|Peucedanum||||
      species|Peucedanum ostruthium|Masterwort|Meisterwurz|Impératoire|Imperatoria
    genus|Oenanthe|Water-dropworts|Rebendolden|Œnanthes|Finocchi acquatici
      species|Oenanthe aquatica|Fine-leaved water-dropwort|Wasser-Rebendolde|Œnanthe aquatique|Finocchio acquatico cicutario
    genus|Laserpitium||||
      species|Laserpitium latifolium|Broad-leaved sermountain|Breitblättriges Laserkraut|Laser à larges feuilles|Laserpizio erba nocitola
    genus|Chaerophyllum||||
      species|Chaerophyllum hirsutum|Hairy chervil|Gebirgs-Kälberkropf|Chérophylle hérissé|
    genus|Conium||||
      species|Conium maculatum|Hemlock|Gefleckter Schierling|Grande ciguë|Cicuta maggiore
  family|Araliaceae|Ivy family|Efeugewächse|Araliacées|Araliacee
    genus|Hedera||||
      species|Hedera helix|Ivy|Efeu|Lierre grimpant|Edera
order|Aquifoliales||||
  family|Aquifoliaceae|Holly family|Stechpalmengewächse|Aquifoliacées|Aquifoliacee
    genus|Ilex||||
      species|Ilex aquifolium|Holly|Stechpalme|Houx|Agrifoglio
order|Dipsacales|Teasels and allies|Kardenartige||
  family|Viburnaceae|Elders and viburnums|Schneeballgewächse|Viburnacées|Viburnacee
    genus|Sambucus||||
      species|Sambucus nigra|Elder|Schwarzer Holunder|Sureau noir|Sambuco comune
      species|Sambucus racemosa|Red-berried elder|Roter Holunder|Sureau à grappes|Sambuco rosso
      species|Sambucus ebulus|Dwarf elder|Zwerg-Holunder|Sureau yèble|Ebbio
    genus|Viburnum||||
      species|Viburnum lantana|Wayfaring-tree|Wolliger Schneeball|Viorne lantane|Viburno lantana
      species|Viburnum opulus|Guelder-rose|Gewöhnlicher Schneeball|Viorne obier|Pallon di maggio
  family|Caprifoliaceae|Honeysuckle family|Geissblattgewächse|Caprifoliacées|Caprifogliacee
    genus|Lonicera||||
      species|Lonicera xylosteum|Fly honeysuckle|Rote Heckenkirsche|Chèvrefeuille des haies|Caprifoglio peloso
      species|Lonicera alpigena|Alpine honeysuckle|Alpen-Heckenkirsche|Chèvrefeuille des Alpes|Caprifoglio alpino
      species|Lonicera caerulea|Blue-berried honeysuckle|Blaue Heckenkirsche|Chèvrefeuille bleu|Caprifoglio turchino
    genus|Valeriana||||
      species|Valeriana officinalis|Common valerian|Echter Baldrian|Valériane officinale|Valeriana comune
      species|Valeriana montana|Mountain valerian|Berg-Baldrian|Valériane des montagnes|Valeriana montana
    genus|Knautia||||
      species|Knautia arvensis|Field scabious|Feld-Witwenblume|Knautie des champs|Ambretta comune
    genus|Scabiosa||||
      species|Scabiosa columbaria|Small scabious|Tauben-Skabiose|Scabieuse colombaire|Vedovina selvatica
      species|Scabiosa lucida|Shining scabious|Glänzende Skabiose|Scabieuse luisante|Vedovina alpestre
    genus|Succisa||||
      species|Succisa pratensis|Devil’s-bit scabious|Teufelsabbiss|Succise des prés|Morso del diavolo
    genus|Dipsacus||||
      species|Dipsacus fullonum|Wild teasel|Wilde Karde|Cardère sauvage|Scardaccione selvatico
    genus|Centranthus||||
      species|Centranthus ruber|Red valerian|Rote Spornblume|Centranthe rouge|Valeriana rossa
    genus|Linnaea||||
      species|Linnaea borealis|Twinflower|Moosglöckchen|Linnée boréale|Linnea
order|Boraginales|Borages and allies|Raublattartige||
  family|Boraginaceae|Borage family|Raublattgewächse|Boraginacées|Boraginacee
    genus|Echium||||
      species|Echium vulgare|Viper’s-bugloss|Gewöhnlicher Natternkopf|Vipérine commune|Viperina azzurra
    genus|Symphytum||||
      species|Symphytum officinale|Common comfrey|Echte Wallwurz|Consoude officinale|Consolida maggiore
    genus|Pulmonaria||||
      species|Pulmonaria officinalis|Lungwort|Geflecktes Lungenkraut|Pulmonaire officinale|Polmonaria maggiore
      species|Pulmonaria obscura|Suffolk lungwort|Dunkles Lungenkraut|Pulmonaire sombre|
    genus|Borago||||
      species|Borago officinalis|Borage|Borretsch|Bourrache officinale|Borragine
    genus|Myosotis|Forget-me-nots|Vergissmeinnicht|Myosotis|Nontiscordardimé
      species|Myosotis alpestris|Alpine forget-me-not|Alpen-Vergissmeinnicht|Myosotis alpestre|Nontiscordardimé alpino
      species|Myosotis sylvatica|Wood forget-me-not|Wald-Vergissmeinnicht|Myosotis des forêts|Nontiscordardimé dei boschi
      species|Myosotis scorpioides|Water forget-me-not|Sumpf-Vergissmeinnicht|Myosotis des marais|Nontiscordardimé delle paludi
      species|Myosotis arvensis|Field forget-me-not|Acker-Vergissmeinnicht|Myosotis des champs|Nontiscordardimé minore
    genus|Eritrichium||||
      species|Eritrichium nanum|King of the Alps|Himmelsherold|Roi des Alpes|Eritrichio nano
order|Solanales|Nightshades and allies|Nachtschattenartige||
  family|Solanaceae|Nightshade family|Nachtschattengewächse|Solanacées|Solanacee
    genus|Atropa||||
      species|Atropa belladonna|Deadly nightshade|Tollkirsche|Belladone|Belladonna
    genus|Solanum||||
      species|Solanum dulcamara|Bittersweet|Bittersüsser Nachtschatten|Morelle douce-amère|Dulcamara
      species|Solanum nigrum|Black nightshade|Schwarzer Nachtschatten|Morelle noire|Morella comune
    genus|Datura||||
      species|Datura stramonium|Thorn-apple|Stechapfel|Datura stramoine|Stramonio comune
  family|Convolvulaceae|Bindweed family|Windengewächse|Convolvulacées|Convolvulacee
    genus|Convolvulus||||
      species|Convolvulus arvensis|Field bindweed|Acker-Winde|Liseron des champs|Vilucchio comune
    genus|Calystegia||||
      species|Calystegia sepium|Hedge bindweed|Echte Zaunwinde|Liseron des haies|Vilucchio bianco
order|Lamiales|Mints and allies|Lippenblütlerartige||
  family|Lamiaceae|Mint family|Lippenblütler|Lamiacées|Labiate
    genus|Prunella|Selfheals|Braunellen|Brunelles|Prunelle
      species|Prunella vulgaris|Selfheal|Kleine Braunelle|Brunelle commune|Prunella comune
      species|Prunella grandiflora|Large selfheal|Grossblütige Braunelle|Brunelle à grandes fleurs|Prunella delle Alpi
    genus|Salvia||||
      species|Salvia pratensis|Meadow clary|Wiesen-Salbei|Sauge des prés|Salvia dei prati
      species|Salvia glutinosa|Sticky clary|Klebriger Salbei|Sauge glutineuse|Salvia vischiosa
    genus|Ajuga||||
      species|Ajuga reptans|Bugle|Kriechender Günsel|Bugle rampante|Iva comune
      species|Ajuga pyramidalis|Pyramidal bugle|Pyramiden-Günsel|Bugle pyramidale|Iva piramidale
      species|Ajuga genevensis|Blue bugle|Genfer Günsel|Bugle de Genève|Iva ginevrina
    genus|Glechoma||||
      species|Glechoma hederacea|Ground-ivy|Gundelrebe|Lierre terrestre|Ellera terrestre
    genus|Lamium|Dead-nettles|Taubnesseln|Lamiers|False ortiche
      species|Lamium album|White dead-nettle|Weisse Taubnessel|Lamier blanc|Falsa ortica bianca
      species|Lamium purpureum|Red dead-nettle|Purpurrote Taubnessel|Lamier pourpre|Falsa ortica purpurea
      species|Lamium maculatum|Spotted dead-nettle|Gefleckte Taubnessel|Lamier tacheté|Falsa ortica macchiata
      species|Lamium galeobdolon|Yellow archangel|Goldnessel|Lamier jaune|Falsa ortica gialla
      species|Lamium amplexicaule|Henbit dead-nettle|Stängelumfassende Taubnessel|Lamier amplexicaule|Falsa ortica reniforme
    genus|Galeopsis||||
      species|Galeopsis tetrahit|Common hemp-nettle|Stechender Hohlzahn|Galéopsis tétrahit|Canapetta comune
    genus|Stachys||||
      species|Stachys sylvatica|Hedge woundwort|Wald-Ziest|Épiaire des forêts|Stregona dei boschi
      species|Stachys recta|Perennial yellow woundwort|Aufrechter Ziest|Épiaire droite|Stregona gialla
      species|Stachys palustris|Marsh woundwort|Sumpf-Ziest|Épiaire des marais|Stregona palustre
    genus|Betonica||||
      species|Betonica officinalis|Betony|Echte Betonie|Bétoine officinale|Betonica comune
    genus|Origanum||||
      species|Origanum vulgare|Wild marjoram|Echter Dost|Origan commun|Origano comune
    genus|Thymus||||
      species|Thymus pulegioides|Large thyme|Arznei-Thymian|Thym faux pouliot|Timo goniotrico
      species|Thymus praecox|Wild thyme|Frühblühender Thymian|Thym précoce|Timo precoce
    genus|Mentha||||
      species|Mentha aquatica|Water mint|Wasser-Minze|Menthe aquatique|Menta d’acqua
      species|Mentha longifolia|Horse mint|Ross-Minze|Menthe à longues feuilles|Menta selvatica
    genus|Clinopodium||||
      species|Clinopodium vulgare|Wild basil|Wirbeldost|Clinopode commun|Clinopodio dei boschi
      species|Clinopodium alpinum|Alpine calamint|Alpen-Steinquendel|Sarriette des Alpes|Acino alpino
    genus|Teucrium||||
      species|Teucrium chamaedrys|Wall germander|Edel-Gamander|Germandrée petit-chêne|Camedrio comune
      species|Teucrium scorodonia|Wood sage|Salbei-Gamander|Germandrée scorodoine|Camedrio scorodonia
      species|Teucrium montanum|Mountain germander|Berg-Gamander|Germandrée des montagnes|Camedrio montano
    genus|Melittis||||
      species|Melittis melissophyllum|Bastard balm|Immenblatt|Mélitte à feuilles de mélisse|Erba limona
    genus|Lycopus||||
      species|Lycopus europaeus|Gypsywort|Ufer-Wolfstrapp|Lycope d’Europe|Erba sega comune
    genus|Scutellaria||||
      species|Scutellaria alpina|Alpine skullcap|Alpen-Helmkraut|Scutellaire des Alpes|Scutellaria delle Alpi
  family|Plantaginaceae|Plantain family|Wegerichgewächse|Plantaginacées|Plantaginacee
    genus|Plantago|Plantains|Wegeriche|Plantains|Piantaggini
      species|Plantago lanceolata|Ribwort plantain|Spitz-Wegerich|Plantain lancéolé|Piantaggine lanciuola
      species|Plantago major|Greater plantain|Breit-Wegerich|Grand plantain|Piantaggine maggiore
      species|Plantago media|Hoary plantain|Mittlerer Wegerich|Plantain moyen|Piantaggine pelosa
      species|Plantago alpina|Alpine plantain|Alpen-Wegerich|Plantain des Alpes|Piantaggine delle Alpi
    genus|Veronica|Speedwells|Ehrenpreis|Véroniques|Veroniche
      species|Veronica chamaedrys|Germander speedwell|Gamander-Ehrenpreis|Véronique petit-chêne|Veronica comune
      species|Veronica persica|Common field-speedwell|Persischer Ehrenpreis|Véronique de Perse|Veronica di Persia
      species|Veronica officinalis|Heath speedwell|Echter Ehrenpreis|Véronique officinale|Veronica medicinale
      species|Veronica beccabunga|Brooklime|Bachbungen-Ehrenpreis|Véronique beccabunga|Veronica beccabunga
      species|Veronica fruticans|Rock speedwell|Felsen-Ehrenpreis|Véronique buissonnante|Veronica fruticosa
      species|Veronica filiformis|Slender speedwell|Faden-Ehrenpreis|Véronique filiforme|Veronica filiforme
      species|Veronica serpyllifolia|Thyme-leaved speedwell|Quendel-Ehrenpreis|Véronique à feuilles de serpolet|Veronica a foglie di serpillo
      species|Veronica aphylla|Leafless-stemmed speedwell|Blattloser Ehrenpreis|Véronique à tige nue|Veronica minore
      species|Veronica arvensis|Wall speedwell|Feld-Ehrenpreis|Véronique des champs|Veronica dei campi
      species|Veronica hederifolia|Ivy-leaved speedwell|Efeu-Ehrenpreis|Véronique à feuilles de lierre|Veronica con foglie d’edera
    genus|Digitalis||||
      species|Digitalis purpurea|Foxglove|Roter Fingerhut|Digitale pourpre|Digitale rossa
      species|Digitalis grandiflora|Large yellow foxglove|Grossblütiger Fingerhut|Digitale à grandes fleurs|Digitale gialla grande
      species|Digitalis lutea|Straw foxglove|Gelber Fingerhut|Digitale jaune|Digitale gialla piccola
    genus|Linaria||||
      species|Linaria alpina|Alpine toadflax|Alpen-Leinkraut|Linaire des Alpes|Linaiola alpina
      species|Linaria vulgaris|Common toadflax|Echtes Leinkraut|Linaire commune|Linaiola comune
    genus|Cymbalaria||||
      species|Cymbalaria muralis|Ivy-leaved toadflax|Zimbelkraut|Cymbalaire des murs|Ciombolino comune
    genus|Globularia||||
      species|Globularia cordifolia|Matted globularia|Herzblättrige Kugelblume|Globulaire à feuilles en cœur|Vedovelle celesti
      species|Globularia nudicaulis|Leafless-stemmed globularia|Schaft-Kugelblume|Globulaire à tige nue|Vedovelle alpine
    genus|Erinus||||
      species|Erinus alpinus|Fairy foxglove|Leberbalsam|Érine des Alpes|
  family|Orobanchaceae|Broomrape family|Sommerwurzgewächse|Orobanchacées|Orobancacee
    genus|Rhinanthus||||
      species|Rhinanthus alectorolophus|Hairy yellow-rattle|Zottiger Klappertopf|Rhinanthe velu|Cresta di gallo comune
      species|Rhinanthus minor|Yellow-rattle|Kleiner Klappertopf|Petit rhinanthe|Cresta di gallo minore
    genus|Euphrasia||||
      species|Euphrasia officinalis|Common eyebright|Wiesen-Augentrost|Euphraise officinale|Eufrasia officinale
    genus|Melampyrum||||
      species|Melampyrum pratense|Common cow-wheat|Wiesen-Wachtelweizen|Mélampyre des prés|Spigarola bianca
    genus|Pedicularis||||
      species|Pedicularis verticillata|Whorled lousewort|Quirlblättriges Läusekraut|Pédiculaire verticillée|Pedicolare a foglie verticillate
      species|Pedicularis foliosa|Leafy lousewort|Blattreiches Läusekraut|Pédiculaire feuillée|Pedicolare fronzuta
      species|Pedicularis palustris|Marsh lousewort|Sumpf-Läusekraut|Pédiculaire des marais|Pedicolare palustre
    genus|Bartsia||||
      species|Bartsia alpina|Alpine bartsia|Alpenhelm|Bartsie des Alpes|Bartsia
    genus|Lathraea||||
      species|Lathraea squamaria|Toothwort|Schuppenwurz|Lathrée écailleuse|Latrea comune
    genus|Orobanche||||
      species|Orobanche hederae|Ivy broomrape|Efeu-Sommerwurz|Orobanche du lierre|Succiamele dell’edera
  family|Scrophulariaceae|Figwort family|Braunwurzgewächse|Scrofulariacées|Scrofulariacee
    genus|Verbascum||||
      species|Verbascum thapsus|Great mullein|Kleinblütige Königskerze|Molène bouillon-blanc|Tasso barbasso
      species|Verbascum nigrum|Dark mullein|Dunkle Königskerze|Molène noire|Verbasco nero
    genus|Scrophularia||||
      species|Scrophularia nodosa|Common figwort|Knotige Braunwurz|Scrofulaire noueuse|Scrofularia nodosa
    genus|Buddleja||||
      species|Buddleja davidii|Butterfly-bush|Sommerflieder|Buddléia de David|Albero delle farfalle
  family|Lentibulariaceae|Bladderwort family|Wasserschlauchgewächse|Lentibulariacées|Lentibulariacee
    genus|Pinguicula||||
      species|Pinguicula alpina|Alpine butterwort|Alpen-Fettblatt|Grassette des Alpes|Erba unta bianca
      species|Pinguicula vulgaris|Common butterwort|Gemeines Fettblatt|Grassette commune|Erba unta comune
  family|Oleaceae|Olive family|Ölbaumgewächse|Oléacées|Oleacee
    genus|Fraxinus||||
      species|Fraxinus excelsior|Ash|Gemeine Esche|Frêne commun|Frassino maggiore
      species|Fraxinus ornus|Manna ash|Manna-Esche|Frêne à fleurs|Orniello
    genus|Ligustrum||||
      species|Ligustrum vulgare|Wild privet|Gewöhnlicher Liguster|Troène commun|Ligustro comune
  family|Verbenaceae|Vervain family|Eisenkrautgewächse|Verbénacées|Verbenacee
    genus|Verbena||||
      species|Verbena officinalis|Vervain|Echtes Eisenkraut|Verveine officinale|Verbena comune
`;
