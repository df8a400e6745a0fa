import aglaisIoPhoto from './photos/aglais-io.jpg';
import alcedoAtthisPhoto from './photos/alcedo-atthis.jpg';
import amanitaMuscariaPhoto from './photos/amanita-muscaria.jpg';
import boletusEdulisPhoto from './photos/boletus-edulis.jpg';
import calopteryxSplendensPhoto from './photos/calopteryx-splendens.jpg';
import cantharellusCibariusPhoto from './photos/cantharellus-cibarius.jpg';
import cepaeaHortensisPhoto from './photos/cepaea-hortensis.jpg';
import coccinellaSeptempunctataPhoto from './photos/coccinella-septempunctata.jpg';
import cyanistesCaeruleusPhoto from './photos/cyanistes-caeruleus.jpg';
import cypripediumCalceolusPhoto from './photos/cypripedium-calceolus.jpg';
import dryasOctopetalaPhoto from './photos/dryas-octopetala.jpg';
import erithacusRubeculaPhoto from './photos/erithacus-rubecula.jpg';
import gentianaVernaPhoto from './photos/gentiana-verna.jpg';
import hepaticaNobilisPhoto from './photos/hepatica-nobilis.jpg';
import hirundoRusticaPhoto from './photos/hirundo-rustica.jpg';
import leontopodiumNivalePhoto from './photos/leontopodium-nivale.jpg';
import papaverRhoeasPhoto from './photos/papaver-rhoeas.jpg';
import parnassiusApolloPhoto from './photos/parnassius-apollo.jpg';
import salamandraSalamandraPhoto from './photos/salamandra-salamandra.jpg';
import unidentifiedFungusPhoto from './photos/unidentified-fungus.jpg';
import vulpesVulpesTracksPhoto from './photos/vulpes-vulpes-tracks.jpg';
import vulpesVulpesWinterPhoto from './photos/vulpes-vulpes-winter.jpg';
import vulpesVulpesPhoto from './photos/vulpes-vulpes.jpg';
import aglaisIoThumbnail from './thumbnails/aglais-io.jpg';
import alcedoAtthisThumbnail from './thumbnails/alcedo-atthis.jpg';
import amanitaMuscariaThumbnail from './thumbnails/amanita-muscaria.jpg';
import boletusEdulisThumbnail from './thumbnails/boletus-edulis.jpg';
import calopteryxSplendensThumbnail from './thumbnails/calopteryx-splendens.jpg';
import cantharellusCibariusThumbnail from './thumbnails/cantharellus-cibarius.jpg';
import cepaeaHortensisThumbnail from './thumbnails/cepaea-hortensis.jpg';
import coccinellaSeptempunctataThumbnail from './thumbnails/coccinella-septempunctata.jpg';
import cyanistesCaeruleusThumbnail from './thumbnails/cyanistes-caeruleus.jpg';
import cypripediumCalceolusThumbnail from './thumbnails/cypripedium-calceolus.jpg';
import dryasOctopetalaThumbnail from './thumbnails/dryas-octopetala.jpg';
import erithacusRubeculaThumbnail from './thumbnails/erithacus-rubecula.jpg';
import gentianaVernaThumbnail from './thumbnails/gentiana-verna.jpg';
import hepaticaNobilisThumbnail from './thumbnails/hepatica-nobilis.jpg';
import hirundoRusticaThumbnail from './thumbnails/hirundo-rustica.jpg';
import leontopodiumNivaleThumbnail from './thumbnails/leontopodium-nivale.jpg';
import papaverRhoeasThumbnail from './thumbnails/papaver-rhoeas.jpg';
import parnassiusApolloThumbnail from './thumbnails/parnassius-apollo.jpg';
import salamandraSalamandraThumbnail from './thumbnails/salamandra-salamandra.jpg';
import unidentifiedFungusThumbnail from './thumbnails/unidentified-fungus.jpg';
import vulpesVulpesTracksThumbnail from './thumbnails/vulpes-vulpes-tracks.jpg';
import vulpesVulpesWinterThumbnail from './thumbnails/vulpes-vulpes-winter.jpg';
import vulpesVulpesThumbnail from './thumbnails/vulpes-vulpes.jpg';

/** Bundled assets, rendered from ./illustrations by scripts/renderImages.ts. */
export const SAMPLE_IMAGES = {
  'aglais-io': { photo: aglaisIoPhoto, thumbnail: aglaisIoThumbnail },
  'alcedo-atthis': { photo: alcedoAtthisPhoto, thumbnail: alcedoAtthisThumbnail },
  'amanita-muscaria': { photo: amanitaMuscariaPhoto, thumbnail: amanitaMuscariaThumbnail },
  'boletus-edulis': { photo: boletusEdulisPhoto, thumbnail: boletusEdulisThumbnail },
  'calopteryx-splendens': {
    photo: calopteryxSplendensPhoto,
    thumbnail: calopteryxSplendensThumbnail,
  },
  'cantharellus-cibarius': {
    photo: cantharellusCibariusPhoto,
    thumbnail: cantharellusCibariusThumbnail,
  },
  'cepaea-hortensis': { photo: cepaeaHortensisPhoto, thumbnail: cepaeaHortensisThumbnail },
  'coccinella-septempunctata': {
    photo: coccinellaSeptempunctataPhoto,
    thumbnail: coccinellaSeptempunctataThumbnail,
  },
  'cyanistes-caeruleus': { photo: cyanistesCaeruleusPhoto, thumbnail: cyanistesCaeruleusThumbnail },
  'cypripedium-calceolus': {
    photo: cypripediumCalceolusPhoto,
    thumbnail: cypripediumCalceolusThumbnail,
  },
  'dryas-octopetala': { photo: dryasOctopetalaPhoto, thumbnail: dryasOctopetalaThumbnail },
  'erithacus-rubecula': { photo: erithacusRubeculaPhoto, thumbnail: erithacusRubeculaThumbnail },
  'gentiana-verna': { photo: gentianaVernaPhoto, thumbnail: gentianaVernaThumbnail },
  'hepatica-nobilis': { photo: hepaticaNobilisPhoto, thumbnail: hepaticaNobilisThumbnail },
  'hirundo-rustica': { photo: hirundoRusticaPhoto, thumbnail: hirundoRusticaThumbnail },
  'leontopodium-nivale': { photo: leontopodiumNivalePhoto, thumbnail: leontopodiumNivaleThumbnail },
  'papaver-rhoeas': { photo: papaverRhoeasPhoto, thumbnail: papaverRhoeasThumbnail },
  'parnassius-apollo': { photo: parnassiusApolloPhoto, thumbnail: parnassiusApolloThumbnail },
  'salamandra-salamandra': {
    photo: salamandraSalamandraPhoto,
    thumbnail: salamandraSalamandraThumbnail,
  },
  'unidentified-fungus': { photo: unidentifiedFungusPhoto, thumbnail: unidentifiedFungusThumbnail },
  'vulpes-vulpes': { photo: vulpesVulpesPhoto, thumbnail: vulpesVulpesThumbnail },
  'vulpes-vulpes-tracks': {
    photo: vulpesVulpesTracksPhoto,
    thumbnail: vulpesVulpesTracksThumbnail,
  },
  'vulpes-vulpes-winter': {
    photo: vulpesVulpesWinterPhoto,
    thumbnail: vulpesVulpesWinterThumbnail,
  },
};

export type SampleImageName = keyof typeof SAMPLE_IMAGES;
