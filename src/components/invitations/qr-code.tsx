import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { buildQrPath } from '@/domain/qr-path';

interface QrCodeProps {
  text: string;
  label: string;
}

/** Dark on white in both themes, because many cameras cannot read an inverted code. */
export function QrCode({ text, label }: QrCodeProps): ReactNode {
  const { path, size } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={FIXED_COLORS.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 224,
    height: 224,
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.white,
  },
});
