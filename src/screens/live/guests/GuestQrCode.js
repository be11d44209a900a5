import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Scanners need a margin of 4 modules, and a guest link is at least 29 modules wide. */
const QUIET_ZONE_RATIO = 4 / 29;
const CORNER_RADIUS_RATIO = 0.08;

/** Black on white in both themes, because some cameras do not read an inverted code. */
export function GuestQrCode({ guestLink, size }) {
  return (
    <View aria-hidden style={[styles.frame, { borderRadius: size * CORNER_RADIUS_RATIO }]}>
      <QRCode value={guestLink} size={size} quietZone={size * QUIET_ZONE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
