// Turns an author's expression into points, with a gap wherever the function jumps or is undefined.
import { math } from '../../mathjs';
import { pairs, steps, type Point } from '../drawing/plane';
import { FigureError, type KeyPath } from '../FigureError';

type RealFunction = (value: number) => number;

const SAMPLES = 480;
const BISECTIONS = 30;

const NODES = /^(Constant|Operator|Parenthesis|Symbol|Function|Conditional|Relational)Node$/;
const NAMES =
  /^(x|n|e|pi|ln|log(2|10)?|exp|sqrt|cbrt|nthRoot|pow|abs|sign|floor|ceil|round|mod|min|max|a?(sin|cos|tan)h?|factorial|combinations|gamma|erf)$/;

/** Only arithmetic and the usual functions: mathjs could also build huge matrices or change its own settings. */
function compile(expression: string) {
  const tree = math.parse(expression);
  tree.traverse((node) => {
    if (!NODES.test(node.type) || (math.isSymbolNode(node) && !NAMES.test(node.name)))
      throw new SyntaxError('Not arithmetic');
  });
  return tree.compile();
}

export function readFunction(expression: string, variable: 'x' | 'n', path: KeyPath): RealFunction {
  const guarded = <T>(compute: () => T): T => {
    try {
      return compute();
    } catch {
      throw new FigureError(
        `L’expression « ${expression} » ne se calcule pas : écrivez-la en fonction de ${variable} seulement, avec un point décimal et * pour multiplier, comme 0.5*${variable}^2 + 1.`,
        path,
      );
    }
  };
  const compiled = guarded(() => compile(expression.replaceAll('−', '-')));
  const scope = new Map<string, unknown>([['ln', Math.log]]);
  return (value) =>
    guarded(() => {
      const result: unknown = compiled.evaluate(scope.set(variable, value));
      if (math.isComplex(result)) return NaN;
      if (typeof result !== 'number') throw new TypeError('Not a number');
      return result;
    });
}

/** Narrows an interval down to where the function breaks, or else to where it is steepest. */
function narrow(f: RealFunction, left: Point, right: Point): [Point, Point] {
  for (let round = 0; round < BISECTIONS; round++) {
    const x = (left[0] + right[0]) / 2;
    const y = f(x);
    const [leftDefined, rightDefined] = [Number.isFinite(left[1]), Number.isFinite(right[1])];
    const inLeftHalf =
      leftDefined !== Number.isFinite(y) ||
      (leftDefined && rightDefined && Math.abs(y - left[1]) > Math.abs(y - right[1]));
    if (inLeftHalf) right = [x, y];
    else left = [x, y];
  }
  return [left, right];
}

/** The continuous branches of a function. `height` is the span of the y axis. */
export function sampleBranches(f: RealFunction, from: number, to: number, height: number): Point[][] {
  const samples = steps(from, to, SAMPLES).map((x): Point => [x, f(x)]);
  const joined = (a: Point, b: Point) => Math.abs(a[1] - b[1]) < height / 60;
  let branch = samples.slice(0, 1);
  const branches = [branch];
  for (const [a, b] of pairs(samples)) {
    if (!joined(a, b) && (Number.isFinite(a[1]) || Number.isFinite(b[1]))) {
      const [before, after] = narrow(f, a, b);
      if (!joined(before, after)) {
        branch.push(before);
        branch = [after];
        branches.push(branch);
      }
    }
    branch.push(b);
  }
  return branches
    .map((points) => points.filter(([, y]) => Number.isFinite(y)))
    .filter((points) => points.length > 1);
}
