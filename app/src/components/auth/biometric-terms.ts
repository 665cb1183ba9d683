import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { BiometricKind } from '@/adapters/auth/types';

const TERMS_BY_KIND = {
  face_id: { name: 'Face ID', icon: ScanFace },
  touch_id: { name: 'Touch ID', icon: FingerprintPattern },
  fingerprint: { name: 'fingerprint', icon: FingerprintPattern },
  face: { name: 'face recognition', icon: ScanFace },
  iris: { name: 'iris scan', icon: ScanFace },
};

/** Returns the device's own name and an icon for `kind`. */
export function getBiometricTerms(kind: BiometricKind | null) {
  return kind ? TERMS_BY_KIND[kind] : { name: 'screen lock', icon: Lock };
}
