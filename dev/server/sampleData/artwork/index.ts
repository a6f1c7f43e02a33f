export { createCity } from './city';
export { createRandom, SCENE_HEIGHT, type Artwork } from './drawing';
export * from './food';
export * from './landscapes';
export * from './portraits';
export * from './posters';
export { PALETTES } from './sky';
