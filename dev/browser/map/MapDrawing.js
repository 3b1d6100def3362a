import { useId } from 'react';

// An approximate sketch, not survey data. Each shape is a list of "lng,lat" pairs.
import lisbon from './lisbon.json';

const STREET_TILE_PATH =
  'M0 14 96 14M0 52 40 46 96 52M0 80H58M18 0V96M58 0 64 50 58 96M82 14V51M18 32H61M38 46V80';

function formatMidpoint(first, second) {
  return `${(first.x + second.x) / 2},${(first.y + second.y) / 2}`;
}

/** Returns an SVG path that rounds each corner of `points`. */
function createSmoothPath(points) {
  const curves = points
    .slice(1, -1)
    .map(
      (point, index) =>
        `Q${point.x},${point.y} ${formatMidpoint(point, points[index + 2])}`,
    );
  const lastPoint = points.at(-1);
  return `M${points[0].x},${points[0].y}${curves.join('')}L${lastPoint.x},${lastPoint.y}`;
}

export function MapDrawing({ projectCoordinate, radiusKm }) {
  const patternId = useId();
  const patternOrigin = projectCoordinate(lisbon.labels[0]);

  function createPath(shape) {
    const points = shape.split(' ').map(pair => {
      const [lng, lat] = pair.split(',').map(Number);
      return projectCoordinate({ lat, lng });
    });
    return createSmoothPath(points);
  }

  return (
    <svg
      width="100%"
      height="100%"
      aria-hidden
      fill="none"
      strokeLinejoin="round"
    >
      <pattern
        id={patternId}
        width={96}
        height={96}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${patternOrigin.x} ${patternOrigin.y}) rotate(-24)`}
      >
        <path
          d={STREET_TILE_PATH}
          stroke="var(--map-street)"
          strokeWidth={1.6}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <path d={lisbon.parks.map(createPath).join('')} fill="var(--map-park)" />
      <path d={createPath(lisbon.water)} fill="var(--map-water)" />
      <g strokeLinecap="round">
        <path
          d={lisbon.roads.map(createPath).join('')}
          stroke="var(--map-street)"
          strokeWidth={6}
        />
        <path
          d={lisbon.roads.map(createPath).join('')}
          stroke="var(--map-road)"
          strokeWidth={3}
        />
      </g>
      {lisbon.labels
        .filter(label => radiusKm <= label.maxRadiusKm)
        .map(label => (
          <text key={label.name} {...projectCoordinate(label)}>
            {label.name}
          </text>
        ))}
    </svg>
  );
}
