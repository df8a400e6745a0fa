export const OTHER_INVERTEBRATES = `
phylum|Mollusca|Molluscs|Weichtiere|Mollusques|Molluschi
  class|Gastropoda|Snails and slugs|Schnecken|Escargots et limaces|Chiocciole e lumache
    family|Lymnaeidae|Pond snails|Schlammschnecken|Limnées|Limnee
      genus|Lymnaea||||
        species|Lymnaea stagnalis|Great pond snail|Spitzschlammschnecke|Grande limnée|Limnea degli stagni
    order|Stylommatophora|Land snails and slugs|Landlungenschnecken|Stylommatophores|Stilommatofori
      family|Helicidae|Typical snails|Schnirkelschnecken|Hélicidés|Elicidi
        genus|Helix||||
          species|Helix pomatia|Roman snail|Weinbergschnecke|Escargot de Bourgogne|Chiocciola borgognona
        genus|Cornu||||
          species|Cornu aspersum|Garden snail|Gefleckte Weinbergschnecke|Petit-gris|Chiocciola zigrinata
        genus|Cepaea||||
          species|Cepaea nemoralis|Brown-lipped snail|Hain-Bänderschnecke|Escargot des haies|Chiocciola dei boschi
          species|Cepaea hortensis|White-lipped snail|Garten-Bänderschnecke|Escargot des jardins|Chiocciola dei giardini
        genus|Arianta||||
          species|Arianta arbustorum|Copse snail|Gefleckte Schnirkelschnecke|Hélice des bois|
        genus|Helicigona||||
          species|Helicigona lapicida|Lapidary snail|Steinpicker|Soucoupe commune|
      family|Arionidae|Roundback slugs|Wegschnecken|Loches|Arionidi
        genus|Arion||||
          species|Arion vulgaris|Spanish slug|Spanische Wegschnecke|Loche méridionale|Lumaca spagnola
          species|Arion rufus|Large red slug|Rote Wegschnecke|Grande loche|Lumaca rossa
      family|Limacidae|Keelback slugs|Schnegel|Limaces|Limacidi
        genus|Limax||||
          species|Limax maximus|Leopard slug|Tigerschnegel|Limace léopard|Lumaca leopardo
          species|Limax cinereoniger|Ash-black slug|Schwarzer Schnegel|Grande limace|
  class|Bivalvia|Bivalves|Muscheln|Bivalves|Bivalvi
    order|Unionida||||
      family|Unionidae|River mussels|Fluss- und Teichmuscheln|Unionidés|Unionidi
        genus|Anodonta||||
          species|Anodonta cygnea|Swan mussel|Grosse Teichmuschel|Anodonte des étangs|Anodonta
    order|Myida||||
      family|Dreissenidae||||
        genus|Dreissena||||
          species|Dreissena polymorpha|Zebra mussel|Wandermuschel|Moule zébrée|Cozza zebrata
phylum|Annelida|Segmented worms|Ringelwürmer|Annélides|Anellidi
  class|Clitellata|Earthworms and leeches|Gürtelwürmer|Vers de terre et sangsues|Lombrichi e sanguisughe
    order|Crassiclitellata||||
      family|Lumbricidae|Earthworms|Regenwürmer|Lombrics|Lombrichi
        genus|Lumbricus||||
          species|Lumbricus terrestris|Common earthworm|Gemeiner Regenwurm|Lombric commun|Lombrico comune
    order|Arhynchobdellida||||
      family|Hirudinidae||||
        genus|Hirudo||||
          species|Hirudo medicinalis|Medicinal leech|Medizinischer Blutegel|Sangsue médicinale|Sanguisuga medicinale
`;
