export const MAX_MEDIA_COUNT = 20;
export const MAX_VIDEO_SECONDS = 60;
export const THUMBNAIL_LONG_EDGE_PX = 400;
