// The app's own Expo settings, with its pictures found from this folder.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext } from 'expo/config';

export default ({ projectRoot }: ConfigContext): unknown =>
  JSON.parse(readFileSync(join(projectRoot, '../frontend/app.json'), 'utf8'), (_key, value: unknown) =>
    typeof value === 'string' ? value.replace(/^\.\//, '../frontend/') : value,
  );
