export const MICROORGANISMS = `
kingdom|Protozoa|Protozoans|Protozoen|Protozoaires|Protozoi
  phylum|Mycetozoa|Slime moulds|Schleimpilze|Mycétozoaires|Funghi mucillaginosi
    class|Myxomycetes|True slime moulds|Echte Schleimpilze|Myxomycètes|Mixomiceti
      order|Physarales||||
        family|Physaraceae||||
          genus|Fuligo||||
            species|Fuligo septica|Flowers of tan|Gelbe Lohblüte|Fleur de tan|
      order|Cribrariales||||
        family|Tubiferaceae||||
          genus|Lycogala||||
            species|Lycogala epidendrum|Wolf’s milk|Blutmilchpilz|Lait de loup|Latte di lupo
kingdom|Chromista|Chromists|Chromisten|Chromistes|Cromisti
  phylum|Oomycota|Water moulds|Eipilze|Oomycètes|Oomiceti
    class|Peronosporea|Downy mildews and allies|Falsche Mehltaupilze und Verwandte|Mildious|Peronospore
      order|Peronosporales||||
        family|Peronosporaceae||||
          genus|Plasmopara||||
            species|Plasmopara viticola|Grapevine downy mildew|Falscher Mehltau der Weinrebe|Mildiou de la vigne|Peronospora della vite
          genus|Phytophthora||||
            species|Phytophthora infestans|Potato blight|Kraut- und Knollenfäule|Mildiou de la pomme de terre|Peronospora della patata
kingdom|Bacteria|Bacteria|Bakterien|Bactéries|Batteri
  phylum|Cyanobacteria|Cyanobacteria|Cyanobakterien|Cyanobactéries|Cianobatteri
    class|Cyanobacteriia|Blue-green algae|Blaualgen|Algues bleues|Alghe azzurre
      order|Cyanobacteriales||||
        family|Nostocaceae||||
          genus|Nostoc||||
            species|Nostoc commune|Star jelly||Crachat de lune|
`;
