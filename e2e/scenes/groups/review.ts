import type { Scene } from '../scene';
import { fillSearchField, getTaxonLabel, pressButton, pressMapPin, selectRadio } from '../steps';

const OPEN_ANIMALS = pressButton(getTaxonLabel('Animalia'));
const SEARCH_THIS_YEAR = pressButton('search.presets.thisYear');

export const REVIEW_SCENES: Scene[] = [
  { name: 'album', url: '/album', expectedText: getTaxonLabel('Animalia') },
  { name: 'album-empty', url: '/album?notebook=empty', expectedText: getTaxonLabel('Animalia') },
  { name: 'album-group', url: '/album', steps: [OPEN_ANIMALS], expectedText: 'album.view.groups' },
  {
    name: 'album-observations',
    url: '/album',
    steps: [OPEN_ANIMALS, selectRadio('album.view.observations')],
    expectedText: getTaxonLabel('Vulpes vulpes'),
  },
  { name: 'album-unidentified', url: '/album/unidentified', expectedText: /^Little bells/ },
  {
    name: 'album-all-identified',
    url: '/album/unidentified?notebook=empty',
    expectedText: 'album.allIdentifiedTitle',
  },
  { name: 'album-not-found', url: '/album/unknown', expectedText: 'album.missingTitle' },
  { name: 'distribution', url: '/distribution', expectedText: 'distribution.chartTitle' },
  {
    name: 'distribution-pin',
    steps: [pressButton(getTaxonLabel('Alcedo atthis')), pressButton('map.open'), pressMapPin()],
    expectedText: ({ t }) => t('distribution.sightingsHere', { count: 1 }),
  },
  {
    name: 'distribution-offline',
    url: '/distribution?notebook=medium&network=offline',
    expectedText: 'map.notice.offline',
  },
  {
    name: 'distribution-empty',
    url: '/distribution?notebook=empty',
    expectedText: 'distribution.empty.title',
  },
  { name: 'search', url: '/search', expectedText: 'search.lists.title' },
  {
    name: 'search-empty',
    url: '/search?notebook=empty',
    expectedText: 'search.emptyNotebook.title',
  },
  {
    name: 'search-results',
    url: '/search',
    steps: [fillSearchField('search.placeholder', 'al')],
    expectedText: 'search.views.map',
  },
  {
    name: 'search-species',
    url: '/search',
    steps: [SEARCH_THIS_YEAR],
    expectedText: getTaxonLabel('Vulpes vulpes'),
  },
  {
    name: 'search-map',
    url: '/search',
    steps: [SEARCH_THIS_YEAR, selectRadio('search.views.map')],
    expectedText: /swisstopo/,
  },
  {
    name: 'search-no-results',
    url: '/search',
    steps: [fillSearchField('search.placeholder', 'Yeti')],
    expectedText: 'search.noResults.title',
  },
  {
    name: 'search-dates',
    url: '/search',
    steps: [pressButton('search.fromDate.label')],
    expectedText: 'search.dates.hint',
  },
  {
    name: 'search-group',
    url: '/search',
    steps: [pressButton('search.group.label')],
    expectedText: 'taxonomy.picker.browse',
  },
];
