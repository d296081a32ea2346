import { encode } from 'uqr';

import { buildQrPath } from '@/domain/qr-path';

const LINK = `https://journal.example/invite/${'a1B2'.repeat(8)}`;

test('draws each dark module, inside a quiet zone of four modules', () => {
  const { data, size: symbolSize } = encode(LINK, { ecc: 'M', border: 0 });

  const { path, size } = buildQrPath(LINK);

  const drawnModules = data.map((row, y) =>
    row.map((_, x) => path.includes(`M${x + 4} ${y + 4}h`)),
  );
  expect(drawnModules).toEqual(data);
  expect(size).toBe(symbolSize + 8);
});
