import type { WaterBody } from '../types/body';

const normalizeName = (name: string): string =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Matches `name` ignoring case, accents and extra whitespace. A blank `name` matches every body. */
export const findBodiesByName = (bodies: WaterBody[], name: string): WaterBody[] =>
  normalizeName(name) === ''
    ? bodies
    : bodies.filter((body) => normalizeName(body.name) === normalizeName(name));
