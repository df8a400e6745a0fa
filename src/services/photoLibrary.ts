export type PhotoLibrary = object;
