export type VideoPlayer = object;
