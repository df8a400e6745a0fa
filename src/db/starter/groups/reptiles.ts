export const REPTILES = `
class|Reptilia|Reptiles|Reptilien|Reptiles|Rettili
  class|Squamata|Lizards and snakes|Echsen und Schlangen|Lézards et serpents|Lucertole e serpenti
    family|Lacertidae|True lizards|Echte Eidechsen|Lézards|Lucertole
      genus|Lacerta||||
        species|Lacerta agilis|Sand lizard|Zauneidechse|Lézard agile|Lucertola degli arbusti
        species|Lacerta bilineata|Western green lizard|Westliche Smaragdeidechse|Lézard vert occidental|Ramarro occidentale
      genus|Podarcis||||
        species|Podarcis muralis|Common wall lizard|Mauereidechse|Lézard des murailles|Lucertola muraiola
        species|Podarcis siculus|Italian wall lizard|Ruineneidechse|Lézard des ruines|Lucertola campestre
      genus|Zootoca||||
        species|Zootoca vivipara|Common lizard|Waldeidechse|Lézard vivipare|Lucertola vivipara
    family|Anguidae|Slow worms|Schleichen|Orvets|Orbettini
      genus|Anguis||||
        species|Anguis fragilis|Slow worm|Blindschleiche|Orvet fragile|Orbettino
    family|Colubridae|Colubrid snakes|Nattern|Couleuvres|Colubridi
      genus|Natrix||||
        species|Natrix helvetica|Barred grass snake|Barrenringelnatter|Couleuvre helvétique|Natrice dal collare elvetica
        species|Natrix natrix|Grass snake|Ringelnatter|Couleuvre à collier|Natrice dal collare
        species|Natrix tessellata|Dice snake|Würfelnatter|Couleuvre tessellée|Natrice tassellata
        species|Natrix maura|Viperine snake|Vipernatter|Couleuvre vipérine|Natrice viperina
      genus|Coronella||||
        species|Coronella austriaca|Smooth snake|Schlingnatter|Coronelle lisse|Colubro liscio
      genus|Hierophis||||
        species|Hierophis viridiflavus|Western whip snake|Gelbgrüne Zornnatter|Couleuvre verte et jaune|Biacco
      genus|Zamenis||||
        species|Zamenis longissimus|Aesculapian snake|Äskulapnatter|Couleuvre d’Esculape|Saettone
    family|Viperidae|Vipers|Vipern|Vipères|Vipere
      genus|Vipera||||
        species|Vipera berus|Adder|Kreuzotter|Vipère péliade|Marasso
        species|Vipera aspis|Asp viper|Aspisviper|Vipère aspic|Vipera comune
  class|Testudines|Turtles and tortoises|Schildkröten|Tortues|Tartarughe
    family|Emydidae|Pond terrapins|Sumpfschildkröten|Émydidés|Testuggini palustri
      genus|Emys||||
        species|Emys orbicularis|European pond terrapin|Europäische Sumpfschildkröte|Cistude d’Europe|Testuggine palustre europea
      genus|Trachemys||||
        species|Trachemys scripta|Pond slider|Buchstaben-Schmuckschildkröte|Tortue de Floride|Testuggine palustre americana
`;
