export const HIGHER_TAXA = `
kingdom|Animalia|Animals|Tiere|Animaux|Animali
  phylum|Chordata|Chordates|Chordatiere|Chordés|Cordati
  phylum|Arthropoda|Arthropods|Gliederfüsser|Arthropodes|Artropodi
    class|Insecta|Insects|Insekten|Insectes|Insetti
kingdom|Plantae|Plants|Pflanzen|Plantes|Piante
  phylum|Tracheophyta|Vascular plants|Gefässpflanzen|Plantes vasculaires|Piante vascolari
    class|Magnoliopsida|Dicots|Zweikeimblättrige|Dicotylédones|Dicotiledoni
kingdom|Fungi|Fungi|Pilze|Champignons|Funghi
`;
