import type { DateFormatter } from '@/core/datetime/createDateFormatter';
import { getDatePart } from '@/core/datetime/observedAt';
import type { Translate, Translator } from '@/core/i18n/createTranslator';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import type { TaxonTotals } from '@/db/search/taxonTotals';
import type { ObservationFilter } from '@/types/observation';
import type { TaxonSummary } from '@/types/taxon';

import { type SpeciesSection, sumSightings } from './speciesList';
import type { DateRange } from '../filters/dateRange';

type FormatDate = DateFormatter['formatDate'];

interface Formatters extends Translator {
  formatDate: FormatDate;
}

interface SharedList {
  sections: readonly SpeciesSection[];
  filter: ObservationFilter;
  /** The taxon of `filter.taxonId`. */
  group: TaxonSummary | null;
}

export function formatDateSpan(first: string, last: string, formatDate: FormatDate): string {
  const isOneDay = getDatePart(first) === getDatePart(last);
  return isOneDay ? formatDate(first) : `${formatDate(first)} – ${formatDate(last)}`;
}

/** Entries that are not identified to species add to the sightings, but not to the species. */
export function formatListCounts(sections: readonly SpeciesSection[], t: Translate): string {
  const allEntries = sections.flatMap(({ entries }) => entries);
  const speciesEntries = sections.flatMap(({ group, entries }) => (group ? entries : []));
  return [
    t('common.speciesCount', { count: speciesEntries.length }),
    t('common.sightingCount', { count: sumSightings(allEntries) }),
  ].join(' · ');
}

export function describeSection(
  { group, entries }: SpeciesSection,
  { t, language }: Translator,
): { title: string; countText: string } {
  if (!group) {
    return {
      title: t('search.species.aboveSpecies'),
      countText: t('common.sightingCount', { count: sumSightings(entries) }),
    };
  }
  return {
    title: getTaxonDisplayName(group, language).text,
    countText: t('common.speciesCount', { count: entries.length }),
  };
}

/** Plain text for a message. It contains no positions. */
export function formatSharedList(
  { sections, filter, group }: SharedList,
  formatters: Formatters,
): string {
  const { t, language } = formatters;
  const searchText = filter.text?.trim();
  const titleParts = [
    t('search.species.title'),
    group && getTaxonDisplayName(group, language).text,
    searchText && t('search.species.quotedText', { text: searchText }),
    formatRange(filter, formatters),
  ];
  const header = `${titleParts.filter(Boolean).join(' · ')}\n${formatListCounts(sections, t)}`;
  return [header, ...sections.map((section) => formatSection(section, formatters))].join('\n\n');
}

function formatRange(
  { fromDate, toDate }: DateRange,
  { t, formatDate }: Formatters,
): string | null {
  if (fromDate && toDate) return formatDateSpan(fromDate, toDate, formatDate);
  if (fromDate) return t('search.fromDate.value', { date: formatDate(fromDate) });
  if (toDate) return t('search.toDate.value', { date: formatDate(toDate) });
  return null;
}

function formatSection(section: SpeciesSection, formatters: Formatters): string {
  const { title, countText } = describeSection(section, formatters);
  const lines = section.entries.map((entry) => formatEntry(entry, formatters));
  return [`${title} (${countText})`, ...lines].join('\n');
}

function formatEntry(entry: TaxonTotals, { t, language, formatDate }: Formatters): string {
  const taxon = entry.path.at(-1);
  const commonName = taxon?.commonNames[language];
  const taxonName = taxon?.name ?? t('common.unidentified');
  const names = commonName ? `${commonName} (${taxonName})` : taxonName;
  const dates = formatDateSpan(entry.firstObservedAt, entry.lastObservedAt, formatDate);
  return `• ${names}: ${t('common.sightingCount', { count: entry.sightingCount })}, ${dates}`;
}
