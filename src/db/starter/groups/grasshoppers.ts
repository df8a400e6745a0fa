export const GRASSHOPPERS = `
order|Orthoptera|Grasshoppers and crickets|Heuschrecken|Criquets, sauterelles et grillons|Cavallette e grilli
  family|Tettigoniidae|Bush-crickets|Laubheuschrecken|Sauterelles|Tettigonidi
    genus|Tettigonia||||
      species|Tettigonia viridissima|Great green bush-cricket|Grünes Heupferd|Grande sauterelle verte|Cavalletta verde
      species|Tettigonia cantans|Upland green bush-cricket|Zwitscherschrecke|Sauterelle cymbalière|
    genus|Decticus||||
      species|Decticus verrucivorus|Wart-biter|Warzenbeisser|Dectique verrucivore|Dettico verrucivoro
    genus|Pholidoptera||||
      species|Pholidoptera griseoaptera|Dark bush-cricket|Gewöhnliche Strauchschrecke|Decticelle cendrée|
    genus|Roeseliana||||
      species|Roeseliana roeselii|Roesel’s bush-cricket|Roesels Beissschrecke|Decticelle bariolée|
    genus|Platycleis||||
      species|Platycleis albopunctata|Grey bush-cricket|Westliche Beissschrecke|Decticelle chagrinée|
    genus|Phaneroptera||||
      species|Phaneroptera falcata|Sickle-bearing bush-cricket|Gemeine Sichelschrecke|Phanéroptère commun|
    genus|Leptophyes||||
      species|Leptophyes punctatissima|Speckled bush-cricket|Punktierte Zartschrecke|Leptophye ponctuée|
    genus|Meconema||||
      species|Meconema thalassinum|Oak bush-cricket|Gemeine Eichenschrecke|Méconème tambourinaire|
    genus|Conocephalus||||
      species|Conocephalus fuscus|Long-winged conehead|Langflügelige Schwertschrecke|Conocéphale bigarré|
    genus|Ruspolia||||
      species|Ruspolia nitidula|Large conehead|Grosse Schiefkopfschrecke|Conocéphale gracieux|
  family|Gryllidae|Crickets|Grillen|Grillons|Grilli
    genus|Gryllus||||
      species|Gryllus campestris|Field cricket|Feldgrille|Grillon champêtre|Grillo campestre
    genus|Acheta||||
      species|Acheta domesticus|House cricket|Heimchen|Grillon domestique|Grillo domestico
    genus|Oecanthus||||
      species|Oecanthus pellucens|Tree cricket|Weinhähnchen|Grillon d’Italie|Grillo d’Italia
  family|Trigonidiidae||||
    genus|Nemobius||||
      species|Nemobius sylvestris|Wood cricket|Waldgrille|Grillon des bois|Grillo silvestre
  family|Gryllotalpidae|Mole crickets|Maulwurfsgrillen|Courtilières|Grillotalpidi
    genus|Gryllotalpa||||
      species|Gryllotalpa gryllotalpa|Mole cricket|Maulwurfsgrille|Courtilière commune|Grillotalpa
  family|Tetrigidae|Groundhoppers|Dornschrecken|Tétrix|Tetrigidi
    genus|Tetrix||||
      species|Tetrix subulata|Slender groundhopper|Säbel-Dornschrecke|Tétrix riverain|
  family|Acrididae|Grasshoppers|Feldheuschrecken|Criquets|Acrididi
    genus|Pseudochorthippus||||
      species|Pseudochorthippus parallelus|Meadow grasshopper|Gemeiner Grashüpfer|Criquet des pâtures|
    genus|Chorthippus||||
      species|Chorthippus biguttulus|Bow-winged grasshopper|Nachtigall-Grashüpfer|Criquet mélodieux|
      species|Chorthippus brunneus|Field grasshopper|Brauner Grashüpfer|Criquet duettiste|
    genus|Omocestus||||
      species|Omocestus viridulus|Common green grasshopper|Bunter Grashüpfer|Criquet verdelet|
    genus|Stenobothrus||||
      species|Stenobothrus lineatus|Stripe-winged grasshopper|Heidegrashüpfer|Sténobothre de la Palène|
    genus|Gomphocerippus||||
      species|Gomphocerippus rufus|Rufous grasshopper|Rote Keulenschrecke|Gomphocère roux|
    genus|Gomphocerus||||
      species|Gomphocerus sibiricus|Club-legged grasshopper|Sibirische Keulenschrecke|Gomphocère des alpages|
    genus|Euthystira||||
      species|Euthystira brachyptera|Small gold grasshopper|Kleine Goldschrecke|Criquet des genévriers|
    genus|Stethophyma||||
      species|Stethophyma grossum|Large marsh grasshopper|Sumpfschrecke|Criquet ensanglanté|
    genus|Miramella||||
      species|Miramella alpina|Green mountain grasshopper|Alpine Gebirgsschrecke|Miramelle alpestre|
    genus|Psophus||||
      species|Psophus stridulus|Rattle grasshopper|Rotflügelige Schnarrschrecke|Œdipode stridulante|
    genus|Oedipoda||||
      species|Oedipoda caerulescens|Blue-winged grasshopper|Blauflügelige Ödlandschrecke|Œdipode turquoise|Cavalletta dalle ali azzurre
      species|Oedipoda germanica|Red-winged grasshopper|Rotflügelige Ödlandschrecke|Œdipode rouge|Cavalletta dalle ali rosse
    genus|Calliptamus||||
      species|Calliptamus italicus|Italian locust|Italienische Schönschrecke|Caloptène italien|Cavalletta dei prati
    genus|Anacridium||||
      species|Anacridium aegyptium|Egyptian locust|Ägyptische Wanderheuschrecke|Criquet égyptien|Locusta egiziana
    genus|Stauroderus||||
      species|Stauroderus scalaris|Large mountain grasshopper|Gebirgsgrashüpfer|Criquet jacasseur|
    genus|Podisma||||
      species|Podisma pedestris|Brown mountain grasshopper|Gewöhnliche Gebirgsschrecke|Miramelle des moraines|
    genus|Arcyptera||||
      species|Arcyptera fusca|Large banded grasshopper|Grosse Höckerschrecke|Arcyptère bariolée|
`;
