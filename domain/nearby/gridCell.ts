import { NEARBY_RADIUS_KM } from "./requests";
import type { LatLng } from "../geo/latLng";

export type GridCell = { id: string; centre: LatLng };

const CELL_SIZE_KM = 5;
const KM_PER_DEGREE = 111.2;
const ROW_COUNT = Math.ceil((180 * KM_PER_DEGREE) / CELL_SIZE_KM);
const ROW_HEIGHT_DEG = 180 / ROW_COUNT;

/** From a cell's centre, this radius contains the Nearby radius of every position in the cell. */
export const CELL_QUERY_RADIUS_KM = NEARBY_RADIUS_KM + CELL_SIZE_KM;

function getRowIndex(lat: number): number {
  return Math.min(Math.floor((lat + 90) / ROW_HEIGHT_DEG), ROW_COUNT - 1);
}

/** Rows have fewer columns towards the poles, so that cells stay about 5 km wide. */
function getCellInRow(rowIndex: number, lon: number, columnOffset: number): GridCell {
  const lat = (rowIndex + 0.5) * ROW_HEIGHT_DEG - 90;
  const rowLengthKm = 360 * KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const columnCount = Math.ceil(rowLengthKm / CELL_SIZE_KM);
  const columnWidthDeg = 360 / columnCount;
  const unwrappedIndex = Math.floor((lon + 180) / columnWidthDeg) + columnOffset;
  const columnIndex = ((unwrappedIndex % columnCount) + columnCount) % columnCount;
  return {
    id: `${rowIndex}/${columnIndex}`,
    centre: { lat, lon: (columnIndex + 0.5) * columnWidthDeg - 180 },
  };
}

export function getGridCell({ lat, lon }: LatLng): GridCell {
  return getCellInRow(getRowIndex(lat), lon, 0);
}

/** Returns the square of cells that reaches the Nearby radius on each side of `cell`. */
export function listSurroundingCells({ centre }: GridCell): GridCell[] {
  const maxOffset = NEARBY_RADIUS_KM / CELL_SIZE_KM;
  const offsets = Array.from({ length: 2 * maxOffset + 1 }, (_, index) => index - maxOffset);
  return offsets
    .map((rowOffset) => getRowIndex(centre.lat) + rowOffset)
    .filter((rowIndex) => rowIndex >= 0 && rowIndex < ROW_COUNT)
    .flatMap((rowIndex) => offsets.map((offset) => getCellInRow(rowIndex, centre.lon, offset)));
}
