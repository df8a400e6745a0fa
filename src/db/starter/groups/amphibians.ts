export const AMPHIBIANS = `
class|Amphibia|Amphibians|Amphibien|Amphibiens|Anfibi
  order|Caudata|Salamanders and newts|Schwanzlurche|Salamandres et tritons|Salamandre e tritoni
    family|Salamandridae||||
      genus|Salamandra||||
        species|Salamandra salamandra|Fire salamander|Feuersalamander|Salamandre tachetée|Salamandra pezzata
        species|Salamandra atra|Alpine salamander|Alpensalamander|Salamandre noire|Salamandra nera
      genus|Ichthyosaura||||
        species|Ichthyosaura alpestris|Alpine newt|Bergmolch|Triton alpestre|Tritone alpino
      genus|Lissotriton||||
        species|Lissotriton helveticus|Palmate newt|Fadenmolch|Triton palmé|Tritone palmato
        species|Lissotriton vulgaris|Smooth newt|Teichmolch|Triton lobé|Tritone punteggiato
      genus|Triturus||||
        species|Triturus cristatus|Great crested newt|Nördlicher Kammmolch|Triton crêté|Tritone crestato
        species|Triturus carnifex|Italian crested newt|Italienischer Kammmolch|Triton crêté italien|Tritone crestato italiano
  order|Anura|Frogs and toads|Froschlurche|Grenouilles et crapauds|Rane e rospi
    family|Alytidae||||
      genus|Alytes||||
        species|Alytes obstetricans|Midwife toad|Geburtshelferkröte|Crapaud accoucheur|Rospo ostetrico
    family|Bombinatoridae|Fire-bellied toads|Unken|Sonneurs|Ululoni
      genus|Bombina||||
        species|Bombina variegata|Yellow-bellied toad|Gelbbauchunke|Sonneur à ventre jaune|Ululone dal ventre giallo
    family|Bufonidae|Toads|Kröten|Crapauds|Rospi
      genus|Bufo||||
        species|Bufo bufo|Common toad|Erdkröte|Crapaud commun|Rospo comune
      genus|Epidalea||||
        species|Epidalea calamita|Natterjack toad|Kreuzkröte|Crapaud calamite|Rospo calamita
      genus|Bufotes||||
        species|Bufotes viridis|Green toad|Wechselkröte|Crapaud vert|Rospo smeraldino
    family|Hylidae|Tree frogs|Laubfrösche|Rainettes|Raganelle
      genus|Hyla||||
        species|Hyla arborea|European tree frog|Europäischer Laubfrosch|Rainette verte|Raganella comune
        species|Hyla intermedia|Italian tree frog|Italienischer Laubfrosch|Rainette italienne|Raganella italiana
    family|Ranidae|True frogs|Echte Frösche|Grenouilles|Rane
      genus|Rana||||
        species|Rana temporaria|Common frog|Grasfrosch|Grenouille rousse|Rana temporaria
        species|Rana dalmatina|Agile frog|Springfrosch|Grenouille agile|Rana agile
        species|Rana latastei|Italian agile frog|Italienischer Springfrosch|Grenouille de Lataste|Rana di Lataste
      genus|Pelophylax|Water frogs|Wasserfrösche|Grenouilles vertes|Rane verdi
        species|Pelophylax esculentus|Edible frog|Teichfrosch|Grenouille verte|Rana esculenta
        species|Pelophylax lessonae|Pool frog|Kleiner Wasserfrosch|Petite grenouille verte|Rana di Lessona
        species|Pelophylax ridibundus|Marsh frog|Seefrosch|Grenouille rieuse|Rana verde maggiore
`;
