import { Platform } from 'react-native';

export function buildMapUrl({ lat, lon, label }) {
  const coordinates = `${lat},${lon}`;
  const query = encodeURIComponent(label || coordinates);
  if (Platform.OS === 'ios') return `maps://?ll=${coordinates}&q=${query}`;

  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  return `geo:${coordinates}?q=${coordinates}(${query.replace(/[()]/g, '')})`;
}

export function buildDialerUrl(number) {
  return `tel:${number.replace(/[^+\d]/g, '')}`;
}

export function buildMailUrl(address) {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
