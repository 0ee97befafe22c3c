import type { AppConfig } from '../../src/types/api/config';

// HERE's Raster Tile API v3. A tile is drawn 256 points wide, so it is asked for larger, with larger labels.
const TILES = 'https://maps.hereapi.com/v3/base/mc/{z}/{x}/{y}/png8';

interface MapSettings {
  apiKey?: string;
  /** Replaces HERE's template. It may hold `{style}` and `{apiKey}`. */
  template?: string;
  attribution?: string;
}

export function mapTilesOf({ apiKey, template, attribution }: MapSettings, now: Date): AppConfig['mapTiles'] {
  if (!apiKey && !template) return null;
  const withStyle = (style: string) =>
    (template ?? `${TILES}?style={style}&size=512&ppi=400&apiKey={apiKey}`)
      .replace('{style}', style)
      .replace('{apiKey}', encodeURIComponent(apiKey ?? ''));
  return {
    light: withStyle('explore.day'),
    dark: withStyle('explore.night'),
    attribution: attribution ?? `© ${now.getUTCFullYear()} HERE`,
  };
}
