// mathjs as its one-file build, which loads in a tenth of the time of its thousand modules.
import { createRequire } from 'node:module';
import type { MathJsInstance } from 'mathjs';

export const math = createRequire(import.meta.url)('mathjs/lib/browser/math.js') as MathJsInstance;
