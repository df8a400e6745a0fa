export const OTHER_ARTHROPODS = `
class|Arachnida|Arachnids|Spinnentiere|Arachnides|Aracnidi
  order|Araneae|Spiders|Webspinnen|Araignées|Ragni
    family|Araneidae|Orb-weavers|Radnetzspinnen|Épeires|Araneidi
      genus|Araneus||||
        species|Araneus diadematus|Garden spider|Gartenkreuzspinne|Épeire diadème|Ragno crociato
        species|Araneus quadratus|Four-spot orb-weaver|Vierfleck-Kreuzspinne|Épeire carrée|
      genus|Argiope||||
        species|Argiope bruennichi|Wasp spider|Wespenspinne|Argiope frelon|Ragno vespa
      genus|Aculepeira||||
        species|Aculepeira ceropegia|Oak spider|Eichblatt-Radspinne|Épeire des bois|
    family|Zoropsidae||||
      genus|Zoropsis||||
        species|Zoropsis spinimana|False wolf spider|Nosferatu-Spinne|Zoropse à pattes épineuses|Falsa licosa
    family|Thomisidae|Crab spiders|Krabbenspinnen|Araignées-crabes|Ragni granchio
      genus|Misumena||||
        species|Misumena vatia|Flower crab spider|Veränderliche Krabbenspinne|Thomise variable|Ragno granchio dei fiori
    family|Pisauridae|Nursery web spiders|Raubspinnen|Pisauridés|Pisauridi
      genus|Pisaura||||
        species|Pisaura mirabilis|Nursery web spider|Listspinne|Pisaure admirable|
    family|Salticidae|Jumping spiders|Springspinnen|Araignées sauteuses|Ragni saltatori
      genus|Salticus||||
        species|Salticus scenicus|Zebra spider|Zebraspringspinne|Saltique arlequin|Ragno zebra
    family|Pholcidae|Cellar spiders|Zitterspinnen|Pholques|Folcidi
      genus|Pholcus||||
        species|Pholcus phalangioides|Daddy-long-legs spider|Grosse Zitterspinne|Pholque phalangide|Ragno ballerino
    family|Agelenidae|Funnel weavers|Trichterspinnen|Agélénidés|Agelenidi
      genus|Tegenaria||||
        species|Tegenaria domestica|Common house spider|Hauswinkelspinne|Tégénaire domestique|Ragno domestico
  order|Opiliones|Harvestmen|Weberknechte|Opilions|Opilioni
    family|Phalangiidae||||
      genus|Phalangium||||
        species|Phalangium opilio|Common harvestman|Gemeiner Weberknecht|Faucheux commun|Opilione comune
  order|Scorpiones|Scorpions|Skorpione|Scorpions|Scorpioni
    family|Euscorpiidae||||
      genus|Euscorpius||||
        species|Euscorpius italicus|Italian scorpion|Italienischer Skorpion|Scorpion d’Italie|Scorpione italiano
  order|Ixodida|Ticks|Zecken|Tiques|Zecche
    family|Ixodidae||||
      genus|Ixodes||||
        species|Ixodes ricinus|Sheep tick|Gemeiner Holzbock|Tique du mouton|Zecca dei boschi
class|Malacostraca|Crayfish, shrimps and woodlice|Höhere Krebse|Malacostracés|Malacostraci
  order|Decapoda|Decapods|Zehnfusskrebse|Décapodes|Decapodi
    family|Astacidae|Crayfish|Flusskrebse|Écrevisses|Gamberi di fiume
      genus|Astacus||||
        species|Astacus astacus|Noble crayfish|Edelkrebs|Écrevisse à pattes rouges|Gambero dai piedi rossi
      genus|Austropotamobius||||
        species|Austropotamobius pallipes|White-clawed crayfish|Dohlenkrebs|Écrevisse à pattes blanches|Gambero dai piedi bianchi
      genus|Pacifastacus||||
        species|Pacifastacus leniusculus|Signal crayfish|Signalkrebs|Écrevisse signal|Gambero della California
  order|Isopoda|Woodlice and allies|Asseln|Cloportes et aselles|Isopodi
    family|Armadillidiidae||||
      genus|Armadillidium||||
        species|Armadillidium vulgare|Common pill woodlouse|Gemeine Rollassel|Armadille vulgaire|Porcellino di terra
    family|Oniscidae||||
      genus|Oniscus||||
        species|Oniscus asellus|Common shiny woodlouse|Mauerassel|Cloporte commun|Onisco comune
  order|Amphipoda|Amphipods|Flohkrebse|Amphipodes|Anfipodi
    family|Gammaridae||||
      genus|Gammarus||||
        species|Gammarus pulex|Freshwater shrimp|Gewöhnlicher Flohkrebs|Gammare commun|Gamberetto d’acqua dolce
class|Chilopoda|Centipedes|Hundertfüsser|Chilopodes|Centopiedi
  order|Scutigeromorpha||||
    family|Scutigeridae||||
      genus|Scutigera||||
        species|Scutigera coleoptrata|House centipede|Spinnenläufer|Scutigère véloce|Scutigera
  order|Lithobiomorpha||||
    family|Lithobiidae||||
      genus|Lithobius||||
        species|Lithobius forficatus|Brown centipede|Gemeiner Steinläufer|Lithobie à pinces|Litobio
class|Diplopoda|Millipedes|Doppelfüsser|Diplopodes|Millepiedi
  order|Glomerida||||
    family|Glomeridae||||
      genus|Glomeris||||
        species|Glomeris marginata|Pill millipede|Gerandeter Saftkugler|Gloméris marginé|
`;
