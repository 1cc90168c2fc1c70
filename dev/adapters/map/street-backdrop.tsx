import { useId } from 'react';

import { getWorldSize, type MapCamera, projectCoordinates } from '@/lib/map-camera';
import { type ColorScheme, THEME_COLORS } from '@/lib/theme';

const PATTERN_SIZE = 512;
const ROTATION_DEGREES = -14;
const MINOR_STREETS =
  'M40 0V512M130 0V512M310 0V512M400 0V512M0 50H512M0 140H512M0 230H512M0 420H512M400 95H512M0 95H40M130 470H310';
const MAJOR_STREETS = 'M220 0V512M0 325H512';

/** Returns the pattern's transform, which keeps it fixed to the ground as the camera moves. */
function buildPatternTransform(camera: MapCamera): string {
  const zoomLevel = Math.round(camera.zoom);
  const { x, y } = projectCoordinates(camera);
  const offset = new DOMMatrix()
    .rotate(-ROTATION_DEGREES)
    .scale(getWorldSize(zoomLevel))
    .transformPoint({ x, y });
  const translation = `${-offset.x % PATTERN_SIZE} ${-offset.y % PATTERN_SIZE}`;
  return `scale(${2 ** (camera.zoom - zoomLevel)}) rotate(${ROTATION_DEGREES}) translate(${translation})`;
}

/** An invented street grid, drawn in place of map tiles. */
export function StreetBackdrop({
  camera,
  colorScheme,
}: {
  camera: MapCamera;
  colorScheme: ColorScheme;
}) {
  const patternId = useId();
  const colors = THEME_COLORS[colorScheme];
  const [ground, street] =
    colorScheme === 'light' ? [colors.border, colors.surface] : [colors.background, colors.border];

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute', background: ground }}
    >
      <pattern
        id={patternId}
        width={PATTERN_SIZE}
        height={PATTERN_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={buildPatternTransform(camera)}
      >
        <path d="M310 230h90v190h-90z" fill={colors['success-tint']} />
        <rect x={54} y={154} width={62} height={62} rx={26} fill={colors['primary-tint']} />
        <path d={MINOR_STREETS} stroke={street} strokeWidth={5} />
        <path d={MAJOR_STREETS} stroke={street} strokeWidth={12} />
      </pattern>
      <svg x="50%" y="50%" overflow="visible">
        <rect x="-50%" y="-50%" width="100%" height="100%" fill={`url(#${patternId})`} />
      </svg>
    </svg>
  );
}
