import { getConfig } from 'expo/config';
import path from 'node:path';

// A development build connects to the Metro server whose slug and scheme match its own.
const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.join(__dirname, '../../app'), {
  skipPlugins: true,
}).exp;

export default { name, slug, scheme, version, userInterfaceStyle };
