export const FERNS_AND_CONIFERS = `
class|Pinopsida|Conifers|Nadelhölzer|Conifères|Conifere
  order|Pinales||||
    family|Pinaceae|Pine family|Kieferngewächse|Pinacées|Pinacee
      genus|Picea||||
        species|Picea abies|Norway spruce|Fichte|Épicéa commun|Abete rosso
      genus|Abies||||
        species|Abies alba|European silver fir|Weisstanne|Sapin blanc|Abete bianco
      genus|Larix||||
        species|Larix decidua|European larch|Europäische Lärche|Mélèze d’Europe|Larice
      genus|Pinus|Pines|Föhren|Pins|Pini
        species|Pinus sylvestris|Scots pine|Wald-Föhre|Pin sylvestre|Pino silvestre
        species|Pinus cembra|Arolla pine|Arve|Arole|Pino cembro
        species|Pinus mugo|Mountain pine|Berg-Föhre|Pin de montagne|Pino mugo
      genus|Pseudotsuga||||
        species|Pseudotsuga menziesii|Douglas fir|Douglasie|Sapin de Douglas|Abete di Douglas
    family|Cupressaceae|Cypress family|Zypressengewächse|Cupressacées|Cupressacee
      genus|Juniperus||||
        species|Juniperus communis|Common juniper|Gemeiner Wacholder|Genévrier commun|Ginepro comune
    family|Taxaceae|Yew family|Eibengewächse|Taxacées|Tassacee
      genus|Taxus||||
        species|Taxus baccata|Yew|Eibe|If commun|Tasso comune
class|Polypodiopsida|Ferns and horsetails|Farne und Schachtelhalme|Fougères et prêles|Felci ed equiseti
  order|Polypodiales|True ferns|Tüpfelfarnartige||
    family|Dryopteridaceae|Buckler-fern family|Wurmfarngewächse|Dryoptéridacées|Driopteridacee
      genus|Dryopteris||||
        species|Dryopteris filix-mas|Male-fern|Echter Wurmfarn|Fougère mâle|Felce maschio
      genus|Polystichum||||
        species|Polystichum lonchitis|Holly-fern|Lanzenfarn|Polystic en lance|Felce lonchite
        species|Polystichum aculeatum|Hard shield-fern|Gelappter Schildfarn|Polystic à aiguillons|Felce aculeata
    family|Athyriaceae||||
      genus|Athyrium||||
        species|Athyrium filix-femina|Lady-fern|Wald-Frauenfarn|Fougère femelle|Felce femmina
    family|Aspleniaceae|Spleenworts|Streifenfarngewächse|Aspléniacées|Aspleniacee
      genus|Asplenium||||
        species|Asplenium scolopendrium|Hart’s-tongue|Hirschzunge|Langue-de-cerf|Lingua cervina
        species|Asplenium trichomanes|Maidenhair spleenwort|Braunstieliger Streifenfarn|Capillaire des murailles|Erba rugginina
        species|Asplenium ruta-muraria|Wall-rue|Mauerraute|Rue des murailles|Ruta di muro
        species|Asplenium viride|Green spleenwort|Grünstieliger Streifenfarn|Doradille verte|Asplenio verde
        species|Asplenium ceterach|Rustyback|Schriftfarn|Cétérach officinal|Cedracca comune
        species|Asplenium septentrionale|Forked spleenwort|Nordischer Streifenfarn|Doradille du Nord|Asplenio settentrionale
    family|Polypodiaceae|Polypodies|Tüpfelfarngewächse|Polypodiacées|Polipodiacee
      genus|Polypodium||||
        species|Polypodium vulgare|Polypody|Gewöhnlicher Tüpfelfarn|Polypode commun|Felce dolce
    family|Dennstaedtiaceae||||
      genus|Pteridium||||
        species|Pteridium aquilinum|Bracken|Adlerfarn|Fougère aigle|Felce aquilina
  order|Ophioglossales||||
    family|Ophioglossaceae||||
      genus|Botrychium||||
        species|Botrychium lunaria|Moonwort|Echte Mondraute|Botryche lunaire|Botrichio lunaria
  order|Equisetales|Horsetails|Schachtelhalme|Prêles|Equiseti
    family|Equisetaceae||||
      genus|Equisetum||||
        species|Equisetum arvense|Field horsetail|Acker-Schachtelhalm|Prêle des champs|Equiseto dei campi
        species|Equisetum telmateia|Great horsetail|Riesen-Schachtelhalm|Grande prêle|Equiseto massimo
        species|Equisetum hyemale|Rough horsetail|Winter-Schachtelhalm|Prêle d’hiver|Equiseto invernale
        species|Equisetum sylvaticum|Wood horsetail|Wald-Schachtelhalm|Prêle des bois|Equiseto silvatico
        species|Equisetum palustre|Marsh horsetail|Sumpf-Schachtelhalm|Prêle des marais|Equiseto palustre
class|Lycopodiopsida|Clubmosses|Bärlapppflanzen|Lycopodes|Licopodi
  order|Lycopodiales||||
    family|Lycopodiaceae||||
      genus|Lycopodium||||
        species|Lycopodium clavatum|Stag’s-horn clubmoss|Keulen-Bärlapp|Lycopode en massue|Licopodio clavato
      genus|Huperzia||||
        species|Huperzia selago|Fir clubmoss|Tannenbärlapp|Lycopode sélagine|Licopodio abietino
`;
