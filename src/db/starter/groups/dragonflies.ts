export const DRAGONFLIES = `
order|Odonata|Dragonflies and damselflies|Libellen|Libellules et demoiselles|Libellule e damigelle
  family|Calopterygidae|Demoiselles|Prachtlibellen|Caloptéryx|Calotterigidi
    genus|Calopteryx||||
      species|Calopteryx splendens|Banded demoiselle|Gebänderte Prachtlibelle|Caloptéryx éclatant|Splendente comune
      species|Calopteryx virgo|Beautiful demoiselle|Blauflügel-Prachtlibelle|Caloptéryx vierge|Splendente di fonte
  family|Lestidae|Emerald damselflies|Teichjungfern|Lestes|Lestidi
    genus|Lestes||||
      species|Lestes sponsa|Emerald damselfly|Gemeine Binsenjungfer|Leste fiancé|Verdina boreale
    genus|Chalcolestes||||
      species|Chalcolestes viridis|Willow emerald damselfly|Weidenjungfer|Leste vert|Verdina maggiore
    genus|Sympecma||||
      species|Sympecma fusca|Common winter damselfly|Gemeine Winterlibelle|Leste brun|Invernina comune
  family|Platycnemididae|White-legged damselflies|Federlibellen|Platycnémididés|Platicnemididi
    genus|Platycnemis||||
      species|Platycnemis pennipes|White-legged damselfly|Blaue Federlibelle|Agrion à larges pattes|Zampalarga comune
  family|Coenagrionidae|Pond damselflies|Schlanklibellen|Agrions|Cenagrionidi
    genus|Coenagrion||||
      species|Coenagrion puella|Azure damselfly|Hufeisen-Azurjungfer|Agrion jouvencelle|Azzurrina comune
      species|Coenagrion pulchellum|Variable damselfly|Fledermaus-Azurjungfer|Agrion joli|Azzurrina variabile
      species|Coenagrion hastulatum|Northern damselfly|Speer-Azurjungfer|Agrion hasté|Azzurrina alpina
      species|Coenagrion mercuriale|Southern damselfly|Helm-Azurjungfer|Agrion de Mercure|Azzurrina di Mercurio
    genus|Enallagma||||
      species|Enallagma cyathigerum|Common blue damselfly|Gemeine Becherjungfer|Agrion porte-coupe|Azzurrina portacalice
    genus|Ischnura||||
      species|Ischnura elegans|Blue-tailed damselfly|Grosse Pechlibelle|Agrion élégant|Codazzurra comune
      species|Ischnura pumilio|Scarce blue-tailed damselfly|Kleine Pechlibelle|Agrion nain|Codazzurra minore
    genus|Pyrrhosoma||||
      species|Pyrrhosoma nymphula|Large red damselfly|Frühe Adonislibelle|Petite nymphe au corps de feu|Scintilla zampenere
    genus|Erythromma||||
      species|Erythromma najas|Red-eyed damselfly|Grosses Granatauge|Naïade aux yeux rouges|Occhirossi maggiore
      species|Erythromma viridulum|Small red-eyed damselfly|Kleines Granatauge|Naïade au corps vert|Occhirossi minore
  family|Aeshnidae|Hawkers|Edellibellen|Aeschnes|Escnidi
    genus|Aeshna||||
      species|Aeshna cyanea|Southern hawker|Blaugrüne Mosaikjungfer|Aeschne bleue|Dragone verdeazzurro
      species|Aeshna juncea|Common hawker|Torf-Mosaikjungfer|Aeschne des joncs|Dragone alpino
      species|Aeshna mixta|Migrant hawker|Herbst-Mosaikjungfer|Aeschne mixte|Dragone autunnale
      species|Aeshna grandis|Brown hawker|Braune Mosaikjungfer|Grande aeschne|Dragone bruno
      species|Aeshna isoceles|Norfolk hawker|Keilfleck-Mosaikjungfer|Aeschne isocèle|Dragone occhiverdi
    genus|Anax||||
      species|Anax imperator|Emperor dragonfly|Grosse Königslibelle|Anax empereur|Imperatore comune
      species|Anax parthenope|Lesser emperor|Kleine Königslibelle|Anax napolitain|Imperatore minore
    genus|Brachytron||||
      species|Brachytron pratense|Hairy dragonfly|Früher Schilfjäger|Aeschne printanière|Dragone peloso
  family|Gomphidae|Clubtails|Flussjungfern|Gomphes|Gonfidi
    genus|Gomphus||||
      species|Gomphus vulgatissimus|Common clubtail|Gemeine Keiljungfer|Gomphe vulgaire|Gonfo comune
    genus|Onychogomphus||||
      species|Onychogomphus forcipatus|Small pincertail|Kleine Zangenlibelle|Gomphe à pinces|Gonfo forcipato
  family|Cordulegastridae|Goldenrings|Quelljungfern|Cordulégastres|Cordulegastridi
    genus|Cordulegaster||||
      species|Cordulegaster boltonii|Golden-ringed dragonfly|Zweigestreifte Quelljungfer|Cordulégastre annelé|Guardaruscello comune
      species|Cordulegaster bidentata|Sombre goldenring|Gestreifte Quelljungfer|Cordulégastre bidenté|Guardaruscello collinare
  family|Corduliidae|Emerald dragonflies|Falkenlibellen|Cordulies|Cordulidi
    genus|Cordulia||||
      species|Cordulia aenea|Downy emerald|Falkenlibelle|Cordulie bronzée|Smeralda bronzea
    genus|Somatochlora||||
      species|Somatochlora metallica|Brilliant emerald|Glänzende Smaragdlibelle|Cordulie métallique|Smeralda metallica
      species|Somatochlora alpestris|Alpine emerald|Alpen-Smaragdlibelle|Cordulie alpestre|Smeralda alpina
  family|Libellulidae|Chasers, skimmers and darters|Segellibellen|Libellulidés|Libellulidi
    genus|Libellula||||
      species|Libellula depressa|Broad-bodied chaser|Plattbauch|Libellule déprimée|Libellula panciapiatta
      species|Libellula quadrimaculata|Four-spotted chaser|Vierfleck|Libellule à quatre taches|Libellula quadrimacchiata
      species|Libellula fulva|Scarce chaser|Spitzenfleck|Libellule fauve|Libellula frontenera
    genus|Orthetrum||||
      species|Orthetrum cancellatum|Black-tailed skimmer|Grosser Blaupfeil|Orthétrum réticulé|Frecciazzurra puntanera
      species|Orthetrum coerulescens|Keeled skimmer|Kleiner Blaupfeil|Orthétrum bleuissant|Frecciazzurra minore
      species|Orthetrum brunneum|Southern skimmer|Südlicher Blaupfeil|Orthétrum brun|Frecciazzurra celeste
    genus|Crocothemis||||
      species|Crocothemis erythraea|Scarlet darter|Feuerlibelle|Libellule écarlate|Frecciarossa
    genus|Sympetrum|Darters|Heidelibellen|Sympétrums|Cardinali
      species|Sympetrum striolatum|Common darter|Grosse Heidelibelle|Sympétrum strié|Cardinale striato
      species|Sympetrum sanguineum|Ruddy darter|Blutrote Heidelibelle|Sympétrum sanguin|Cardinale sanguigno
      species|Sympetrum vulgatum|Vagrant darter|Gemeine Heidelibelle|Sympétrum vulgaire|Cardinale boreale
      species|Sympetrum danae|Black darter|Schwarze Heidelibelle|Sympétrum noir|Cardinale nero
      species|Sympetrum fonscolombii|Red-veined darter|Frühe Heidelibelle|Sympétrum à nervures rouges|Cardinale venerosse
    genus|Leucorrhinia||||
      species|Leucorrhinia dubia|White-faced darter|Kleine Moosjungfer|Leucorrhine douteuse|Frontebianca comune
`;
