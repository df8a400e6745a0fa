import { RANKS, type Rank, type Taxon } from '@/types/taxon';

const INDENT_WIDTH = 2;
const LANGUAGE_COLUMNS = ['en', 'de', 'fr', 'it'] as const;
const FIELD_COUNT = 2 + LANGUAGE_COLUMNS.length;

export interface TaxonTreeNode extends Pick<Taxon, 'rank' | 'name' | 'commonNames'> {
  children: TaxonTreeNode[];
}

/**
 * Parses `rank|name|en|de|fr|it` lines, indented by two spaces per level, and returns the root nodes.
 * Empty lines are skipped. A malformed line throws an error that quotes it.
 */
export function parseTaxonTree(text: string): TaxonTreeNode[] {
  const roots: TaxonTreeNode[] = [];
  let siblingsByDepth = [roots];

  for (const line of text.split('\n')) {
    if (line === '') continue;

    const depth = (line.length - line.trimStart().length) / INDENT_WIDTH;
    const siblings = siblingsByDepth[depth];
    if (!siblings) throw new Error(`Invalid indentation in line "${line}"`);

    const node = parseLine(line.trimStart());
    siblings.push(node);
    siblingsByDepth = [...siblingsByDepth.slice(0, depth + 1), node.children];
  }
  return roots;
}

function parseLine(line: string): TaxonTreeNode {
  const fields = line.split('|');
  if (fields.length !== FIELD_COUNT) {
    throw new Error(`Expected ${FIELD_COUNT} fields, found ${fields.length} in line "${line}"`);
  }
  if (fields.some((field) => field !== field.trim())) {
    throw new Error(`Whitespace around a field in line "${line}"`);
  }

  const [rank, name, ...commonNameFields] = fields;
  if (!isRank(rank)) throw new Error(`Unknown rank "${rank}" in line "${line}"`);
  if (!name) throw new Error(`Missing scientific name in line "${line}"`);

  const commonNames: Taxon['commonNames'] = {};
  LANGUAGE_COLUMNS.forEach((language, index) => {
    const commonName = commonNameFields[index];
    if (commonName) commonNames[language] = commonName;
  });
  return { rank, name, commonNames, children: [] };
}

function isRank(value: string | undefined): value is Rank {
  return RANKS.some((rank) => rank === value);
}
