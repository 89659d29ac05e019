const MOST_STEPS = 60;
const LONGEST_STEP = 0.25;
const PROBE = 1e-5;
const CLOSE_ENOUGH = 1e-5;
const FIRST_DAMPING = 1e-3;
const LEAST_DAMPING = 1e-6;

/** Levenberg-Marquardt: the smallest change from all zeros that brings the errors nearest to zero. */
export function leastSquares(count: number, errorsAt: (values: number[]) => number[]): number[] {
  let values = new Array<number>(count).fill(0);
  let errors = errorsAt(values);
  let slopes: number[][] | undefined;
  let damping = FIRST_DAMPING;
  for (let step = 0; step < MOST_STEPS && size(errors) > CLOSE_ENOUGH; step++) {
    slopes ??= slopesAt(values, errors, errorsAt);
    const change = downhill(slopes, errors, damping);
    if (size(change) < CLOSE_ENOUGH) break;
    const tried = addScaled(values, change, Math.min(1, LONGEST_STEP / size(change)));
    const triedErrors = errorsAt(tried);
    if (size(triedErrors) < size(errors)) {
      [values, errors, slopes] = [tried, triedErrors, undefined];
      // Far from the goal, damping stays high so that barely relevant values are left alone.
      damping = Math.max(LEAST_DAMPING, damping / 10, dot(errors, errors) / 10);
    } else {
      damping *= 30;
    }
  }
  return values;
}

function slopesAt(
  values: number[],
  errors: number[],
  errorsAt: (values: number[]) => number[],
): number[][] {
  return values.map((value, index) =>
    addScaled(errorsAt(values.with(index, value + PROBE)), errors, -1).map((rise) => rise / PROBE),
  );
}

/** Solves the damped normal equations, which need no pivoting, by Gauss-Jordan elimination. */
function downhill(slopes: number[][], errors: number[], damping: number): number[] {
  let rows = slopes.map((slope) => [
    ...slopes.map((other) => dot(slope, other) + (slope === other ? damping : 0)),
    -dot(slope, errors),
  ]);
  for (let column = 0; column < rows.length; column++) {
    const pivot = rows[column] ?? [];
    rows = rows.map((row) =>
      row === pivot ? row : addScaled(row, pivot, -(row[column] ?? 0) / (pivot[column] ?? 1)),
    );
  }
  return rows.map((row, index) => (row.at(-1) ?? 0) / (row[index] ?? 1));
}

function addScaled(values: number[], added: number[], scale: number): number[] {
  return values.map((value, index) => value + (added[index] ?? 0) * scale);
}

function dot(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * (second[index] ?? 0), 0);
}

function size(values: number[]): number {
  return dot(values, values) ** 0.5;
}
