import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Four modules of a version 2 code (25 modules wide), and more than four of any larger one. */
const QUIET_ZONE_RATIO = 4 / 25;
/** Keeps the square quiet zone inside the rounded corners. */
const PADDING = 8;

interface QrCodeProps {
  value: string;
  label: string;
  size: number;
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({value, label, size}: QrCodeProps): ReactElement {
  const codeSize = size - 2 * PADDING;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      className="rounded-3xl bg-white"
      style={{padding: PADDING}}>
      <QRCode
        value={value}
        size={codeSize}
        quietZone={codeSize * QUIET_ZONE_RATIO}
        color="black"
        backgroundColor="white"
      />
    </View>
  );
}
