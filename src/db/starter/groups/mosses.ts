export const MOSSES = `
phylum|Bryophyta|Mosses|Laubmoose|Mousses|Muschi
  class|Bryopsida|True mosses|Echte Laubmoose|Mousses vraies|Muschi veri
    order|Hypnales|Feather-mosses|Schlafmoosartige||
      family|Hylocomiaceae||||
        genus|Hylocomium||||
          species|Hylocomium splendens|Glittering wood-moss|Etagenmoos|Hylocomie brillante|
        genus|Pleurozium||||
          species|Pleurozium schreberi|Red-stemmed feather-moss|Rotstängelmoos|Hypne de Schreber|
      family|Hypnaceae||||
        genus|Hypnum||||
          species|Hypnum cupressiforme|Cypress-leaved plait-moss|Zypressen-Schlafmoos|Hypne cyprès|
      family|Thuidiaceae||||
        genus|Thuidium||||
          species|Thuidium tamariscinum|Common tamarisk-moss|Tamarisken-Thujamoos|Thuidie à feuilles de tamaris|
  class|Polytrichopsida|Haircap mosses|Frauenhaarmoose|Polytrics|Politrichi
    order|Polytrichales||||
      family|Polytrichaceae||||
        genus|Polytrichum||||
          species|Polytrichum commune|Common haircap|Goldenes Frauenhaarmoos|Polytric commun|Politrico comune
  class|Sphagnopsida|Bog-mosses|Torfmoose|Sphaignes|Sfagni
    order|Sphagnales||||
      family|Sphagnaceae||||
        genus|Sphagnum||||
          species|Sphagnum palustre|Blunt-leaved bog-moss|Sumpf-Torfmoos|Sphaigne des marais|Sfagno palustre
phylum|Marchantiophyta|Liverworts|Lebermoose|Hépatiques|Epatiche
  class|Marchantiopsida|Thalloid liverworts|Thallöse Lebermoose|Hépatiques à thalle|Epatiche tallose
    order|Marchantiales||||
      family|Marchantiaceae||||
        genus|Marchantia||||
          species|Marchantia polymorpha|Common liverwort|Brunnenlebermoos|Hépatique des fontaines|Marcanzia
`;
