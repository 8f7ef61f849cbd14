/** A linear combination of states, as pairs of index and factor. */
export type Terms = readonly (readonly [state: number, factor: number])[];

/** A Kalman filter for sparse models: it takes one coupling and one measurement at a time. */
export class Kalman {
  private readonly values: Float64Array;
  private readonly covariance: Float64Array[];

  constructor(private readonly size: number) {
    this.values = new Float64Array(size);
    this.covariance = Array.from({ length: size }, () => new Float64Array(size));
  }

  value(state: number): number {
    return this.values[state]!;
  }

  /** Of the sum of `terms`. */
  variance(terms: Terms): number {
    let sum = 0;
    for (const [i, a] of terms) for (const [j, b] of terms) sum += a * b * this.covariance[i]![j]!;
    return sum;
  }

  set(state: number, value: number): void {
    this.values[state] = value;
  }

  addNoise(state: number, variance: number): void {
    this.covariance[state]![state]! += variance;
  }

  /** Drops all that is known of a state: it is zero, give or take `spread`. */
  forget(state: number, spread: number): void {
    this.couple(state, state, -1);
    this.set(state, 0);
    this.addNoise(state, spread ** 2);
  }

  /** Carries the covariance through "the error of `state` gains `factor` times that of `source`". */
  couple(state: number, source: number, factor: number): void {
    const { covariance, size } = this;
    const to = covariance[state]!;
    const from = covariance[source]!;
    for (let i = 0; i < size; i++) to[i]! += factor * from[i]!;
    for (let i = 0; i < size; i++) covariance[i]![state]! += factor * covariance[i]![source]!;
  }

  /** Takes in that `terms` add up to `measured`, with an error of the given variance. */
  observe(terms: Terms, measured: number, variance: number): void {
    const { covariance, size, values } = this;
    const shared = new Float64Array(size);
    for (const [state, factor] of terms) {
      const row = covariance[state]!;
      for (let i = 0; i < size; i++) shared[i]! += factor * row[i]!;
    }
    let surprise = measured;
    let total = variance;
    for (const [state, factor] of terms) {
      surprise -= factor * values[state]!;
      total += factor * shared[state]!;
    }
    for (let i = 0; i < size; i++) {
      const gain = shared[i]! / total;
      const row = covariance[i]!;
      values[i]! += gain * surprise;
      for (let j = 0; j <= i; j++) covariance[j]![i] = row[j]! -= gain * shared[j]!;
    }
  }
}
