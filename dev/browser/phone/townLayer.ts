import {
  divIcon,
  layerGroup,
  marker,
  polyline,
  rectangle,
  latLngBounds,
  type Layer,
  type LayerGroup,
} from 'leaflet';
import type { MapViewProps } from '../../../src/infrastructure/ports';
import { BRAND } from '../../../src/shared/theme/tokens';
import { AREAS, COLUMN_STREETS, locateJunction, ROW_STREETS } from '../../town/town';

const BLOCK_COUNT = COLUMN_STREETS.length - 1;
const LANES_PER_BLOCK = 4;

export function createTownLayer(colors: MapViewProps['colors'], isDetailed: boolean): LayerGroup {
  const layers: Layer[] = [];
  const addGridLines = (index: number, weight: number): void => {
    const column = [locateJunction(index, 0), locateJunction(index, BLOCK_COUNT)];
    const row = [locateJunction(0, index), locateJunction(BLOCK_COUNT, index)];
    layers.push(polyline([column, row], { color: colors.road, weight, interactive: false }));
  };
  const addLabel = (name: string, column: number, row: number, degrees: number): void => {
    const html = `<div style="font: 12px/16px sans-serif; text-align: center; color: ${colors.label}; rotate: ${degrees}deg">${name}</div>`;
    const icon = divIcon({ html, className: '', iconSize: [120, 16] });
    layers.push(
      marker(locateJunction(column, row), { icon, interactive: false, keyboard: false, pane: 'shadowPane' }),
    );
  };

  for (let lane = 0; isDetailed && lane < BLOCK_COUNT * LANES_PER_BLOCK; lane++)
    addGridLines(lane / LANES_PER_BLOCK, 3);
  for (const { kind, corners } of AREAS) {
    const fill =
      kind === 'water'
        ? { fillColor: colors.water, fillOpacity: 1 }
        : { fillColor: BRAND.green, fillOpacity: 0.25 };
    layers.push(rectangle(latLngBounds(corners), { ...fill, stroke: false, interactive: false }));
  }
  for (let index = 0; index <= BLOCK_COUNT; index++) {
    addGridLines(index, isDetailed ? 18 : 4);
    for (let block = 0; isDetailed && block < BLOCK_COUNT; block++) {
      addLabel(COLUMN_STREETS[index], index, block + 0.5, -90);
      addLabel(ROW_STREETS[index], block + 0.5, index, 0);
    }
  }
  return layerGroup(layers);
}
