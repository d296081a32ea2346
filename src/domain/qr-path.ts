import { encode } from 'uqr';

/** The margin that the QR standard requires around a code, in modules. */
const QUIET_ZONE_MODULES = 4;

/** Encodes `text` as one SVG path in a square of `size` units, with one unit per module. */
export function buildQrPath(text: string): { path: string; size: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const modulePaths = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { path: modulePaths.join(''), size };
}
