import { CAPTURE_SCENES } from './groups/capture';
import { DATA_SCENES } from './groups/data';
import { DETAIL_SCENES } from './groups/detail';
import { EDITOR_SCENES } from './groups/editor';
import { FIELD_SCENES } from './groups/field';
import { GALLERY_SCENES } from './groups/gallery';
import { POSITION_SCENES } from './groups/position';
import { REVIEW_SCENES } from './groups/review';
import { SETTINGS_SCENES } from './groups/settings';
import { TAXONOMY_SCENES } from './groups/taxonomy';
import type { Scene } from './scene';

/** Every screen and state. The screenshots, the documentation's images and the tour test use it. */
export const SCENE_GROUPS: Record<string, Scene[]> = {
  gallery: GALLERY_SCENES,
  capture: CAPTURE_SCENES,
  editor: EDITOR_SCENES,
  position: POSITION_SCENES,
  field: FIELD_SCENES,
  detail: DETAIL_SCENES,
  review: REVIEW_SCENES,
  taxonomy: TAXONOMY_SCENES,
  settings: SETTINGS_SCENES,
  data: DATA_SCENES,
};
