/** Standard deviations. The horizontal one applies to each of the two axes. */
export const NOISE_SIGMA_M = { horizontal: 5, vertical: 8 };
const CORRELATION_TIME_S = 60;
/** Parameters of the Park–Miller generator. */
const RANDOM = { multiplier: 48_271, modulus: 2_147_483_647 };

/** Seeded GPS error: a first-order Gauss–Markov process per axis, in steps of one second. */
export class GpsNoise {
  eastM = 0;
  northM = 0;
  upM = 0;
  private randomState: number;

  /** `seed` is a positive integer. */
  constructor(seed: number) {
    this.randomState = seed;
    // Reaches the stationary distribution, so that the first fix is as noisy as any other.
    for (let stepIndex = 0; stepIndex < 5 * CORRELATION_TIME_S; stepIndex++) this.advance();
  }

  advance(): void {
    this.eastM = this.drawNextError(this.eastM, NOISE_SIGMA_M.horizontal);
    this.northM = this.drawNextError(this.northM, NOISE_SIGMA_M.horizontal);
    this.upM = this.drawNextError(this.upM, NOISE_SIGMA_M.vertical);
  }

  private drawNextError(errorM: number, sigmaM: number): number {
    const correlation = Math.exp(-1 / CORRELATION_TIME_S);
    const standardNormal = Math.sqrt(-2 * Math.log(this.drawUniform())) * Math.cos(2 * Math.PI * this.drawUniform());
    return correlation * errorM + sigmaM * Math.sqrt(1 - correlation ** 2) * standardNormal;
  }

  private drawUniform(): number {
    this.randomState = (this.randomState * RANDOM.multiplier) % RANDOM.modulus;
    return this.randomState / RANDOM.modulus;
  }
}
