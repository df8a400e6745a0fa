export const MONOCOTS = `
class|Liliopsida|Monocots|Einkeimblättrige|Monocotylédones|Monocotiledoni
  order|Asparagales|Orchids, irises and allies|Spargelartige||
    family|Orchidaceae|Orchids|Orchideen|Orchidées|Orchidee
      genus|Cypripedium||||
        species|Cypripedium calceolus|Lady’s-slipper orchid|Frauenschuh|Sabot de Vénus|Scarpetta di Venere
      genus|Orchis||||
        species|Orchis mascula|Early-purple orchid|Männliches Knabenkraut|Orchis mâle|Orchide maschia
        species|Orchis militaris|Military orchid|Helm-Knabenkraut|Orchis militaire|Orchide militare
        species|Orchis purpurea|Lady orchid|Purpur-Knabenkraut|Orchis pourpre|Orchide maggiore
        species|Orchis simia|Monkey orchid|Affen-Knabenkraut|Orchis singe|Orchide omiciattolo
        species|Orchis anthropophora|Man orchid|Ohnsporn|Orchis homme-pendu|Ballerina
        species|Orchis pallens|Pale-flowered orchid|Blasses Knabenkraut|Orchis pâle|Orchide pallida
      genus|Anacamptis||||
        species|Anacamptis pyramidalis|Pyramidal orchid|Spitzorchis|Orchis pyramidal|Orchide piramidale
        species|Anacamptis morio|Green-winged orchid|Kleines Knabenkraut|Orchis bouffon|Orchide minore
      genus|Neotinea||||
        species|Neotinea ustulata|Burnt orchid|Brand-Knabenkraut|Orchis brûlé|Orchide bruciacchiata
      genus|Dactylorhiza|Marsh-orchids|Fingerwurzen|Dactylorhizes|
        species|Dactylorhiza maculata|Spotted orchid|Geflecktes Knabenkraut|Orchis tacheté|Orchide macchiata
        species|Dactylorhiza majalis|Broad-leaved marsh-orchid|Breitblättriges Knabenkraut|Orchis à larges feuilles|Orchide a foglie larghe
        species|Dactylorhiza incarnata|Early marsh-orchid|Fleischrotes Knabenkraut|Orchis incarnat|Orchide incarnata
        species|Dactylorhiza sambucina|Elder-flowered orchid|Holunder-Knabenkraut|Orchis sureau|Orchide sambucina
        species|Dactylorhiza viridis|Frog orchid|Grüne Hohlzunge|Orchis grenouille|Celoglosso
      genus|Gymnadenia||||
        species|Gymnadenia conopsea|Fragrant orchid|Mücken-Händelwurz|Orchis moucheron|Manina rosea
        species|Gymnadenia odoratissima|Short-spurred fragrant orchid|Wohlriechende Händelwurz|Gymnadénie odorante|Manina profumata
        species|Gymnadenia rhellicani|Black vanilla orchid|Schwarzes Männertreu|Orchis vanillé|Nigritella comune
      genus|Platanthera||||
        species|Platanthera bifolia|Lesser butterfly-orchid|Weisses Breitkölbchen|Platanthère à deux feuilles|Platantera comune
        species|Platanthera chlorantha|Greater butterfly-orchid|Grünliches Breitkölbchen|Platanthère verdâtre|Platantera verdastra
      genus|Pseudorchis||||
        species|Pseudorchis albida|Small-white orchid|Weisszunge|Orchis blanchâtre|Orchide candida
      genus|Traunsteinera||||
        species|Traunsteinera globosa|Globe orchid|Kugelorchis|Orchis globuleux|Orchide dei pascoli
      genus|Ophrys|Bee orchids|Ragwurzen|Ophrys|Ofridi
        species|Ophrys apifera|Bee orchid|Bienen-Ragwurz|Ophrys abeille|Ofride fior d’api
        species|Ophrys insectifera|Fly orchid|Fliegen-Ragwurz|Ophrys mouche|Ofride insettifera
        species|Ophrys holosericea|Late spider-orchid|Hummel-Ragwurz|Ophrys bourdon|Ofride dei fuchi
        species|Ophrys sphegodes|Early spider-orchid|Spinnen-Ragwurz|Ophrys araignée|Ofride verde-bruna
      genus|Himantoglossum||||
        species|Himantoglossum hircinum|Lizard orchid|Bocks-Riemenzunge|Orchis bouc|Barbone
      genus|Cephalanthera||||
        species|Cephalanthera rubra|Red helleborine|Rotes Waldvögelein|Céphalanthère rouge|Cefalantera rossa
        species|Cephalanthera longifolia|Narrow-leaved helleborine|Langblättriges Waldvögelein|Céphalanthère à longues feuilles|Cefalantera maggiore
        species|Cephalanthera damasonium|White helleborine|Weisses Waldvögelein|Céphalanthère blanche|Cefalantera bianca
      genus|Epipactis||||
        species|Epipactis helleborine|Broad-leaved helleborine|Breitblättrige Stendelwurz|Épipactis à larges feuilles|Elleborine comune
        species|Epipactis atrorubens|Dark-red helleborine|Braunrote Stendelwurz|Épipactis pourpre noirâtre|Elleborine violacea
        species|Epipactis palustris|Marsh helleborine|Sumpf-Stendelwurz|Épipactis des marais|Elleborine palustre
      genus|Neottia||||
        species|Neottia nidus-avis|Bird’s-nest orchid|Vogel-Nestwurz|Néottie nid-d’oiseau|Nido d’uccello
        species|Neottia ovata|Common twayblade|Grosses Zweiblatt|Listère ovale|Listera maggiore
      genus|Goodyera||||
        species|Goodyera repens|Creeping lady’s-tresses|Moosorchis|Goodyère rampante|Godiera
      genus|Corallorhiza||||
        species|Corallorhiza trifida|Coralroot orchid|Korallenwurz|Racine de corail|Coralloriza
      genus|Spiranthes||||
        species|Spiranthes spiralis|Autumn lady’s-tresses|Herbst-Wendelähre|Spiranthe d’automne|Viticcini autunnali
    family|Iridaceae|Iris family|Schwertliliengewächse|Iridacées|Iridacee
      genus|Iris||||
        species|Iris pseudacorus|Yellow iris|Gelbe Schwertlilie|Iris jaune|Giaggiolo acquatico
        species|Iris sibirica|Siberian iris|Sibirische Schwertlilie|Iris de Sibérie|Giaggiolo siberiano
      genus|Crocus||||
        species|Crocus vernus|Spring crocus|Frühlings-Krokus|Crocus de printemps|Zafferano alpino
    family|Amaryllidaceae|Daffodil family|Narzissengewächse|Amaryllidacées|Amarillidacee
      genus|Allium||||
        species|Allium ursinum|Ramsons|Bärlauch|Ail des ours|Aglio orsino
        species|Allium schoenoprasum|Chives|Schnittlauch|Ciboulette|Erba cipollina
        species|Allium victorialis|Alpine leek|Allermannsharnisch|Ail victorial|Aglio serpentino
        species|Allium carinatum|Keeled garlic|Gekielter Lauch|Ail caréné|Aglio delle streghe
      genus|Galanthus||||
        species|Galanthus nivalis|Snowdrop|Schneeglöckchen|Perce-neige|Bucaneve
      genus|Leucojum||||
        species|Leucojum vernum|Spring snowflake|Märzenglöckchen|Nivéole de printemps|Campanellino
      genus|Narcissus||||
        species|Narcissus pseudonarcissus|Wild daffodil|Osterglocke|Jonquille|Narciso trombone
        species|Narcissus poeticus|Pheasant’s-eye daffodil|Weisse Narzisse|Narcisse des poètes|Narciso selvatico
    family|Asparagaceae|Asparagus family|Spargelgewächse|Asparagacées|Asparagacee
      genus|Convallaria||||
        species|Convallaria majalis|Lily-of-the-valley|Maiglöckchen|Muguet|Mughetto
      genus|Maianthemum||||
        species|Maianthemum bifolium|May lily|Zweiblättrige Schattenblume|Maïanthème à deux feuilles|Gramigna di Parnasso
      genus|Polygonatum||||
        species|Polygonatum multiflorum|Solomon’s-seal|Vielblütiges Salomonssiegel|Sceau-de-Salomon multiflore|Sigillo di Salomone maggiore
        species|Polygonatum odoratum|Angular Solomon’s-seal|Echtes Salomonssiegel|Sceau-de-Salomon odorant|Sigillo di Salomone comune
        species|Polygonatum verticillatum|Whorled Solomon’s-seal|Quirlblättriges Salomonssiegel|Sceau-de-Salomon verticillé|Sigillo di Salomone verticillato
      genus|Scilla||||
        species|Scilla bifolia|Alpine squill|Zweiblättriger Blaustern|Scille à deux feuilles|Scilla silvestre
      genus|Muscari||||
        species|Muscari neglectum|Grape-hyacinth|Weinbergs-Traubenhyazinthe|Muscari à grappe|Muscari ignorato
      genus|Ornithogalum||||
        species|Ornithogalum umbellatum|Star-of-Bethlehem|Doldiger Milchstern|Dame d’onze heures|Latte di gallina comune
      genus|Anthericum||||
        species|Anthericum liliago|St Bernard’s lily|Astlose Graslilie|Phalangère à fleurs de lis|Lilioasfodelo maggiore
        species|Anthericum ramosum|Branched St Bernard’s lily|Ästige Graslilie|Phalangère rameuse|Lilioasfodelo minore
      genus|Paradisea||||
        species|Paradisea liliastrum|St Bruno’s lily|Weisse Trichterlilie|Lis de saint Bruno|Paradisia
      genus|Ruscus||||
        species|Ruscus aculeatus|Butcher’s-broom|Mäusedorn|Fragon piquant|Pungitopo
  order|Liliales|Lilies and allies|Lilienartige||
    family|Liliaceae|Lily family|Liliengewächse|Liliacées|Liliacee
      genus|Lilium|Lilies|Lilien|Lis|Gigli
        species|Lilium martagon|Martagon lily|Türkenbund|Lis martagon|Giglio martagone
        species|Lilium bulbiferum|Orange lily|Feuerlilie|Lis orangé|Giglio rosso
      genus|Gagea||||
        species|Gagea lutea|Yellow star-of-Bethlehem|Wald-Gelbstern|Gagée jaune|Cipollaccio stellato
      genus|Fritillaria||||
        species|Fritillaria meleagris|Snake’s-head fritillary|Schachblume|Fritillaire pintade|Meleagride comune
      genus|Tulipa||||
        species|Tulipa sylvestris|Wild tulip|Wilde Tulpe|Tulipe sauvage|Tulipano selvatico
    family|Colchicaceae||||
      genus|Colchicum||||
        species|Colchicum autumnale|Meadow saffron|Herbstzeitlose|Colchique d’automne|Colchico d’autunno
    family|Melanthiaceae||||
      genus|Paris||||
        species|Paris quadrifolia|Herb-Paris|Einbeere|Parisette à quatre feuilles|Uva di volpe
      genus|Veratrum||||
        species|Veratrum album|White false-helleborine|Weisser Germer|Vératre blanc|Veratro bianco
  order|Alismatales|Arums and pondweeds|Froschlöffelartige||
    family|Araceae|Arum family|Aronstabgewächse|Aracées|Aracee
      genus|Arum||||
        species|Arum maculatum|Lords-and-ladies|Gefleckter Aronstab|Gouet tacheté|Gigaro scuro
      genus|Lemna||||
        species|Lemna minor|Common duckweed|Kleine Wasserlinse|Petite lentille d’eau|Lenticchia d’acqua comune
    family|Alismataceae||||
      genus|Alisma||||
        species|Alisma plantago-aquatica|Water-plantain|Gewöhnlicher Froschlöffel|Plantain d’eau commun|Mestolaccia comune
    family|Potamogetonaceae|Pondweeds|Laichkrautgewächse|Potamots|Brasche
      genus|Potamogeton||||
        species|Potamogeton natans|Broad-leaved pondweed|Schwimmendes Laichkraut|Potamot nageant|Brasca comune
    family|Tofieldiaceae||||
      genus|Tofieldia||||
        species|Tofieldia calyculata|German asphodel|Kelch-Simsenlilie|Tofieldie à calicule|Tajola comune
  order|Poales|Grasses, sedges and rushes|Süssgrasartige|Graminées, laîches et joncs|Graminacee, carici e giunchi
    family|Poaceae|Grasses|Süssgräser|Graminées|Graminacee
      genus|Phragmites||||
        species|Phragmites australis|Common reed|Schilf|Roseau commun|Cannuccia di palude
      genus|Dactylis||||
        species|Dactylis glomerata|Cock’s-foot|Wiesen-Knäuelgras|Dactyle aggloméré|Erba mazzolina
      genus|Poa||||
        species|Poa annua|Annual meadow-grass|Einjähriges Rispengras|Pâturin annuel|Fienarola annuale
        species|Poa pratensis|Smooth meadow-grass|Wiesen-Rispengras|Pâturin des prés|Fienarola dei prati
        species|Poa alpina|Alpine meadow-grass|Alpen-Rispengras|Pâturin des Alpes|Fienarola delle Alpi
      genus|Lolium||||
        species|Lolium perenne|Perennial rye-grass|Englisches Raigras|Ivraie vivace|Loglio comune
      genus|Arrhenatherum||||
        species|Arrhenatherum elatius|False oat-grass|Glatthafer|Fromental élevé|Avena altissima
      genus|Anthoxanthum||||
        species|Anthoxanthum odoratum|Sweet vernal-grass|Gewöhnliches Ruchgras|Flouve odorante|Paleo odoroso
      genus|Briza||||
        species|Briza media|Quaking-grass|Mittleres Zittergras|Brize intermédiaire|Sonaglini comuni
      genus|Bromus||||
        species|Bromus erectus|Upright brome|Aufrechte Trespe|Brome dressé|Forasacco eretto
        species|Bromus hordeaceus|Soft-brome|Weiche Trespe|Brome mou|Forasacco peloso
      genus|Holcus||||
        species|Holcus lanatus|Yorkshire-fog|Wolliges Honiggras|Houlque laineuse|Bambagione pubescente
      genus|Phleum||||
        species|Phleum pratense|Timothy|Wiesen-Lieschgras|Fléole des prés|Codolina comune
        species|Phleum alpinum|Alpine cat’s-tail|Alpen-Lieschgras|Fléole des Alpes|Codolina alpina
      genus|Alopecurus||||
        species|Alopecurus pratensis|Meadow foxtail|Wiesen-Fuchsschwanz|Vulpin des prés|Coda di volpe
      genus|Festuca||||
        species|Festuca rubra|Red fescue|Rot-Schwingel|Fétuque rouge|Festuca rossa
      genus|Nardus||||
        species|Nardus stricta|Mat-grass|Borstgras|Nard raide|Nardo
      genus|Sesleria||||
        species|Sesleria caerulea|Blue moor-grass|Kalk-Blaugras|Seslérie bleue|Sesleria comune
      genus|Molinia||||
        species|Molinia caerulea|Purple moor-grass|Blaues Pfeifengras|Molinie bleue|Gramigna liscia
      genus|Stipa||||
        species|Stipa pennata|Feather grass|Federgras|Stipe pennée|Lino delle fate piumoso
      genus|Melica||||
        species|Melica nutans|Mountain melick|Nickendes Perlgras|Mélique penchée|Melica delle faggete
      genus|Cynosurus||||
        species|Cynosurus cristatus|Crested dog’s-tail|Wiesen-Kammgras|Crételle des prés|Covetta dei prati
      genus|Deschampsia||||
        species|Deschampsia cespitosa|Tufted hair-grass|Rasen-Schmiele|Canche cespiteuse|Migliarino maggiore
    family|Cyperaceae|Sedge family|Sauergräser|Cypéracées|Ciperacee
      genus|Carex|Sedges|Seggen|Laîches|Carici
        species|Carex sylvatica|Wood-sedge|Wald-Segge|Laîche des bois|Carice delle selve
        species|Carex pendula|Pendulous sedge|Hänge-Segge|Laîche à épis pendants|Carice maggiore
        species|Carex flacca|Glaucous sedge|Schlaffe Segge|Laîche glauque|Carice glauca
        species|Carex curvula|Alpine sedge|Krumm-Segge|Laîche courbée|Carice ricurva
        species|Carex sempervirens|Evergreen sedge|Horst-Segge|Laîche toujours verte|Carice sempreverde
      genus|Eriophorum|Cottongrasses|Wollgräser|Linaigrettes|Eriofori
        species|Eriophorum angustifolium|Common cottongrass|Schmalblättriges Wollgras|Linaigrette à feuilles étroites|Pennacchi a foglie strette
        species|Eriophorum scheuchzeri|Scheuchzer’s cottongrass|Scheuchzers Wollgras|Linaigrette de Scheuchzer|Pennacchi di Scheuchzer
        species|Eriophorum vaginatum|Hare’s-tail cottongrass|Scheiden-Wollgras|Linaigrette engainée|Pennacchi guainati
    family|Juncaceae|Rushes|Binsengewächse|Joncacées|Giuncacee
      genus|Juncus||||
        species|Juncus effusus|Soft-rush|Flatter-Binse|Jonc épars|Giunco comune
      genus|Luzula||||
        species|Luzula sylvatica|Great wood-rush|Wald-Hainsimse|Luzule des forêts|Erba lucciola a foglie larghe
        species|Luzula nivea|Snow-white wood-rush|Schneeweisse Hainsimse|Luzule blanc de neige|Erba lucciola maggiore
        species|Luzula campestris|Field wood-rush|Feld-Hainsimse|Luzule champêtre|Erba lucciola comune
    family|Typhaceae|Bulrush family|Rohrkolbengewächse|Typhacées|Tifacee
      genus|Typha||||
        species|Typha latifolia|Bulrush|Breitblättriger Rohrkolben|Massette à larges feuilles|Lisca maggiore
`;
