import { useId } from 'react';
import { darkMapColors, lightMapColors } from '../../../mobile/src/theme/mapColors.js';
import { useTheme } from '../../../mobile/src/theme/ThemeContext.js';

const TILE_SIZE = 400;
const PARKS =
  'M14 24C44-2 118 6 124 44S84 108 46 98-8 52 14 24ZM282 36c34-26 96-14 100 22s-40 44-66 56-62-52-34-78ZM24 318c26-24 82-16 96 14s-18 60-58 56-60-48-38-70ZM290 312c30-24 92-14 98 22s-36 56-70 50-54-50-28-72Z';
const TOWNS =
  'M170 150c22-20 74-14 80 16s-10 52-46 50-54-46-34-66ZM62 168c18-12 50-4 50 18s-24 30-42 24-24-30-8-42ZM316 166c18-12 56-8 58 14s-18 32-40 28-34-30-18-42ZM178 322c16-12 52-8 54 14s-20 28-38 24-30-26-16-38Z';
// Each line meets the opposite edge of the tile at the same offset, so that tiles join.
const RIVER = 'M-20 260H0C50 260 70 288 130 276S210 232 270 246 350 260 400 260h20';
const MAIN_ROADS = 'M0 130C70 130 130 186 205 182S330 130 400 130M190 0C190 70 214 120 205 182S190 320 190 400';
const MINOR_ROADS =
  'M70 0C70 60 96 130 86 188S70 330 70 400M330 0C330 70 348 120 344 186S330 330 330 400M0 350C80 350 140 336 204 340S320 350 400 350M0 60C90 60 130 84 198 76S320 60 400 60M86 188 204 340 344 186 198 76ZM205 182 312 290M205 182 110 96M0 214 86 188M344 186 400 214';

/** Invented parks, roads and rivers that pan and zoom with the map. `origin` is the pixel of world coordinate (0, 0). */
export function MapScenery({ origin, worldSize }) {
  const colors = useTheme().isDark ? darkMapColors : lightMapColors;
  const patternId = useId();
  const tileSize = worldSize / 2 ** Math.round(Math.log2(worldSize / TILE_SIZE));
  const transform = `translate(${origin.x % tileSize} ${origin.y % tileSize}) scale(${tileSize / TILE_SIZE})`;
  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <path d={PARKS} fill={colors.park} />
        <path d={TOWNS} fill={colors.town} />
        <path d={RIVER} fill="none" stroke={colors.water} strokeWidth={10} />
        <path d={MINOR_ROADS} fill="none" stroke={colors.road} strokeWidth={1.5} />
        <path d={MAIN_ROADS} fill="none" stroke={colors.road} strokeWidth={4.5} />
      </pattern>
      <rect width="100%" height="100%" fill={colors.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
