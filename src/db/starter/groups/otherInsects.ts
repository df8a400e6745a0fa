export const OTHER_INSECTS = `
order|Hymenoptera|Bees, wasps and ants|Hautflügler|Abeilles, guêpes et fourmis|Api, vespe e formiche
  family|Apidae|Honey bees and bumblebees|Echte Bienen|Apidés|Apidi
    genus|Apis||||
      species|Apis mellifera|Honey bee|Honigbiene|Abeille domestique|Ape europea
    genus|Bombus|Bumblebees|Hummeln|Bourdons|Bombi
      species|Bombus terrestris|Buff-tailed bumblebee|Dunkle Erdhummel|Bourdon terrestre|Bombo terrestre
      species|Bombus lapidarius|Red-tailed bumblebee|Steinhummel|Bourdon des pierres|Bombo delle pietre
      species|Bombus pascuorum|Common carder bee|Ackerhummel|Bourdon des champs|Bombo dei pascoli
      species|Bombus pratorum|Early bumblebee|Wiesenhummel|Bourdon des prés|Bombo dei prati
      species|Bombus hortorum|Garden bumblebee|Gartenhummel|Bourdon des jardins|Bombo degli orti
      species|Bombus hypnorum|Tree bumblebee|Baumhummel|Bourdon des arbres|
    genus|Xylocopa||||
      species|Xylocopa violacea|Violet carpenter bee|Blaue Holzbiene|Abeille charpentière|Ape legnaiola
  family|Megachilidae|Mason and leafcutter bees|Bauchsammlerbienen|Mégachilidés|Megachilidi
    genus|Osmia||||
      species|Osmia cornuta|European orchard bee|Gehörnte Mauerbiene|Osmie cornue|Osmia cornuta
      species|Osmia bicornis|Red mason bee|Rostrote Mauerbiene|Osmie rousse|Osmia rossa
    genus|Anthidium||||
      species|Anthidium manicatum|Wool carder bee|Garten-Wollbiene|Abeille cotonnière|Ape cardatrice
  family|Colletidae||||
    genus|Colletes||||
      species|Colletes hederae|Ivy bee|Efeu-Seidenbiene|Collète du lierre|Ape dell’edera
  family|Vespidae|Wasps and hornets|Faltenwespen|Guêpes et frelons|Vespe e calabroni
    genus|Vespa||||
      species|Vespa crabro|European hornet|Hornisse|Frelon européen|Calabrone
      species|Vespa velutina|Asian hornet|Asiatische Hornisse|Frelon asiatique|Calabrone asiatico
    genus|Vespula||||
      species|Vespula vulgaris|Common wasp|Gemeine Wespe|Guêpe commune|Vespa comune
      species|Vespula germanica|German wasp|Deutsche Wespe|Guêpe germanique|Vespa germanica
    genus|Polistes||||
      species|Polistes dominula|European paper wasp|Haus-Feldwespe|Poliste gaulois|Vespa cartonaia
  family|Formicidae|Ants|Ameisen|Fourmis|Formiche
    genus|Formica||||
      species|Formica rufa|Red wood ant|Rote Waldameise|Fourmi rousse des bois|Formica rossa dei boschi
    genus|Lasius||||
      species|Lasius niger|Black garden ant|Schwarze Wegameise|Fourmi noire des jardins|Formica nera dei giardini
      species|Lasius flavus|Yellow meadow ant|Gelbe Wiesenameise|Fourmi jaune|Formica gialla
    genus|Camponotus||||
      species|Camponotus ligniperda|Brown-black carpenter ant|Braunschwarze Rossameise|Fourmi charpentière|Formica carpentiere
  family|Cynipidae|Gall wasps|Gallwespen|Cynips|Cinipidi
    genus|Diplolepis||||
      species|Diplolepis rosae|Rose bedeguar gall wasp|Gemeine Rosengallwespe|Cynips du rosier|Cinipide della rosa
  family|Siricidae|Woodwasps|Holzwespen|Sirex|Siricidi
    genus|Urocerus||||
      species|Urocerus gigas|Giant woodwasp|Riesenholzwespe|Sirex géant|Sirice gigante
order|Diptera|Flies|Zweiflügler|Mouches et moustiques|Mosche e zanzare
  family|Syrphidae|Hoverflies|Schwebfliegen|Syrphes|Sirfidi
    genus|Episyrphus||||
      species|Episyrphus balteatus|Marmalade hoverfly|Hainschwebfliege|Syrphe ceinturé|
    genus|Eristalis||||
      species|Eristalis tenax|Common drone fly|Mistbiene|Éristale gluante|
    genus|Volucella||||
      species|Volucella zonaria|Hornet hoverfly|Hornissenschwebfliege|Volucelle zonée|
    genus|Myathropa||||
      species|Myathropa florea|Batman hoverfly|Totenkopfschwebfliege|Éristale des fleurs|
  family|Bombyliidae|Bee-flies|Wollschweber|Bombyles|Bombilidi
    genus|Bombylius||||
      species|Bombylius major|Dark-edged bee-fly|Grosser Wollschweber|Grand bombyle|Bombilio maggiore
  family|Muscidae|House flies|Echte Fliegen|Muscidés|Muscidi
    genus|Musca||||
      species|Musca domestica|House fly|Stubenfliege|Mouche domestique|Mosca domestica
  family|Calliphoridae|Blowflies|Schmeissfliegen|Calliphoridés|Calliforidi
    genus|Lucilia||||
      species|Lucilia sericata|Common greenbottle|Goldfliege|Lucilie soyeuse|Mosca verde
  family|Tabanidae|Horseflies|Bremsen|Taons|Tafani
    genus|Tabanus||||
      species|Tabanus bovinus|Pale giant horsefly|Rinderbremse|Taon des bœufs|Tafano dei buoi
  family|Culicidae|Mosquitoes|Stechmücken|Moustiques|Zanzare
    genus|Culex||||
      species|Culex pipiens|Common house mosquito|Gemeine Stechmücke|Moustique commun|Zanzara comune
    genus|Aedes||||
      species|Aedes albopictus|Asian tiger mosquito|Asiatische Tigermücke|Moustique tigre|Zanzara tigre
  family|Tipulidae|Craneflies|Schnaken|Tipules|Tipule
    genus|Tipula||||
      species|Tipula oleracea|Cabbage cranefly|Kohlschnake|Tipule du chou|
order|Hemiptera|True bugs and cicadas|Schnabelkerfe|Punaises et cigales|Cimici e cicale
  family|Pyrrhocoridae|Firebugs|Feuerwanzen|Pyrrhocoridés|Pirrocoridi
    genus|Pyrrhocoris||||
      species|Pyrrhocoris apterus|Firebug|Gemeine Feuerwanze|Gendarme|Cimice rossonera
  family|Pentatomidae|Shieldbugs|Baumwanzen|Pentatomes|Pentatomidi
    genus|Palomena||||
      species|Palomena prasina|Common green shieldbug|Grüne Stinkwanze|Punaise verte|Cimice verde
    genus|Graphosoma||||
      species|Graphosoma italicum|Striped shieldbug|Streifenwanze|Punaise arlequin|Cimice delle ombrellifere
    genus|Halyomorpha||||
      species|Halyomorpha halys|Brown marmorated stink bug|Marmorierte Baumwanze|Punaise diabolique|Cimice asiatica
    genus|Dolycoris||||
      species|Dolycoris baccarum|Hairy shieldbug|Beerenwanze|Punaise des baies|Cimice delle bacche
    genus|Pentatoma||||
      species|Pentatoma rufipes|Red-legged shieldbug|Rotbeinige Baumwanze|Punaise à pattes rousses|Cimice dalle zampe rosse
    genus|Rhaphigaster||||
      species|Rhaphigaster nebulosa|Mottled shieldbug|Graue Gartenwanze|Punaise nébuleuse|Cimice grigia
  family|Coreidae|Leatherbugs|Randwanzen|Coréidés|Coreidi
    genus|Coreus||||
      species|Coreus marginatus|Dock bug|Lederwanze|Corée marginée|
    genus|Leptoglossus||||
      species|Leptoglossus occidentalis|Western conifer seed bug|Amerikanische Kiefernwanze|Punaise américaine du pin|Cimice americana delle conifere
  family|Gerridae|Pond skaters|Wasserläufer|Gerris|Gerridi
    genus|Gerris||||
      species|Gerris lacustris|Common pond skater|Gemeiner Wasserläufer|Gerris lacustre|Insetto pattinatore
  family|Notonectidae|Backswimmers|Rückenschwimmer|Notonectes|Notonette
    genus|Notonecta||||
      species|Notonecta glauca|Common backswimmer|Gemeiner Rückenschwimmer|Notonecte glauque|Notonetta
  family|Nepidae|Water scorpions|Skorpionswanzen|Nèpes|Nepidi
    genus|Nepa||||
      species|Nepa cinerea|Water scorpion|Wasserskorpion|Nèpe cendrée|Scorpione d’acqua
  family|Cercopidae|Froghoppers|Blutzikaden|Cercopes|Cercopidi
    genus|Cercopis||||
      species|Cercopis vulnerata|Red-and-black froghopper|Gemeine Blutzikade|Cercope sanguin|
  family|Aphrophoridae|Spittlebugs|Schaumzikaden|Aphrophoridés|Sputacchine
    genus|Philaenus||||
      species|Philaenus spumarius|Common froghopper|Wiesenschaumzikade|Cercope des prés|Sputacchina media
  family|Cicadidae|Cicadas|Singzikaden|Cigales|Cicale
    genus|Cicada||||
      species|Cicada orni|Ash cicada|Mannasingzikade|Cigale grise|Cicala del frassino
order|Mantodea|Mantises|Fangschrecken|Mantes|Mantidi
  family|Mantidae||||
    genus|Mantis||||
      species|Mantis religiosa|Praying mantis|Gottesanbeterin|Mante religieuse|Mantide religiosa
order|Dermaptera|Earwigs|Ohrwürmer|Perce-oreilles|Forbicine
  family|Forficulidae||||
    genus|Forficula||||
      species|Forficula auricularia|Common earwig|Gemeiner Ohrwurm|Perce-oreille commun|Forbicina comune
order|Neuroptera|Lacewings and antlions|Netzflügler|Névroptères|Neurotteri
  family|Chrysopidae|Green lacewings|Florfliegen|Chrysopes|Crisope
    genus|Chrysoperla||||
      species|Chrysoperla carnea|Common green lacewing|Gemeine Florfliege|Chrysope verte|Crisopa comune
  family|Myrmeleontidae|Antlions|Ameisenjungfern|Fourmilions|Formicaleoni
    genus|Myrmeleon||||
      species|Myrmeleon formicarius|Common antlion|Gewöhnliche Ameisenjungfer|Fourmilion commun|Formicaleone comune
  family|Ascalaphidae|Owlflies|Schmetterlingshafte|Ascalaphes|Ascalafi
    genus|Libelloides||||
      species|Libelloides coccajus|Owly sulphur|Libellen-Schmetterlingshaft|Ascalaphe soufré|Ascalafo bianco
order|Mecoptera|Scorpionflies|Schnabelfliegen|Mécoptères|Mecotteri
  family|Panorpidae||||
    genus|Panorpa||||
      species|Panorpa communis|Common scorpionfly|Gemeine Skorpionsfliege|Panorpe commune|Mosca scorpione
order|Ephemeroptera|Mayflies|Eintagsfliegen|Éphémères|Effimere
  family|Ephemeridae||||
    genus|Ephemera||||
      species|Ephemera danica|Green drake mayfly|Grosse Eintagsfliege|Mouche de mai|Mosca di maggio
`;
