export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `x` and `y` are the centre of the text, in pixels. */
interface Label {
  name: string;
  x: number;
  y: number;
}

const CHARACTER_WIDTH = 7.5;
const LINE_HEIGHT = 16;
const LABEL_GAP = 14;

function getLabelBox({name, x, y}: Label): Box {
  const halfWidth = (name.length * CHARACTER_WIDTH) / 2;
  return {
    left: x - halfWidth,
    right: x + halfWidth,
    top: y - LINE_HEIGHT / 2,
    bottom: y + LINE_HEIGHT / 2,
  };
}

function isOverlapping(first: Box, second: Box, gap = 0): boolean {
  return (
    first.left < second.right + gap &&
    second.left < first.right + gap &&
    first.top < second.bottom + gap &&
    second.top < first.bottom + gap
  );
}

/** A marker that stands on the city pushes its name underneath. */
function moveBelowMarker(label: Label, markerBoxes: Box[]): Label {
  const point = {left: label.x, right: label.x, top: label.y, bottom: label.y};
  const marker = markerBoxes.find(box =>
    isOverlapping(box, point, LINE_HEIGHT / 2),
  );
  return marker ? {...label, y: marker.bottom + LINE_HEIGHT / 2} : label;
}

/** Keeps the labels that overlap nothing. `candidates` come most important first. */
export function layoutLabels(candidates: Label[], markerBoxes: Box[]): Label[] {
  const labels: Label[] = [];
  for (const candidate of candidates) {
    const label = moveBelowMarker(candidate, markerBoxes);
    const box = getLabelBox(label);
    const isBlocked =
      markerBoxes.some(markerBox => isOverlapping(markerBox, box)) ||
      labels.some(other => isOverlapping(getLabelBox(other), box, LABEL_GAP));
    if (!isBlocked) {
      labels.push(label);
    }
  }
  return labels;
}

/** Without a threshold, a remote town would stand for a whole region at country scale. */
export function getMinimumPopulation(zoom: number): number {
  return 2_000_000 / 2 ** zoom;
}
