export const TILE_GAP = 6;
/** The border and the padding on one side of a tile. */
export const TILE_INSET = 10;

// The width of "Environmental", the longest word in a tile's title, in multiples of the font size.
const LONGEST_WORD_EM = 7.1;
const MIN_TITLE_FONT_SIZE = 12;
const MAX_TITLE_FONT_SIZE = 13;
const MAX_COLUMN_COUNT = 5;

interface TileLayout {
  columnCount: number;
  titleFontSize: number;
}

/** Returns the largest column count at which no word of a title has to break. */
export function computeTileLayout(gridWidth: number, fontScale: number): TileLayout {
  const wordWidthPerPoint = LONGEST_WORD_EM * fontScale;
  const cellInset = 2 * TILE_INSET + TILE_GAP;
  const minCellWidth = wordWidthPerPoint * MIN_TITLE_FONT_SIZE + cellInset;
  const fittingColumnCount = Math.floor((gridWidth + TILE_GAP) / minCellWidth);
  const columnCount = Math.min(Math.max(fittingColumnCount, 1), MAX_COLUMN_COUNT);
  const titleWidth = (gridWidth + TILE_GAP) / columnCount - cellInset;

  return {
    columnCount,
    titleFontSize: Math.min(titleWidth / wordWidthPerPoint, MAX_TITLE_FONT_SIZE),
  };
}
