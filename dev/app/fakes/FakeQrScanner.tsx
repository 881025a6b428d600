import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type {QrScannerProps} from '../../../src/device/types/scanner';
import {useDevStore} from '../devStore';
import {panelStyles} from '../panel/parts';

const FRAME_INTERVAL_MS = 200;

/** A camera that sees the pass chosen on the dev panel. */
export function FakeQrScanner({
  isActive,
  isTorchOn,
  onScan,
  onStateChange,
}: QrScannerProps): ReactElement {
  const token = useDevStore(state => state.heldPassToken);
  const reportReady = useEffectEvent(() =>
    onStateChange({status: 'ready', hasTorch: true}),
  );
  const scanFrame = useEffectEvent(() => isActive && token && onScan(token));

  useEffect(() => {
    reportReady();
    const timer = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View
      className="flex-1 items-center justify-center"
      style={{backgroundColor: isTorchOn ? '#55575c' : '#232529'}}>
      {token ? (
        <QRCode value={token} size={140} quietZone={16} />
      ) : (
        <Text style={panelStyles.hint}>Choose a pass on the dev panel</Text>
      )}
    </View>
  );
}
