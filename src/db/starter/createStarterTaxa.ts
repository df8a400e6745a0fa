import { v5 as createUuidV5 } from 'uuid';

import { EPOCH_TIMESTAMP } from '@/core/datetime/timestamp';
import type { Taxon } from '@/types/taxon';

import { AMPHIBIANS } from './groups/amphibians';
import { ASTERIDS } from './groups/asterids';
import { BEETLES } from './groups/beetles';
import { BIRDS } from './groups/birds';
import { BUTTERFLIES_AND_MOTHS } from './groups/butterfliesAndMoths';
import { DRAGONFLIES } from './groups/dragonflies';
import { FERNS_AND_CONIFERS } from './groups/fernsAndConifers';
import { FISHES } from './groups/fishes';
import { FUNGI } from './groups/fungi';
import { GRASSHOPPERS } from './groups/grasshoppers';
import { HIGHER_TAXA } from './groups/higherTaxa';
import { MAMMALS } from './groups/mammals';
import { MICROORGANISMS } from './groups/microorganisms';
import { MONOCOTS } from './groups/monocots';
import { MOSSES } from './groups/mosses';
import { OTHER_ARTHROPODS } from './groups/otherArthropods';
import { OTHER_DICOTS } from './groups/otherDicots';
import { OTHER_INSECTS } from './groups/otherInsects';
import { OTHER_INVERTEBRATES } from './groups/otherInvertebrates';
import { REPTILES } from './groups/reptiles';
import { ROSIDS } from './groups/rosids';
import { parseTaxonTree, type TaxonTreeNode } from './parseTaxonTree';

// Restore matches starter taxa by id across installations, so this namespace must never change.
const ID_NAMESPACE = '7c1f4b0e-52d9-4a6b-9e37-d8a05c6f21b4';

/** Each group's roots become children of `parentName`, a taxon of an earlier group. */
const GROUPS: { text: string; parentName: string | null }[] = [
  { text: HIGHER_TAXA, parentName: null },
  { text: MAMMALS, parentName: 'Chordata' },
  { text: BIRDS, parentName: 'Chordata' },
  { text: REPTILES, parentName: 'Chordata' },
  { text: AMPHIBIANS, parentName: 'Chordata' },
  { text: FISHES, parentName: 'Chordata' },
  { text: BUTTERFLIES_AND_MOTHS, parentName: 'Insecta' },
  { text: DRAGONFLIES, parentName: 'Insecta' },
  { text: GRASSHOPPERS, parentName: 'Insecta' },
  { text: BEETLES, parentName: 'Insecta' },
  { text: OTHER_INSECTS, parentName: 'Insecta' },
  { text: OTHER_ARTHROPODS, parentName: 'Arthropoda' },
  { text: OTHER_INVERTEBRATES, parentName: 'Animalia' },
  { text: MOSSES, parentName: 'Plantae' },
  { text: FERNS_AND_CONIFERS, parentName: 'Tracheophyta' },
  { text: MONOCOTS, parentName: 'Tracheophyta' },
  { text: ASTERIDS, parentName: 'Magnoliopsida' },
  { text: ROSIDS, parentName: 'Magnoliopsida' },
  { text: OTHER_DICOTS, parentName: 'Magnoliopsida' },
  { text: FUNGI, parentName: 'Fungi' },
  { text: MICROORGANISMS, parentName: null },
];

/** Returns every taxon of the starter tree, parents before children. */
export function createStarterTaxa(): Taxon[] {
  return buildKingdoms().flatMap((kingdom) => flattenSubtree(kingdom, kingdom.name, null));
}

function buildKingdoms(): TaxonTreeNode[] {
  const kingdoms: TaxonTreeNode[] = [];
  for (const { text, parentName } of GROUPS) {
    const siblings = parentName === null ? kingdoms : findNode(kingdoms, parentName)?.children;
    if (!siblings) throw new Error(`Unknown parentName "${parentName}" in GROUPS`);
    siblings.push(...parseTaxonTree(text));
  }
  return kingdoms;
}

function findNode(nodes: TaxonTreeNode[], name: string): TaxonTreeNode | undefined {
  for (const node of nodes) {
    const match = node.name === name ? node : findNode(node.children, name);
    if (match) return match;
  }
  return undefined;
}

function flattenSubtree(
  node: TaxonTreeNode,
  kingdomName: string,
  parentId: string | null,
): Taxon[] {
  const { rank, name, commonNames, children } = node;
  const taxon: Taxon = {
    id: createUuidV5(`${kingdomName}|${rank}|${name}`, ID_NAMESPACE),
    parentId,
    name,
    rank,
    commonNames,
    isStarter: true,
    externalKey: null,
    createdAt: EPOCH_TIMESTAMP,
    updatedAt: EPOCH_TIMESTAMP,
  };
  return [taxon, ...children.flatMap((child) => flattenSubtree(child, kingdomName, taxon.id))];
}
